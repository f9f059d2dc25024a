export const share = {
  title: 'Condividi',
  layout: 'Formato della card',
  layouts: {
    square: 'Quadrato',
    story: 'Storia',
  },
  preview: 'Anteprima della card: {{details}}',
  picture: 'Immagine della card',
  illustration: 'Illustrazione del mare',
  keepSecret: 'Tieni segreto lo spot',
  secretSpot: 'Secret spot',
  waves: 'Onde',
  duration: 'In acqua',
  share: 'Condividi',
  saveImage: 'Salva',
  saved: 'Salvata nelle tue foto',
  failed:
    'Impossibile creare la card. Controlla che ci sia spazio sul telefono e riprova.',
  photoFailed: 'La foto non si è aperta. Scegli un’altra immagine per la card.',
  deniedTitle: 'Salvataggio nelle foto disattivato',
  deniedMessage:
    'Per salvare questa card, consenti a Glassoff di aggiungere foto nelle impostazioni del telefono. Puoi comunque condividerla.',
};
