export const share = {
  title: 'Share',
  layout: 'Card layout',
  layouts: {square: 'Square', story: 'Story'},
  preview: 'Card preview: {{details}}',
  picture: 'Card picture',
  illustration: 'Sea illustration',
  keepSecret: 'Keep the spot secret',
  secretSpot: 'Secret spot',
  waves: 'Waves',
  duration: 'In the water',
  share: 'Share',
  saveImage: 'Save image',
  saved: 'Saved to your photos',
  failed:
    'The card couldn’t be made. Check that your phone has free space, then try again.',
  photoFailed: 'That photo didn’t open. Choose another picture for your card.',
  deniedTitle: 'Saving to your photos is off',
  deniedMessage:
    'To save this card, allow Glassoff to add photos in your phone’s settings. You can still share it.',
};
