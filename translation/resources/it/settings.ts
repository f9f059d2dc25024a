export const settings = {
  theme: 'Tema',
  themes: {
    dawn: 'Alba',
    day: 'Giorno',
    dusk: 'Sera',
    ocean: 'Mare',
    oled: 'Nero',
  },
  height: 'Altezza',
  wind: 'Vento',
  signOut: 'Esci',
};

export const account = {
  title: 'Account',
  backup: 'Backup',
  signingIn: 'Accesso',
  confirmed: 'Confermata',
  unconfirmed: 'Non ancora confermata',
  codeHint: 'Funziona sempre anche un codice via e-mail',
  since: 'Su Glassoff da {{month}}',
  unconfirmedTitle: 'Conferma la tua e-mail',
  fixAddress: 'Correggi',
  unconfirmedMessage: 'Abbiamo inviato un codice a {{email}}.',
  enterCode: 'Inserisci codice',
  forgotPasswordTitle: 'Password dimenticata?',
  noPasswordTitle: 'Il tuo account non ha una password',
  passwordOfferMessage:
    'Scegline una nuova o continua ad accedere con un codice.',
  notNow: 'Non ora',
};

export const sync = {
  backedUpTitle: 'Backup aggiornato',
  backedUpMessage: 'Accedi da un altro telefono e ritrovi il tuo diario.',
  waitingTitle_one: 'Backup di {{count, number}} modifica in corso',
  waitingTitle_many: 'Backup di {{count, number}} di modifiche in corso',
  waitingTitle_other: 'Backup di {{count, number}} modifiche in corso',
  waitingMessage: 'Intanto puoi continuare a usare l’app.',
  offlineTitle_one: '{{count, number}} modifica in attesa di connessione',
  offlineTitle_many: '{{count, number}} di modifiche in attesa di connessione',
  offlineTitle_other: '{{count, number}} modifiche in attesa di connessione',
  offlineMessage:
    'Nessuna connessione a Glassoff. Continua pure: il backup riprende da solo quando torna la connessione.',
  retryingMessage: 'Il nostro server non risponde. Continuiamo a provare.',
  storageFailedMessage:
    'Impossibile aggiornare il diario. Controlla che ci sia spazio sul telefono.',
  attentionTitle_one: '{{count, number}} modifica da controllare',
  attentionTitle_many: '{{count, number}} di modifiche da controllare',
  attentionTitle_other: '{{count, number}} modifiche da controllare',
  attentionMessage:
    'Quello che non è nel backup resta al sicuro su questo telefono.',
  signInTitle: 'Accedi per continuare il backup',
  signInMessage:
    'Il tuo accesso è scaduto. Su questo telefono non si è perso niente.',
  downloadingTitle: 'Il tuo diario sta arrivando',
  downloadingMessage:
    'Le sessioni compaiono man mano che arrivano. Intanto puoi segnarne una nuova.',
  downloadOfflineMessage:
    'In attesa di connessione. Intanto puoi segnare una nuova sessione.',
  failedUploadsTitle_one: '{{count, number}} foto o video non caricato',
  failedUploadsTitle_many: '{{count, number}} di foto o video non caricati',
  failedUploadsTitle_other: '{{count, number}} foto o video non caricati',
  failedUploadsMessage: 'Cerca Riprova nella tua galleria.',
  openGallery: 'Apri Galleria',
  review: 'Controlla',
  syncNow: 'Prova ora',
};

