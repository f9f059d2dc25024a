import MapIcon from 'lucide-react-native/icons/map';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {MapViewProps} from '../../services/device/types';
import {useTheme} from '../../stylesheets/ThemeContext';
import {useDeviceServices} from './DeviceServicesContext';
import {EmptyState} from './EmptyState';

/** The platform's map in the current theme. */
export function ThemedMap(
  mapProps: Omit<MapViewProps, 'isDark' | 'missingKeyNotice'>,
): ReactElement {
  const {t} = useTranslation();
  const {isDark} = useTheme();
  const {MapView} = useDeviceServices();
  return (
    <MapView
      {...mapProps}
      isDark={isDark}
      missingKeyNotice={
        <EmptyState
          icon={MapIcon}
          title={t('themedMap.missingKeyTitle')}
          message={t('themedMap.missingKeyMessage')}
        />
      }
    />
  );
}
