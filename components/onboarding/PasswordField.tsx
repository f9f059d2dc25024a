import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Lock from 'lucide-react-native/icons/lock';
import {useState, type ReactElement} from 'react';
import type {FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {LIMITS} from '../../models/validation';
import {spacing} from '../../stylesheets/tokens';
import {FormTextField, type FormTextFieldProps} from '../generic/FormTextField';
import {IconButton} from '../generic/IconButton';

const {min, max} = LIMITS.password;

export function PasswordField<Values extends FieldValues, Output>({
  isNew,
  ...fieldProps
}: Omit<FormTextFieldProps<Values, Output>, 'label' | 'describeError'> & {
  isNew: boolean;
}): ReactElement {
  const {t} = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <FormTextField
      label={t('welcome.password')}
      placeholder={
        isNew ? t('welcome.newPasswordHint', {min}) : t('welcome.password')
      }
      isLabelHidden
      icon={Lock}
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      passwordRules={`minlength: ${min}; maxlength: ${max};`}
      enterKeyHint="go"
      describeError={code =>
        code === 'required'
          ? t('accountErrors.passwordRequired')
          : t('accountErrors.passwordLength', {min, max})
      }
      trailing={
        <View style={styles.toggle}>
          <IconButton
            icon={isVisible ? EyeOff : Eye}
            variant="plain"
            label={
              isVisible ? t('welcome.hidePassword') : t('welcome.showPassword')
            }
            onPress={() => setIsVisible(!isVisible)}
          />
        </View>
      }
      {...fieldProps}
    />
  );
}

const styles = StyleSheet.create({toggle: {marginHorizontal: -spacing.sm}});
