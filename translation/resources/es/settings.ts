export const settings = {
  theme: 'Tema',
  themes: {
    dawn: 'Alba',
    day: 'Día',
    dusk: 'Ocaso',
    ocean: 'Mar',
    oled: 'Negro',
  },
  height: 'Altura',
  wind: 'Viento',
  signOut: 'Salir de la cuenta',
};

export const account = {
  title: 'Cuenta',
  backup: 'Copia de seguridad',
  signingIn: 'Acceso',
  confirmed: 'Confirmado',
  unconfirmed: 'Sin confirmar',
  codeHint: 'Un código por correo también sirve siempre',
  since: 'En Glassoff desde {{month}}',
  unconfirmedTitle: 'Confirma tu correo',
  fixAddress: 'Corregir',
  unconfirmedMessage: 'Enviamos un código a {{email}}.',
  enterCode: 'Escribir código',
  forgotPasswordTitle: '¿Olvidaste tu contraseña?',
  noPasswordTitle: 'Tu cuenta no tiene contraseña',
  passwordOfferMessage: 'Elige una nueva o sigue entrando con un código.',
  notNow: 'Ahora no',
};

export const sync = {
  backedUpTitle: 'Copia de seguridad al día',
  backedUpMessage: 'Entra desde otro teléfono y allí estará tu diario.',
  waitingTitle_one: 'Copiando {{count, number}} cambio',
  waitingTitle_many: 'Copiando {{count, number}} de cambios',
  waitingTitle_other: 'Copiando {{count, number}} cambios',
  waitingMessage: 'Mientras tanto puedes seguir usando la app.',
  offlineTitle_one: '{{count, number}} cambio espera conexión',
  offlineTitle_many: '{{count, number}} de cambios esperan conexión',
  offlineTitle_other: '{{count, number}} cambios esperan conexión',
  offlineMessage:
    'Sin conexión con Glassoff. Sigue anotando: la copia continúa sola cuando vuelva.',
  retryingMessage: 'Nuestro servidor no responde. Seguiremos intentándolo.',
  storageFailedMessage:
    'No se pudo actualizar tu diario. Comprueba que tu teléfono tiene espacio libre.',
  attentionTitle_one: '{{count, number}} cambio por revisar',
  attentionTitle_many: '{{count, number}} de cambios por revisar',
  attentionTitle_other: '{{count, number}} cambios por revisar',
  attentionMessage: 'Lo que no tiene copia sigue a salvo en este teléfono.',
  signInTitle: 'Entra para seguir con la copia',
  signInMessage:
    'Tu acceso ha caducado. No se ha perdido nada en este teléfono.',
  downloadingTitle: 'Trayendo tu diario',
  downloadingMessage:
    'Tus sesiones aparecen según llegan. Mientras tanto puedes anotar una nueva.',
  downloadOfflineMessage:
    'Esperando conexión. Mientras tanto puedes anotar una sesión.',
  failedUploadsTitle_one: '{{count, number}} foto o vídeo sin subir',
  failedUploadsTitle_many: '{{count, number}} de fotos o vídeos sin subir',
  failedUploadsTitle_other: '{{count, number}} fotos o vídeos sin subir',
  failedUploadsMessage: 'Busca Repetir en tu galería.',
  openGallery: 'Abrir Galería',
  review: 'Revisar',
  syncNow: 'Probar ahora',
};

