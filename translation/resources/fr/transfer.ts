export const transfer = {
  title: 'Import et export',
  importTitle: 'Apporte ton ancien carnet',
  importMessage:
    'Des années de sessions dans un tableur ? Ajoute-les à ton journal.',
  importAction: 'Importer un tableau',
  exportSection: 'Exporter',
  csvTitle: 'Tableau (CSV)',
  csvMessage: 'Chaque session avec ses conditions.',
  csvEmpty: 'Ajoute d’abord une session, puis exporte-la ici.',
  zipTitle: 'Tout (ZIP)',
  zipMessage: 'Toutes tes données, photos et vidéos.',
  zipOffline: 'Nécessite une connexion.',
  preparing: 'Préparation de ton export…',
  percent: '{{fraction, number(style: percent)}}',
  unsentTitle_one: '{{count, number}} modification pas encore sauvegardée',
  unsentTitle_many:
    '{{count, number}} de modifications pas encore sauvegardées',
  unsentTitle_other: '{{count, number}} modifications pas encore sauvegardées',
  unsentMessage:
    'Le ZIP est créé à partir de ta sauvegarde. Les sessions, photos et vidéos présentes seulement sur ce téléphone n’y seront pas.',
  unsentConfirm: 'Exporter quand même',
  unsentCancel: 'Attendre la sauvegarde',
  exportFailedTitle: 'L’export n’a pas abouti',
  exportFailedMessage:
    'Vérifie qu’il reste de la place sur ton téléphone, puis réessaie.',
  exportInterrupted: 'Vérifie ta connexion, puis réessaie.',
  importsSection: 'Imports sur ce téléphone',
  undo: 'Annuler',
  undoImport: 'Annuler l’import',
  undoTitle: 'Annuler cet import ?',
  undoMessage_one:
    'Cela supprime la session de {{fileName}}, avec les modifications, photos et vidéos ajoutées depuis.',
  undoMessage_many:
    'Cela supprime les {{count, number}} de sessions de {{fileName}}, avec les modifications, photos et vidéos ajoutées depuis.',
  undoMessage_other:
    'Cela supprime les {{count, number}} sessions de {{fileName}}, avec les modifications, photos et vidéos ajoutées depuis.',
  undoCancel: 'Garder les sessions',
  undone: 'Import annulé',
};

export const importFile = {
  title: 'Import',
  step: 'Étape {{number}} sur {{total}}',
  heading: 'Choisis ton carnet',
  saveTitle: 'Enregistre-le en CSV',
  saveMessage: 'Depuis Excel, Numbers, Google Sheets ou un export Glassoff.',
  rowsTitle: 'Une session par ligne',
  rowsMessage: 'Seule la date est nécessaire. On te demandera le reste.',
  previewTitle: 'Vérifie d’abord',
  previewMessage: 'Tu vois un aperçu, et tu peux annuler l’import.',
  choose: 'Choisir un fichier CSV',
  chooseAnother: 'Choisir un autre fichier',
  tooLargeTitle: 'Ce fichier dépasse {{max, number}} Mo',
  tooManyRowsTitle: 'Ce fichier a plus de {{max, number}} lignes',
  splitMessage: 'Découpe-le en fichiers plus petits et importe-les un par un.',
  notUtf8Title: 'Ce fichier n’est pas en UTF-8',
  notUtf8Message:
    'Ses accents seraient déformés. Dans Excel, choisis Enregistrer sous, puis « CSV UTF-8 ». Dans Numbers ou Google Sheets, exporte-le en CSV.',
  workbookTitle: 'C’est un classeur ou un ZIP, pas un CSV',
  workbookMessage:
    'Ouvre le tableau, enregistre-le en « CSV UTF-8 » et choisis ce fichier.',
  noRowsTitle: 'Ce fichier ne contient aucune session',
  noRowsMessage: 'Il faut au moins une ligne sous les noms de colonnes.',
  brokenQuotesTitle: 'Un guillemet est mal placé à la ligne {{line}}',
  brokenQuotesMessage:
    'Les lignes suivantes pourraient se mélanger. Corrige cette ligne, ou réenregistre le fichier depuis ton tableur.',
  unreadableTitle: 'Ce fichier ne s’est pas ouvert',
  unreadableMessage:
    'S’il est dans le cloud, télécharge-le sur ton téléphone, puis réessaie.',
  rows_one: '{{count, number}} ligne',
  rows_many: '{{count, number}} de lignes',
  rows_other: '{{count, number}} lignes',
  continue: 'Continuer',
  showMore: 'Voir plus ({{number, number}})',
};

export const importColumns = {
  heading: 'Vérifie les colonnes',
  unnamed: 'Colonne {{number}}',
  session: 'Session',
  conditions: 'Conditions',
  other: 'Autre',
  dateRequired: 'Choisis la colonne qui contient la date.',
};

