import {useEffect, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {BackHandler} from 'react-native';

import {useAccountController} from '../generic/AccountContext';
import {CodeForm} from './CodeForm';
import {PasswordForm} from './PasswordForm';
import {offerPassword} from './passwordOffer';

interface SignInFlowProps {
  /** The account whose token was refused. Without it the form also offers sign-up. */
  knownEmail?: string;
}

export function SignInFlow({knownEmail}: SignInFlowProps): ReactElement {
  const {t} = useTranslation();
  const controller = useAccountController();
  const [email, setEmail] = useState(knownEmail ?? '');
  const [isCodeSent, setIsCodeSent] = useState(false);

  useEffect(() => {
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        setIsCodeSent(false);
        return isCodeSent;
      },
    );
    return () => subscription.remove();
  }, [isCodeSent]);

  function showCodeForm(recipient: string): void {
    setEmail(recipient);
    setIsCodeSent(true);
  }

  async function signInWithCode(code: string): Promise<void> {
    const user = await controller.signInWithCode(email, code);
    offerPassword(user.id);
  }

  return isCodeSent ? (
    <CodeForm
      email={email}
      wasJustSent
      submitLabel={t('welcome.signIn')}
      backLabel={t('welcome.leaveCode')}
      onSubmit={signInWithCode}
      onBack={() => setIsCodeSent(false)}
    />
  ) : (
    <PasswordForm
      initialEmail={email}
      canSignUp={knownEmail === undefined}
      onCodeSent={showCodeForm}
    />
  );
}
