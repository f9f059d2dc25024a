export const journal = {
  log: 'Ajouter',
  search: 'Recherche',
  insights: 'Statistiques',
  emptyTitle: 'Pas encore de session',
  emptyMessage:
    'Choisis un spot et mets une note. On ajoute la houle, le vent et la marée.',
  draftTitle: 'Tu as une session à terminer',
  draftAction: 'La terminer',
  mediaCount_one: '{{count}} photo ou vidéo',
  mediaCount_many: '{{count}} de photos et vidéos',
  mediaCount_other: '{{count}} photos et vidéos',
};
