export const media = {
  add: 'Fotos oder Videos hinzufügen',
  addedCount: '{{current}} von {{max}}',
  importing_one: '{{count}} Datei wird hinzugefügt…',
  importing_other: '{{count}} Dateien werden hinzugefügt…',
  library: 'Aus deinen Fotos wählen',
  takePhoto: 'Foto aufnehmen',
  recordVideo: 'Video aufnehmen',
  limits:
    'Bis zu {{max}} pro Session, Videos bis {{seconds}} Sekunden. Fotos werden ohne Standort gespeichert.',
  cameraDeniedTitle: 'Kein Zugriff auf die Kamera',
  cameraDeniedMessage:
    'Erlaube Glassoff in den Handy-Einstellungen den Zugriff auf die Kamera, um hier Fotos und Videos aufzunehmen.',
  libraryDeniedTitle: 'Kein Zugriff auf deine Fotos',
  libraryDeniedMessage:
    'Erlaube Glassoff in den Handy-Einstellungen den Zugriff auf deine Fotos, um daraus zu wählen.',
  cameraUnavailable:
    'Die Kamera ist gerade nicht verfügbar. Du kannst aber aus deinen Fotos wählen.',
  pickerFailed:
    'Das ließ sich nicht öffnen. Versuch es nochmal oder wähle etwas anderes.',
  full: 'In eine Session passen bis zu {{max}} Fotos und Videos. Entferne eins, um ein neues hinzuzufügen.',
  refusals: {
    tooMany_one:
      'In eine Session passen bis zu {{max}} Fotos und Videos, daher wurde {{count}} nicht hinzugefügt.',
    tooMany_other:
      'In eine Session passen bis zu {{max}} Fotos und Videos, daher wurden {{count}} nicht hinzugefügt.',
    videoTooLong_one:
      'Ein Video ist länger als {{seconds}} Sekunden. Kürze es in deiner Foto-App und füge es erneut hinzu.',
    videoTooLong_other:
      '{{count}} Videos sind länger als {{seconds}} Sekunden. Kürze sie in deiner Foto-App und füge sie erneut hinzu.',
    videoTooLarge_one:
      'Ein Video ist größer als {{videoMegabytes}} MB. Kürze es und füge es erneut hinzu.',
    videoTooLarge_other:
      '{{count}} Videos sind größer als {{videoMegabytes}} MB. Kürze sie und füge sie erneut hinzu.',
    photoTooLarge_one:
      'Ein Foto ist größer als {{photoMegabytes}} MB und wurde nicht hinzugefügt.',
    photoTooLarge_other:
      '{{count}} Fotos sind größer als {{photoMegabytes}} MB und wurden nicht hinzugefügt.',
    unsupportedVideo_one:
      'Ein Video ist weder MP4 noch MOV und wurde nicht hinzugefügt.',
    unsupportedVideo_other:
      '{{count}} Videos sind weder MP4 noch MOV und wurden nicht hinzugefügt.',
    importFailed_one:
      'Eine Datei ließ sich nicht hinzufügen. Vielleicht ist sie beschädigt, oder dein Handy ist voll.',
    importFailed_other:
      '{{count}} Dateien ließen sich nicht hinzufügen. Vielleicht sind sie beschädigt, oder dein Handy ist voll.',
  },
  photo: 'Foto',
  video: 'Video',
  photoPosition: 'Foto {{position}} von {{total}}',
  videoPosition: 'Video {{position}} von {{total}}',
  counter: '{{position}} / {{total}}',
  editPhoto: 'Foto bearbeiten',
  edited: 'Bearbeitet',
  restoreOriginal: 'Zurück zum Original',
  remove: 'Entfernen',
  removeItem: '{{item}} entfernen',
  percent: '{{percent}} %',
  uploadWaiting: 'Wartet auf Upload',
  uploading: 'Upload, {{percent}} %',
  retryUpload: 'Upload wiederholen',
  downloading: 'Volle Größe wird geladen',
  offlineTitle: 'Warten auf Verbindung',
  offlineMessage: 'Die volle Version ist noch nicht auf diesem Handy.',
  downloadFailedTitle: 'Laden fehlgeschlagen',
  downloadFailedMessage: 'Die volle Version ließ sich gerade nicht öffnen.',
};

export const gallery = {
  emptyTitle: 'Noch keine Fotos',
  emptyMessage: 'Hier erscheinen die Fotos deiner Sessions.',
  photoLabel: 'Foto, {{details}}',
  videoLabel: 'Video, {{details}}',
};

export const viewer = {
  zoomIn: 'Vergrößern',
  zoomOut: 'Verkleinern',
  openSession: 'Session öffnen: {{details}}',
  original: 'Original',
  showOriginal: 'Original zeigen',
  showEdit: 'Bearbeitung zeigen',
  restoreTitle: 'Zurück zum Original?',
  restoreMessage: 'Zuschnitt, Sticker und Text werden entfernt.',
  restored: 'Original wiederhergestellt',
  deletePhotoTitle: 'Dieses Foto löschen?',
  deleteVideoTitle: 'Dieses Video löschen?',
  deleteMessage:
    'Es wird auf all deinen Geräten aus dem Logbuch entfernt. Das lässt sich nicht rückgängig machen.',
  deleteEditedMessage:
    'Bearbeitung und Original werden auf all deinen Geräten aus dem Logbuch entfernt. Das lässt sich nicht rückgängig machen.',
  deleted: 'Gelöscht',
  uploadFailedTitle: 'Noch nicht gesichert',
  uploadDelayed: 'Auf diesem Handy ist es sicher, und wir versuchen es weiter.',
  uploadRefused:
    'Der Server hat diese Datei nicht angenommen. Sie ist noch auf diesem Handy.',
  uploadFileMissing: 'Die Datei ist nicht mehr auf diesem Handy.',
};
