export const settings = {
  theme: 'Design',
  themes: {
    dawn: 'Früh',
    day: 'Tag',
    dusk: 'Abend',
    ocean: 'Ozean',
    oled: 'Nacht',
  },
  height: 'Höhe',
  wind: 'Wind',
  signOut: 'Abmelden',
};

export const account = {
  title: 'Konto',
  backup: 'Backup',
  signingIn: 'Anmeldung',
  confirmed: 'Bestätigt',
  unconfirmed: 'Noch nicht bestätigt',
  codeHint: 'Ein Code per E-Mail geht auch immer',
  since: 'Bei Glassoff seit {{month}}',
  unconfirmedTitle: 'Bestätige deine E-Mail',
  fixAddress: 'Korrigieren',
  unconfirmedMessage: 'Wir haben einen Code an {{email}} geschickt.',
  enterCode: 'Code eingeben',
  forgotPasswordTitle: 'Passwort vergessen?',
  noPasswordTitle: 'Dein Konto hat kein Passwort',
  passwordOfferMessage: 'Wähle ein neues oder melde dich weiter per Code an.',
  notNow: 'Nicht jetzt',
};

export const sync = {
  backedUpTitle: 'Alles ist gesichert',
  backedUpMessage:
    'Melde dich auf einem anderen Handy an, und dein Logbuch ist da.',
  waitingTitle_one: '{{count, number}} Änderung wird gesichert',
  waitingTitle_other: '{{count, number}} Änderungen werden gesichert',
  waitingMessage: 'Du kannst die App solange weiter nutzen.',
  offlineTitle_one: '{{count, number}} Änderung wartet auf Verbindung',
  offlineTitle_other: '{{count, number}} Änderungen warten auf Verbindung',
  offlineMessage:
    'Keine Verbindung zu Glassoff. Trag ruhig weiter ein: Das Backup läuft von selbst weiter, sobald sie wieder da ist.',
  retryingMessage: 'Unser Server antwortet nicht. Wir versuchen es weiter.',
  storageFailedMessage:
    'Dein Logbuch ließ sich nicht aktualisieren. Prüfe, ob dein Handy noch Platz hat.',
  attentionTitle_one: 'Bitte prüfe {{count, number}} Änderung',
  attentionTitle_other: 'Bitte prüfe {{count, number}} Änderungen',
  attentionMessage:
    'Was noch nicht im Backup ist, bleibt sicher auf diesem Handy.',
  signInTitle: 'Melde dich fürs Backup neu an',
  signInMessage:
    'Deine Anmeldung ist abgelaufen. Auf diesem Handy geht nichts verloren.',
  downloadingTitle: 'Dein Logbuch wird geladen',
  downloadingMessage:
    'Deine Sessions erscheinen nach und nach. Du kannst solange eine neue eintragen.',
  downloadOfflineMessage:
    'Warten auf Verbindung. Du kannst solange eine neue Session eintragen.',
  failedUploadsTitle_one: '{{count, number}} Foto oder Video nicht hochgeladen',
  failedUploadsTitle_other:
    '{{count, number}} Fotos oder Videos nicht hochgeladen',
  failedUploadsMessage: 'Tippe in deiner Galerie auf „Nochmal“.',
  openGallery: 'Galerie öffnen',
  review: 'Prüfen',
  syncNow: 'Jetzt versuchen',
};

