export const share = {
  title: 'Compartir',
  layout: 'Formato de la tarjeta',
  layouts: {
    square: 'Cuadrado',
    story: 'Historia',
  },
  preview: 'Vista previa de la tarjeta: {{details}}',
  picture: 'Imagen de la tarjeta',
  illustration: 'Ilustración del mar',
  keepSecret: 'Mantener el spot en secreto',
  secretSpot: 'Spot secreto',
  waves: 'Olas',
  duration: 'En el agua',
  share: 'Compartir',
  saveImage: 'Guardar',
  saved: 'Guardada en tus fotos',
  failed:
    'No se pudo crear la tarjeta. Comprueba que tu teléfono tiene espacio libre y vuelve a intentarlo.',
  photoFailed: 'Esa foto no se abrió. Elige otra imagen para tu tarjeta.',
  deniedTitle: 'Sin permiso para guardar en tus fotos',
  deniedMessage:
    'Para guardar esta tarjeta, permite que Glassoff añada fotos en los ajustes del teléfono. Aun así puedes compartirla.',
};
