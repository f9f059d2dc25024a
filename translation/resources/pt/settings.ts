export const settings = {
  theme: 'Tema',
  themes: {
    dawn: 'Aurora',
    day: 'Dia',
    dusk: 'Tarde',
    ocean: 'Mar',
    oled: 'Preto',
  },
  height: 'Altura',
  wind: 'Vento',
  signOut: 'Sair da conta',
};

export const account = {
  title: 'Conta',
  backup: 'Backup',
  signingIn: 'Acesso',
  confirmed: 'Confirmado',
  unconfirmed: 'Ainda não confirmado',
  codeHint: 'Um código por e-mail também sempre funciona',
  since: 'No Glassoff desde {{month}}',
  unconfirmedTitle: 'Confirme seu e-mail',
  fixAddress: 'Corrigir',
  unconfirmedMessage: 'Enviamos um código para {{email}}.',
  enterCode: 'Digitar código',
  forgotPasswordTitle: 'Esqueceu a senha?',
  noPasswordTitle: 'Sua conta não tem senha',
  passwordOfferMessage: 'Escolha uma nova ou continue entrando com código.',
  notNow: 'Agora não',
};

export const sync = {
  backedUpTitle: 'Backup em dia',
  backedUpMessage: 'Entre em outro telefone e seu diário estará lá.',
  waitingTitle_one: 'Fazendo backup de {{count, number}} alteração',
  waitingTitle_many: 'Fazendo backup de {{count, number}} de alterações',
  waitingTitle_other: 'Fazendo backup de {{count, number}} alterações',
  waitingMessage: 'Enquanto isso, pode continuar usando o app.',
  offlineTitle_one: '{{count, number}} alteração aguardando conexão',
  offlineTitle_many: '{{count, number}} de alterações aguardando conexão',
  offlineTitle_other: '{{count, number}} alterações aguardando conexão',
  offlineMessage:
    'Sem conexão com o Glassoff. Continue registrando: o backup segue sozinho quando a conexão voltar.',
  retryingMessage: 'Nosso servidor não responde. Vamos continuar tentando.',
  storageFailedMessage:
    'Não deu para atualizar seu diário. Veja se o telefone tem espaço livre.',
  attentionTitle_one: '{{count, number}} alteração para revisar',
  attentionTitle_many: '{{count, number}} de alterações para revisar',
  attentionTitle_other: '{{count, number}} alterações para revisar',
  attentionMessage: 'O que está sem backup continua seguro neste telefone.',
  signInTitle: 'Entre para continuar o backup',
  signInMessage: 'Seu acesso expirou. Nada se perdeu neste telefone.',
  downloadingTitle: 'Trazendo seu diário',
  downloadingMessage:
    'Suas sessões aparecem conforme chegam. Enquanto isso, pode registrar uma nova.',
  downloadOfflineMessage:
    'Aguardando conexão. Enquanto isso, pode registrar uma sessão.',
  failedUploadsTitle_one: 'Falha ao enviar {{count, number}} foto ou vídeo',
  failedUploadsTitle_many:
    'Falha ao enviar {{count, number}} de fotos ou vídeos',
  failedUploadsTitle_other: 'Falha ao enviar {{count, number}} fotos ou vídeos',
  failedUploadsMessage: 'Procure Repetir na sua galeria.',
  openGallery: 'Abrir Galeria',
  review: 'Revisar',
  syncNow: 'Tentar agora',
};

export const rejectedWrites = {
  reasons: {
    spot: 'O pico não foi aceito. Escolha outro.',
    start: 'A data e a hora não foram aceitas. Confira e salve de novo.',
    duration: 'A duração não foi aceita. Confira e salve de novo.',
    rating: 'A avaliação não foi aceita. Confira e salve de novo.',
    waveHeight: 'O tamanho da onda não foi aceito. Confira e salve de novo.',
    board: 'A prancha não foi aceita. Escolha outra.',
    notes: 'As notas não foram aceitas. Confira e salve de novo.',
    name: 'O nome não foi aceito. Altere e salve de novo.',
    length: 'O tamanho não foi aceito. Confira e salve de novo.',
    location: 'A localização não foi aceita. Mova o pin e salve de novo.',
    other:
      'Isso não foi aceito. Confira e salve de novo, ou atualize o app e repita.',
  },
  deletionTitle: 'Algo que você excluiu',
  deletionMessage: 'Saiu deste telefone, mas continua no seu backup.',
  discardTitle: 'Descartar esta alteração?',
  discardMessage:
    'O item volta a ser como no último backup. Se nunca teve backup, é excluído.',
  inUse: 'Algumas sessões ainda usam este item. Edite em vez de excluir.',
};

export const signOut = {
  title: 'Sair da conta?',
  message:
    'Seu diário tem backup e será removido deste telefone. Entre como {{email}} para recuperá-lo.',
  keptMessage:
    'Seu diário fica neste telefone e abre na próxima vez que você entrar aqui como {{email}}.',
  unsentTitle_one: '{{count, number}} alteração ainda sem backup',
  unsentTitle_many: '{{count, number}} de alterações ainda sem backup',
  unsentTitle_other: '{{count, number}} alterações ainda sem backup',
  unsentMessage_one:
    'Ela fica neste telefone e vai para o backup na próxima vez que você entrar aqui como {{email}}.',
  unsentMessage_many:
    'Elas ficam neste telefone e vão para o backup na próxima vez que você entrar aqui como {{email}}.',
  unsentMessage_other:
    'Elas ficam neste telefone e vão para o backup na próxima vez que você entrar aqui como {{email}}.',
  confirmUnsent: 'Sair mesmo assim',
};

export const deleteAccount = {
  title: 'Excluir conta',
  heading: 'Não dá para desfazer',
  message: 'Excluir {{email}} remove na hora:',
  journal: 'Suas sessões, pranchas e picos',
  media: 'Suas fotos e vídeos no Glassoff',
  devices:
    'A cópia neste telefone, e a dos seus outros aparelhos quando se conectarem',
  prompt: 'Digite {{word}} para confirmar',
  confirm: 'Excluir minha conta',
  offline: 'Você precisa de conexão para excluir sua conta.',
};

export const about = {
  title: 'Sobre',
  version: 'Versão {{version}}',
  privacy: 'Privacidade',
  privateTitle: 'Seu diário é seu',
  privateMessage:
    'Ele fica no seu telefone, com backup na sua conta. Outros surfistas só veem o que você compartilha.',
  trackersTitle: 'Sem anúncios nem rastreio',
  trackersMessage:
    'O app só fala com o nosso servidor. Os mapas, quando abertos, são carregados da Apple ou do Google.',
  locationTitle: 'Sua localização fica com você',
  locationMessage:
    'Ela serve para achar picos próximos e só é guardada quando você a salva como pico. As fotos perdem os dados de GPS.',
  data: 'De onde vêm os dados',
  credits: {
    tideStations: 'Estações de maré',
    tideConstants: 'Marés no mundo',
    norwegianTides: 'Marés na Noruega',
    usTides: 'Marés nos EUA',
    forecast: 'Vento e swell',
    spots: 'Picos de surfe',
  },
  ccByLicense: 'A licença CC BY 4.0',
  disclaimer: 'As condições são previsões. Não use para navegação.',
  linkFailed: 'Não deu para abrir {{url}}',
  licenses: 'Licenças',
  fonts: 'Fontes',
  libraries: 'Bibliotecas',
  licensedUnder: 'Uso sob a licença {{license}}.',
};
