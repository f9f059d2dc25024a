export const transfer = {
  title: 'Import and export',
  importTitle: 'Bring your old logbook',
  importMessage:
    'Years of sessions in a spreadsheet? Add them to your journal.',
  importAction: 'Import a spreadsheet',
  exportSection: 'Export',
  csvTitle: 'Spreadsheet (CSV)',
  csvMessage: 'Every session with its conditions.',
  csvEmpty: 'Log a session first, then export it here.',
  zipTitle: 'Everything (ZIP)',
  zipMessage: 'All your data, photos and videos.',
  zipOffline: 'Needs a connection.',
  preparing: 'Preparing your export…',
  percent: '{{fraction, number(style: percent)}}',
  unsentTitle_one: '{{count, number}} change isn’t backed up yet',
  unsentTitle_other: '{{count, number}} changes aren’t backed up yet',
  unsentMessage:
    'The ZIP is made from your backup. Sessions, photos and videos that are only on this phone won’t be in it.',
  unsentConfirm: 'Export without them',
  unsentCancel: 'Wait for the backup',
  exportFailedTitle: 'The export didn’t finish',
  exportFailedMessage: 'Check that your phone has free space, then try again.',
  exportInterrupted: 'Check your connection, then try again.',
  importsSection: 'Imports on this phone',
  undo: 'Undo',
  undoImport: 'Undo import',
  undoTitle: 'Undo this import?',
  undoMessage_one:
    'This deletes the session from {{fileName}}, with any changes, photos and videos that you added since.',
  undoMessage_other:
    'This deletes the {{count, number}} sessions from {{fileName}}, with any changes, photos and videos that you added since.',
  undoCancel: 'Keep the sessions',
  undone: 'Import undone',
};

export const importFile = {
  title: 'Import',
  step: 'Step {{number}} of {{total}}',
  heading: 'Choose your logbook',
  saveTitle: 'Save it as CSV',
  saveMessage: 'From Excel, Numbers, Google Sheets or a Glassoff export.',
  rowsTitle: 'One session in each row',
  rowsMessage: 'Only the date is needed. We’ll ask about the rest.',
  previewTitle: 'Check it first',
  previewMessage: 'You see a preview, and you can undo the import.',
  choose: 'Choose a CSV file',
  chooseAnother: 'Choose another file',
  tooLargeTitle: 'This file is over {{max, number}} MB',
  tooManyRowsTitle: 'This file has over {{max, number}} rows',
  splitMessage: 'Split it into smaller files and import them one by one.',
  notUtf8Title: 'This file isn’t UTF-8 text',
  notUtf8Message:
    'Its accents would come out wrong. In Excel, choose Save As, then “CSV UTF-8”. In Numbers or Google Sheets, export it as CSV.',
  workbookTitle: 'This is a workbook or a ZIP, not a CSV',
  workbookMessage:
    'Open the spreadsheet, save it as “CSV UTF-8”, and choose that file.',
  noRowsTitle: 'This file has no sessions',
  noRowsMessage: 'It needs at least one row below the column names.',
  brokenQuotesTitle: 'A quotation mark on line {{line}} is out of place',
  brokenQuotesMessage:
    'Rows after it could be mixed up. Fix that line, or save the file again from your spreadsheet.',
  unreadableTitle: 'This file didn’t open',
  unreadableMessage:
    'If it’s in cloud storage, download it to your phone, then try again.',
  rows_one: '{{count, number}} row',
  rows_other: '{{count, number}} rows',
  continue: 'Continue',
  showMore: 'Show more ({{number, number}})',
};

export const importColumns = {
  heading: 'Check the columns',
  unnamed: 'Column {{number}}',
  session: 'Session',
  conditions: 'Conditions',
  other: 'Other',
  dateRequired: 'Choose the column that holds the date.',
};

