export const common = {
  appName: 'Glassoff',
  tagline: 'Jede Session bleibt.',
  back: 'Zurück',
  close: 'Schließen',
  cancel: 'Abbrechen',
  clear: 'Leeren',
  done: 'Fertig',
  save: 'Speichern',
  edit: 'Bearbeiten',
  delete: 'Löschen',
  retry: 'Nochmal',
  today: 'Heute',
  yesterday: 'Gestern',
  openSettings: 'Einstellungen öffnen',
  logSession: 'Session eintragen',
  rating: 'Bewertung',
  stars_one: '{{count}} Stern',
  stars_other: '{{count}} Sterne',
  sessions_one: '{{count, number}} Session',
  sessions_other: '{{count, number}} Sessions',
  noConnection: 'Keine Verbindung',
  saveFailed:
    'Das wurde nicht gespeichert. Prüfe, ob dein Handy noch Platz hat, und versuch es nochmal.',
  discardTitle: 'Änderungen verwerfen?',
  discardMessage: 'Deine Eingaben sind noch nicht gespeichert.',
  discard: 'Verwerfen',
  keepEditing: 'Weiter bearbeiten',
};

export const tabs = {
  journal: 'Logbuch',
  calendar: 'Kalender',
  gallery: 'Galerie',
  map: 'Karte',
  settings: 'Optionen',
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
  NNE: 'NNO',
  NE: 'NO',
  ENE: 'ONO',
  E: 'O',
  ESE: 'OSO',
  SE: 'SO',
  SSE: 'SSO',
  S: 'S',
  SSW: 'SSW',
  SW: 'SW',
  WSW: 'WSW',
  W: 'W',
  WNW: 'WNW',
  NW: 'NW',
  NNW: 'NNW',
};

export const recovery = {
  crashTitle: 'Das war ein Wipeout',
  crashMessage:
    'Hier ist etwas schiefgegangen. Dein Logbuch ist auf diesem Handy sicher.',
  migrationTitle: 'Dein Logbuch ging nicht auf',
  migrationMessage:
    'Nichts wurde geändert, nichts ist verloren. Prüfe, ob dein Handy noch Platz hat und die App aktuell ist, und versuch es nochmal.',
  tryAgain: 'Nochmal versuchen',
};
