export const common = {
  appName: 'Glassoff',
  tagline: 'Chaque session, un souvenir.',
  back: 'Retour',
  close: 'Fermer',
  cancel: 'Annuler',
  clear: 'Effacer',
  done: 'OK',
  save: 'Enregistrer',
  edit: 'Modifier',
  delete: 'Supprimer',
  retry: 'Réessayer',
  today: 'Aujourd’hui',
  yesterday: 'Hier',
  openSettings: 'Ouvrir les réglages',
  logSession: 'Ajouter une session',
  rating: 'Note',
  stars_one: '{{count}} étoile',
  stars_many: '{{count}} d’étoiles',
  stars_other: '{{count}} étoiles',
  sessions_one: '{{count, number}} session',
  sessions_many: '{{count, number}} de sessions',
  sessions_other: '{{count, number}} sessions',
  noConnection: 'Pas de connexion',
  saveFailed:
    'L’enregistrement a échoué. Vérifie qu’il reste de la place sur ton téléphone, puis réessaie.',
  discardTitle: 'Abandonner tes modifications ?',
  discardMessage: 'Ce que tu as saisi ici n’est pas enregistré.',
  discard: 'Abandonner',
  keepEditing: 'Continuer',
};

export const tabs = {
  journal: 'Journal',
  calendar: 'Agenda',
  gallery: 'Galerie',
  map: 'Carte',
  settings: 'Réglages',
};

export const units = {
  ft: 'ft',
  m: 'm',
  kn: 'nd',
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
  crashTitle: 'Sacré wipeout',
  crashMessage:
    'Un problème est survenu sur cet écran. Ton journal est en sécurité sur ce téléphone.',
  migrationTitle: 'Ton journal ne s’est pas ouvert',
  migrationMessage:
    'Rien n’a été modifié ni perdu. Vérifie qu’il reste de la place sur ton téléphone et que l’app est à jour, puis réessaie.',
  tryAgain: 'Réessayer',
};