export const importTargets = {
  date: 'Date',
  time: 'Heure de début',
  spot: 'Spot',
  stars: 'Note',
  waveHeightFt: 'Taille des vagues',
  durationMin: 'Durée',
  board: 'Planche',
  notes: 'Notes',
  swellFt: 'Hauteur de houle',
  swellPeriodS: 'Période de houle',
  swellDirDeg: 'Direction de houle',
  windKn: 'Vitesse du vent',
  gustKn: 'Rafales',
  windDirDeg: 'Direction du vent',
  tideFt: 'Hauteur de marée',
  tideTrend: 'Sens de la marée',
  sessionData: 'Données Glassoff',
  appendToNotes: 'Ajouter aux notes',
  ignore: 'Ignorer',
};

export const importQuestions = {
  heading: 'Quelques questions',
  message: 'Chaque réponse vaut pour tout le fichier.',
  dateOrder: 'Quel jour est le {{text}} ?',
  ratingAll: 'Combien d’étoiles pour ces sessions ?',
  ratingSome_one:
    '{{count, number}} ligne n’a pas de note. Combien d’étoiles ?',
  ratingSome_many:
    '{{count, number}} de lignes n’ont pas de note. Combien d’étoiles ?',
  ratingSome_other:
    '{{count, number}} lignes n’ont pas de note. Combien d’étoiles ?',
  spotAll: 'Où étaient ces sessions ?',
  spotNames: 'Où sont ces spots ?',
  spotHint:
    'Choisis chacun dans la liste, ou ajoute-le à tes spots sur la carte.',
  noSpotName: 'Aucun spot dans le fichier',
  chooseSpot: 'Choisir',
  unanswered: 'Les lignes sans réponse sont ignorées.',
  preview: 'Aperçu',
};

export const importPreview = {
  heading: 'Prêt à importer',
  nothingNewHeading: 'Rien de nouveau à importer',
  message: 'Rien n’est enregistré avant ta confirmation.',
  allKnown_one: 'La session de ce fichier est déjà dans ton journal.',
  allKnown_many:
    'Les {{count, number}} de sessions de ce fichier sont déjà dans ton journal.',
  allKnown_other:
    'Les {{count, number}} sessions de ce fichier sont déjà dans ton journal.',
  reading: 'Lecture de ton carnet…',
  newSessions_one: 'nouvelle session',
  newSessions_many: 'nouvelles sessions',
  newSessions_other: 'nouvelles sessions',
  period: 'Du {{from}} au {{to}}',
  duplicates: 'Déjà dans ton journal',
  rejected: 'Ignorées',
  newBoards: 'Nouvelles planches',
  newSpots: 'Nouveaux spots',
  spots: 'Spots',
  interpretations: 'Comment on l’a lu',
  line: 'Ligne {{line}}',
  confirm_one: 'Importer {{count, number}} session',
  confirm_many: 'Importer {{count, number}} de sessions',
  confirm_other: 'Importer {{count, number}} sessions',
  writing: 'Ajout de tes sessions…',
  writingMessage: 'Garde Glassoff ouvert jusqu’à la fin.',
  failed:
    'Rien n’a été importé. Vérifie qu’il reste de la place sur ton téléphone, puis réessaie.',
  doneTitle_one: '{{count, number}} session importée',
  doneTitle_many: '{{count, number}} de sessions importées',
  doneTitle_other: '{{count, number}} sessions importées',
  doneMessage:
    'Ton carnet est dans ton journal, et se sauvegarde en arrière-plan.',
  openJournal: 'Ouvrir le journal',
};

export const importUnits = {
  ft: 'ft',
  m: 'm',
  kn: 'nd',
  mph: 'mph',
  kmh: 'km/h',
  mps: 'm/s',
  outOf5: 'Sur 5',
  outOf10: 'Sur 10',
};

export const importInterpretations = {
  dayFirst: 'Jour avant le mois',
  monthFirst: 'Mois avant le jour',
  serialDate: 'Numéro de jour d’un tableur',
  noTime: 'Pas d’heure, donc midi',
  range: 'Milieu de la fourchette',
  bodyHeight: 'Hauteur par rapport au corps',
  assumedUnit: 'Dans l’unité de la colonne',
  convertedUnit: 'Dans sa propre unité',
  hours: 'Lu en heures',
  minutes: 'Lu en minutes',
  outOf5: 'Sur 5',
  outOf10: 'Sur 10, divisé par deux',
  roundedRating: 'Arrondi à l’étoile entière',
  zeroRating: 'Zéro devient une étoile',
  keptInNotes: 'Non compris, donc gardé dans les notes',
};

export const importRejections = {
  missing: '{{field}} : valeur manquante.',
  unreadable: '{{field}} : impossible de lire « {{text}} ».',
  out_of_range: '{{field}} : « {{text}} » est hors limites.',
  too_long: '{{field}} : le texte est trop long.',
  in_future: '« {{text}} » est dans le futur.',
  unmatched_spot: 'Aucun spot choisi pour « {{text}} ».',
  extra_cells: 'Cette ligne a plus de cellules que le fichier n’a de colonnes.',
};
