export const transfer = {
  title: 'Import und Export',
  importTitle: 'Bring dein altes Logbuch mit',
  importMessage:
    'Jahre voller Sessions in einer Tabelle? Hol sie in dein Logbuch.',
  importAction: 'Tabelle importieren',
  exportSection: 'Export',
  csvTitle: 'Tabelle (CSV)',
  csvMessage: 'Jede Session mit ihren Bedingungen.',
  csvEmpty: 'Trag erst eine Session ein, dann kannst du sie hier exportieren.',
  zipTitle: 'Alles (ZIP)',
  zipMessage: 'Alle deine Daten, Fotos und Videos.',
  zipOffline: 'Braucht eine Verbindung.',
  preparing: 'Dein Export wird vorbereitet…',
  percent: '{{fraction, number(style: percent)}}',
  unsentTitle_one: '{{count, number}} Änderung ist noch nicht gesichert',
  unsentTitle_other: '{{count, number}} Änderungen sind noch nicht gesichert',
  unsentMessage:
    'Die ZIP-Datei entsteht aus deinem Backup. Sessions, Fotos und Videos, die nur auf diesem Handy liegen, fehlen darin.',
  unsentConfirm: 'Trotzdem exportieren',
  unsentCancel: 'Auf das Backup warten',
  exportFailedTitle: 'Der Export wurde nicht fertig',
  exportFailedMessage:
    'Prüfe, ob dein Handy noch Platz hat, und versuch es nochmal.',
  exportInterrupted: 'Prüfe deine Verbindung und versuch es nochmal.',
  importsSection: 'Importe auf diesem Handy',
  undo: 'Rückgängig',
  undoImport: 'Import zurücknehmen',
  undoTitle: 'Diesen Import zurücknehmen?',
  undoMessage_one:
    'Das löscht die Session aus {{fileName}}, samt allen Änderungen, Fotos und Videos, die du seitdem hinzugefügt hast.',
  undoMessage_other:
    'Das löscht die {{count, number}} Sessions aus {{fileName}}, samt allen Änderungen, Fotos und Videos, die du seitdem hinzugefügt hast.',
  undoCancel: 'Sessions behalten',
  undone: 'Import zurückgenommen',
};

export const importFile = {
  title: 'Import',
  step: 'Schritt {{number}} von {{total}}',
  heading: 'Wähle dein Logbuch',
  saveTitle: 'Speichere es als CSV',
  saveMessage:
    'Aus Excel, Numbers, Google Tabellen oder einem Glassoff-Export.',
  rowsTitle: 'Eine Session pro Zeile',
  rowsMessage: 'Nur das Datum ist nötig. Nach dem Rest fragen wir.',
  previewTitle: 'Erst prüfen',
  previewMessage: 'Du siehst eine Vorschau und kannst den Import zurücknehmen.',
  choose: 'CSV-Datei wählen',
  chooseAnother: 'Andere Datei wählen',
  tooLargeTitle: 'Diese Datei ist größer als {{max, number}} MB',
  tooManyRowsTitle: 'Diese Datei hat über {{max, number}} Zeilen',
  splitMessage:
    'Teile sie in kleinere Dateien auf und importiere sie nacheinander.',
  notUtf8Title: 'Diese Datei ist kein UTF-8-Text',
  notUtf8Message:
    'Umlaute und Akzente kämen falsch an. Wähle in Excel „Speichern unter“ und dann „CSV UTF-8“. In Numbers oder Google Tabellen exportierst du sie als CSV.',
  workbookTitle: 'Das ist eine Arbeitsmappe oder ZIP-Datei, keine CSV',
  workbookMessage:
    'Öffne die Tabelle, speichere sie als „CSV UTF-8“ und wähle diese Datei.',
  noRowsTitle: 'Diese Datei enthält keine Sessions',
  noRowsMessage: 'Sie braucht mindestens eine Zeile unter den Spaltennamen.',
  brokenQuotesTitle: 'In Zeile {{line}} steht ein Anführungszeichen falsch',
  brokenQuotesMessage:
    'Die Zeilen danach könnten durcheinandergeraten. Korrigiere die Zeile oder speichere die Datei erneut aus deiner Tabelle.',
  unreadableTitle: 'Diese Datei ließ sich nicht öffnen',
  unreadableMessage:
    'Falls sie in der Cloud liegt, lade sie auf dein Handy und versuch es nochmal.',
  rows_one: '{{count, number}} Zeile',
  rows_other: '{{count, number}} Zeilen',
  continue: 'Weiter',
  showMore: 'Mehr zeigen ({{number, number}})',
};

export const importColumns = {
  heading: 'Prüfe die Spalten',
  unnamed: 'Spalte {{number}}',
  session: 'Session',
  conditions: 'Bedingungen',
  other: 'Sonstiges',
  dateRequired: 'Wähle die Spalte mit dem Datum.',
};

