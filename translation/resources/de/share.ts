export const share = {
  title: 'Teilen',
  layout: 'Format der Karte',
  layouts: {
    square: 'Quadrat',
    story: 'Story',
  },
  preview: 'Vorschau der Karte: {{details}}',
  picture: 'Bild der Karte',
  illustration: 'Meeresillustration',
  keepSecret: 'Spot geheim halten',
  secretSpot: 'Secret Spot',
  waves: 'Wellen',
  duration: 'Im Wasser',
  share: 'Teilen',
  saveImage: 'Speichern',
  saved: 'In deinen Fotos gespeichert',
  failed:
    'Die Karte ließ sich nicht erstellen. Prüfe, ob dein Handy noch Platz hat, und versuch es nochmal.',
  photoFailed:
    'Das Foto ließ sich nicht öffnen. Wähle ein anderes Bild für deine Karte.',
  deniedTitle: 'Speichern in Fotos ist aus',
  deniedMessage:
    'Erlaube Glassoff in den Handy-Einstellungen, Fotos hinzuzufügen, um diese Karte zu speichern. Teilen kannst du sie trotzdem.',
};
