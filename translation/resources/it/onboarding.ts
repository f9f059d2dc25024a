export const welcome = {
  mode: 'Account',
  signIn: 'Accedi',
  signUp: 'Registrati',
  email: 'E-mail',
  password: 'Password',
  newPasswordHint: 'Password, {{min}}+ caratteri',
  showPassword: 'Mostra password',
  hidePassword: 'Nascondi password',
  requestCode: 'Ricevi codice via e-mail',
  privacy: 'Solo tuo. Niente pubblicità né tracker.',
  code: 'Codice',
  codeTitle: 'Controlla la posta',
  codeMessage:
    'Inserisci il codice di {{length}} cifre che abbiamo inviato a {{email}}. Vale per 10 minuti.',
  resend: 'Invia un nuovo codice',
  resendCountdown: 'Puoi chiedere un altro codice tra {{seconds}} s',
  codeDelayed: 'Ancora niente? L’e-mail può tardare o finire nello spam.',
  codeResent: 'Un nuovo codice è in arrivo',
  leaveCode: 'Altro indirizzo o password',
  deletedTitle: 'Il tuo account è stato eliminato',
  deletedMessage: 'Anche il diario è stato rimosso da questo telefono.',
  signInAgain: 'Accedi di nuovo',
  signInAgainTitle: 'Il backup è in pausa',
  signInAgainMessage:
    'Il tuo accesso è scaduto. Il diario è al sicuro su questo telefono e il backup riprende appena rientri.',
};

export const confirmEmail = {
  title: 'Conferma e-mail',
  confirm: 'Conferma',
  correct: 'Correggi l’indirizzo',
  correctTitle: 'Indirizzo sbagliato?',
  correctMessage:
    'Correggilo qui e ti inviamo un nuovo codice. Il diario resta com’è.',
  sendCode: 'Invia un codice',
  confirmedToast: 'La tua e-mail è confermata',
};

export const password = {
  set: 'Imposta una password',
  change: 'Cambia password',
  title: 'Scegli una nuova password',
  message:
    'La userai con {{email}}. Gli altri tuoi dispositivi ti chiederanno di accedere di nuovo.',
  save: 'Salva password',
  savedToast: 'Password salvata',
};

export const accountErrors = {
  emailRequired: 'Inserisci il tuo indirizzo e-mail',
  emailInvalid: 'Non sembra un indirizzo e-mail',
  emailTaken: 'Questo indirizzo ha già un account',
  passwordRequired: 'Inserisci la password',
  passwordLength: 'Usa da {{min}} a {{max}} caratteri',
  wrongCredentials: 'E-mail o password errata',
  wrongCode: 'Codice errato',
  signInRequired: 'Il tuo accesso è scaduto. Prima accedi di nuovo.',
  rateLimitedMinutes_one: 'Troppi tentativi. Riprova tra {{count}} minuto.',
  rateLimitedMinutes_many: 'Troppi tentativi. Riprova tra {{count}} di minuti.',
  rateLimitedMinutes_other: 'Troppi tentativi. Riprova tra {{count}} minuti.',
  rateLimitedHours_one: 'Troppi tentativi. Riprova tra {{count}} ora.',
  rateLimitedHours_many: 'Troppi tentativi. Riprova tra {{count}} di ore.',
  rateLimitedHours_other: 'Troppi tentativi. Riprova tra {{count}} ore.',
  refused: 'Non è stato accettato. Controlla cosa hai scritto.',
  serverFailed: 'Qualcosa è andato storto da parte nostra. Riprova tra poco.',
};
