export const media = {
  add: 'Añadir fotos o vídeos',
  addedCount: '{{current}} de {{max}}',
  importing_one: 'Añadiendo {{count}} archivo…',
  importing_many: 'Añadiendo {{count}} de archivos…',
  importing_other: 'Añadiendo {{count}} archivos…',
  library: 'Elegir de tus fotos',
  takePhoto: 'Hacer una foto',
  recordVideo: 'Grabar un vídeo',
  limits:
    'Hasta {{max}} por sesión, y vídeos de hasta {{seconds}} segundos. Las fotos se guardan sin su ubicación.',
  cameraDeniedTitle: 'Sin acceso a la cámara',
  cameraDeniedMessage:
    'Para hacer fotos y vídeos aquí, permite que Glassoff use la cámara en los ajustes del teléfono.',
  libraryDeniedTitle: 'Sin acceso a tus fotos',
  libraryDeniedMessage:
    'Para elegir entre tus fotos, permite que Glassoff acceda a ellas en los ajustes del teléfono.',
  cameraUnavailable:
    'La cámara no está disponible ahora. Puedes elegir entre tus fotos.',
  pickerFailed: 'No se abrió. Vuelve a intentarlo o elige otra cosa.',
  full: 'En una sesión caben hasta {{max}} fotos y vídeos. Quita uno para añadir otro.',
  refusals: {
    tooMany_one:
      'En una sesión caben hasta {{max}} fotos y vídeos, así que {{count}} no se añadió.',
    tooMany_many:
      'En una sesión caben hasta {{max}} fotos y vídeos, así que {{count}} no se añadieron.',
    tooMany_other:
      'En una sesión caben hasta {{max}} fotos y vídeos, así que {{count}} no se añadieron.',
    videoTooLong_one:
      'Un vídeo dura más de {{seconds}} segundos. Recórtalo en tu app de fotos y vuelve a añadirlo.',
    videoTooLong_many:
      '{{count}} de vídeos duran más de {{seconds}} segundos. Recórtalos en tu app de fotos y vuelve a añadirlos.',
    videoTooLong_other:
      '{{count}} vídeos duran más de {{seconds}} segundos. Recórtalos en tu app de fotos y vuelve a añadirlos.',
    videoTooLarge_one:
      'Un vídeo ocupa más de {{videoMegabytes}} MB. Recórtalo y vuelve a añadirlo.',
    videoTooLarge_many:
      '{{count}} de vídeos ocupan más de {{videoMegabytes}} MB. Recórtalos y vuelve a añadirlos.',
    videoTooLarge_other:
      '{{count}} vídeos ocupan más de {{videoMegabytes}} MB. Recórtalos y vuelve a añadirlos.',
    photoTooLarge_one:
      'Una foto ocupa más de {{photoMegabytes}} MB, así que no se añadió.',
    photoTooLarge_many:
      '{{count}} de fotos ocupan más de {{photoMegabytes}} MB, así que no se añadieron.',
    photoTooLarge_other:
      '{{count}} fotos ocupan más de {{photoMegabytes}} MB, así que no se añadieron.',
    unsupportedVideo_one: 'Un vídeo no es MP4 ni MOV, así que no se añadió.',
    unsupportedVideo_many:
      '{{count}} de vídeos no son MP4 ni MOV, así que no se añadieron.',
    unsupportedVideo_other:
      '{{count}} vídeos no son MP4 ni MOV, así que no se añadieron.',
    importFailed_one:
      'No se pudo añadir un archivo. Puede que esté dañado o que no quede espacio en tu teléfono.',
    importFailed_many:
      'No se pudieron añadir {{count}} de archivos. Puede que estén dañados o que no quede espacio en tu teléfono.',
    importFailed_other:
      'No se pudieron añadir {{count}} archivos. Puede que estén dañados o que no quede espacio en tu teléfono.',
  },
  photo: 'Foto',
  video: 'Vídeo',
  photoPosition: 'Foto {{position}} de {{total}}',
  videoPosition: 'Vídeo {{position}} de {{total}}',
  counter: '{{position}} / {{total}}',
  editPhoto: 'Editar foto',
  edited: 'Editada',
  restoreOriginal: 'Restaurar original',
  remove: 'Quitar',
  removeItem: 'Quitar {{item}}',
  percent: '{{percent}} %',
  uploadWaiting: 'Pendiente de subir',
  uploading: 'Subiendo, {{percent}} %',
  retryUpload: 'Reintentar subida',
  downloading: 'Descargando a tamaño completo',
  offlineTitle: 'Esperando conexión',
  offlineMessage: 'La versión completa aún no está en este teléfono.',
  downloadFailedTitle: 'No se cargó',
  downloadFailedMessage: 'Ahora no se pudo abrir la versión completa.',
};

export const gallery = {
  emptyTitle: 'Aún no hay fotos',
  emptyMessage: 'Las fotos de tus sesiones aparecen aquí.',
  photoLabel: 'Foto, {{details}}',
  videoLabel: 'Vídeo, {{details}}',
};

export const viewer = {
  zoomIn: 'Acercar',
  zoomOut: 'Alejar',
  openSession: 'Abrir sesión: {{details}}',
  original: 'Original',
  showOriginal: 'Ver original',
  showEdit: 'Ver editada',
  restoreTitle: '¿Restaurar la original?',
  restoreMessage: 'Se quitarán el recorte, los stickers y el texto.',
  restored: 'Original restaurada',
  deletePhotoTitle: '¿Eliminar esta foto?',
  deleteVideoTitle: '¿Eliminar este vídeo?',
  deleteMessage:
    'Se eliminará de tu diario en todos tus dispositivos. No se puede deshacer.',
  deleteEditedMessage:
    'La foto editada y su original se eliminarán de tu diario en todos tus dispositivos. No se puede deshacer.',
  deleted: 'Eliminado',
  uploadFailedTitle: 'Aún sin copia',
  uploadDelayed: 'Está a salvo en este teléfono y seguiremos intentándolo.',
  uploadRefused: 'El servidor no aceptó este archivo. Sigue en este teléfono.',
  uploadFileMissing: 'El archivo ya no está en este teléfono.',
};
