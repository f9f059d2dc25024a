export const journal = {
  log: 'Eintragen',
  search: 'Suche',
  insights: 'Statistik',
  emptyTitle: 'Noch keine Sessions',
  emptyMessage:
    'Spot wählen, Sterne vergeben. Swell, Wind und Tide ergänzen wir.',
  draftTitle: 'Ein Eintrag ist noch nicht fertig',
  draftAction: 'Weitermachen',
  mediaCount_one: '{{count}} Foto oder Video',
  mediaCount_other: '{{count}} Fotos und Videos',
};
