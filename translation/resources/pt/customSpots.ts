export const themedMap = {
  missingKeyTitle: 'O mapa não está disponível',
  missingKeyMessage: 'Esta versão do Glassoff não tem chave do Google Maps.',
};

export const customSpots = {
  title: 'Seus picos',
  add: 'Adicionar pico',
  new: 'Novo pico',
  edit: 'Editar pico',
  save: 'Salvar pico',
  emptyTitle: 'Nenhum pico seu ainda',
  emptyMessage:
    'Marque os picos que não estão na nossa lista. Só você pode vê-los.',
  notSurfed: 'Ainda não surfado',
  privacy: 'Só você vê os seus picos.',
  name: 'Nome',
  namePlaceholder: 'Como ele se chama?',
  nameRequired: 'Dê um nome ao seu pico',
  nameTooLong: 'Use até {{max}} caracteres',
  nameDuplicate: 'Você já tem um pico com este nome',
  location: 'Localização',
  locationRequired: 'Toque e segure no mapa para mostrar onde fica',
  mapLabel: 'Mapa para marcar seu pico',
  pinLabel: 'Seu pico',
  placeHint: 'Toque e segure no mapa para pôr o pin',
  moveHint: 'Toque e segure no mapa para mover o pin',
  placed: 'Pin em {{coordinates}}',
  useLocation: 'Usar minha localização',
  locating: 'Localizando…',
  enterCoordinates: 'Digitar coordenadas',
  coordinatesHint: 'Use graus decimais, com sinal de menos para sul e oeste.',
  lat: 'Latitude',
  lon: 'Longitude',
  outOfRange: 'Digite um número de {{min}} a {{max}}',
  placePin: 'Pôr o pin',
  noFix:
    'Não encontramos sua localização. Tente de novo ou ponha o pin no mapa.',
  locationDeniedTitle: 'Localização desativada',
  locationDeniedMessage:
    'Ponha o pin no mapa ou permita a localização para usar o lugar onde você está.',
  delete: 'Excluir pico',
  deleteTitle: 'Excluir {{name}}?',
  deleteMessage: 'Você não tem sessões lá. Não dá para desfazer.',
  deletedToast: 'Pico excluído',
  inUseTitle: 'Não dá para excluir este pico',
  inUseMessage_one:
    'Você tem {{count, number}} sessão aqui. Antes, mova-a para outro pico ou exclua-a.',
  inUseMessage_many:
    'Você tem {{count, number}} de sessões aqui. Antes, mova-as para outro pico ou exclua-as.',
  inUseMessage_other:
    'Você tem {{count, number}} sessões aqui. Antes, mova-as para outro pico ou exclua-as.',
  showSessions: 'Ver sessões',
};