export const rejectedWrites = {
  reasons: {
    spot: 'Lo spot non è stato accettato. Scegline un altro.',
    start: 'Data e ora non sono state accettate. Controllale e salva di nuovo.',
    duration: 'La durata non è stata accettata. Controllala e salva di nuovo.',
    rating: 'Il voto non è stato accettato. Controllalo e salva di nuovo.',
    waveHeight:
      'L’altezza delle onde non è stata accettata. Controllala e salva di nuovo.',
    board: 'La tavola non è stata accettata. Scegline un’altra.',
    notes: 'Le note non sono state accettate. Controllale e salva di nuovo.',
    name: 'Il nome non è stato accettato. Cambialo e salva di nuovo.',
    length: 'La lunghezza non è stata accettata. Controllala e salva di nuovo.',
    location:
      'La posizione non è stata accettata. Sposta il pin e salva di nuovo.',
    other:
      'Non è stato accettato. Controlla e salva di nuovo, oppure aggiorna l’app e riprova.',
  },
  deletionTitle: 'Qualcosa che hai eliminato',
  deletionMessage: 'Non è più su questo telefono, ma è ancora nel backup.',
  discardTitle: 'Scartare questa modifica?',
  discardMessage:
    'L’elemento torna com’era nell’ultimo backup. Se non c’è mai stato, viene eliminato.',
  inUse: 'Alcune sessioni lo usano ancora. Puoi invece modificarlo.',
};

export const signOut = {
  title: 'Vuoi uscire?',
  message:
    'Il diario è nel backup e sarà rimosso da questo telefono. Accedi come {{email}} per riaverlo.',
  keptMessage:
    'Il diario resta su questo telefono e si aprirà la prossima volta che accedi qui come {{email}}.',
  unsentTitle_one: '{{count, number}} modifica ancora senza backup',
  unsentTitle_many: '{{count, number}} di modifiche ancora senza backup',
  unsentTitle_other: '{{count, number}} modifiche ancora senza backup',
  unsentMessage_one:
    'Resta su questo telefono e andrà nel backup la prossima volta che accedi qui come {{email}}.',
  unsentMessage_many:
    'Restano su questo telefono e andranno nel backup la prossima volta che accedi qui come {{email}}.',
  unsentMessage_other:
    'Restano su questo telefono e andranno nel backup la prossima volta che accedi qui come {{email}}.',
  confirmUnsent: 'Esci comunque',
};

export const deleteAccount = {
  title: 'Elimina account',
  heading: 'Non potrai tornare indietro',
  message: 'Eliminando {{email}} cancelli subito:',
  journal: 'Le tue sessioni, le tavole e gli spot',
  media: 'Le tue foto e i tuoi video in Glassoff',
  devices:
    'La copia su questo telefono, e sugli altri dispositivi appena si connettono',
  prompt: 'Scrivi {{word}} per confermare',
  confirm: 'Elimina il mio account',
  offline: 'Serve una connessione per eliminare l’account.',
};

export const about = {
  title: 'Informazioni',
  version: 'Versione {{version}}',
  privacy: 'Privacy',
  privateTitle: 'Il tuo diario è tuo',
  privateMessage:
    'Sta sul tuo telefono, con un backup nel tuo account. Gli altri surfisti vedono solo ciò che condividi.',
  trackersTitle: 'Niente pubblicità né tracker',
  trackersMessage:
    'L’app parla solo con il nostro server. Le mappe, quando le apri, si caricano da Apple o Google.',
  locationTitle: 'La tua posizione resta a te',
  locationMessage:
    'Serve a trovare gli spot vicini e viene conservata solo se la salvi come spot. Le foto perdono i dati GPS.',
  data: 'Da dove vengono i dati',
  credits: {
    tideStations: 'Mareografi',
    tideConstants: 'Maree nel mondo',
    norwegianTides: 'Maree in Norvegia',
    usTides: 'Maree negli USA',
    forecast: 'Vento e swell',
    spots: 'Spot di surf',
  },
  ccByLicense: 'La licenza CC BY 4.0',
  disclaimer: 'Le condizioni sono previsioni. Da non usare per la navigazione.',
  linkFailed: 'Impossibile aprire {{url}}',
  licenses: 'Licenze',
  fonts: 'Caratteri',
  libraries: 'Librerie',
  licensedUnder: 'In uso con licenza {{license}}.',
};
