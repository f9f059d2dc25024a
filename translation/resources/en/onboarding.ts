export const welcome = {
  mode: 'Account',
  signIn: 'Sign in',
  signUp: 'Create account',
  email: 'E-mail',
  password: 'Password',
  newPasswordHint: 'Password, {{min}}+ characters',
  showPassword: 'Show password',
  hidePassword: 'Hide password',
  requestCode: 'E-mail me a code instead',
  privacy: 'Private to you. No ads, no trackers.',
  code: 'Code',
  codeTitle: 'Check your e-mail',
  codeMessage:
    'Enter the {{length}}-digit code that we sent to {{email}}. It works for 10 minutes.',
  resend: 'Send a new code',
  resendCountdown: 'You can ask for a new code in {{seconds}} s',
  codeDelayed: 'Nothing yet? Mail can be delayed or land in spam.',
  codeResent: 'A new code is on its way',
  leaveCode: 'Use another address or a password',
  deletedTitle: 'Your account was deleted',
  deletedMessage: 'Its journal has been removed from this phone too.',
  signInAgain: 'Sign in again',
  signInAgainTitle: 'Backup is paused',
  signInAgainMessage:
    'Your sign-in has ended. Your journal is safe on this phone, and backup continues once you’re back in.',
};

export const confirmEmail = {
  title: 'Confirm e-mail',
  confirm: 'Confirm',
  correct: 'Correct the address',
  correctTitle: 'Wrong address?',
  correctMessage:
    'Fix it here and we’ll send a new code. Your journal stays as it is.',
  sendCode: 'Send a code',
  confirmedToast: 'Your e-mail is confirmed',
};

export const password = {
  set: 'Set a password',
  change: 'Change password',
  title: 'Choose a new password',
  message:
    'You’ll use it with {{email}}. Your other devices will ask you to sign in again.',
  save: 'Save password',
  savedToast: 'Password saved',
};

export const accountErrors = {
  emailRequired: 'Enter your e-mail address',
  emailInvalid: 'That doesn’t look like an e-mail address',
  emailTaken: 'This address already has an account',
  passwordRequired: 'Enter your password',
  passwordLength: 'Use {{min}} to {{max}} characters',
  wrongCredentials: 'Wrong e-mail or password',
  wrongCode: 'Wrong code',
  signInRequired: 'Your sign-in has ended. Sign in again first.',
  rateLimitedMinutes_one: 'Too many tries. Try again in {{count}} minute.',
  rateLimitedMinutes_other: 'Too many tries. Try again in {{count}} minutes.',
  rateLimitedHours_one: 'Too many tries. Try again in {{count}} hour.',
  rateLimitedHours_other: 'Too many tries. Try again in {{count}} hours.',
  refused: 'That wasn’t accepted. Check what you typed.',
  serverFailed: 'Something went wrong on our side. Try again in a moment.',
};
