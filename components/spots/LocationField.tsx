import {useMutation} from '@tanstack/react-query';
import Keyboard from 'lucide-react-native/icons/keyboard';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LocateOff from 'lucide-react-native/icons/locate-off';
import MapPin from 'lucide-react-native/icons/map-pin';
import Pointer from 'lucide-react-native/icons/pointer';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';

import type {Coordinates} from '../../models/geo';
import {listRecentSpots} from '../../services/database/spots';
import {spacing} from '../../stylesheets/tokens';
import {Chip} from '../generic/Chip';
import {ChipGroup} from '../generic/ChipGroup';
import {useDeviceServices} from '../generic/DeviceServicesContext';
import {IconText} from '../generic/IconText';
import {InlineError} from '../generic/InlineError';
import {Notice} from '../generic/Notice';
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
  const formatter = useFormatter();
  const deviceServices = useDeviceServices();
  const {status, position} = usePosition();
  const lastSpot = useDatabaseQuery({
    key: ['lastSpot'],
    entities: [],
    read: database => listRecentSpots(database, 1),
  })?.at(0);
  const locating = useMutation({
    mutationFn: () => requestPosition(deviceServices),
  });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  // Fixed by the first touch or pin, so that a late GPS fix does not move the map.
  const [chosenCenter, setChosenCenter] = useState<
    Coordinates | null | undefined
  >(value ?? undefined);
  const center =
    chosenCenter === undefined ? (position ?? lastSpot ?? null) : chosenCenter;

  function placePin(coordinates: Coordinates): void {
    // A pending GPS request must not move this pin later.
    locating.reset();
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

  function placePinAtPhone(): void {
    locating.mutate(undefined, {
      onSuccess: result => result.position && showPin(result.position),
    });
  }

  const hasNoFix = locating.isError || locating.data?.position === null;

  return (
    <View style={styles.field}>
      <SectionLabel text={t('customSpots.location')} />
      <ChipGroup>
        {status !== 'denied' && (
          <Chip
            icon={LocateFixed}
            label={
              locating.isPending
                ? t('customSpots.locating')
                : t('customSpots.useLocation')
            }
            onPress={placePinAtPhone}
          />
        )}
        <Chip
          icon={Keyboard}
          label={t('customSpots.enterCoordinates')}
          onPress={() => setIsSheetOpen(true)}
        />
      </ChipGroup>
      <InlineError message={hasNoFix ? t('customSpots.noFix') : null} />
      {isMissing ? (
        <InlineError message={t('customSpots.locationRequired')} />
      ) : (
        <IconText
          icon={Pointer}
          text={value ? t('customSpots.moveHint') : t('customSpots.placeHint')}
        />
      )}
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
      {status === 'denied' && (
        <Notice
          icon={LocateOff}
          title={t('customSpots.locationDeniedTitle')}
          message={t('customSpots.locationDeniedMessage')}>
          <TextButton
            label={t('common.openSettings')}
            onPress={() => deviceServices.permissions.openSettings()}
          />
        </Notice>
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
});
