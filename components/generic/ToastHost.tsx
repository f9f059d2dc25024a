import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type {ReactElement} from 'react';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast, {type ToastConfig} from 'react-native-toast-message';

import {createThemedStyles, useTheme} from '../../stylesheets/ThemeContext';
import {overlayColors} from '../../stylesheets/themes';
import {radius, sizes, spacing} from '../../stylesheets/tokens';
import {AppText} from './AppText';
import type {IconComponent} from './icons';

export function showToast(
  message: string,
  type: 'success' | 'error' = 'success',
): void {
  Toast.show({
    type,
    text1: message,
    visibilityTime: type === 'error' ? 6000 : 2500,
  });
  AccessibilityInfo.announceForAccessibility(message);
}

function ToastMessage({
  icon: Icon,
  message,
}: {
  icon: IconComponent;
  message?: string;
}): ReactElement {
  const theme = useTheme();
  const styles = useStyles();
  return (
    <View style={styles.toast}>
      <Icon size={sizes.icon} color={theme.background} />
      <AppText
        variant="secondaryMedium"
        color="background"
        style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const toastConfig: ToastConfig = {
  success: ({text1}) => <ToastMessage icon={CircleCheck} message={text1} />,
  error: ({text1}) => <ToastMessage icon={CircleAlert} message={text1} />,
};

const NO_ANIMATION = {type: 'timing', duration: 0} as const;

export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  // Below the header, so that a toast never covers its buttons.
  return (
    <Toast
      config={toastConfig}
      animationConfig={isMotionReduced ? NO_ANIMATION : undefined}
      topOffset={insets.top + sizes.touchTarget + spacing.xl}
    />
  );
}

const useStyles = createThemedStyles(theme =>
  StyleSheet.create({
    toast: {
      maxWidth: '90%',
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.md,
      borderRadius: radius.card,
      backgroundColor: theme.text,
      boxShadow: `0 4px 16px ${overlayColors.shadow}`,
    },
    message: {flexShrink: 1},
  }),
);
