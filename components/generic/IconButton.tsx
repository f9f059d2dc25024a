import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {createThemedStyles, useTheme} from '../../stylesheets/ThemeContext';
import {overlayColors} from '../../stylesheets/themes';
import {radius, sizes} from '../../stylesheets/tokens';
import type {IconComponent} from './icons';
import {Tappable} from './Tappable';

interface IconButtonProps {
  icon: IconComponent;
  label: string;
  onPress: () => void;
  /** `overlay` is for buttons on top of a photo or an illustration. */
  variant?: 'surface' | 'overlay' | 'plain';
  isDisabled?: boolean;
}

export function IconButton({
  icon: Icon,
  label,
  onPress,
  variant = 'surface',
  isDisabled = false,
}: IconButtonProps): ReactElement {
  const theme = useTheme();
  const styles = useStyles();
  return (
    <Tappable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, styles[variant]]}>
      <Icon
        size={sizes.icon}
        color={variant === 'overlay' ? overlayColors.text : theme.text}
      />
    </Tappable>
  );
}

const useStyles = createThemedStyles(theme =>
  StyleSheet.create({
    button: {
      width: sizes.touchTarget,
      height: sizes.touchTarget,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.pill,
    },
    surface: {
      backgroundColor: theme.surface,
      borderWidth: 1,
      borderColor: theme.border,
    },
    overlay: {backgroundColor: overlayColors.badge},
    plain: {},
  }),
);