export const importTargets = {
  date: 'Date',
  time: 'Start time',
  spot: 'Spot',
  stars: 'Rating',
  waveHeightFt: 'Wave height',
  durationMin: 'Duration',
  board: 'Board',
  notes: 'Notes',
  swellFt: 'Swell height',
  swellPeriodS: 'Swell period',
  swellDirDeg: 'Swell direction',
  windKn: 'Wind speed',
  gustKn: 'Gusts',
  windDirDeg: 'Wind direction',
  tideFt: 'Tide height',
  tideTrend: 'Tide trend',
  sessionData: 'Glassoff details',
  appendToNotes: 'Add to notes',
  ignore: 'Leave out',
};

export const importQuestions = {
  heading: 'A few questions',
  message: 'Each answer counts for the whole file.',
  dateOrder: 'Which day is {{text}}?',
  ratingAll: 'How many stars should these sessions get?',
  ratingSome_one: '{{count, number}} row has no rating. How many stars?',
  ratingSome_other: '{{count, number}} rows have no rating. How many stars?',
  spotAll: 'Where were these sessions?',
  spotNames: 'Where are these spots?',
  spotHint:
    'Pick each one from the list, or add it to your own spots on the map.',
  noSpotName: 'No spot in the file',
  chooseSpot: 'Choose',
  unanswered: 'Unanswered rows are left out.',
  preview: 'Preview',
};

export const importPreview = {
  heading: 'Ready to import',
  nothingNewHeading: 'Nothing new to import',
  message: 'Nothing is saved until you confirm.',
  allKnown_one: 'The session in this file is already in your journal.',
  allKnown_other:
    'All {{count, number}} sessions in this file are already in your journal.',
  reading: 'Reading your logbook…',
  newSessions_one: 'new session',
  newSessions_other: 'new sessions',
  period: '{{from}} to {{to}}',
  duplicates: 'Already in your journal',
  rejected: 'Left out',
  newBoards: 'New boards',
  newSpots: 'New spots',
  spots: 'Spots',
  interpretations: 'How we read it',
  line: 'Line {{line}}',
  confirm_one: 'Import {{count, number}} session',
  confirm_other: 'Import {{count, number}} sessions',
  writing: 'Adding your sessions…',
  writingMessage: 'Keep Glassoff open until this is done.',
  failed:
    'Nothing was imported. Check that your phone has free space, then try again.',
  doneTitle_one: '{{count, number}} session imported',
  doneTitle_other: '{{count, number}} sessions imported',
  doneMessage:
    'Your logbook is in your journal, and backs up in the background.',
  openJournal: 'Open Journal',
};

export const importUnits = {
  ft: 'ft',
  m: 'm',
  kn: 'kn',
  mph: 'mph',
  kmh: 'km/h',
  mps: 'm/s',
  outOf5: 'Out of 5',
  outOf10: 'Out of 10',
};

export const importInterpretations = {
  dayFirst: 'Day before month',
  monthFirst: 'Month before day',
  serialDate: 'A spreadsheet’s day number',
  noTime: 'No start time, so midday',
  range: 'Middle of the range',
  bodyHeight: 'Body height',
  assumedUnit: 'In the column’s unit',
  convertedUnit: 'In its own unit',
  hours: 'Read as hours',
  minutes: 'Read as minutes',
  outOf5: 'Out of 5',
  outOf10: 'Out of 10, halved',
  roundedRating: 'Rounded to a whole star',
  zeroRating: 'Zero becomes one star',
  keptInNotes: 'Not understood, so kept in the notes',
};

export const importRejections = {
  missing: '{{field}} is missing.',
  unreadable: '{{field}}: we can’t read “{{text}}”.',
  out_of_range: '{{field}}: “{{text}}” is out of range.',
  too_long: '{{field}}: the text is too long.',
  in_future: '“{{text}}” is in the future.',
  unmatched_spot: 'No spot was chosen for “{{text}}”.',
  extra_cells: 'This row has more cells than the file has columns.',
};
