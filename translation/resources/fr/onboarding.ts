export const welcome = {
  mode: 'Compte',
  signIn: 'Se connecter',
  signUp: 'S’inscrire',
  email: 'E-mail',
  password: 'Mot de passe',
  newPasswordHint: 'Mot de passe (min. {{min}})',
  showPassword: 'Afficher le mot de passe',
  hidePassword: 'Masquer le mot de passe',
  requestCode: 'Plutôt un code par e-mail',
  privacy: 'Rien qu’à toi. Sans pub ni traceurs.',
  code: 'Code',
  codeTitle: 'Regarde tes e-mails',
  codeMessage:
    'Saisis le code à {{length}} chiffres envoyé à {{email}}. Il est valable 10 minutes.',
  resend: 'Renvoyer un code',
  resendCountdown: 'Nouveau code possible dans {{seconds}} s',
  codeDelayed: 'Toujours rien ? L’e-mail peut tarder ou finir dans les spams.',
  codeResent: 'Un nouveau code est en route',
  leaveCode: 'Autre adresse ou mot de passe',
  deletedTitle: 'Ton compte a été supprimé',
  deletedMessage: 'Son journal a aussi été retiré de ce téléphone.',
  signInAgain: 'Se reconnecter',
  signInAgainTitle: 'La sauvegarde est en pause',
  signInAgainMessage:
    'Ton accès a expiré. Ton journal est en sécurité sur ce téléphone, et la sauvegarde reprendra à ta reconnexion.',
};

export const confirmEmail = {
  title: 'Confirmer l’e-mail',
  confirm: 'Confirmer',
  correct: 'Corriger l’adresse',
  correctTitle: 'Mauvaise adresse ?',
  correctMessage:
    'Corrige-la ici et on t’envoie un nouveau code. Ton journal ne change pas.',
  sendCode: 'Envoyer un code',
  confirmedToast: 'Ton e-mail est confirmé',
};

export const password = {
  set: 'Créer un mot de passe',
  change: 'Changer de mot de passe',
  title: 'Choisis un nouveau mot de passe',
  message:
    'Tu l’utiliseras avec {{email}}. Tes autres appareils te demanderont de te reconnecter.',
  save: 'Enregistrer',
  savedToast: 'Mot de passe enregistré',
};

export const accountErrors = {
  emailRequired: 'Saisis ton adresse e-mail',
  emailInvalid: 'Ça ne ressemble pas à une adresse e-mail',
  emailTaken: 'Cette adresse a déjà un compte',
  passwordRequired: 'Saisis ton mot de passe',
  passwordLength: 'Utilise de {{min}} à {{max}} caractères',
  wrongCredentials: 'E-mail ou mot de passe incorrect',
  wrongCode: 'Code incorrect',
  signInRequired: 'Ton accès a expiré. Reconnecte-toi d’abord.',
  rateLimitedMinutes_one: 'Trop d’essais. Réessaie dans {{count}} minute.',
  rateLimitedMinutes_many: 'Trop d’essais. Réessaie dans {{count}} de minutes.',
  rateLimitedMinutes_other: 'Trop d’essais. Réessaie dans {{count}} minutes.',
  rateLimitedHours_one: 'Trop d’essais. Réessaie dans {{count}} heure.',
  rateLimitedHours_many: 'Trop d’essais. Réessaie dans {{count}} heures.',
  rateLimitedHours_other: 'Trop d’essais. Réessaie dans {{count}} heures.',
  refused: 'Ça n’a pas été accepté. Vérifie ta saisie.',
  serverFailed:
    'Un problème est survenu de notre côté. Réessaie dans un instant.',
};
