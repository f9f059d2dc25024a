import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useTheme} from '../../stylesheets/ThemeContext';
import {sizes} from '../../stylesheets/tokens';
import {useDeviceServices} from './DeviceServicesContext';

interface ScreenProps {
  hasGradient?: boolean;
  children: ReactNode;
}

/** A screen's background, with its content below the status bar. */
export function Screen({
  hasGradient = false,
  children,
}: ScreenProps): ReactElement {
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  const {GradientView} = useDeviceServices();
  return (
    <View
      style={[
        styles.screen,
        {
          backgroundColor: theme.background,
          paddingTop: insets.top,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}>
      {hasGradient && (
        <GradientView colors={theme.headerGradient} style={styles.gradient} />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1},
  gradient: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    height: sizes.headerGradient,
  },
});
