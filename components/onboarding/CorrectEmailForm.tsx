import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';

import {emailSchema} from '../../models/validation';
import {useAccount, useAccountController} from '../generic/AccountContext';
import {Button} from '../generic/Button';
import {EmailField} from './EmailField';
import {FormIntroduction} from './FormIntroduction';
import {useApiRequest} from './useApiRequest';

const emailFormSchema = z.object({email: emailSchema});

export function CorrectEmailForm({
  onCodeSent,
}: {
  onCodeSent: () => void;
}): ReactElement {
  const {t} = useTranslation();
  const {user} = useAccount();
  const controller = useAccountController();
  const request = useApiRequest();
  const {control, handleSubmit} = useForm({
    resolver: zodResolver(emailFormSchema),
    defaultValues: {email: user.email},
  });
  const submitForm = handleSubmit(({email}) =>
    request.runRequest(async () => {
      await controller.correctEmail(email);
      onCodeSent();
    }),
  );
  return (
    <>
      <FormIntroduction
        title={t('confirmEmail.correctTitle')}
        message={t('confirmEmail.correctMessage')}
      />
      <EmailField
        control={control}
        name="email"
        error={request.errorMessage}
        autoFocus
        enterKeyHint="send"
        onChange={request.clearError}
        onSubmitEditing={() => submitForm()}
      />
      <Button
        label={t('confirmEmail.sendCode')}
        isBusy={request.isPending}
        onPress={() => submitForm()}
      />
    </>
  );
}
