import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, TextInput, View} from 'react-native';

import {SIGN_IN_CODE_LENGTH} from '../../models/validation';
import {createThemedStyles, useTheme} from '../../stylesheets/ThemeContext';
import {radius, spacing} from '../../stylesheets/tokens';
import {AppText} from '../generic/AppText';

const WHOLE_CODE_PATTERN = new RegExp(`\\b\\d{${SIGN_IN_CODE_LENGTH}}\\b`);

/** Reads the digits of typed text, or the code inside a pasted sentence. */
export function extractCode(text: string): string {
  return (
    WHOLE_CODE_PATTERN.exec(text)?.[0] ??
    text.replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH)
  );
}

interface CodeFieldProps {
  value: string;
  isInvalid: boolean;
  onChange: (code: string) => void;
}

/** One input over a row of boxes, so that paste and autofill work as in any field. */
export function CodeField({
  value,
  isInvalid,
  onChange,
}: CodeFieldProps): ReactElement {
  const {t} = useTranslation();
  const theme = useTheme();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View>
      <View aria-hidden style={styles.boxes}>
        {Array.from({length: SIGN_IN_CODE_LENGTH}, (_, index) => (
          <View
            key={index}
            style={[
              styles.box,
              isFocused && index === value.length && styles.active,
              isInvalid && styles.invalid,
            ]}>
            <AppText variant="figure">{value.charAt(index)}</AppText>
          </View>
        ))}
      </View>
      <TextInput
        aria-label={t('welcome.code')}
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        keyboardAppearance={theme.isDark ? 'dark' : 'light'}
        value={value}
        onChangeText={text => onChange(extractCode(text))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={styles.input}
      />
    </View>
  );
}

const useStyles = createThemedStyles(theme =>
  StyleSheet.create({
    boxes: {flexDirection: 'row', gap: spacing.sm},
    box: {
      flex: 1,
      minHeight: 60,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.input,
      borderWidth: 1,
      borderColor: theme.border,
      backgroundColor: theme.surface,
    },
    active: {borderWidth: 2, borderColor: theme.accent},
    invalid: {borderColor: theme.danger},
    // iOS sends no touches to a view whose opacity is 0.01 or less.
    input: {
      position: 'absolute',
      inset: 0,
      opacity: 0.02,
      color: theme.surface,
    },
  }),
);
