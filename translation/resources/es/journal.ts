export const journal = {
  log: 'Anotar',
  search: 'Buscar',
  insights: 'Estadísticas',
  emptyTitle: 'Aún no hay sesiones',
  emptyMessage:
    'Elige un spot y puntúa. Nosotros añadimos el swell, el viento y la marea.',
  draftTitle: 'Tienes una sesión a medias',
  draftAction: 'Terminarla',
  mediaCount_one: '{{count}} foto o vídeo',
  mediaCount_many: '{{count}} de fotos y vídeos',
  mediaCount_other: '{{count}} fotos y vídeos',
};
