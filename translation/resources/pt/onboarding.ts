export const welcome = {
  mode: 'Conta',
  signIn: 'Entrar',
  signUp: 'Criar conta',
  email: 'E-mail',
  password: 'Senha',
  newPasswordHint: 'Senha, {{min}}+ caracteres',
  showPassword: 'Mostrar senha',
  hidePassword: 'Ocultar senha',
  requestCode: 'Receber código por e-mail',
  privacy: 'Só seu. Sem anúncios nem rastreio.',
  code: 'Código',
  codeTitle: 'Confira seu e-mail',
  codeMessage:
    'Digite o código de {{length}} dígitos que enviamos para {{email}}. Ele vale por 10 minutos.',
  resend: 'Enviar novo código',
  resendCountdown: 'Você pode pedir outro código em {{seconds}} s',
  codeDelayed: 'Nada ainda? O e-mail pode atrasar ou cair no spam.',
  codeResent: 'Um novo código está a caminho',
  leaveCode: 'Usar outro e-mail ou senha',
  deletedTitle: 'Sua conta foi excluída',
  deletedMessage: 'O diário dela também foi removido deste telefone.',
  signInAgain: 'Entrar de novo',
  signInAgainTitle: 'O backup está pausado',
  signInAgainMessage:
    'Seu acesso expirou. Seu diário está seguro neste telefone, e o backup continua quando você entrar de novo.',
};

export const confirmEmail = {
  title: 'Confirmar e-mail',
  confirm: 'Confirmar',
  correct: 'Corrigir o endereço',
  correctTitle: 'Endereço errado?',
  correctMessage:
    'Corrija aqui e enviamos um novo código. Seu diário fica como está.',
  sendCode: 'Enviar código',
  confirmedToast: 'Seu e-mail está confirmado',
};

export const password = {
  set: 'Criar senha',
  change: 'Alterar senha',
  title: 'Escolha uma nova senha',
  message:
    'Você vai usá-la com {{email}}. Seus outros aparelhos vão pedir para entrar de novo.',
  save: 'Salvar senha',
  savedToast: 'Senha salva',
};

export const accountErrors = {
  emailRequired: 'Digite seu e-mail',
  emailInvalid: 'Isso não parece um endereço de e-mail',
  emailTaken: 'Este endereço já tem uma conta',
  passwordRequired: 'Digite sua senha',
  passwordLength: 'Use de {{min}} a {{max}} caracteres',
  wrongCredentials: 'E-mail ou senha incorretos',
  wrongCode: 'Código incorreto',
  signInRequired: 'Seu acesso expirou. Entre de novo primeiro.',
  rateLimitedMinutes_one:
    'Muitas tentativas. Tente de novo em {{count}} minuto.',
  rateLimitedMinutes_many:
    'Muitas tentativas. Tente de novo em {{count}} de minutos.',
  rateLimitedMinutes_other:
    'Muitas tentativas. Tente de novo em {{count}} minutos.',
  rateLimitedHours_one: 'Muitas tentativas. Tente de novo em {{count}} hora.',
  rateLimitedHours_many:
    'Muitas tentativas. Tente de novo em {{count}} de horas.',
  rateLimitedHours_other:
    'Muitas tentativas. Tente de novo em {{count}} horas.',
  refused: 'Não foi aceito. Confira o que você digitou.',
  serverFailed: 'Algo deu errado do nosso lado. Tente de novo daqui a pouco.',
};
