export const welcome = {
  mode: 'Konto',
  signIn: 'Anmelden',
  signUp: 'Registrieren',
  email: 'E-Mail',
  password: 'Passwort',
  newPasswordHint: 'Passwort, ab {{min}} Zeichen',
  showPassword: 'Passwort zeigen',
  hidePassword: 'Passwort verbergen',
  requestCode: 'Code per E-Mail',
  privacy: 'Privat. Ohne Werbung und Tracker.',
  code: 'Code',
  codeTitle: 'Schau in dein Postfach',
  codeMessage:
    'Gib den {{length}}-stelligen Code ein, den wir an {{email}} geschickt haben. Er gilt 10 Minuten.',
  resend: 'Neuen Code senden',
  resendCountdown: 'Neuer Code in {{seconds}} s möglich',
  codeDelayed:
    'Noch nichts da? Mails können sich verspäten oder im Spam landen.',
  codeResent: 'Ein neuer Code ist unterwegs',
  leaveCode: 'Andere Adresse oder Passwort',
  deletedTitle: 'Dein Konto wurde gelöscht',
  deletedMessage: 'Das Logbuch wurde auch von diesem Handy entfernt.',
  signInAgain: 'Neu anmelden',
  signInAgainTitle: 'Das Backup pausiert',
  signInAgainMessage:
    'Deine Anmeldung ist abgelaufen. Dein Logbuch ist auf diesem Handy sicher, und das Backup läuft weiter, sobald du wieder angemeldet bist.',
};

export const confirmEmail = {
  title: 'E-Mail bestätigen',
  confirm: 'Bestätigen',
  correct: 'Adresse korrigieren',
  correctTitle: 'Falsche Adresse?',
  correctMessage:
    'Korrigiere sie hier, dann schicken wir einen neuen Code. Dein Logbuch bleibt, wie es ist.',
  sendCode: 'Code senden',
  confirmedToast: 'Deine E-Mail ist bestätigt',
};

export const password = {
  set: 'Passwort festlegen',
  change: 'Passwort ändern',
  title: 'Wähle ein neues Passwort',
  message:
    'Du nutzt es mit {{email}}. Auf deinen anderen Geräten musst du dich neu anmelden.',
  save: 'Passwort speichern',
  savedToast: 'Passwort gespeichert',
};

export const accountErrors = {
  emailRequired: 'Gib deine E-Mail-Adresse ein',
  emailInvalid: 'Das sieht nicht nach einer E-Mail-Adresse aus',
  emailTaken: 'Zu dieser Adresse gibt es schon ein Konto',
  passwordRequired: 'Gib dein Passwort ein',
  passwordLength: 'Verwende {{min}} bis {{max}} Zeichen',
  wrongCredentials: 'E-Mail oder Passwort falsch',
  wrongCode: 'Falscher Code',
  signInRequired: 'Deine Anmeldung ist abgelaufen. Melde dich erst neu an.',
  rateLimitedMinutes_one:
    'Zu viele Versuche. Probier es in {{count}} Minute wieder.',
  rateLimitedMinutes_other:
    'Zu viele Versuche. Probier es in {{count}} Minuten wieder.',
  rateLimitedHours_one:
    'Zu viele Versuche. Probier es in {{count}} Stunde wieder.',
  rateLimitedHours_other:
    'Zu viele Versuche. Probier es in {{count}} Stunden wieder.',
  refused: 'Das wurde nicht angenommen. Prüfe deine Eingabe.',
  serverFailed: 'Bei uns ist etwas schiefgegangen. Versuch es gleich nochmal.',
};
