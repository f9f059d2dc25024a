export const settings = {
  theme: 'Thème',
  themes: {
    dawn: 'Aube',
    day: 'Jour',
    dusk: 'Soir',
    ocean: 'Océan',
    oled: 'Noir',
  },
  height: 'Hauteur',
  wind: 'Vent',
  signOut: 'Se déconnecter',
};

export const account = {
  title: 'Compte',
  backup: 'Sauvegarde',
  signingIn: 'Connexion',
  confirmed: 'Confirmé',
  unconfirmed: 'Pas encore confirmé',
  codeHint: 'Un code par e-mail marche toujours aussi',
  since: 'Sur Glassoff depuis {{month}}',
  unconfirmedTitle: 'Confirme ton e-mail',
  fixAddress: 'Corriger',
  unconfirmedMessage: 'On a envoyé un code à {{email}}.',
  enterCode: 'Saisir le code',
  forgotPasswordTitle: 'Mot de passe oublié ?',
  noPasswordTitle: 'Ton compte n’a pas de mot de passe',
  passwordOfferMessage: 'Choisis-en un nouveau, ou continue avec un code.',
  notNow: 'Plus tard',
};

export const sync = {
  backedUpTitle: 'Tout est sauvegardé',
  backedUpMessage: 'Connecte-toi sur un autre téléphone et ton journal y sera.',
  waitingTitle_one: 'Sauvegarde de {{count, number}} modification',
  waitingTitle_many: 'Sauvegarde de {{count, number}} de modifications',
  waitingTitle_other: 'Sauvegarde de {{count, number}} modifications',
  waitingMessage: 'Tu peux continuer à utiliser l’app pendant ce temps.',
  offlineTitle_one: '{{count, number}} modification en attente de connexion',
  offlineTitle_many:
    '{{count, number}} de modifications en attente de connexion',
  offlineTitle_other: '{{count, number}} modifications en attente de connexion',
  offlineMessage:
    'Pas de connexion à Glassoff. Continue ton journal : la sauvegarde reprendra toute seule au retour de la connexion.',
  retryingMessage: 'Notre serveur ne répond pas. On continue d’essayer.',
  storageFailedMessage:
    'Impossible de mettre ton journal à jour. Vérifie qu’il reste de la place sur ton téléphone.',
  attentionTitle_one: '{{count, number}} modification à vérifier',
  attentionTitle_many: '{{count, number}} de modifications à vérifier',
  attentionTitle_other: '{{count, number}} modifications à vérifier',
  attentionMessage:
    'Ce qui n’est pas sauvegardé reste en sécurité sur ce téléphone.',
  signInTitle: 'Reconnecte-toi pour sauvegarder',
  signInMessage: 'Ton accès a expiré. Rien n’est perdu sur ce téléphone.',
  downloadingTitle: 'Ton journal arrive',
  downloadingMessage:
    'Tes sessions s’affichent au fur et à mesure. Tu peux en ajouter une en attendant.',
  downloadOfflineMessage:
    'En attente de connexion. Tu peux déjà ajouter une session.',
  failedUploadsTitle_one: '{{count, number}} photo ou vidéo non envoyée',
  failedUploadsTitle_many: '{{count, number}} de photos ou vidéos non envoyées',
  failedUploadsTitle_other: '{{count, number}} photos ou vidéos non envoyées',
  failedUploadsMessage: 'Cherche Réessayer dans ta galerie.',
  openGallery: 'Ouvrir la galerie',
  review: 'Vérifier',
  syncNow: 'Essayer maintenant',
};

