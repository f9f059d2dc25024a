import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useTheme} from '../../stylesheets/ThemeContext';
import {useDeviceServices} from '../generic/DeviceServicesContext';
import {TabHeader} from '../generic/TabHeader';

const FADE_HEIGHT = 40;

/** Lies over the map, on a fade that keeps the title and the status bar legible. */
export function MapHeader({children}: {children: ReactNode}): ReactElement {
  const {t} = useTranslation();
  const {background} = useTheme();
  const insets = useSafeAreaInsets();
  const {GradientView} = useDeviceServices();
  return (
    <View style={[styles.header, {paddingTop: insets.top}]}>
      <GradientView
        colors={[`${background}F2`, `${background}B3`, `${background}00`]}
        locations={[0, 0.6, 1]}
        style={styles.fade}
      />
      <TabHeader title={t('tabs.map')}>{children}</TabHeader>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {position: 'absolute', top: 0, left: 0, right: 0},
  fade: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    bottom: -FADE_HEIGHT,
    pointerEvents: 'none',
  },
});
