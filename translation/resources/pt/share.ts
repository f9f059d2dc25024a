export const share = {
  title: 'Compartilhar',
  layout: 'Formato do cartão',
  layouts: {
    square: 'Quadrado',
    story: 'Story',
  },
  preview: 'Prévia do cartão: {{details}}',
  picture: 'Imagem do cartão',
  illustration: 'Ilustração do mar',
  keepSecret: 'Manter o pico em segredo',
  secretSpot: 'Pico secreto',
  waves: 'Ondas',
  duration: 'Na água',
  share: 'Compartilhar',
  saveImage: 'Salvar',
  saved: 'Salva nas suas fotos',
  failed:
    'Não deu para criar o cartão. Veja se o telefone tem espaço livre e tente de novo.',
  photoFailed: 'Essa foto não abriu. Escolha outra imagem para o cartão.',
  deniedTitle: 'Sem permissão para salvar nas fotos',
  deniedMessage:
    'Para salvar este cartão, permita que o Glassoff adicione fotos nos ajustes do telefone. Você ainda pode compartilhá-lo.',
};
