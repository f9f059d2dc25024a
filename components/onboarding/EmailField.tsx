import Mail from 'lucide-react-native/icons/mail';
import type {ReactElement} from 'react';
import type {FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {FormTextField, type FormTextFieldProps} from '../generic/FormTextField';

export function EmailField<Values extends FieldValues, Output>(
  fieldProps: Omit<
    FormTextFieldProps<Values, Output>,
    'label' | 'describeError'
  >,
): ReactElement {
  const {t} = useTranslation();
  return (
    <FormTextField
      label={t('welcome.email')}
      placeholder={t('welcome.email')}
      isLabelHidden
      icon={Mail}
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="email"
      // iOS pairs a saved password with the field marked as the username.
      textContentType="username"
      describeError={code =>
        code === 'required'
          ? t('accountErrors.emailRequired')
          : t('accountErrors.emailInvalid')
      }
      {...fieldProps}
    />
  );
}
