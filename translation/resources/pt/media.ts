export const media = {
  add: 'Adicionar fotos ou vídeos',
  addedCount: '{{current}} de {{max}}',
  importing_one: 'Adicionando {{count}} item…',
  importing_many: 'Adicionando {{count}} de itens…',
  importing_other: 'Adicionando {{count}} itens…',
  library: 'Escolher das suas fotos',
  takePhoto: 'Tirar uma foto',
  recordVideo: 'Gravar um vídeo',
  limits:
    'Até {{max}} por sessão, e vídeos de até {{seconds}} segundos. As fotos são salvas sem a localização.',
  cameraDeniedTitle: 'Sem acesso à câmera',
  cameraDeniedMessage:
    'Para fotografar e filmar aqui, permita que o Glassoff use a câmera nos ajustes do telefone.',
  libraryDeniedTitle: 'Sem acesso às suas fotos',
  libraryDeniedMessage:
    'Para escolher entre as suas fotos, permita o acesso do Glassoff nos ajustes do telefone.',
  cameraUnavailable:
    'A câmera não está disponível agora. Você ainda pode escolher das suas fotos.',
  pickerFailed: 'Não abriu. Tente de novo ou escolha outra coisa.',
  full: 'Cabem até {{max}} fotos e vídeos em uma sessão. Remova um para adicionar outro.',
  refusals: {
    tooMany_one:
      'Cabem até {{max}} fotos e vídeos em uma sessão, então {{count}} ficou de fora.',
    tooMany_many:
      'Cabem até {{max}} fotos e vídeos em uma sessão, então {{count}} ficaram de fora.',
    tooMany_other:
      'Cabem até {{max}} fotos e vídeos em uma sessão, então {{count}} ficaram de fora.',
    videoTooLong_one:
      'Um vídeo tem mais de {{seconds}} segundos. Corte-o no app de fotos e adicione de novo.',
    videoTooLong_many:
      '{{count}} de vídeos têm mais de {{seconds}} segundos. Corte-os no app de fotos e adicione de novo.',
    videoTooLong_other:
      '{{count}} vídeos têm mais de {{seconds}} segundos. Corte-os no app de fotos e adicione de novo.',
    videoTooLarge_one:
      'Um vídeo tem mais de {{videoMegabytes}} MB. Corte-o e adicione de novo.',
    videoTooLarge_many:
      '{{count}} de vídeos têm mais de {{videoMegabytes}} MB. Corte-os e adicione de novo.',
    videoTooLarge_other:
      '{{count}} vídeos têm mais de {{videoMegabytes}} MB. Corte-os e adicione de novo.',
    photoTooLarge_one:
      'Uma foto tem mais de {{photoMegabytes}} MB, então ficou de fora.',
    photoTooLarge_many:
      '{{count}} de fotos têm mais de {{photoMegabytes}} MB, então ficaram de fora.',
    photoTooLarge_other:
      '{{count}} fotos têm mais de {{photoMegabytes}} MB, então ficaram de fora.',
    unsupportedVideo_one: 'Um vídeo não é MP4 nem MOV, então ficou de fora.',
    unsupportedVideo_many:
      '{{count}} de vídeos não são MP4 nem MOV, então ficaram de fora.',
    unsupportedVideo_other:
      '{{count}} vídeos não são MP4 nem MOV, então ficaram de fora.',
    importFailed_one:
      'Não deu para adicionar um item. Ele pode estar danificado, ou o telefone pode estar sem espaço.',
    importFailed_many:
      'Não deu para adicionar {{count}} de itens. Eles podem estar danificados, ou o telefone pode estar sem espaço.',
    importFailed_other:
      'Não deu para adicionar {{count}} itens. Eles podem estar danificados, ou o telefone pode estar sem espaço.',
  },
  photo: 'Foto',
  video: 'Vídeo',
  photoPosition: 'Foto {{position}} de {{total}}',
  videoPosition: 'Vídeo {{position}} de {{total}}',
  counter: '{{position}} / {{total}}',
  editPhoto: 'Editar foto',
  edited: 'Editada',
  restoreOriginal: 'Restaurar original',
  remove: 'Remover',
  removeItem: 'Remover {{item}}',
  percent: '{{percent}}%',
  uploadWaiting: 'Aguardando envio',
  uploading: 'Enviando, {{percent}}%',
  retryUpload: 'Repetir envio',
  downloading: 'Baixando em tamanho real',
  offlineTitle: 'Aguardando conexão',
  offlineMessage: 'A versão completa ainda não está neste telefone.',
  downloadFailedTitle: 'Não carregou',
  downloadFailedMessage: 'Não deu para abrir a versão completa agora.',
};

export const gallery = {
  emptyTitle: 'Nenhuma foto ainda',
  emptyMessage: 'As fotos das suas sessões aparecem aqui.',
  photoLabel: 'Foto, {{details}}',
  videoLabel: 'Vídeo, {{details}}',
};

export const viewer = {
  zoomIn: 'Ampliar',
  zoomOut: 'Reduzir',
  openSession: 'Abrir sessão: {{details}}',
  original: 'Original',
  showOriginal: 'Ver original',
  showEdit: 'Ver editada',
  restoreTitle: 'Restaurar a original?',
  restoreMessage: 'O corte, os adesivos e o texto serão removidos.',
  restored: 'Original restaurada',
  deletePhotoTitle: 'Excluir esta foto?',
  deleteVideoTitle: 'Excluir este vídeo?',
  deleteMessage:
    'Vai sair do seu diário em todos os seus aparelhos. Não dá para desfazer.',
  deleteEditedMessage:
    'A foto editada e a original vão sair do seu diário em todos os seus aparelhos. Não dá para desfazer.',
  deleted: 'Excluído',
  uploadFailedTitle: 'Ainda sem backup',
  uploadDelayed:
    'O arquivo está seguro neste telefone, e vamos continuar tentando.',
  uploadRefused:
    'O servidor não aceitou este arquivo. Ele continua neste telefone.',
  uploadFileMissing: 'O arquivo não está mais neste telefone.',
};
