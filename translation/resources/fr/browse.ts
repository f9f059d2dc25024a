export const totals = {
  sessions_one: 'session',
  sessions_many: 'sessions',
  sessions_other: 'sessions',
  thisMonth: 'ce mois-ci',
  inTheWater: 'à l’eau',
  spots_one: 'spot',
  spots_many: 'spots',
  spots_other: 'spots',
  averageStars: 'note moy.',
};

export const onThisDay = {
  title: 'Ce jour-là',
  yearsAgo_one: 'Il y a {{count}} an',
  yearsAgo_many: 'Il y a {{count}} d’ans',
  yearsAgo_other: 'Il y a {{count}} ans',
  moreSessions_one: '{{count}} autre session',
  moreSessions_many: '{{count}} d’autres sessions',
  moreSessions_other: '{{count}} autres sessions',
};

export const calendar = {
  previousMonth: 'Mois précédent',
  nextMonth: 'Mois suivant',
  previousYear: 'Année précédente',
  nextYear: 'Année suivante',
  jumpToMonth: 'Aller à un mois',
  monthButton: '{{month}}. Aller à un mois',
  dateWithSessions_one: '{{date}}, {{count}} session',
  dateWithSessions_many: '{{date}}, {{count}} de sessions',
  dateWithSessions_other: '{{date}}, {{count}} sessions',
  emptyMonthTitle: 'Aucune session ce mois-ci',
  emptyMonthMessage:
    'Chaque jour de surf a son point. Touche un jour pour ajouter une session.',
  emptyDayTitle: 'Aucune session ce jour-là',
  emptyDayMessage: 'Tu étais à l’eau ? Tu peux encore l’ajouter.',
  logOnDay: 'Ajouter une session',
  futureTitle: 'Encore à l’horizon',
  futureMessage: 'Reviens l’ajouter une fois que tu auras surfé.',
  backToToday: 'Revenir à aujourd’hui',
};

export const map = {
  label: 'Carte de tes spots',
  locate: 'Afficher ma position',
  position: 'Tu es ici',
  addSpot: 'Ajouter un spot',
  showAll: 'Voir tous mes spots',
  pin_one: '{{name}}, {{count}} session',
  pin_many: '{{name}}, {{count}} de sessions',
  pin_other: '{{name}}, {{count}} sessions',
  cluster_one: '{{spotCount}} spots, {{count}} session',
  cluster_many: '{{spotCount}} spots, {{count}} de sessions',
  cluster_other: '{{spotCount}} spots, {{count}} sessions',
  lastSession: 'dernière le {{date}}',
  unusedSpot: 'Pas encore de session. Ajoute la première.',
  emptyTitle: 'Pas encore de spot',
  emptyMessage:
    'Chaque spot surfé a son repère. Appuie longuement sur la carte pour ajouter le tien.',
  offlineMessage:
    'Tous tes repères sont là. Le fond de carte peut rester vide jusqu’au retour de la connexion.',
  deniedTitle: 'Localisation désactivée',
  deniedMessage:
    'Autorise-la dans les réglages du téléphone pour te voir sur la carte.',
  unavailableTitle: 'Position introuvable',
  unavailableMessage: 'Mets-toi à découvert et réessaie.',
};

export const search = {
  title: 'Recherche',
  field: 'Note, spot ou planche',
  spot: 'Spot',
  board: 'Planche',
  stars: 'Étoiles',
  year: 'Année',
  any: 'Peu importe',
  noOptions: 'Aucune des sessions trouvées n’en a.',
  emptyTitle: 'Aucun résultat',
  emptyMessage: 'Essaie un autre mot, ou moins de filtres.',
  reset: 'Voir toutes les sessions',
  emptyListTitle: 'Aucune session ici',
  emptyListMessage: 'Elles apparaîtront à mesure que tu les ajoutes.',
};

export const insights = {
  title: 'Statistiques',
  period: 'Période',
  twelveMonths: '12 mois',
  allTime: 'Tout',
  byMonth: 'Sessions par mois',
  byWeekday: 'Par jour de la semaine',
  byHour: 'Par heure de début',
  byWaveHeight: 'Par taille de vagues ({{unit}})',
  noWaveHeights:
    'Indique la taille des vagues dans tes sessions pour voir ce graphique.',
  itemWithSessions_one: '{{name}}, {{count}} session',
  itemWithSessions_many: '{{name}}, {{count}} de sessions',
  itemWithSessions_other: '{{name}}, {{count}} sessions',
  range: '{{low}}–{{high}}',
  signedRange: '{{low}} à {{high}}',
  openRange: '{{low}}+',
  openHeightRange: '{{low}} et plus',
  topSpots: 'Spots préférés',
  topBoards: 'Planches préférées',
  showAll: 'Tout voir ({{total}})',
  showFewer: 'Voir moins',
  records: 'Records',
  biggestWaves: 'Plus grosses vagues',
  longestSession: 'Plus longue session',
  busiestMonth: 'Mois le plus surfé',
  longestStreak: 'Plus longue série',
  days_one: '{{count}} jour',
  days_many: '{{count}} de jours',
  days_other: '{{count}} jours',
  emptyTitle: 'Rien à analyser pour l’instant',
  emptyMessage:
    'Ajoute quelques sessions pour voir quand, où et sur quoi tu surfes le mieux.',
  emptyPeriodTitle: 'Calme plat',
  emptyPeriodMessage: 'Il n’y a aucune session sur cette période.',
  showAllTime: 'Tout voir',
};

export const bestConditions = {
  title: 'Tes meilleures conditions',
  basis_one: 'Depuis le début, d’après {{count}} session à 4 ou 5 étoiles',
  basis_many: 'Depuis le début, d’après {{count}} de sessions à 4 ou 5 étoiles',
  basis_other: 'Depuis le début, d’après {{count}} sessions à 4 ou 5 étoiles',
  missing_one:
    'Encore {{count}} session ici avec 4 ou 5 étoiles et des conditions, et on te montre ce que tes meilleurs jours ont en commun.',
  missing_many:
    'Encore {{count}} de sessions ici avec 4 ou 5 étoiles et des conditions, et on te montre ce que tes meilleurs jours ont en commun.',
  missing_other:
    'Encore {{count}} sessions ici avec 4 ou 5 étoiles et des conditions, et on te montre ce que tes meilleurs jours ont en commun.',
  progress: '{{current}} sur {{total}}',
  chooseSpot: 'Choisir un spot',
  spotButton: '{{name}}. Choisir un autre spot',
  swell: 'Houle',
  wind: 'Vent',
  tide: 'Marée',
  board: 'Planche',
  rising: 'Montante',
  falling: 'Descendante',
  slack: 'Étale',
  boardStars: 'note moyenne {{stars}}',
};
