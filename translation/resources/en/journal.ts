export const journal = {
  log: 'Log',
  search: 'Search',
  insights: 'Insights',
  emptyTitle: 'No sessions yet',
  emptyMessage: 'Pick a spot and rate it. We’ll add the swell, wind and tide.',
  draftTitle: 'You have an unfinished session',
  draftAction: 'Finish it',
  mediaCount_one: '{{count}} photo or video',
  mediaCount_other: '{{count}} photos and videos',
};
