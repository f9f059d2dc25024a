export const media = {
  add: 'Aggiungi foto o video',
  addedCount: '{{current}} di {{max}}',
  importing_one: 'Aggiunta di {{count}} elemento…',
  importing_many: 'Aggiunta di {{count}} di elementi…',
  importing_other: 'Aggiunta di {{count}} elementi…',
  library: 'Scegli dalle tue foto',
  takePhoto: 'Scatta una foto',
  recordVideo: 'Gira un video',
  limits:
    'Fino a {{max}} per sessione, e video fino a {{seconds}} secondi. Le foto sono salvate senza la posizione.',
  cameraDeniedTitle: 'Nessun accesso alla fotocamera',
  cameraDeniedMessage:
    'Per fare foto e video qui, consenti a Glassoff di usare la fotocamera nelle impostazioni del telefono.',
  libraryDeniedTitle: 'Nessun accesso alle tue foto',
  libraryDeniedMessage:
    'Per scegliere dalle tue foto, consenti a Glassoff di accedervi nelle impostazioni del telefono.',
  cameraUnavailable:
    'La fotocamera ora non è disponibile. Puoi comunque scegliere dalle tue foto.',
  pickerFailed: 'Non si è aperto. Riprova o scegli qualcos’altro.',
  full: 'In una sessione stanno fino a {{max}} foto e video. Rimuovine uno per aggiungerne un altro.',
  refusals: {
    tooMany_one:
      'In una sessione stanno fino a {{max}} foto e video, quindi {{count}} è rimasto fuori.',
    tooMany_many:
      'In una sessione stanno fino a {{max}} foto e video, quindi {{count}} sono rimasti fuori.',
    tooMany_other:
      'In una sessione stanno fino a {{max}} foto e video, quindi {{count}} sono rimasti fuori.',
    videoTooLong_one:
      'Un video dura più di {{seconds}} secondi. Accorcialo nell’app delle foto e aggiungilo di nuovo.',
    videoTooLong_many:
      '{{count}} di video durano più di {{seconds}} secondi. Accorciali nell’app delle foto e aggiungili di nuovo.',
    videoTooLong_other:
      '{{count}} video durano più di {{seconds}} secondi. Accorciali nell’app delle foto e aggiungili di nuovo.',
    videoTooLarge_one:
      'Un video supera i {{videoMegabytes}} MB. Accorcialo e aggiungilo di nuovo.',
    videoTooLarge_many:
      '{{count}} di video superano i {{videoMegabytes}} MB. Accorciali e aggiungili di nuovo.',
    videoTooLarge_other:
      '{{count}} video superano i {{videoMegabytes}} MB. Accorciali e aggiungili di nuovo.',
    photoTooLarge_one:
      'Una foto supera i {{photoMegabytes}} MB e non è stata aggiunta.',
    photoTooLarge_many:
      '{{count}} di foto superano i {{photoMegabytes}} MB e non sono state aggiunte.',
    photoTooLarge_other:
      '{{count}} foto superano i {{photoMegabytes}} MB e non sono state aggiunte.',
    unsupportedVideo_one: 'Un video non è in MP4 o MOV e non è stato aggiunto.',
    unsupportedVideo_many:
      '{{count}} di video non sono in MP4 o MOV e non sono stati aggiunti.',
    unsupportedVideo_other:
      '{{count}} video non sono in MP4 o MOV e non sono stati aggiunti.',
    importFailed_one:
      'Impossibile aggiungere un elemento. Forse è danneggiato, o il telefono non ha più spazio.',
    importFailed_many:
      'Impossibile aggiungere {{count}} di elementi. Forse sono danneggiati, o il telefono non ha più spazio.',
    importFailed_other:
      'Impossibile aggiungere {{count}} elementi. Forse sono danneggiati, o il telefono non ha più spazio.',
  },
  photo: 'Foto',
  video: 'Video',
  photoPosition: 'Foto {{position}} di {{total}}',
  videoPosition: 'Video {{position}} di {{total}}',
  counter: '{{position}} / {{total}}',
  editPhoto: 'Modifica foto',
  edited: 'Modificata',
  restoreOriginal: 'Ripristina originale',
  remove: 'Rimuovi',
  removeItem: 'Rimuovi {{item}}',
  percent: '{{percent}}%',
  uploadWaiting: 'In attesa di caricamento',
  uploading: 'Caricamento, {{percent}}%',
  retryUpload: 'Riprova a caricare',
  downloading: 'Download a piena risoluzione',
  offlineTitle: 'In attesa di connessione',
  offlineMessage: 'La versione completa non è ancora su questo telefono.',
  downloadFailedTitle: 'Download non riuscito',
  downloadFailedMessage:
    'Ora non è stato possibile aprire la versione completa.',
};

export const gallery = {
  emptyTitle: 'Ancora nessuna foto',
  emptyMessage: 'Le foto delle tue sessioni compaiono qui.',
  photoLabel: 'Foto, {{details}}',
  videoLabel: 'Video, {{details}}',
};

export const viewer = {
  zoomIn: 'Ingrandisci',
  zoomOut: 'Riduci',
  openSession: 'Apri sessione: {{details}}',
  original: 'Originale',
  showOriginal: 'Vedi originale',
  showEdit: 'Vedi modificata',
  restoreTitle: 'Ripristinare l’originale?',
  restoreMessage: 'Ritaglio, sticker e testo saranno rimossi.',
  restored: 'Originale ripristinato',
  deletePhotoTitle: 'Eliminare questa foto?',
  deleteVideoTitle: 'Eliminare questo video?',
  deleteMessage:
    'Sparirà dal diario su tutti i tuoi dispositivi. Non potrai tornare indietro.',
  deleteEditedMessage:
    'La foto modificata e l’originale spariranno dal diario su tutti i tuoi dispositivi. Non potrai tornare indietro.',
  deleted: 'Eliminato',
  uploadFailedTitle: 'Ancora senza backup',
  uploadDelayed: 'È al sicuro su questo telefono e continuiamo a provare.',
  uploadRefused:
    'Il server non ha accettato questo file. È ancora su questo telefono.',
  uploadFileMissing: 'Il file non è più su questo telefono.',
};
