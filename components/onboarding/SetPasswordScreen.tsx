import {zodResolver} from '@hookform/resolvers/zod';
import KeyRound from 'lucide-react-native/icons/key-round';
import {useState, type ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';

import {passwordSchema} from '../../models/validation';
import {useAccount, useAccountController} from '../generic/AccountContext';
import {Button} from '../generic/Button';
import {Screen} from '../generic/Screen';
import {ScrollContent} from '../generic/ScrollContent';
import {StackHeader} from '../generic/StackHeader';
import {showToast} from '../generic/ToastHost';
import type {ScreenProps} from '../routes';
import {FormIntroduction} from './FormIntroduction';
import {IconMedallion} from './IconMedallion';
import {PasswordField} from './PasswordField';
import {dismissPasswordOffer} from './passwordOffer';
import {useApiRequest} from './useApiRequest';

const passwordFormSchema = z.object({password: passwordSchema});

export function SetPasswordScreen({
  navigation,
}: ScreenProps<'SetPassword'>): ReactElement {
  const {t} = useTranslation();
  const {user} = useAccount();
  const controller = useAccountController();
  const request = useApiRequest();
  const [hadPassword] = useState(user.hasPassword);
  const {control, handleSubmit} = useForm({
    resolver: zodResolver(passwordFormSchema),
    defaultValues: {password: ''},
  });
  const submitForm = handleSubmit(({password}) =>
    request.runRequest(async () => {
      await controller.changePassword(password);
      dismissPasswordOffer();
      showToast(t('password.savedToast'));
      navigation.goBack();
    }),
  );
  return (
    <Screen hasGradient>
      <StackHeader
        isModal
        title={hadPassword ? t('password.change') : t('password.set')}
      />
      <ScrollContent>
        <IconMedallion icon={KeyRound} />
        <FormIntroduction
          title={t('password.title')}
          message={t('password.message', {email: user.email})}
        />
        <PasswordField
          control={control}
          name="password"
          isNew
          autoFocus
          error={request.errorMessage}
          onChange={request.clearError}
          onSubmitEditing={() => submitForm()}
        />
        <Button
          label={t('password.save')}
          isBusy={request.isPending}
          onPress={() => submitForm()}
        />
      </ScrollContent>
    </Screen>
  );
}
