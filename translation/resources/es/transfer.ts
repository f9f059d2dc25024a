export const transfer = {
  title: 'Importar y exportar',
  importTitle: 'Trae tu antiguo diario',
  importMessage:
    '¿Años de sesiones en una hoja de cálculo? Añádelas a tu diario.',
  importAction: 'Importar una hoja',
  exportSection: 'Exportar',
  csvTitle: 'Hoja de cálculo (CSV)',
  csvMessage: 'Cada sesión con sus condiciones.',
  csvEmpty: 'Anota una sesión y luego expórtala aquí.',
  zipTitle: 'Todo (ZIP)',
  zipMessage: 'Todos tus datos, fotos y vídeos.',
  zipOffline: 'Necesita conexión.',
  preparing: 'Preparando tu exportación…',
  percent: '{{fraction, number(style: percent)}}',
  unsentTitle_one: '{{count, number}} cambio aún sin copia',
  unsentTitle_many: '{{count, number}} de cambios aún sin copia',
  unsentTitle_other: '{{count, number}} cambios aún sin copia',
  unsentMessage:
    'El ZIP se crea a partir de tu copia de seguridad. No incluirá las sesiones, fotos y vídeos que solo están en este teléfono.',
  unsentConfirm: 'Exportar igualmente',
  unsentCancel: 'Esperar a la copia',
  exportFailedTitle: 'La exportación no terminó',
  exportFailedMessage:
    'Comprueba que tu teléfono tiene espacio libre y vuelve a intentarlo.',
  exportInterrupted: 'Comprueba tu conexión y vuelve a intentarlo.',
  importsSection: 'Importado en este teléfono',
  undo: 'Deshacer',
  undoImport: 'Deshacer importación',
  undoTitle: '¿Deshacer esta importación?',
  undoMessage_one:
    'Se elimina la sesión de {{fileName}}, con los cambios, fotos y vídeos que hayas añadido después.',
  undoMessage_many:
    'Se eliminan las {{count, number}} de sesiones de {{fileName}}, con los cambios, fotos y vídeos que hayas añadido después.',
  undoMessage_other:
    'Se eliminan las {{count, number}} sesiones de {{fileName}}, con los cambios, fotos y vídeos que hayas añadido después.',
  undoCancel: 'Conservar las sesiones',
  undone: 'Importación deshecha',
};

export const importFile = {
  title: 'Importar',
  step: 'Paso {{number}} de {{total}}',
  heading: 'Elige tu diario',
  saveTitle: 'Guárdalo como CSV',
  saveMessage:
    'Desde Excel, Numbers, Google Sheets o una exportación de Glassoff.',
  rowsTitle: 'Una sesión por fila',
  rowsMessage: 'Solo hace falta la fecha. El resto te lo preguntamos.',
  previewTitle: 'Revísalo antes',
  previewMessage: 'Verás una vista previa y podrás deshacer la importación.',
  choose: 'Elegir un archivo CSV',
  chooseAnother: 'Elegir otro archivo',
  tooLargeTitle: 'Este archivo ocupa más de {{max, number}} MB',
  tooManyRowsTitle: 'Este archivo tiene más de {{max, number}} filas',
  splitMessage: 'Divídelo en archivos más pequeños e impórtalos uno a uno.',
  notUtf8Title: 'Este archivo no es texto UTF-8',
  notUtf8Message:
    'Los acentos saldrían mal. En Excel, elige Guardar como y luego «CSV UTF-8». En Numbers o Google Sheets, expórtalo como CSV.',
  workbookTitle: 'Esto es un libro o un ZIP, no un CSV',
  workbookMessage:
    'Abre la hoja de cálculo, guárdala como «CSV UTF-8» y elige ese archivo.',
  noRowsTitle: 'Este archivo no tiene sesiones',
  noRowsMessage: 'Necesita al menos una fila bajo los nombres de las columnas.',
  brokenQuotesTitle: 'Hay unas comillas fuera de lugar en la línea {{line}}',
  brokenQuotesMessage:
    'Las filas siguientes podrían mezclarse. Corrige esa línea o vuelve a guardar el archivo desde tu hoja de cálculo.',
  unreadableTitle: 'Este archivo no se abrió',
  unreadableMessage:
    'Si está en la nube, descárgalo a tu teléfono y vuelve a intentarlo.',
  rows_one: '{{count, number}} fila',
  rows_many: '{{count, number}} de filas',
  rows_other: '{{count, number}} filas',
  continue: 'Continuar',
  showMore: 'Ver más ({{number, number}})',
};

export const importColumns = {
  heading: 'Revisa las columnas',
  unnamed: 'Columna {{number}}',
  session: 'Sesión',
  conditions: 'Condiciones',
  other: 'Otros',
  dateRequired: 'Elige la columna que tiene la fecha.',
};

