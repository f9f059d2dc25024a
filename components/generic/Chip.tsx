import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {createThemedStyles, useTheme} from '../../stylesheets/ThemeContext';
import {radius, sizes, spacing} from '../../stylesheets/tokens';
import {AppText} from './AppText';
import type {IconComponent} from './icons';
import {Tappable} from './Tappable';

interface ChipProps {
  label: string;
  icon?: IconComponent;
  isSelected?: boolean;
  /** Without it the chip is plain text. */
  onPress?: () => void;
}

export function Chip({
  label,
  icon: Icon,
  isSelected,
  onPress,
}: ChipProps): ReactElement {
  const theme = useTheme();
  const styles = useStyles();
  const color = isSelected ? 'background' : 'text';
  const style = [styles.chip, isSelected && styles.selected];
  const content = (
    <>
      {Icon && <Icon size={sizes.smallIcon} color={theme[color]} />}
      <AppText
        variant="secondaryMedium"
        color={color}
        numberOfLines={onPress ? 1 : undefined}
        style={styles.label}>
        {label}
      </AppText>
    </>
  );
  return onPress ? (
    <Tappable
      aria-selected={isSelected}
      hitSlop={spacing.xs}
      onPress={onPress}
      style={style}>
      {content}
    </Tappable>
  ) : (
    <View style={style}>{content}</View>
  );
}

const useStyles = createThemedStyles(theme =>
  StyleSheet.create({
    chip: {
      minHeight: 36,
      maxWidth: '100%',
      flexDirection: 'row',
      alignItems: 'center',
      gap: 6,
      paddingHorizontal: 14,
      paddingVertical: spacing.xs,
      borderRadius: radius.card,
      backgroundColor: theme.surfaceMuted,
    },
    selected: {backgroundColor: theme.text},
    label: {flexShrink: 1},
  }),
);
