export const media = {
  add: 'Ajouter photos ou vidéos',
  addedCount: '{{current}} sur {{max}}',
  importing_one: 'Ajout de {{count}} fichier…',
  importing_many: 'Ajout de {{count}} de fichiers…',
  importing_other: 'Ajout de {{count}} fichiers…',
  library: 'Choisir dans tes photos',
  takePhoto: 'Prendre une photo',
  recordVideo: 'Filmer une vidéo',
  limits:
    'Jusqu’à {{max}} par session, et des vidéos de {{seconds}} secondes au plus. Les photos sont enregistrées sans leur position.',
  cameraDeniedTitle: 'Pas d’accès à l’appareil photo',
  cameraDeniedMessage:
    'Pour prendre des photos et des vidéos ici, autorise Glassoff à utiliser l’appareil photo dans les réglages du téléphone.',
  libraryDeniedTitle: 'Pas d’accès à tes photos',
  libraryDeniedMessage:
    'Pour choisir dans tes photos, autorise Glassoff à y accéder dans les réglages du téléphone.',
  cameraUnavailable:
    'L’appareil photo est indisponible pour l’instant. Tu peux quand même choisir dans tes photos.',
  pickerFailed: 'Ça ne s’est pas ouvert. Réessaie, ou choisis autre chose.',
  full: 'Une session accepte jusqu’à {{max}} photos et vidéos. Retires-en une pour en ajouter une autre.',
  refusals: {
    tooMany_one:
      'Une session accepte jusqu’à {{max}} photos et vidéos, donc {{count}} n’a pas été ajoutée.',
    tooMany_many:
      'Une session accepte jusqu’à {{max}} photos et vidéos, donc {{count}} n’ont pas été ajoutées.',
    tooMany_other:
      'Une session accepte jusqu’à {{max}} photos et vidéos, donc {{count}} n’ont pas été ajoutées.',
    videoTooLong_one:
      'Une vidéo dure plus de {{seconds}} secondes. Raccourcis-la dans ton app photo, puis rajoute-la.',
    videoTooLong_many:
      '{{count}} de vidéos durent plus de {{seconds}} secondes. Raccourcis-les dans ton app photo, puis rajoute-les.',
    videoTooLong_other:
      '{{count}} vidéos durent plus de {{seconds}} secondes. Raccourcis-les dans ton app photo, puis rajoute-les.',
    videoTooLarge_one:
      'Une vidéo dépasse {{videoMegabytes}} Mo. Raccourcis-la, puis rajoute-la.',
    videoTooLarge_many:
      '{{count}} de vidéos dépassent {{videoMegabytes}} Mo. Raccourcis-les, puis rajoute-les.',
    videoTooLarge_other:
      '{{count}} vidéos dépassent {{videoMegabytes}} Mo. Raccourcis-les, puis rajoute-les.',
    photoTooLarge_one:
      'Une photo dépasse {{photoMegabytes}} Mo et n’a pas été ajoutée.',
    photoTooLarge_many:
      '{{count}} de photos dépassent {{photoMegabytes}} Mo et n’ont pas été ajoutées.',
    photoTooLarge_other:
      '{{count}} photos dépassent {{photoMegabytes}} Mo et n’ont pas été ajoutées.',
    unsupportedVideo_one:
      'Une vidéo n’est ni en MP4 ni en MOV et n’a pas été ajoutée.',
    unsupportedVideo_many:
      '{{count}} de vidéos ne sont ni en MP4 ni en MOV et n’ont pas été ajoutées.',
    unsupportedVideo_other:
      '{{count}} vidéos ne sont ni en MP4 ni en MOV et n’ont pas été ajoutées.',
    importFailed_one:
      'Impossible d’ajouter un fichier. Il est peut-être endommagé, ou ton téléphone manque de place.',
    importFailed_many:
      'Impossible d’ajouter {{count}} de fichiers. Ils sont peut-être endommagés, ou ton téléphone manque de place.',
    importFailed_other:
      'Impossible d’ajouter {{count}} fichiers. Ils sont peut-être endommagés, ou ton téléphone manque de place.',
  },
  photo: 'Photo',
  video: 'Vidéo',
  photoPosition: 'Photo {{position}} sur {{total}}',
  videoPosition: 'Vidéo {{position}} sur {{total}}',
  counter: '{{position}} / {{total}}',
  editPhoto: 'Retoucher la photo',
  edited: 'Retouchée',
  restoreOriginal: 'Rétablir l’original',
  remove: 'Retirer',
  removeItem: 'Retirer {{item}}',
  percent: '{{percent}} %',
  uploadWaiting: 'En attente d’envoi',
  uploading: 'Envoi, {{percent}} %',
  retryUpload: 'Réessayer l’envoi',
  downloading: 'Chargement en pleine taille',
  offlineTitle: 'En attente de connexion',
  offlineMessage: 'La version complète n’est pas encore sur ce téléphone.',
  downloadFailedTitle: 'Le chargement a échoué',
  downloadFailedMessage:
    'Impossible d’ouvrir la version complète pour l’instant.',
};

export const gallery = {
  emptyTitle: 'Pas encore de photo',
  emptyMessage: 'Les photos de tes sessions apparaissent ici.',
  photoLabel: 'Photo, {{details}}',
  videoLabel: 'Vidéo, {{details}}',
};

export const viewer = {
  zoomIn: 'Zoomer',
  zoomOut: 'Dézoomer',
  openSession: 'Ouvrir la session : {{details}}',
  original: 'Original',
  showOriginal: 'Voir l’original',
  showEdit: 'Voir la retouche',
  restoreTitle: 'Rétablir l’original ?',
  restoreMessage: 'Ton recadrage, tes stickers et ton texte seront retirés.',
  restored: 'Original rétabli',
  deletePhotoTitle: 'Supprimer cette photo ?',
  deleteVideoTitle: 'Supprimer cette vidéo ?',
  deleteMessage:
    'Elle disparaîtra de ton journal sur tous tes appareils. C’est définitif.',
  deleteEditedMessage:
    'La retouche et son original disparaîtront de ton journal sur tous tes appareils. C’est définitif.',
  deleted: 'Supprimée',
  uploadFailedTitle: 'Pas encore sauvegardée',
  uploadDelayed:
    'Elle est en sécurité sur ce téléphone, et on continue d’essayer.',
  uploadRefused:
    'Le serveur a refusé ce fichier. Il est toujours sur ce téléphone.',
  uploadFileMissing: 'Le fichier n’est plus sur ce téléphone.',
};