export const importTargets = {
  date: 'Datum',
  time: 'Startzeit',
  spot: 'Spot',
  stars: 'Bewertung',
  waveHeightFt: 'Wellenhöhe',
  durationMin: 'Dauer',
  board: 'Board',
  notes: 'Notizen',
  swellFt: 'Swell-Höhe',
  swellPeriodS: 'Swell-Periode',
  swellDirDeg: 'Swell-Richtung',
  windKn: 'Windstärke',
  gustKn: 'Böen',
  windDirDeg: 'Windrichtung',
  tideFt: 'Wasserstand',
  tideTrend: 'Tidenverlauf',
  sessionData: 'Glassoff-Daten',
  appendToNotes: 'Zu den Notizen',
  ignore: 'Weglassen',
};

export const importQuestions = {
  heading: 'Ein paar Fragen',
  message: 'Jede Antwort gilt für die ganze Datei.',
  dateOrder: 'Welcher Tag ist {{text}}?',
  ratingAll: 'Wie viele Sterne bekommen diese Sessions?',
  ratingSome_one:
    '{{count, number}} Zeile hat keine Bewertung. Wie viele Sterne?',
  ratingSome_other:
    '{{count, number}} Zeilen haben keine Bewertung. Wie viele Sterne?',
  spotAll: 'Wo waren diese Sessions?',
  spotNames: 'Wo liegen diese Spots?',
  spotHint:
    'Wähle jeden aus der Liste oder setz ihn als eigenen Spot auf die Karte.',
  noSpotName: 'Kein Spot in der Datei',
  chooseSpot: 'Wählen',
  unanswered: 'Zeilen ohne Antwort werden weggelassen.',
  preview: 'Vorschau',
};

export const importPreview = {
  heading: 'Bereit zum Import',
  nothingNewHeading: 'Nichts Neues zu importieren',
  message: 'Gespeichert wird erst, wenn du bestätigst.',
  allKnown_one: 'Die Session aus dieser Datei steht schon in deinem Logbuch.',
  allKnown_other:
    'Alle {{count, number}} Sessions aus dieser Datei stehen schon in deinem Logbuch.',
  reading: 'Dein Logbuch wird gelesen…',
  newSessions_one: 'neue Session',
  newSessions_other: 'neue Sessions',
  period: '{{from}} bis {{to}}',
  duplicates: 'Schon im Logbuch',
  rejected: 'Weggelassen',
  newBoards: 'Neue Boards',
  newSpots: 'Neue Spots',
  spots: 'Spots',
  interpretations: 'So haben wir es gelesen',
  line: 'Zeile {{line}}',
  confirm_one: '{{count, number}} Session importieren',
  confirm_other: '{{count, number}} Sessions importieren',
  writing: 'Deine Sessions kommen dazu…',
  writingMessage: 'Lass Glassoff offen, bis alles fertig ist.',
  failed:
    'Es wurde nichts importiert. Prüfe, ob dein Handy noch Platz hat, und versuch es nochmal.',
  doneTitle_one: '{{count, number}} Session importiert',
  doneTitle_other: '{{count, number}} Sessions importiert',
  doneMessage:
    'Alles steht in deinem Logbuch und wird im Hintergrund gesichert.',
  openJournal: 'Logbuch öffnen',
};

export const importUnits = {
  ft: 'ft',
  m: 'm',
  kn: 'kn',
  mph: 'mph',
  kmh: 'km/h',
  mps: 'm/s',
  outOf5: 'Bis 5',
  outOf10: 'Bis 10',
};

export const importInterpretations = {
  dayFirst: 'Tag vor Monat',
  monthFirst: 'Monat vor Tag',
  serialDate: 'Tageszahl einer Tabelle',
  noTime: 'Keine Startzeit, also mittags',
  range: 'Mitte der Spanne',
  bodyHeight: 'Körpermaß',
  assumedUnit: 'In der Einheit der Spalte',
  convertedUnit: 'In der eigenen Einheit',
  hours: 'Als Stunden gelesen',
  minutes: 'Als Minuten gelesen',
  outOf5: 'Skala bis 5',
  outOf10: 'Skala bis 10, halbiert',
  roundedRating: 'Auf ganze Sterne gerundet',
  zeroRating: 'Null wird zu einem Stern',
  keptInNotes: 'Nicht verstanden, daher in den Notizen',
};

export const importRejections = {
  missing: '{{field}} fehlt.',
  unreadable: '{{field}}: „{{text}}“ können wir nicht lesen.',
  out_of_range: '{{field}}: „{{text}}“ liegt nicht im erlaubten Bereich.',
  too_long: '{{field}}: Der Text ist zu lang.',
  in_future: '„{{text}}“ liegt in der Zukunft.',
  unmatched_spot: 'Für „{{text}}“ wurde kein Spot gewählt.',
  extra_cells: 'Diese Zeile hat mehr Zellen, als die Datei Spalten hat.',
};
