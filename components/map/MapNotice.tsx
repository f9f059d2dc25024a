import {useNavigation} from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import LocateOff from 'lucide-react-native/icons/locate-off';
import MapPin from 'lucide-react-native/icons/map-pin';
import Plus from 'lucide-react-native/icons/plus';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useDeviceServices} from '../generic/DeviceServicesContext';
import {Notice} from '../generic/Notice';
import {TextButton} from '../generic/TextButton';
import {useIsOnline} from '../generic/useIsOnline';
import type {PositionState} from '../generic/usePosition';

interface MapNoticeProps {
  hasSpots: boolean;
  positionStatus: PositionState['status'] | undefined;
  onLocate: () => void;
  onDismiss: () => void;
}

/** Explains the most pressing of: no position, no spots, no connection. */
export function MapNotice({
  hasSpots,
  positionStatus,
  onLocate,
  onDismiss,
}: MapNoticeProps): ReactElement | null {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {permissions} = useDeviceServices();
  const isOnline = useIsOnline();

  function openSettings(): Promise<void> {
    onDismiss();
    return permissions.openSettings();
  }

  if (positionStatus === 'denied' || positionStatus === 'unavailable') {
    return (
      <Notice
        icon={LocateOff}
        title={t(`map.${positionStatus}Title`)}
        message={t(`map.${positionStatus}Message`)}>
        {positionStatus === 'denied' ? (
          <TextButton label={t('common.openSettings')} onPress={openSettings} />
        ) : (
          <TextButton label={t('common.retry')} onPress={onLocate} />
        )}
        <TextButton
          label={t('common.close')}
          color="textMuted"
          onPress={onDismiss}
        />
      </Notice>
    );
  }
  if (!hasSpots) {
    return (
      <Notice
        icon={MapPin}
        title={t('map.emptyTitle')}
        message={t('map.emptyMessage')}>
        <TextButton
          icon={Plus}
          label={t('common.logSession')}
          onPress={() => navigation.navigate('LogSession')}
        />
      </Notice>
    );
  }
  return isOnline ? null : (
    <Notice
      icon={CloudOff}
      title={t('common.noConnection')}
      message={t('map.offlineMessage')}
    />
  );
}
