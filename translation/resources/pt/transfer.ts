export const transfer = {
  title: 'Importar e exportar',
  importTitle: 'Traga seu diário antigo',
  importMessage:
    'Anos de sessões em uma planilha? Traga tudo para o seu diário.',
  importAction: 'Importar planilha',
  exportSection: 'Exportar',
  csvTitle: 'Planilha (CSV)',
  csvMessage: 'Todas as sessões com as condições.',
  csvEmpty: 'Registre uma sessão e depois exporte aqui.',
  zipTitle: 'Tudo (ZIP)',
  zipMessage: 'Todos os seus dados, fotos e vídeos.',
  zipOffline: 'Precisa de conexão.',
  preparing: 'Preparando sua exportação…',
  percent: '{{fraction, number(style: percent)}}',
  unsentTitle_one: '{{count, number}} alteração ainda sem backup',
  unsentTitle_many: '{{count, number}} de alterações ainda sem backup',
  unsentTitle_other: '{{count, number}} alterações ainda sem backup',
  unsentMessage:
    'O ZIP é feito a partir do seu backup. Sessões, fotos e vídeos que só estão neste telefone ficam de fora.',
  unsentConfirm: 'Exportar mesmo assim',
  unsentCancel: 'Esperar o backup',
  exportFailedTitle: 'A exportação não terminou',
  exportFailedMessage: 'Veja se o telefone tem espaço livre e tente de novo.',
  exportInterrupted: 'Confira sua conexão e tente de novo.',
  importsSection: 'Importações neste telefone',
  undo: 'Desfazer',
  undoImport: 'Desfazer importação',
  undoTitle: 'Desfazer esta importação?',
  undoMessage_one:
    'Isso exclui a sessão de {{fileName}}, com as alterações, fotos e vídeos que você adicionou depois.',
  undoMessage_many:
    'Isso exclui as {{count, number}} de sessões de {{fileName}}, com as alterações, fotos e vídeos que você adicionou depois.',
  undoMessage_other:
    'Isso exclui as {{count, number}} sessões de {{fileName}}, com as alterações, fotos e vídeos que você adicionou depois.',
  undoCancel: 'Manter as sessões',
  undone: 'Importação desfeita',
};

export const importFile = {
  title: 'Importar',
  step: 'Passo {{number}} de {{total}}',
  heading: 'Escolha seu diário',
  saveTitle: 'Salve como CSV',
  saveMessage:
    'Do Excel, Numbers, Google Sheets ou de uma exportação do Glassoff.',
  rowsTitle: 'Uma sessão por linha',
  rowsMessage: 'Só a data é obrigatória. O resto nós perguntamos.',
  previewTitle: 'Confira antes',
  previewMessage: 'Você vê uma prévia e pode desfazer a importação.',
  choose: 'Escolher arquivo CSV',
  chooseAnother: 'Escolher outro arquivo',
  tooLargeTitle: 'Este arquivo tem mais de {{max, number}} MB',
  tooManyRowsTitle: 'Este arquivo tem mais de {{max, number}} linhas',
  splitMessage: 'Divida em arquivos menores e importe um de cada vez.',
  notUtf8Title: 'Este arquivo não é texto UTF-8',
  notUtf8Message:
    'Os acentos sairiam errados. No Excel, escolha Salvar como e depois “CSV UTF-8”. No Numbers ou no Google Sheets, exporte como CSV.',
  workbookTitle: 'Isto é uma pasta de trabalho ou um ZIP, não um CSV',
  workbookMessage:
    'Abra a planilha, salve como “CSV UTF-8” e escolha esse arquivo.',
  noRowsTitle: 'Este arquivo não tem sessões',
  noRowsMessage:
    'Ele precisa de pelo menos uma linha abaixo dos nomes das colunas.',
  brokenQuotesTitle: 'Há aspas fora do lugar na linha {{line}}',
  brokenQuotesMessage:
    'As linhas seguintes podem se misturar. Corrija essa linha ou salve o arquivo de novo pela planilha.',
  unreadableTitle: 'Este arquivo não abriu',
  unreadableMessage:
    'Se ele está na nuvem, baixe para o telefone e tente de novo.',
  rows_one: '{{count, number}} linha',
  rows_many: '{{count, number}} de linhas',
  rows_other: '{{count, number}} linhas',
  continue: 'Continuar',
  showMore: 'Ver mais ({{number, number}})',
};

export const importColumns = {
  heading: 'Confira as colunas',
  unnamed: 'Coluna {{number}}',
  session: 'Sessão',
  conditions: 'Condições',
  other: 'Outros',
  dateRequired: 'Escolha a coluna que tem a data.',
};

