import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {SIGN_IN_CODE_LENGTH, signInCodeSchema} from '../../models/validation';
import {ApiError} from '../../services/api/errors';
import {spacing} from '../../stylesheets/tokens';
import {useAccountController} from '../generic/AccountContext';
import {AppText} from '../generic/AppText';
import {Button} from '../generic/Button';
import {InlineError} from '../generic/InlineError';
import {TextButton} from '../generic/TextButton';
import {showToast} from '../generic/ToastHost';
import {CodeField} from './CodeField';
import {FormIntroduction} from './FormIntroduction';
import {useApiRequest} from './useApiRequest';
import {useCountdown} from './useCountdown';

const RESEND_DELAY_S = 30;

interface CodeFormProps {
  email: string;
  /** Starts the resend countdown. */
  wasJustSent: boolean;
  submitLabel: string;
  backLabel: string;
  onSubmit: (code: string) => Promise<unknown>;
  onBack: () => void;
}

/** Takes the code that was mailed to `email`, and submits it with its last digit. */
export function CodeForm({
  email,
  wasJustSent,
  submitLabel,
  backLabel,
  onSubmit,
  onBack,
}: CodeFormProps): ReactElement {
  const {t} = useTranslation();
  const controller = useAccountController();
  const request = useApiRequest();
  const countdown = useCountdown(RESEND_DELAY_S, wasJustSent);
  const [code, setCode] = useState('');

  async function verifyCode(enteredCode: string): Promise<void> {
    try {
      await onSubmit(enteredCode);
    } catch (error) {
      if (error instanceof ApiError && error.code === 'invalid_code') {
        setCode('');
      }
      throw error;
    }
  }

  function changeCode(enteredCode: string): void {
    setCode(enteredCode);
    request.clearError();
    if (enteredCode !== code && isComplete(enteredCode)) {
      request.runRequest(() => verifyCode(enteredCode));
    }
  }

  async function resendCode(): Promise<void> {
    await controller.requestCode(email);
    setCode('');
    countdown.restartCountdown();
    showToast(t('welcome.codeResent'));
  }

  return (
    <View style={styles.form}>
      <FormIntroduction
        title={t('welcome.codeTitle')}
        message={t('welcome.codeMessage', {length: SIGN_IN_CODE_LENGTH, email})}
      />
      <CodeField
        value={code}
        isInvalid={request.error?.code === 'invalid_code'}
        onChange={changeCode}
      />
      <InlineError message={request.errorMessage} />
      <Button
        label={submitLabel}
        isBusy={request.isPending}
        isDisabled={!isComplete(code)}
        onPress={() => request.runRequest(() => verifyCode(code))}
      />
      <View>
        {countdown.remainingS > 0 ? (
          <AppText
            variant="secondary"
            color="textMuted"
            isCentered
            style={styles.countdown}>
            {t('welcome.resendCountdown', {seconds: countdown.remainingS})}
          </AppText>
        ) : (
          <>
            <AppText variant="secondary" color="textMuted" isCentered>
              {t('welcome.codeDelayed')}
            </AppText>
            <TextButton
              label={t('welcome.resend')}
              onPress={() => request.runRequest(resendCode)}
            />
          </>
        )}
        <TextButton label={backLabel} color="text" onPress={onBack} />
      </View>
    </View>
  );
}

function isComplete(code: string): boolean {
  return signInCodeSchema.safeParse(code).success;
}

const styles = StyleSheet.create({
  form: {gap: spacing.md},
  countdown: {paddingVertical: spacing.md},
});