export const rejectedWrites = {
  reasons: {
    spot: 'No se aceptó el spot. Elige otro.',
    start: 'No se aceptaron la fecha y la hora. Revísalas y guarda de nuevo.',
    duration: 'No se aceptó la duración. Revísala y guarda de nuevo.',
    rating: 'No se aceptó la valoración. Revísala y guarda de nuevo.',
    waveHeight: 'No se aceptó el tamaño de ola. Revísalo y guarda de nuevo.',
    board: 'No se aceptó la tabla. Elige otra.',
    notes: 'No se aceptaron las notas. Revísalas y guarda de nuevo.',
    name: 'No se aceptó el nombre. Cámbialo y guarda de nuevo.',
    length: 'No se aceptó el largo. Revísalo y guarda de nuevo.',
    location: 'No se aceptó la ubicación. Mueve el pin y guarda de nuevo.',
    other:
      'No se aceptó. Revísalo y guarda de nuevo, o actualiza la app y reinténtalo.',
  },
  deletionTitle: 'Algo que eliminaste',
  deletionMessage: 'Ya no está en este teléfono, pero sigue en tu copia.',
  discardTitle: '¿Descartar este cambio?',
  discardMessage:
    'Vuelve a como estaba en la última copia. Si nunca tuvo copia, se elimina.',
  inUse: 'Aún se usa en algunas sesiones. Mejor edítalo.',
};

export const signOut = {
  title: '¿Salir de la cuenta?',
  message:
    'Tu diario tiene copia y se borrará de este teléfono. Entra como {{email}} para recuperarlo.',
  keptMessage:
    'Tu diario se queda en este teléfono y se abrirá cuando vuelvas a entrar aquí como {{email}}.',
  unsentTitle_one: '{{count, number}} cambio aún sin copia',
  unsentTitle_many: '{{count, number}} de cambios aún sin copia',
  unsentTitle_other: '{{count, number}} cambios aún sin copia',
  unsentMessage_one:
    'Se queda en este teléfono y se copiará cuando vuelvas a entrar aquí como {{email}}.',
  unsentMessage_many:
    'Se quedan en este teléfono y se copiarán cuando vuelvas a entrar aquí como {{email}}.',
  unsentMessage_other:
    'Se quedan en este teléfono y se copiarán cuando vuelvas a entrar aquí como {{email}}.',
  confirmUnsent: 'Salir de todos modos',
};

export const deleteAccount = {
  title: 'Eliminar cuenta',
  heading: 'No se puede deshacer',
  message: 'Al eliminar {{email}} se borra de inmediato:',
  journal: 'Tus sesiones, tablas y spots',
  media: 'Tus fotos y vídeos en Glassoff',
  devices:
    'La copia de este teléfono, y la de tus otros dispositivos cuando se conecten',
  prompt: 'Escribe {{word}} para confirmar',
  confirm: 'Eliminar mi cuenta',
  offline: 'Necesitas conexión para eliminar tu cuenta.',
};

export const about = {
  title: 'Acerca de',
  version: 'Versión {{version}}',
  privacy: 'Privacidad',
  privateTitle: 'Tu diario es tuyo',
  privateMessage:
    'Vive en tu teléfono y tiene copia en tu cuenta. Otros surfistas solo ven lo que compartes.',
  trackersTitle: 'Sin anuncios ni rastreo',
  trackersMessage:
    'La app solo habla con nuestro servidor. Los mapas, al mostrarse, se cargan de Apple o Google.',
  locationTitle: 'Tu ubicación se queda contigo',
  locationMessage:
    'Sirve para encontrar spots cercanos y solo se guarda si la conviertes en un spot. Las fotos pierden sus datos GPS.',
  data: 'De dónde vienen los datos',
  credits: {
    tideStations: 'Estaciones de mareas',
    tideConstants: 'Mareas en el mundo',
    norwegianTides: 'Mareas en Noruega',
    usTides: 'Mareas en EE. UU.',
    forecast: 'Viento y swell',
    spots: 'Spots de surf',
  },
  ccByLicense: 'La licencia CC BY 4.0',
  disclaimer: 'Las condiciones son previsiones. No aptas para navegar.',
  linkFailed: 'No se pudo abrir {{url}}',
  licenses: 'Licencias',
  fonts: 'Tipografías',
  libraries: 'Bibliotecas',
  licensedUnder: 'Se usa bajo la licencia {{license}}.',
};
