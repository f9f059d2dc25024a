export const totals = {
  sessions_one: 'sessão',
  sessions_many: 'sessões',
  sessions_other: 'sessões',
  thisMonth: 'este mês',
  inTheWater: 'na água',
  spots_one: 'pico',
  spots_many: 'picos',
  spots_other: 'picos',
  averageStars: 'nota média',
};

export const onThisDay = {
  title: 'Neste dia',
  yearsAgo_one: 'Há {{count}} ano',
  yearsAgo_many: 'Há {{count}} de anos',
  yearsAgo_other: 'Há {{count}} anos',
  moreSessions_one: 'mais {{count}} sessão',
  moreSessions_many: 'mais {{count}} de sessões',
  moreSessions_other: 'mais {{count}} sessões',
};

export const calendar = {
  previousMonth: 'Mês anterior',
  nextMonth: 'Próximo mês',
  previousYear: 'Ano anterior',
  nextYear: 'Próximo ano',
  jumpToMonth: 'Ir para um mês',
  monthButton: '{{month}}. Ir para um mês',
  dateWithSessions_one: '{{date}}, {{count}} sessão',
  dateWithSessions_many: '{{date}}, {{count}} de sessões',
  dateWithSessions_other: '{{date}}, {{count}} sessões',
  emptyMonthTitle: 'Nenhuma sessão neste mês',
  emptyMonthMessage:
    'Cada dia de surfe ganha um ponto. Toque em um dia para registrar.',
  emptyDayTitle: 'Nenhuma sessão neste dia',
  emptyDayMessage: 'Caiu no mar nesse dia? Ainda dá para registrar.',
  logOnDay: 'Registrar neste dia',
  futureTitle: 'Ainda no horizonte',
  futureMessage: 'Volte para registrar depois de surfar.',
  backToToday: 'Voltar para hoje',
};

export const map = {
  label: 'Mapa dos seus picos',
  locate: 'Mostrar onde estou',
  position: 'Você está aqui',
  addSpot: 'Adicionar pico',
  showAll: 'Ver todos os meus picos',
  pin_one: '{{name}}, {{count}} sessão',
  pin_many: '{{name}}, {{count}} de sessões',
  pin_other: '{{name}}, {{count}} sessões',
  cluster_one: '{{spotCount}} picos, {{count}} sessão',
  cluster_many: '{{spotCount}} picos, {{count}} de sessões',
  cluster_other: '{{spotCount}} picos, {{count}} sessões',
  lastSession: 'última em {{date}}',
  unusedSpot: 'Nenhuma sessão ainda. Registre a primeira.',
  emptyTitle: 'Nenhum pico ainda',
  emptyMessage:
    'Cada pico que você surfa ganha um pin. Toque e segure no mapa para adicionar um seu.',
  offlineMessage:
    'Seus pins estão todos aqui. O mapa de fundo pode ficar em branco até a conexão voltar.',
  deniedTitle: 'Localização desativada',
  deniedMessage:
    'Permita nos ajustes do telefone para ver onde você está no mapa.',
  unavailableTitle: 'Não encontramos você',
  unavailableMessage: 'Vá para um lugar aberto e tente de novo.',
};

export const search = {
  title: 'Buscar',
  field: 'Nota, pico ou prancha',
  spot: 'Pico',
  board: 'Prancha',
  stars: 'Estrelas',
  year: 'Ano',
  any: 'Qualquer',
  noOptions: 'Nenhuma sessão encontrada tem esse dado.',
  emptyTitle: 'Nada encontrado',
  emptyMessage: 'Tente outra palavra ou menos filtros.',
  reset: 'Ver todas as sessões',
  emptyListTitle: 'Nenhuma sessão aqui',
  emptyListMessage: 'Elas aparecem conforme você registra.',
};

export const insights = {
  title: 'Estatísticas',
  period: 'Período',
  twelveMonths: '12 meses',
  allTime: 'Tudo',
  byMonth: 'Sessões por mês',
  byWeekday: 'Por dia da semana',
  byHour: 'Por hora de início',
  byWaveHeight: 'Por tamanho de onda ({{unit}})',
  noWaveHeights:
    'Informe o tamanho das ondas nas suas sessões para ver este gráfico.',
  itemWithSessions_one: '{{name}}, {{count}} sessão',
  itemWithSessions_many: '{{name}}, {{count}} de sessões',
  itemWithSessions_other: '{{name}}, {{count}} sessões',
  range: '{{low}}–{{high}}',
  signedRange: '{{low}} a {{high}}',
  openRange: '{{low}}+',
  openHeightRange: '{{low}} ou mais',
  topSpots: 'Picos mais surfados',
  topBoards: 'Pranchas mais usadas',
  showAll: 'Ver tudo ({{total}})',
  showFewer: 'Ver menos',
  records: 'Recordes',
  biggestWaves: 'Maiores ondas',
  longestSession: 'Sessão mais longa',
  busiestMonth: 'Mês mais surfado',
  longestStreak: 'Maior sequência',
  days_one: '{{count}} dia',
  days_many: '{{count}} de dias',
  days_other: '{{count}} dias',
  emptyTitle: 'Ainda sem dados',
  emptyMessage:
    'Registre algumas sessões e veja quando, onde e com qual prancha você surfa melhor.',
  emptyPeriodTitle: 'Época de flat',
  emptyPeriodMessage: 'Não há sessões neste período.',
  showAllTime: 'Ver tudo',
};

export const bestConditions = {
  title: 'Suas melhores condições',
  basis_one: 'Desde o início, com base em {{count}} sessão de 4 ou 5 estrelas',
  basis_many:
    'Desde o início, com base em {{count}} de sessões de 4 ou 5 estrelas',
  basis_other:
    'Desde o início, com base em {{count}} sessões de 4 ou 5 estrelas',
  missing_one:
    'Mais {{count}} sessão aqui com 4 ou 5 estrelas e condições, e mostramos o que seus melhores dias têm em comum.',
  missing_many:
    'Mais {{count}} de sessões aqui com 4 ou 5 estrelas e condições, e mostramos o que seus melhores dias têm em comum.',
  missing_other:
    'Mais {{count}} sessões aqui com 4 ou 5 estrelas e condições, e mostramos o que seus melhores dias têm em comum.',
  progress: '{{current}} de {{total}}',
  chooseSpot: 'Escolha um pico',
  spotButton: '{{name}}. Escolher outro pico',
  swell: 'Swell',
  wind: 'Vento',
  tide: 'Maré',
  board: 'Prancha',
  rising: 'Subindo',
  falling: 'Vazando',
  slack: 'Parada',
  boardStars: 'nota média {{stars}}',
};
