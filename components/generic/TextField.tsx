import {
  useState,
  type ComponentRef,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import {
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';

import {createThemedStyles, useTheme} from '../../stylesheets/ThemeContext';
import {
  fonts,
  MAX_FONT_SCALE,
  radius,
  sizes,
  spacing,
} from '../../stylesheets/tokens';
import {AppText} from './AppText';
import type {IconComponent} from './icons';
import {InlineError} from './InlineError';

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  /** Keeps the label for screen readers only, where an icon and a placeholder name the field. */
  isLabelHidden?: boolean;
  icon?: IconComponent;
  unit?: string;
  trailing?: ReactNode;
  error?: string | null;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<ComponentRef<typeof TextInput>>;
}

export function TextField({
  label,
  isLabelHidden = false,
  icon: Icon,
  unit,
  trailing,
  error,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const theme = useTheme();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.field, style]}>
      {!isLabelHidden && (
        <AppText variant="label" color="textMuted" aria-hidden>
          {label}
        </AppText>
      )}
      <View
        style={[
          styles.box,
          isFocused && styles.focused,
          Boolean(error) && styles.invalid,
        ]}>
        {Icon && <Icon size={sizes.icon} color={theme.textMuted} />}
        <TextInput
          aria-label={label}
          placeholderTextColor={theme.textMuted}
          cursorColor={theme.accent}
          keyboardAppearance={theme.isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multiline]}
          {...inputProps}
        />
        {unit !== undefined && <AppText color="textMuted">{unit}</AppText>}
        {trailing}
      </View>
      <InlineError message={error} />
    </View>
  );
}

const useStyles = createThemedStyles(theme =>
  StyleSheet.create({
    field: {gap: 6},
    box: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 10,
      paddingHorizontal: 14,
      borderRadius: radius.input,
      borderWidth: 1,
      borderColor: theme.border,
      backgroundColor: theme.surface,
    },
    focused: {borderColor: theme.textMuted},
    invalid: {borderColor: theme.danger},
    input: {
      flex: 1,
      minWidth: 0,
      minHeight: 50,
      paddingHorizontal: 0,
      paddingVertical: spacing.md,
      fontFamily: fonts.regular,
      fontSize: 16,
      color: theme.text,
      outlineWidth: 0,
    },
    multiline: {minHeight: 112, textAlignVertical: 'top'},
  }),
);
