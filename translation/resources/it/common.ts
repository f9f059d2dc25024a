export const common = {
  appName: 'Glassoff',
  tagline: 'Ogni surfata, un ricordo.',
  back: 'Indietro',
  close: 'Chiudi',
  cancel: 'Annulla',
  clear: 'Cancella',
  done: 'Fine',
  save: 'Salva',
  edit: 'Modifica',
  delete: 'Elimina',
  retry: 'Riprova',
  today: 'Oggi',
  yesterday: 'Ieri',
  openSettings: 'Apri impostazioni',
  logSession: 'Segna una sessione',
  rating: 'Voto',
  stars_one: '{{count}} stella',
  stars_many: '{{count}} di stelle',
  stars_other: '{{count}} stelle',
  sessions_one: '{{count, number}} sessione',
  sessions_many: '{{count, number}} di sessioni',
  sessions_other: '{{count, number}} sessioni',
  noConnection: 'Nessuna connessione',
  saveFailed:
    'Salvataggio non riuscito. Controlla che ci sia spazio sul telefono e riprova.',
  discardTitle: 'Scartare le modifiche?',
  discardMessage: 'Quello che hai inserito qui non è stato salvato.',
  discard: 'Scarta',
  keepEditing: 'Continua a modificare',
};

export const tabs = {
  journal: 'Diario',
  calendar: 'Agenda',
  gallery: 'Galleria',
  map: 'Mappa',
  settings: 'Opzioni',
};

export const units = {
  ft: 'ft',
  m: 'm',
  kn: 'kn',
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
  crashTitle: 'Che frullata',
  crashMessage:
    'Qualcosa è andato storto in questa schermata. Il tuo diario è al sicuro su questo telefono.',
  migrationTitle: 'Il diario non si è aperto',
  migrationMessage:
    'Niente è stato modificato o perso. Controlla che ci sia spazio sul telefono e che l’app sia aggiornata, poi riprova.',
  tryAgain: 'Riprova',
};