export const importTargets = {
  date: 'Data',
  time: 'Hora de início',
  spot: 'Pico',
  stars: 'Avaliação',
  waveHeightFt: 'Tamanho da onda',
  durationMin: 'Duração',
  board: 'Prancha',
  notes: 'Notas',
  swellFt: 'Altura do swell',
  swellPeriodS: 'Período do swell',
  swellDirDeg: 'Direção do swell',
  windKn: 'Velocidade do vento',
  gustKn: 'Rajadas',
  windDirDeg: 'Direção do vento',
  tideFt: 'Altura da maré',
  tideTrend: 'Tendência da maré',
  sessionData: 'Dados do Glassoff',
  appendToNotes: 'Juntar às notas',
  ignore: 'Ignorar',
};

export const importQuestions = {
  heading: 'Algumas perguntas',
  message: 'Cada resposta vale para o arquivo inteiro.',
  dateOrder: 'Que dia é {{text}}?',
  ratingAll: 'Quantas estrelas dar a estas sessões?',
  ratingSome_one:
    '{{count, number}} linha está sem avaliação. Quantas estrelas?',
  ratingSome_many:
    '{{count, number}} de linhas estão sem avaliação. Quantas estrelas?',
  ratingSome_other:
    '{{count, number}} linhas estão sem avaliação. Quantas estrelas?',
  spotAll: 'Onde foram estas sessões?',
  spotNames: 'Onde ficam estes picos?',
  spotHint: 'Escolha cada um na lista ou adicione aos seus picos no mapa.',
  noSpotName: 'Sem pico no arquivo',
  chooseSpot: 'Escolher',
  unanswered: 'As linhas sem resposta ficam de fora.',
  preview: 'Ver prévia',
};

export const importPreview = {
  heading: 'Pronto para importar',
  nothingNewHeading: 'Nada de novo para importar',
  message: 'Nada é salvo até você confirmar.',
  allKnown_one: 'A sessão deste arquivo já está no seu diário.',
  allKnown_many:
    'As {{count, number}} de sessões deste arquivo já estão no seu diário.',
  allKnown_other:
    'As {{count, number}} sessões deste arquivo já estão no seu diário.',
  reading: 'Lendo seu diário…',
  newSessions_one: 'sessão nova',
  newSessions_many: 'sessões novas',
  newSessions_other: 'sessões novas',
  period: 'De {{from}} a {{to}}',
  duplicates: 'Já no seu diário',
  rejected: 'Ficam de fora',
  newBoards: 'Pranchas novas',
  newSpots: 'Picos novos',
  spots: 'Picos',
  interpretations: 'Como interpretamos',
  line: 'Linha {{line}}',
  confirm_one: 'Importar {{count, number}} sessão',
  confirm_many: 'Importar {{count, number}} de sessões',
  confirm_other: 'Importar {{count, number}} sessões',
  writing: 'Adicionando suas sessões…',
  writingMessage: 'Mantenha o Glassoff aberto até terminar.',
  failed:
    'Nada foi importado. Veja se o telefone tem espaço livre e tente de novo.',
  doneTitle_one: '{{count, number}} sessão importada',
  doneTitle_many: '{{count, number}} de sessões importadas',
  doneTitle_other: '{{count, number}} sessões importadas',
  doneMessage:
    'Já está tudo no seu diário, e o backup é feito em segundo plano.',
  openJournal: 'Abrir Diário',
};

export const importUnits = {
  ft: 'ft',
  m: 'm',
  kn: 'kn',
  mph: 'mph',
  kmh: 'km/h',
  mps: 'm/s',
  outOf5: 'Até 5',
  outOf10: 'Até 10',
};

export const importInterpretations = {
  dayFirst: 'Dia antes do mês',
  monthFirst: 'Mês antes do dia',
  serialDate: 'Número de dia de planilha',
  noTime: 'Sem hora, então meio-dia',
  range: 'Meio do intervalo',
  bodyHeight: 'Medida pelo corpo',
  assumedUnit: 'Na unidade da coluna',
  convertedUnit: 'Na própria unidade',
  hours: 'Lido como horas',
  minutes: 'Lido como minutos',
  outOf5: 'Escala até 5',
  outOf10: 'Escala até 10, dividida por dois',
  roundedRating: 'Arredondado para estrela inteira',
  zeroRating: 'Zero vira uma estrela',
  keptInNotes: 'Não entendemos, então ficou nas notas',
};

export const importRejections = {
  missing: '{{field}}: falta o valor.',
  unreadable: '{{field}}: não conseguimos ler “{{text}}”.',
  out_of_range: '{{field}}: “{{text}}” está fora dos limites.',
  too_long: '{{field}}: o texto é longo demais.',
  in_future: '“{{text}}” está no futuro.',
  unmatched_spot: 'Nenhum pico foi escolhido para “{{text}}”.',
  extra_cells: 'Esta linha tem mais células do que o arquivo tem colunas.',
};