export const importTargets = {
  date: 'Fecha',
  time: 'Hora de inicio',
  spot: 'Spot',
  stars: 'Valoración',
  waveHeightFt: 'Tamaño de ola',
  durationMin: 'Duración',
  board: 'Tabla',
  notes: 'Notas',
  swellFt: 'Altura del swell',
  swellPeriodS: 'Periodo del swell',
  swellDirDeg: 'Dirección del swell',
  windKn: 'Velocidad del viento',
  gustKn: 'Rachas',
  windDirDeg: 'Dirección del viento',
  tideFt: 'Altura de marea',
  tideTrend: 'Tendencia de marea',
  sessionData: 'Datos de Glassoff',
  appendToNotes: 'Añadir a notas',
  ignore: 'Omitir',
};

export const importQuestions = {
  heading: 'Unas preguntas',
  message: 'Cada respuesta vale para todo el archivo.',
  dateOrder: '¿Qué día es {{text}}?',
  ratingAll: '¿Cuántas estrellas damos a estas sesiones?',
  ratingSome_one:
    '{{count, number}} fila no tiene valoración. ¿Cuántas estrellas?',
  ratingSome_many:
    '{{count, number}} de filas no tienen valoración. ¿Cuántas estrellas?',
  ratingSome_other:
    '{{count, number}} filas no tienen valoración. ¿Cuántas estrellas?',
  spotAll: '¿Dónde fueron estas sesiones?',
  spotNames: '¿Dónde están estos spots?',
  spotHint: 'Elige cada uno de la lista o añádelo a tus spots en el mapa.',
  noSpotName: 'Sin spot en el archivo',
  chooseSpot: 'Elegir',
  unanswered: 'Las filas sin respuesta se omiten.',
  preview: 'Vista previa',
};

export const importPreview = {
  heading: 'Todo listo para importar',
  nothingNewHeading: 'Nada nuevo que importar',
  message: 'No se guarda nada hasta que confirmes.',
  allKnown_one: 'La sesión de este archivo ya está en tu diario.',
  allKnown_many:
    'Las {{count, number}} de sesiones de este archivo ya están en tu diario.',
  allKnown_other:
    'Las {{count, number}} sesiones de este archivo ya están en tu diario.',
  reading: 'Leyendo tu diario…',
  newSessions_one: 'sesión nueva',
  newSessions_many: 'sesiones nuevas',
  newSessions_other: 'sesiones nuevas',
  period: 'Del {{from}} al {{to}}',
  duplicates: 'Ya en tu diario',
  rejected: 'Omitidas',
  newBoards: 'Tablas nuevas',
  newSpots: 'Spots nuevos',
  spots: 'Spots',
  interpretations: 'Cómo lo leímos',
  line: 'Línea {{line}}',
  confirm_one: 'Importar {{count, number}} sesión',
  confirm_many: 'Importar {{count, number}} de sesiones',
  confirm_other: 'Importar {{count, number}} sesiones',
  writing: 'Añadiendo tus sesiones…',
  writingMessage: 'Mantén Glassoff abierto hasta que termine.',
  failed:
    'No se importó nada. Comprueba que tu teléfono tiene espacio libre y vuelve a intentarlo.',
  doneTitle_one: '{{count, number}} sesión importada',
  doneTitle_many: '{{count, number}} de sesiones importadas',
  doneTitle_other: '{{count, number}} sesiones importadas',
  doneMessage:
    'Ya está todo en tu diario, y la copia se hace en segundo plano.',
  openJournal: 'Abrir Diario',
};

export const importUnits = {
  ft: 'ft',
  m: 'm',
  kn: 'kn',
  mph: 'mph',
  kmh: 'km/h',
  mps: 'm/s',
  outOf5: 'Sobre 5',
  outOf10: 'Sobre 10',
};

export const importInterpretations = {
  dayFirst: 'Día antes del mes',
  monthFirst: 'Mes antes del día',
  serialDate: 'Número de día de hoja de cálculo',
  noTime: 'Sin hora, así que mediodía',
  range: 'Mitad del intervalo',
  bodyHeight: 'Medida corporal',
  assumedUnit: 'En la unidad de la columna',
  convertedUnit: 'En su propia unidad',
  hours: 'Leído como horas',
  minutes: 'Leído como minutos',
  outOf5: 'Sobre 5',
  outOf10: 'Sobre 10, dividido entre dos',
  roundedRating: 'Redondeado a estrella entera',
  zeroRating: 'Cero pasa a una estrella',
  keptInNotes: 'No se entendió, así que va a las notas',
};

export const importRejections = {
  missing: '{{field}}: falta el dato.',
  unreadable: '{{field}}: no entendemos «{{text}}».',
  out_of_range: '{{field}}: «{{text}}» está fuera de rango.',
  too_long: '{{field}}: el texto es demasiado largo.',
  in_future: '«{{text}}» está en el futuro.',
  unmatched_spot: 'No se eligió spot para «{{text}}».',
  extra_cells: 'Esta fila tiene más celdas que columnas el archivo.',
};
