export const themedMap = {
  missingKeyTitle: 'Die Karte ist nicht verfügbar',
  missingKeyMessage:
    'Diese Version von Glassoff hat keinen Schlüssel für Google Maps.',
};

export const customSpots = {
  title: 'Deine Spots',
  add: 'Spot hinzufügen',
  new: 'Neuer Spot',
  edit: 'Spot bearbeiten',
  save: 'Spot speichern',
  emptyTitle: 'Noch keine eigenen Spots',
  emptyMessage:
    'Markiere Breaks, die in unserer Liste fehlen. Nur du siehst sie.',
  notSurfed: 'Noch nicht gesurft',
  privacy: 'Nur du siehst deine Spots.',
  name: 'Name',
  namePlaceholder: 'Wie nennst du ihn?',
  nameRequired: 'Gib deinem Spot einen Namen',
  nameTooLong: 'Verwende höchstens {{max}} Zeichen',
  nameDuplicate: 'Du hast schon einen Spot mit diesem Namen',
  location: 'Lage',
  locationRequired: 'Halte die Karte dort gedrückt, wo er liegt',
  mapLabel: 'Karte zum Setzen deines Spots',
  pinLabel: 'Dein Spot',
  placeHint: 'Halte die Karte gedrückt, um den Pin zu setzen',
  moveHint: 'Halte die Karte gedrückt, um den Pin zu versetzen',
  placed: 'Pin gesetzt bei {{coordinates}}',
  useLocation: 'Meinen Standort nutzen',
  locating: 'Wir suchen dich…',
  enterCoordinates: 'Koordinaten eingeben',
  coordinatesHint: 'In Dezimalgrad, mit Minus für Süd und West.',
  lat: 'Breitengrad',
  lon: 'Längengrad',
  outOfRange: 'Gib eine Zahl von {{min}} bis {{max}} ein',
  placePin: 'Pin setzen',
  noFix:
    'Dein Standort wurde nicht gefunden. Versuch es nochmal oder setz den Pin auf die Karte.',
  locationDeniedTitle: 'Standort ist aus',
  locationDeniedMessage:
    'Setz den Pin auf die Karte oder erlaube den Zugriff auf deinen Standort.',
  delete: 'Spot löschen',
  deleteTitle: '{{name}} löschen?',
  deleteMessage:
    'Du hast dort keine Sessions. Das lässt sich nicht rückgängig machen.',
  deletedToast: 'Spot gelöscht',
  inUseTitle: 'Dieser Spot lässt sich nicht löschen',
  inUseMessage_one:
    'Du hast hier {{count, number}} Session. Verschieb sie erst an einen anderen Spot oder lösch sie.',
  inUseMessage_other:
    'Du hast hier {{count, number}} Sessions. Verschieb sie erst an einen anderen Spot oder lösch sie.',
  showSessions: 'Sessions zeigen',
};
