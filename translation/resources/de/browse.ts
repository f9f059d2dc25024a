export const totals = {
  sessions_one: 'Session',
  sessions_other: 'Sessions',
  thisMonth: 'diesen Monat',
  inTheWater: 'im Wasser',
  spots_one: 'Spot',
  spots_other: 'Spots',
  averageStars: 'Ø Sterne',
};

export const onThisDay = {
  title: 'An diesem Tag',
  yearsAgo_one: 'Vor {{count}} Jahr',
  yearsAgo_other: 'Vor {{count}} Jahren',
  moreSessions_one: '{{count}} weitere Session',
  moreSessions_other: '{{count}} weitere Sessions',
};

export const calendar = {
  previousMonth: 'Voriger Monat',
  nextMonth: 'Nächster Monat',
  previousYear: 'Voriges Jahr',
  nextYear: 'Nächstes Jahr',
  jumpToMonth: 'Monat wählen',
  monthButton: '{{month}}. Monat wählen',
  dateWithSessions_one: '{{date}}, {{count}} Session',
  dateWithSessions_other: '{{date}}, {{count}} Sessions',
  emptyMonthTitle: 'Keine Sessions in diesem Monat',
  emptyMonthMessage:
    'Jeder Surftag bekommt einen Punkt. Tippe zum Eintragen auf einen Tag.',
  emptyDayTitle: 'Keine Sessions an diesem Tag',
  emptyDayMessage: 'Du warst im Wasser? Trag es einfach nach.',
  logOnDay: 'Session nachtragen',
  futureTitle: 'Noch am Horizont',
  futureMessage: 'Komm nach dem Surfen wieder und trag es ein.',
  backToToday: 'Zurück zu heute',
};

export const map = {
  label: 'Karte deiner Spots',
  locate: 'Meinen Standort zeigen',
  position: 'Du bist hier',
  addSpot: 'Spot hinzufügen',
  showAll: 'Alle meine Spots zeigen',
  pin_one: '{{name}}, {{count}} Session',
  pin_other: '{{name}}, {{count}} Sessions',
  cluster_one: '{{spotCount}} Spots, {{count}} Session',
  cluster_other: '{{spotCount}} Spots, {{count}} Sessions',
  lastSession: 'zuletzt am {{date}}',
  unusedSpot: 'Noch keine Sessions. Trag die erste ein.',
  emptyTitle: 'Noch keine Spots',
  emptyMessage:
    'Jeder gesurfte Spot bekommt einen Pin. Halte die Karte gedrückt, um einen eigenen zu setzen.',
  offlineMessage:
    'Deine Pins sind alle da. Die Karte dahinter bleibt vielleicht leer, bis du wieder online bist.',
  deniedTitle: 'Standort ist aus',
  deniedMessage:
    'Erlaube ihn in den Einstellungen, um dich auf der Karte zu sehen.',
  unavailableTitle: 'Wir finden dich nicht',
  unavailableMessage: 'Geh ins Freie und versuch es nochmal.',
};

export const search = {
  title: 'Suche',
  field: 'Notizen, Spots, Boards',
  spot: 'Spot',
  board: 'Board',
  stars: 'Sterne',
  year: 'Jahr',
  any: 'Alle',
  noOptions: 'Keine der gefundenen Sessions hat diese Angabe.',
  emptyTitle: 'Nichts gefunden',
  emptyMessage: 'Versuch ein anderes Wort oder weniger Filter.',
  reset: 'Alle Sessions zeigen',
  emptyListTitle: 'Hier gibt es keine Sessions',
  emptyListMessage: 'Sie erscheinen, sobald du sie einträgst.',
};

export const insights = {
  title: 'Statistik',
  period: 'Zeitraum',
  twelveMonths: '12 Monate',
  allTime: 'Gesamt',
  byMonth: 'Sessions pro Monat',
  byWeekday: 'Nach Wochentag',
  byHour: 'Nach Startzeit',
  byWaveHeight: 'Nach Wellenhöhe ({{unit}})',
  noWaveHeights:
    'Gib bei deinen Sessions die Wellenhöhe an, um dieses Diagramm zu sehen.',
  itemWithSessions_one: '{{name}}, {{count}} Session',
  itemWithSessions_other: '{{name}}, {{count}} Sessions',
  range: '{{low}}–{{high}}',
  signedRange: '{{low}} bis {{high}}',
  openRange: '{{low}}+',
  openHeightRange: 'ab {{low}}',
  topSpots: 'Top-Spots',
  topBoards: 'Top-Boards',
  showAll: 'Alle {{total}} zeigen',
  showFewer: 'Weniger zeigen',
  records: 'Rekorde',
  biggestWaves: 'Größte Wellen',
  longestSession: 'Längste Session',
  busiestMonth: 'Aktivster Monat',
  longestStreak: 'Längste Serie',
  days_one: '{{count}} Tag',
  days_other: '{{count}} Tage',
  emptyTitle: 'Noch nichts auszuwerten',
  emptyMessage:
    'Trag ein paar Sessions ein und sieh, wann, wo und womit du am besten surfst.',
  emptyPeriodTitle: 'Alles flat',
  emptyPeriodMessage: 'In diesem Zeitraum gibt es keine Sessions.',
  showAllTime: 'Alles zeigen',
};

export const bestConditions = {
  title: 'Deine besten Bedingungen',
  basis_one: 'Insgesamt, aus {{count}} Session mit 4 oder 5 Sternen',
  basis_other: 'Insgesamt, aus {{count}} Sessions mit 4 oder 5 Sternen',
  missing_one:
    'Noch {{count}} Session hier mit 4 oder 5 Sternen und Bedingungen, dann zeigen wir dir, was deine besten Tage gemeinsam haben.',
  missing_other:
    'Noch {{count}} Sessions hier mit 4 oder 5 Sternen und Bedingungen, dann zeigen wir dir, was deine besten Tage gemeinsam haben.',
  progress: '{{current}} von {{total}}',
  chooseSpot: 'Spot wählen',
  spotButton: '{{name}}. Anderen Spot wählen',
  swell: 'Swell',
  wind: 'Wind',
  tide: 'Tide',
  board: 'Board',
  rising: 'Steigend',
  falling: 'Fallend',
  slack: 'Stillstand',
  boardStars: 'Ø {{stars}} Sterne',
};
