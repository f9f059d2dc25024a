export const common = {
  appName: 'Glassoff',
  tagline: 'Cada surfe, na memória.',
  back: 'Voltar',
  close: 'Fechar',
  cancel: 'Cancelar',
  clear: 'Limpar',
  done: 'Pronto',
  save: 'Salvar',
  edit: 'Editar',
  delete: 'Excluir',
  retry: 'Repetir',
  today: 'Hoje',
  yesterday: 'Ontem',
  openSettings: 'Abrir ajustes',
  logSession: 'Registrar sessão',
  rating: 'Avaliação',
  stars_one: '{{count}} estrela',
  stars_many: '{{count}} de estrelas',
  stars_other: '{{count}} estrelas',
  sessions_one: '{{count, number}} sessão',
  sessions_many: '{{count, number}} de sessões',
  sessions_other: '{{count, number}} sessões',
  noConnection: 'Sem conexão',
  saveFailed:
    'Não deu para salvar. Veja se o telefone tem espaço livre e tente de novo.',
  discardTitle: 'Descartar as alterações?',
  discardMessage: 'O que você preencheu aqui não foi salvo.',
  discard: 'Descartar',
  keepEditing: 'Continuar editando',
};

export const tabs = {
  journal: 'Diário',
  calendar: 'Agenda',
  gallery: 'Galeria',
  map: 'Mapa',
  settings: 'Ajustes',
};

export const units = {
  ft: 'ft',
  m: 'm',
  kn: 'kn',
  mph: 'mph',
  mi: 'mi',
  km: 'km',
  seconds: 's',
  minutes: 'min',
  hours: 'h',
};

export const compass = {
  N: 'N',
  NNE: 'NNE',
  NE: 'NE',
  ENE: 'ENE',
  E: 'L',
  ESE: 'ESE',
  SE: 'SE',
  SSE: 'SSE',
  S: 'S',
  SSW: 'SSO',
  SW: 'SO',
  WSW: 'OSO',
  W: 'O',
  WNW: 'ONO',
  NW: 'NO',
  NNW: 'NNO',
};

export const recovery = {
  crashTitle: 'Que vaca!',
  crashMessage:
    'Algo deu errado nesta tela. Seu diário está seguro neste telefone.',
  migrationTitle: 'Seu diário não abriu',
  migrationMessage:
    'Nada foi alterado nem perdido. Veja se o telefone tem espaço livre e se o app está atualizado, e tente de novo.',
  tryAgain: 'Tentar de novo',
};
