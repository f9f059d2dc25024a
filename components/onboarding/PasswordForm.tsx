import {zodResolver} from '@hookform/resolvers/zod';
import {useState, type ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {z} from 'zod';

import {emailSchema, passwordSchema} from '../../models/validation';
import {spacing} from '../../stylesheets/tokens';
import {useAccountController} from '../generic/AccountContext';
import {Button} from '../generic/Button';
import {InlineError} from '../generic/InlineError';
import {SegmentedControl} from '../generic/SegmentedControl';
import {isEmailError} from './describeApiError';
import {EmailField} from './EmailField';
import {PasswordField} from './PasswordField';
import {useApiRequest} from './useApiRequest';

const MODES = ['signIn', 'signUp'] as const;
type Mode = (typeof MODES)[number];

const SCHEMAS = {
  signIn: z.object({
    email: emailSchema,
    password: z.string().min(1, 'required'),
  }),
  signUp: z.object({email: emailSchema, password: passwordSchema}),
};

interface PasswordFormProps {
  initialEmail: string;
  canSignUp: boolean;
  onCodeSent: (email: string) => void;
}

export function PasswordForm({
  initialEmail,
  canSignUp,
  onCodeSent,
}: PasswordFormProps): ReactElement {
  const {t} = useTranslation();
  const controller = useAccountController();
  const request = useApiRequest();
  const [mode, setMode] = useState<Mode>('signIn');
  const [isRequestingCode, setIsRequestingCode] = useState(false);
  const form = useForm({
    resolver: zodResolver(SCHEMAS[mode]),
    defaultValues: {email: initialEmail, password: ''},
  });
  const hasEmailError = request.error !== null && isEmailError(request.error);

  function clearErrors(): void {
    form.clearErrors();
    request.clearError();
  }

  function changeMode(selectedMode: Mode): void {
    setMode(selectedMode);
    clearErrors();
  }

  const submitPassword = form.handleSubmit(({email, password}) => {
    setIsRequestingCode(false);
    return request.runRequest(() => controller[mode](email, password));
  }, request.clearError);

  async function requestCode(): Promise<void> {
    clearErrors();
    if (await form.trigger('email', {shouldFocus: true})) {
      const email = emailSchema.parse(form.getValues('email'));
      setIsRequestingCode(true);
      await request.runRequest(async () => {
        await controller.requestCode(email);
        onCodeSent(email);
      });
    }
  }

  return (
    <View style={styles.form}>
      {canSignUp && (
        <SegmentedControl
          label={t('welcome.mode')}
          options={MODES.map(value => ({value, label: t(`welcome.${value}`)}))}
          value={mode}
          onChange={changeMode}
        />
      )}
      <EmailField
        control={form.control}
        name="email"
        error={hasEmailError ? request.errorMessage : null}
        enterKeyHint="next"
        submitBehavior="submit"
        onChange={clearErrors}
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        control={form.control}
        name="password"
        isNew={mode === 'signUp'}
        error={
          request.error?.code === 'invalid_credentials'
            ? request.errorMessage
            : null
        }
        onChange={request.clearError}
        onSubmitEditing={() => submitPassword()}
      />
      {!hasEmailError && request.error?.code !== 'invalid_credentials' && (
        <InlineError message={request.errorMessage} />
      )}
      <Button
        label={t(`welcome.${mode}`)}
        isBusy={request.isPending && !isRequestingCode}
        onPress={() => submitPassword()}
      />
      <Button
        label={t('welcome.requestCode')}
        variant="secondary"
        isBusy={request.isPending && isRequestingCode}
        onPress={requestCode}
      />
    </View>
  );
}

const styles = StyleSheet.create({form: {gap: spacing.md}});
