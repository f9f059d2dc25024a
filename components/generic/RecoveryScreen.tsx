import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import {useEffect, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StatusBar} from 'react-native';

import {useTheme} from '../../stylesheets/ThemeContext';
import {Button} from './Button';
import {useDeviceServices} from './DeviceServicesContext';
import {EmptyState} from './EmptyState';
import {Screen} from './Screen';

interface RecoveryScreenProps {
  cause: 'crash' | 'migration';
  onRetry: () => void;
}

export function RecoveryScreen({
  cause,
  onRetry,
}: RecoveryScreenProps): ReactElement {
  const {t} = useTranslation();
  const {isDark} = useTheme();
  const deviceServices = useDeviceServices();
  useEffect(() => deviceServices.hideSplashScreen(), [deviceServices]);
  return (
    <Screen hasGradient>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <EmptyState
        icon={LifeBuoy}
        title={t(`recovery.${cause}Title`)}
        message={t(`recovery.${cause}Message`)}>
        <Button label={t('recovery.tryAgain')} onPress={onRetry} />
      </EmptyState>
    </Screen>
  );
}
