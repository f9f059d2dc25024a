export const common = {
  appName: 'Glassoff',
  tagline: 'Cada sesión, un recuerdo.',
  back: 'Atrás',
  close: 'Cerrar',
  cancel: 'Cancelar',
  clear: 'Borrar',
  done: 'Listo',
  save: 'Guardar',
  edit: 'Editar',
  delete: 'Eliminar',
  retry: 'Repetir',
  today: 'Hoy',
  yesterday: 'Ayer',
  openSettings: 'Abrir ajustes',
  logSession: 'Anotar una sesión',
  rating: 'Valoración',
  stars_one: '{{count}} estrella',
  stars_many: '{{count}} de estrellas',
  stars_other: '{{count}} estrellas',
  sessions_one: '{{count, number}} sesión',
  sessions_many: '{{count, number}} de sesiones',
  sessions_other: '{{count, number}} sesiones',
  noConnection: 'Sin conexión',
  saveFailed:
    'No se guardó. Comprueba que tu teléfono tiene espacio libre y vuelve a intentarlo.',
  discardTitle: '¿Descartar los cambios?',
  discardMessage: 'Lo que has escrito aquí no se ha guardado.',
  discard: 'Descartar',
  keepEditing: 'Seguir editando',
};

export const tabs = {
  journal: 'Diario',
  calendar: 'Agenda',
  gallery: 'Galería',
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
  E: 'E',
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
  crashTitle: 'Menudo revolcón',
  crashMessage:
    'Algo falló en esta pantalla. Tu diario está a salvo en este teléfono.',
  migrationTitle: 'Tu diario no se abrió',
  migrationMessage:
    'No se ha cambiado ni perdido nada. Comprueba que tu teléfono tiene espacio libre y que la app está actualizada, y vuelve a intentarlo.',
  tryAgain: 'Reintentar',
};
