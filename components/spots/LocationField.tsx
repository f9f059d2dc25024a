import Pointer from 'lucide-react-native/icons/pointer';
import Keyboard from 'lucide-react-native/icons/keyboard';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LocateOff from 'lucide-react-native/icons/locate-off';
import MapPin from 'lucide-react-native/icons/map-pin';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  AccessibilityInfo,
  ActivityIndicator,
  StyleSheet,
  View,
} from 'react-native';
import {useMutation} from '@tanstack/react-query';

import type {Coordinates} from '../../models/geo';
import {listRecentSpots} from '../../services/database/spots';
import {useTheme} from '../../stylesheets/ThemeContext';
import {spacing} from '../../stylesheets/tokens';
import {useDeviceServices} from '../generic/DeviceServicesContext';
import {IconText} from '../generic/IconText';
import {InlineError} from '../generic/InlineError';
import {ListRow} from '../generic/ListRow';
import {Notice} from '../generic/Notice';
import {RowGroup} from '../generic/RowGroup';
import {SectionLabel} from '../generic/SectionLabel';
import {TextButton} from '../generic/TextButton';
import {useDatabaseQuery} from '../generic/useDatabaseQuery';
import {useFormatter} from '../generic/useFormatter';
import {requestPosition, usePosition} from '../generic/usePosition';
import {CoordinatesSheet} from './CoordinatesSheet';
import {formatCoordinates} from './formatCoordinates';
import {PlacementMap} from './PlacementMap';

interface LocationFieldProps {
  value: Coordinates | null;
  isMissing: boolean;
  onChange: (coordinates: Coordinates) => void;
}

export function LocationField({
  value,
  isMissing,
  onChange,
}: LocationFieldProps): ReactElement {
  const {t} = useTranslation();
  const theme = useTheme();
  const formatter = useFormatter();
  const deviceServices = useDeviceServices();
  const {status, position} = usePosition();
  const lastSpot = useDatabaseQuery({
    key: ['lastSpot'],
    entities: [],
    read: database => listRecentSpots(database, 1),
  })?.at(0);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  // Fixed by the first touch or pin, so that a late GPS fix does not move the map.
  const [chosenCenter, setChosenCenter] = useState<
    Coordinates | null | undefined
  >(value ?? undefined);
  const center =
    chosenCenter === undefined ? (position ?? lastSpot ?? null) : chosenCenter;

  function placePin(coordinates: Coordinates): void {
    onChange(coordinates);
    deviceServices.haptics.playSelection();
    AccessibilityInfo.announceForAccessibility(
      t('customSpots.placed', {
        coordinates: formatCoordinates(t, formatter, coordinates),
      }),
    );
  }

  function showPin(coordinates: Coordinates): void {
    placePin(coordinates);
    setChosenCenter(coordinates);
  }

  const locating = useMutation({
    mutationFn: () => requestPosition(deviceServices),
    onSuccess: result => result.position && showPin(result.position),
  });
  const hasNoFix = locating.isError || locating.data?.position === null;

  return (
    <View style={styles.field}>
      <SectionLabel text={t('customSpots.location')} />
      <PlacementMap
        pin={value}
        center={center}
        isInvalid={isMissing}
        onTouch={() => setChosenCenter(center)}
        onLongPress={placePin}
      />
      {value && (
        <IconText
          icon={MapPin}
          color="text"
          text={formatCoordinates(t, formatter, value)}
        />
      )}
      <InlineError
        message={isMissing ? t('customSpots.locationRequired') : null}
      />
      <IconText
        icon={Pointer}
        text={value ? t('customSpots.moveHint') : t('customSpots.placeHint')}
        style={styles.hint}
      />
      <RowGroup>
        {status !== 'denied' && (
          <ListRow
            icon={LocateFixed}
            title={t('customSpots.useLocation')}
            hasChevron={false}
            trailing={
              locating.isPending && (
                <ActivityIndicator color={theme.textMuted} />
              )
            }
            onPress={() => locating.mutate()}
          />
        )}
        <ListRow
          icon={Keyboard}
          title={t('customSpots.enterCoordinates')}
          onPress={() => setIsSheetOpen(true)}
        />
      </RowGroup>
      {status === 'denied' ? (
        <Notice
          icon={LocateOff}
          title={t('customSpots.locationDeniedTitle')}
          message={t('customSpots.locationDeniedMessage')}>
          <TextButton
            label={t('common.openSettings')}
            onPress={() => deviceServices.permissions.openSettings()}
          />
        </Notice>
      ) : (
        <InlineError message={hasNoFix ? t('customSpots.noFix') : null} />
      )}
      <CoordinatesSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        onSubmit={showPin}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: {gap: spacing.sm, marginTop: spacing.xs},
  hint: {marginBottom: spacing.xs},
});
