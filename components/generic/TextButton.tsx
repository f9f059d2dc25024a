import type {ReactElement} from 'react';
import {StyleSheet, type StyleProp, type ViewStyle} from 'react-native';

import {useTheme} from '../../stylesheets/ThemeContext';
import type {ThemeColor} from '../../stylesheets/themes';
import {sizes, spacing} from '../../stylesheets/tokens';
import {AppText} from './AppText';
import type {IconComponent} from './icons';
import {Tappable} from './Tappable';

// Widens a short label's target without indenting it.
const HIT_SLOP = {left: spacing.md, right: spacing.md};

interface TextButtonProps {
  label: string;
  onPress: () => void;
  icon?: IconComponent;
  color?: ThemeColor;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function TextButton({
  label,
  onPress,
  icon: Icon,
  color = 'accent',
  isDisabled = false,
  style,
}: TextButtonProps): ReactElement {
  const theme = useTheme();
  return (
    <Tappable
      disabled={isDisabled}
      hitSlop={HIT_SLOP}
      onPress={onPress}
      style={[styles.button, style]}>
      {Icon && <Icon size={sizes.smallIcon} color={theme[color]} />}
      <AppText variant="secondaryBold" color={color} style={styles.label}>
        {label}
      </AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    paddingVertical: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  label: {flexShrink: 1},
});
