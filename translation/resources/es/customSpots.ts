export const themedMap = {
  missingKeyTitle: 'El mapa no está disponible',
  missingKeyMessage: 'Esta versión de Glassoff no tiene clave de Google Maps.',
};

export const customSpots = {
  title: 'Tus spots',
  add: 'Añadir un spot',
  new: 'Nuevo spot',
  edit: 'Editar spot',
  save: 'Guardar spot',
  emptyTitle: 'Aún no tienes spots propios',
  emptyMessage:
    'Marca las rompientes que no están en nuestra lista. Solo tú las ves.',
  notSurfed: 'Aún sin surfear',
  privacy: 'Solo tú ves tus spots.',
  name: 'Nombre',
  namePlaceholder: '¿Cómo lo llamas?',
  nameRequired: 'Ponle nombre a tu spot',
  nameTooLong: 'Usa {{max}} caracteres como máximo',
  nameDuplicate: 'Ya tienes un spot con este nombre',
  location: 'Ubicación',
  locationRequired: 'Mantén pulsado el mapa para indicar dónde está',
  mapLabel: 'Mapa para situar tu spot',
  pinLabel: 'Tu spot',
  placeHint: 'Mantén pulsado el mapa para poner el pin',
  moveHint: 'Mantén pulsado el mapa para mover el pin',
  placed: 'Pin en {{coordinates}}',
  useLocation: 'Usar mi ubicación',
  locating: 'Buscándote…',
  enterCoordinates: 'Escribir coordenadas',
  coordinatesHint: 'Usa grados decimales, con signo menos para sur y oeste.',
  lat: 'Latitud',
  lon: 'Longitud',
  outOfRange: 'Escribe un número de {{min}} a {{max}}',
  placePin: 'Poner el pin',
  noFix:
    'No encontramos tu ubicación. Vuelve a intentarlo o pon el pin en el mapa.',
  locationDeniedTitle: 'Ubicación desactivada',
  locationDeniedMessage:
    'Pon el pin en el mapa o permite la ubicación para usar el lugar donde estás.',
  delete: 'Eliminar spot',
  deleteTitle: '¿Eliminar {{name}}?',
  deleteMessage: 'No tienes sesiones allí. No se puede deshacer.',
  deletedToast: 'Spot eliminado',
  inUseTitle: 'Este spot no se puede eliminar',
  inUseMessage_one:
    'Tienes {{count, number}} sesión aquí. Antes, muévela a otro spot o elimínala.',
  inUseMessage_many:
    'Tienes {{count, number}} de sesiones aquí. Antes, muévelas a otro spot o elimínalas.',
  inUseMessage_other:
    'Tienes {{count, number}} sesiones aquí. Antes, muévelas a otro spot o elimínalas.',
  showSessions: 'Ver sesiones',
};