export const rejectedWrites = {
  reasons: {
    spot: 'Le spot a été refusé. Choisis-en un autre.',
    start:
      'La date et l’heure ont été refusées. Vérifie-les et enregistre à nouveau.',
    duration: 'La durée a été refusée. Vérifie-la et enregistre à nouveau.',
    rating: 'La note a été refusée. Vérifie-la et enregistre à nouveau.',
    waveHeight:
      'La taille des vagues a été refusée. Vérifie-la et enregistre à nouveau.',
    board: 'La planche a été refusée. Choisis-en une autre.',
    notes: 'Les notes ont été refusées. Vérifie-les et enregistre à nouveau.',
    name: 'Le nom a été refusé. Change-le et enregistre à nouveau.',
    length: 'La longueur a été refusée. Vérifie-la et enregistre à nouveau.',
    location:
      'L’emplacement a été refusé. Déplace le repère et enregistre à nouveau.',
    other:
      'Ça a été refusé. Vérifie et enregistre à nouveau, ou mets l’app à jour et réessaie.',
  },
  deletionTitle: 'Un élément que tu as supprimé',
  deletionMessage:
    'Il n’est plus sur ce téléphone, mais reste dans ta sauvegarde.',
  discardTitle: 'Abandonner cette modification ?',
  discardMessage:
    'L’élément revient à sa dernière sauvegarde. S’il n’en a aucune, il est supprimé.',
  inUse: 'Des sessions l’utilisent encore. Modifie-le plutôt.',
};

export const signOut = {
  title: 'Te déconnecter ?',
  message:
    'Ton journal est sauvegardé et sera retiré de ce téléphone. Connecte-toi avec {{email}} pour le retrouver.',
  keptMessage:
    'Ton journal reste sur ce téléphone et s’ouvrira à ta prochaine connexion ici avec {{email}}.',
  unsentTitle_one: '{{count, number}} modification pas encore sauvegardée',
  unsentTitle_many:
    '{{count, number}} de modifications pas encore sauvegardées',
  unsentTitle_other: '{{count, number}} modifications pas encore sauvegardées',
  unsentMessage_one:
    'Elle reste sur ce téléphone et sera sauvegardée à ta prochaine connexion ici avec {{email}}.',
  unsentMessage_many:
    'Elles restent sur ce téléphone et seront sauvegardées à ta prochaine connexion ici avec {{email}}.',
  unsentMessage_other:
    'Elles restent sur ce téléphone et seront sauvegardées à ta prochaine connexion ici avec {{email}}.',
  confirmUnsent: 'Me déconnecter',
};

export const deleteAccount = {
  title: 'Supprimer le compte',
  heading: 'C’est définitif',
  message: 'Supprimer {{email}} efface aussitôt :',
  journal: 'Tes sessions, planches et spots',
  media: 'Tes photos et vidéos dans Glassoff',
  devices:
    'La copie sur ce téléphone, et sur tes autres appareils à leur prochaine connexion',
  prompt: 'Saisis {{word}} pour confirmer',
  confirm: 'Supprimer mon compte',
  offline: 'Il faut une connexion pour supprimer ton compte.',
};

export const about = {
  title: 'À propos',
  version: 'Version {{version}}',
  privacy: 'Confidentialité',
  privateTitle: 'Ton journal est à toi',
  privateMessage:
    'Il vit sur ton téléphone et est sauvegardé dans ton compte. Les autres surfeurs ne voient que ce que tu partages.',
  trackersTitle: 'Sans pub ni traceurs',
  trackersMessage:
    'L’app ne parle qu’à notre serveur. Une carte affichée charge son fond chez Apple ou Google.',
  locationTitle: 'Ta position reste avec toi',
  locationMessage:
    'Elle sert à trouver les spots proches et n’est conservée que si tu en fais un spot. Les photos perdent leurs données GPS.',
  data: 'D’où viennent les données',
  credits: {
    tideStations: 'Marégraphes',
    tideConstants: 'Marées dans le monde',
    norwegianTides: 'Marées en Norvège',
    usTides: 'Marées aux États-Unis',
    forecast: 'Vent et houle',
    spots: 'Spots de surf',
  },
  ccByLicense: 'La licence CC BY 4.0',
  disclaimer:
    'Les conditions sont des prévisions. Ne pas utiliser pour la navigation.',
  linkFailed: 'Impossible d’ouvrir {{url}}',
  licenses: 'Licences',
  fonts: 'Polices',
  libraries: 'Bibliothèques',
  licensedUnder: 'Sous licence {{license}}.',
};
