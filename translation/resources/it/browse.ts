export const totals = {
  sessions_one: 'sessione',
  sessions_many: 'sessioni',
  sessions_other: 'sessioni',
  thisMonth: 'questo mese',
  inTheWater: 'in acqua',
  spots_one: 'spot',
  spots_many: 'spot',
  spots_other: 'spot',
  averageStars: 'voto medio',
};

export const onThisDay = {
  title: 'Accadde oggi',
  yearsAgo_one: '{{count}} anno fa',
  yearsAgo_many: '{{count}} di anni fa',
  yearsAgo_other: '{{count}} anni fa',
  moreSessions_one: '{{count}} altra sessione',
  moreSessions_many: 'altre {{count}} di sessioni',
  moreSessions_other: 'altre {{count}} sessioni',
};

export const calendar = {
  previousMonth: 'Mese precedente',
  nextMonth: 'Mese successivo',
  previousYear: 'Anno precedente',
  nextYear: 'Anno successivo',
  jumpToMonth: 'Vai a un mese',
  monthButton: '{{month}}. Vai a un mese',
  dateWithSessions_one: '{{date}}, {{count}} sessione',
  dateWithSessions_many: '{{date}}, {{count}} di sessioni',
  dateWithSessions_other: '{{date}}, {{count}} sessioni',
  emptyMonthTitle: 'Nessuna sessione questo mese',
  emptyMonthMessage:
    'Ogni giorno di surf ha il suo puntino. Tocca un giorno per segnare una sessione.',
  emptyDayTitle: 'Nessuna sessione in questo giorno',
  emptyDayMessage: 'Eri in acqua? Puoi ancora segnarlo.',
  logOnDay: 'Segna in questo giorno',
  futureTitle: 'Ancora all’orizzonte',
  futureMessage: 'Torna a segnarlo dopo aver surfato.',
  backToToday: 'Torna a oggi',
};

export const map = {
  label: 'Mappa dei tuoi spot',
  locate: 'Mostra dove sono',
  position: 'Sei qui',
  addSpot: 'Aggiungi uno spot',
  showAll: 'Mostra tutti i miei spot',
  pin_one: '{{name}}, {{count}} sessione',
  pin_many: '{{name}}, {{count}} di sessioni',
  pin_other: '{{name}}, {{count}} sessioni',
  cluster_one: '{{spotCount}} spot, {{count}} sessione',
  cluster_many: '{{spotCount}} spot, {{count}} di sessioni',
  cluster_other: '{{spotCount}} spot, {{count}} sessioni',
  lastSession: 'ultima: {{date}}',
  unusedSpot: 'Ancora nessuna sessione. Segna la prima.',
  emptyTitle: 'Ancora nessuno spot',
  emptyMessage:
    'Ogni spot che surfi ha il suo pin. Tieni premuto sulla mappa per aggiungerne uno tuo.',
  offlineMessage:
    'I tuoi pin ci sono tutti. La mappa sotto può restare vuota finché non torni online.',
  deniedTitle: 'Posizione disattivata',
  deniedMessage:
    'Consentila nelle impostazioni per vedere dove sei sulla mappa.',
  unavailableTitle: 'Non riusciamo a trovarti',
  unavailableMessage: 'Spostati all’aperto e riprova.',
};

export const search = {
  title: 'Cerca',
  field: 'Note, spot o tavole',
  spot: 'Spot',
  board: 'Tavola',
  stars: 'Stelle',
  year: 'Anno',
  any: 'Qualsiasi',
  noOptions: 'Nessuna delle sessioni trovate ha questo dato.',
  emptyTitle: 'Nessun risultato',
  emptyMessage: 'Prova un’altra parola o meno filtri.',
  reset: 'Mostra tutte le sessioni',
  emptyListTitle: 'Nessuna sessione qui',
  emptyListMessage: 'Compariranno man mano che le segni.',
};

export const insights = {
  title: 'Statistiche',
  period: 'Periodo',
  twelveMonths: '12 mesi',
  allTime: 'Sempre',
  byMonth: 'Sessioni per mese',
  byWeekday: 'Per giorno della settimana',
  byHour: 'Per ora di inizio',
  byWaveHeight: 'Per altezza delle onde ({{unit}})',
  noWaveHeights:
    'Aggiungi l’altezza delle onde alle sessioni per vedere questo grafico.',
  itemWithSessions_one: '{{name}}, {{count}} sessione',
  itemWithSessions_many: '{{name}}, {{count}} di sessioni',
  itemWithSessions_other: '{{name}}, {{count}} sessioni',
  range: '{{low}}–{{high}}',
  signedRange: 'da {{low}} a {{high}}',
  openRange: '{{low}}+',
  openHeightRange: 'da {{low}} in su',
  topSpots: 'Spot preferiti',
  topBoards: 'Tavole preferite',
  showAll: 'Mostra tutto ({{total}})',
  showFewer: 'Mostra meno',
  records: 'Record',
  biggestWaves: 'Onde più grandi',
  longestSession: 'Sessione più lunga',
  busiestMonth: 'Mese più surfato',
  longestStreak: 'Serie più lunga',
  days_one: '{{count}} giorno',
  days_many: '{{count}} di giorni',
  days_other: '{{count}} giorni',
  emptyTitle: 'Ancora nessun dato',
  emptyMessage:
    'Segna qualche sessione e scopri quando, dove e con che tavola surfi meglio.',
  emptyPeriodTitle: 'Calma piatta',
  emptyPeriodMessage: 'Non ci sono sessioni in questo periodo.',
  showAllTime: 'Mostra tutto',
};

export const bestConditions = {
  title: 'Le tue condizioni migliori',
  basis_one: 'Da sempre, in base a {{count}} sessione da 4 o 5 stelle',
  basis_many: 'Da sempre, in base a {{count}} di sessioni da 4 o 5 stelle',
  basis_other: 'Da sempre, in base a {{count}} sessioni da 4 o 5 stelle',
  missing_one:
    'Ancora {{count}} sessione qui con 4 o 5 stelle e le condizioni, e ti mostriamo cos’hanno in comune le tue giornate migliori.',
  missing_many:
    'Ancora {{count}} di sessioni qui con 4 o 5 stelle e le condizioni, e ti mostriamo cos’hanno in comune le tue giornate migliori.',
  missing_other:
    'Ancora {{count}} sessioni qui con 4 o 5 stelle e le condizioni, e ti mostriamo cos’hanno in comune le tue giornate migliori.',
  progress: '{{current}} di {{total}}',
  chooseSpot: 'Scegli uno spot',
  spotButton: '{{name}}. Scegli un altro spot',
  swell: 'Swell',
  wind: 'Vento',
  tide: 'Marea',
  board: 'Tavola',
  rising: 'In salita',
  falling: 'In calo',
  slack: 'Stanca',
  boardStars: 'voto medio {{stars}}',
};
