import CloudOff from 'lucide-react-native/icons/cloud-off';
import {useEffect, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useAccount} from '../generic/AccountContext';
import {Notice} from '../generic/Notice';
import {Screen} from '../generic/Screen';
import {ScrollContent} from '../generic/ScrollContent';
import {StackHeader} from '../generic/StackHeader';
import type {ScreenProps} from '../routes';
import {SignInFlow} from './SignInFlow';

export function SignInAgainScreen({
  navigation,
}: ScreenProps<'SignInAgain'>): ReactElement {
  const {t} = useTranslation();
  const {user, needsSignIn} = useAccount();
  useEffect(() => {
    if (!needsSignIn) {
      navigation.goBack();
    }
  }, [navigation, needsSignIn]);

  return (
    <Screen hasGradient>
      <StackHeader isModal title={t('welcome.signInAgain')} />
      <ScrollContent>
        <Notice
          icon={CloudOff}
          title={t('welcome.signInAgainTitle')}
          message={t('welcome.signInAgainMessage')}
        />
        <SignInFlow knownEmail={user.email} />
      </ScrollContent>
    </Screen>
  );
}
