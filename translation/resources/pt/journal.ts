export const journal = {
  log: 'Registrar',
  search: 'Buscar',
  insights: 'Estatísticas',
  emptyTitle: 'Nenhuma sessão ainda',
  emptyMessage:
    'Escolha um pico e dê sua nota. Nós completamos com swell, vento e maré.',
  draftTitle: 'Você tem um registro pela metade',
  draftAction: 'Terminar',
  mediaCount_one: '{{count}} foto ou vídeo',
  mediaCount_many: '{{count}} de fotos e vídeos',
  mediaCount_other: '{{count}} fotos e vídeos',
};
