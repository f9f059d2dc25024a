export const welcome = {
  mode: 'Cuenta',
  signIn: 'Entrar',
  signUp: 'Crear cuenta',
  email: 'Correo',
  password: 'Contraseña',
  newPasswordHint: 'Contraseña (mín. {{min}})',
  showPassword: 'Mostrar contraseña',
  hidePassword: 'Ocultar contraseña',
  requestCode: 'Recibir código por correo',
  privacy: 'Solo para ti. Sin anuncios ni rastreo.',
  code: 'Código',
  codeTitle: 'Revisa tu correo',
  codeMessage:
    'Escribe el código de {{length}} dígitos que enviamos a {{email}}. Sirve durante 10 minutos.',
  resend: 'Enviar otro código',
  resendCountdown: 'Podrás pedir otro código en {{seconds}} s',
  codeDelayed: '¿Aún nada? El correo puede tardar o acabar en spam.',
  codeResent: 'Hay un código nuevo en camino',
  leaveCode: 'Usar otro correo o contraseña',
  deletedTitle: 'Tu cuenta se eliminó',
  deletedMessage: 'Su diario también se ha borrado de este teléfono.',
  signInAgain: 'Volver a entrar',
  signInAgainTitle: 'La copia está en pausa',
  signInAgainMessage:
    'Tu acceso ha caducado. Tu diario está a salvo en este teléfono y la copia seguirá cuando vuelvas a entrar.',
};

export const confirmEmail = {
  title: 'Confirmar correo',
  confirm: 'Confirmar',
  correct: 'Corregir la dirección',
  correctTitle: '¿Dirección equivocada?',
  correctMessage:
    'Corrígela aquí y te enviamos otro código. Tu diario se queda como está.',
  sendCode: 'Enviar un código',
  confirmedToast: 'Tu correo está confirmado',
};

export const password = {
  set: 'Crear contraseña',
  change: 'Cambiar contraseña',
  title: 'Elige una contraseña nueva',
  message:
    'La usarás con {{email}}. Tus otros dispositivos te pedirán que vuelvas a entrar.',
  save: 'Guardar contraseña',
  savedToast: 'Contraseña guardada',
};

export const accountErrors = {
  emailRequired: 'Escribe tu correo',
  emailInvalid: 'Eso no parece una dirección de correo',
  emailTaken: 'Esta dirección ya tiene una cuenta',
  passwordRequired: 'Escribe tu contraseña',
  passwordLength: 'Usa de {{min}} a {{max}} caracteres',
  wrongCredentials: 'Correo o contraseña incorrectos',
  wrongCode: 'Código incorrecto',
  signInRequired: 'Tu acceso ha caducado. Primero vuelve a entrar.',
  rateLimitedMinutes_one: 'Demasiados intentos. Prueba en {{count}} minuto.',
  rateLimitedMinutes_many:
    'Demasiados intentos. Prueba en {{count}} de minutos.',
  rateLimitedMinutes_other: 'Demasiados intentos. Prueba en {{count}} minutos.',
  rateLimitedHours_one: 'Demasiados intentos. Prueba en {{count}} hora.',
  rateLimitedHours_many: 'Demasiados intentos. Prueba en {{count}} de horas.',
  rateLimitedHours_other: 'Demasiados intentos. Prueba en {{count}} horas.',
  refused: 'No se aceptó. Revisa lo que has escrito.',
  serverFailed: 'Algo falló por nuestra parte. Prueba de nuevo en un momento.',
};
