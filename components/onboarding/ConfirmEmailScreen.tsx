import Mail from 'lucide-react-native/icons/mail';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useAccount, useAccountController} from '../generic/AccountContext';
import {Screen} from '../generic/Screen';
import {ScrollContent} from '../generic/ScrollContent';
import {StackHeader} from '../generic/StackHeader';
import {showToast} from '../generic/ToastHost';
import type {ScreenProps} from '../routes';
import {CodeForm} from './CodeForm';
import {CorrectEmailForm} from './CorrectEmailForm';
import {IconMedallion} from './IconMedallion';

export function ConfirmEmailScreen({
  route,
  navigation,
}: ScreenProps<'ConfirmEmail'>): ReactElement {
  const {t} = useTranslation();
  const {user} = useAccount();
  const controller = useAccountController();
  const [step, setStep] = useState<'code' | 'newCode' | 'address'>(
    route.params?.isCorrecting ? 'address' : 'code',
  );

  async function confirmEmail(code: string): Promise<void> {
    await controller.confirmEmail(code);
    showToast(t('confirmEmail.confirmedToast'));
    navigation.goBack();
  }

  return (
    <Screen hasGradient>
      <StackHeader isModal title={t('confirmEmail.title')} />
      <ScrollContent>
        <IconMedallion icon={Mail} />
        {step === 'address' ? (
          <CorrectEmailForm onCodeSent={() => setStep('newCode')} />
        ) : (
          <CodeForm
            email={user.email}
            wasJustSent={step === 'newCode'}
            submitLabel={t('confirmEmail.confirm')}
            backLabel={t('confirmEmail.correct')}
            onSubmit={confirmEmail}
            onBack={() => setStep('address')}
          />
        )}
      </ScrollContent>
    </Screen>
  );
}
