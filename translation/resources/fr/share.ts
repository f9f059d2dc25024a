export const share = {
  title: 'Partager',
  layout: 'Format de la carte',
  layouts: {
    square: 'Carré',
    story: 'Story',
  },
  preview: 'Aperçu de la carte : {{details}}',
  picture: 'Image de la carte',
  illustration: 'Illustration de la mer',
  keepSecret: 'Garder le spot secret',
  secretSpot: 'Secret spot',
  waves: 'Vagues',
  duration: 'À l’eau',
  share: 'Partager',
  saveImage: 'Enregistrer',
  saved: 'Enregistrée dans tes photos',
  failed:
    'Impossible de créer la carte. Vérifie qu’il reste de la place sur ton téléphone, puis réessaie.',
  photoFailed:
    'Cette photo ne s’est pas ouverte. Choisis une autre image pour ta carte.',
  deniedTitle: 'Ajout aux photos désactivé',
  deniedMessage:
    'Pour enregistrer cette carte, autorise Glassoff à ajouter des photos dans les réglages du téléphone. Tu peux quand même la partager.',
};
