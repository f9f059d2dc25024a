export const themedMap = {
  missingKeyTitle: 'La carte n’est pas disponible',
  missingKeyMessage: 'Cette version de Glassoff n’a pas de clé Google Maps.',
};

export const customSpots = {
  title: 'Tes spots',
  add: 'Ajouter un spot',
  new: 'Nouveau spot',
  edit: 'Modifier le spot',
  save: 'Enregistrer le spot',
  emptyTitle: 'Pas encore de spot perso',
  emptyMessage:
    'Place les spots qui ne sont pas dans notre liste. Personne d’autre ne les voit.',
  notSurfed: 'Pas encore surfé',
  privacy: 'Personne d’autre ne voit tes spots.',
  name: 'Nom',
  namePlaceholder: 'Comment tu l’appelles ?',
  nameRequired: 'Donne un nom à ton spot',
  nameTooLong: 'Utilise {{max}} caractères au plus',
  nameDuplicate: 'Tu as déjà un spot de ce nom',
  location: 'Emplacement',
  locationRequired: 'Appuie longuement sur la carte pour le situer',
  mapLabel: 'Carte pour placer ton spot',
  pinLabel: 'Ton spot',
  placeHint: 'Appuie longuement pour placer le repère',
  moveHint: 'Appuie longuement pour déplacer le repère',
  placed: 'Repère placé à {{coordinates}}',
  useLocation: 'Utiliser ma position',
  locating: 'Localisation…',
  enterCoordinates: 'Saisir les coordonnées',
  coordinatesHint: 'En degrés décimaux, avec un moins pour le sud et l’ouest.',
  lat: 'Latitude',
  lon: 'Longitude',
  outOfRange: 'Saisis un nombre de {{min}} à {{max}}',
  placePin: 'Placer le repère',
  noFix:
    'Ta position est introuvable. Réessaie, ou place le repère sur la carte.',
  locationDeniedTitle: 'Localisation désactivée',
  locationDeniedMessage:
    'Place le repère sur la carte, ou autorise la localisation pour utiliser ta position.',
  delete: 'Supprimer le spot',
  deleteTitle: 'Supprimer {{name}} ?',
  deleteMessage: 'Tu n’y as aucune session. C’est définitif.',
  deletedToast: 'Spot supprimé',
  inUseTitle: 'Impossible de supprimer ce spot',
  inUseMessage_one:
    'Tu as {{count, number}} session ici. Déplace-la vers un autre spot ou supprime-la d’abord.',
  inUseMessage_many:
    'Tu as {{count, number}} de sessions ici. Déplace-les vers un autre spot ou supprime-les d’abord.',
  inUseMessage_other:
    'Tu as {{count, number}} sessions ici. Déplace-les vers un autre spot ou supprime-les d’abord.',
  showSessions: 'Voir les sessions',
};