export const rejectedWrites = {
  reasons: {
    spot: 'Der Spot wurde nicht angenommen. Wähle einen anderen.',
    start:
      'Datum und Uhrzeit wurden nicht angenommen. Prüfe sie und speichere erneut.',
    duration:
      'Die Dauer wurde nicht angenommen. Prüfe sie und speichere erneut.',
    rating:
      'Die Bewertung wurde nicht angenommen. Prüfe sie und speichere erneut.',
    waveHeight:
      'Die Wellenhöhe wurde nicht angenommen. Prüfe sie und speichere erneut.',
    board: 'Das Board wurde nicht angenommen. Wähle ein anderes.',
    notes:
      'Die Notizen wurden nicht angenommen. Prüfe sie und speichere erneut.',
    name: 'Der Name wurde nicht angenommen. Ändere ihn und speichere erneut.',
    length: 'Die Länge wurde nicht angenommen. Prüfe sie und speichere erneut.',
    location:
      'Die Lage wurde nicht angenommen. Versetze den Pin und speichere erneut.',
    other:
      'Das wurde nicht angenommen. Prüfe es und speichere erneut, oder aktualisiere die App und versuch es nochmal.',
  },
  deletionTitle: 'Etwas, das du gelöscht hast',
  deletionMessage:
    'Es ist von diesem Handy entfernt, aber noch in deinem Backup.',
  discardTitle: 'Diese Änderung verwerfen?',
  discardMessage:
    'Es gilt wieder der Stand des letzten Backups. Gab es keins, wird der Eintrag gelöscht.',
  inUse: 'Einige Sessions nutzen den Eintrag noch. Bearbeite ihn stattdessen.',
};

export const signOut = {
  title: 'Abmelden?',
  message:
    'Dein Logbuch ist gesichert und wird von diesem Handy entfernt. Melde dich als {{email}} an, um es zurückzuholen.',
  keptMessage:
    'Dein Logbuch bleibt auf diesem Handy und öffnet sich, wenn du dich hier wieder als {{email}} anmeldest.',
  unsentTitle_one: '{{count, number}} Änderung ist noch nicht gesichert',
  unsentTitle_other: '{{count, number}} Änderungen sind noch nicht gesichert',
  unsentMessage_one:
    'Sie bleibt auf diesem Handy und wird gesichert, wenn du dich hier wieder als {{email}} anmeldest.',
  unsentMessage_other:
    'Sie bleiben auf diesem Handy und werden gesichert, wenn du dich hier wieder als {{email}} anmeldest.',
  confirmUnsent: 'Trotzdem abmelden',
};

export const deleteAccount = {
  title: 'Konto löschen',
  heading: 'Das ist endgültig',
  message: 'Mit {{email}} löschst du sofort:',
  journal: 'Deine Sessions, Boards und Spots',
  media: 'Deine Fotos und Videos in Glassoff',
  devices:
    'Die Kopie auf diesem Handy und auf deinen anderen Geräten, sobald sie online sind',
  prompt: 'Gib zur Bestätigung {{word}} ein',
  confirm: 'Mein Konto löschen',
  offline: 'Zum Löschen deines Kontos brauchst du eine Verbindung.',
};

export const about = {
  title: 'Über Glassoff',
  version: 'Version {{version}}',
  privacy: 'Datenschutz',
  privateTitle: 'Dein Logbuch gehört dir',
  privateMessage:
    'Es liegt auf deinem Handy und wird in deinem Konto gesichert. Andere sehen nur, was du teilst.',
  trackersTitle: 'Ohne Werbung und Tracker',
  trackersMessage:
    'Die App spricht nur mit unserem Server. Eine angezeigte Karte lädt ihre Bilder von Apple oder Google.',
  locationTitle: 'Dein Standort bleibt bei dir',
  locationMessage:
    'Er dient dazu, Spots in deiner Nähe zu finden, und wird nur gespeichert, wenn du ihn als Spot anlegst. Fotos verlieren ihre GPS-Daten.',
  data: 'Woher die Daten kommen',
  credits: {
    tideStations: 'Pegel',
    tideConstants: 'Gezeiten weltweit',
    norwegianTides: 'Gezeiten in Norwegen',
    usTides: 'Gezeiten in den USA',
    forecast: 'Wind und Swell',
    spots: 'Surfspots',
  },
  ccByLicense: 'Die Lizenz CC BY 4.0',
  disclaimer:
    'Die Bedingungen sind Vorhersagen. Nicht zur Navigation geeignet.',
  linkFailed: '{{url}} ließ sich nicht öffnen',
  licenses: 'Lizenzen',
  fonts: 'Schriften',
  libraries: 'Bibliotheken',
  licensedUnder: 'Genutzt unter der Lizenz {{license}}.',
};
