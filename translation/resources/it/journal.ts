export const journal = {
  log: 'Segna',
  search: 'Cerca',
  insights: 'Statistiche',
  emptyTitle: 'Ancora nessuna sessione',
  emptyMessage:
    'Scegli uno spot e dai un voto. A swell, vento e marea pensiamo noi.',
  draftTitle: 'Hai una sessione da completare',
  draftAction: 'Completala',
  mediaCount_one: '{{count}} foto o video',
  mediaCount_many: '{{count}} di foto e video',
  mediaCount_other: '{{count}} foto e video',
};
