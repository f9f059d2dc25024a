import type {ReactElement} from 'react';
import {
  ActivityIndicator,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import {useTheme} from '../../stylesheets/ThemeContext';
import type {ThemeColor} from '../../stylesheets/themes';
import {radius, sizes, spacing} from '../../stylesheets/tokens';
import {AppText} from './AppText';
import type {IconComponent} from './icons';
import {Tappable} from './Tappable';

const VARIANT_COLORS = {
  primary: {background: 'accent', text: 'onAccent'},
  secondary: {background: 'surfaceMuted', text: 'text'},
  danger: {background: 'danger', text: 'onAccent'},
} satisfies Record<string, {background: ThemeColor; text: ThemeColor}>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_COLORS;
  icon?: IconComponent;
  isBusy?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon: Icon,
  isBusy = false,
  isDisabled = false,
  style,
}: ButtonProps): ReactElement {
  const theme = useTheme();
  const colors = VARIANT_COLORS[variant];
  return (
    <Tappable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={isBusy ? undefined : onPress}
      style={[
        styles.button,
        {backgroundColor: theme[colors.background]},
        style,
      ]}>
      {isBusy && <ActivityIndicator color={theme[colors.text]} />}
      {Icon && !isBusy && <Icon size={sizes.icon} color={theme[colors.text]} />}
      <AppText
        variant="button"
        color={colors.text}
        isCentered
        style={styles.label}>
        {label}
      </AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
    borderRadius: radius.pill,
  },
  label: {flexShrink: 1},
});
