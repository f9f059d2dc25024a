import {useEffect, useRef, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';

import type {Coordinates} from '../../models/geo';
import type {MapRegion, MapViewHandle} from '../../services/device/types';
import {createThemedStyles} from '../../stylesheets/ThemeContext';
import {radius} from '../../stylesheets/tokens';
import {PinMarker} from '../generic/PinMarker';
import {ThemedMap} from '../generic/ThemedMap';

const WORLD_REGION: MapRegion = {
  lat: 15,
  lon: -60,
  latDelta: 100,
  lonDelta: 100,
};
const CLOSE_SPAN_DEG = 0.04;
const ANIMATION_MS = 400;

function createCloseRegion({lat, lon}: Coordinates): MapRegion {
  return {lat, lon, latDelta: CLOSE_SPAN_DEG, lonDelta: CLOSE_SPAN_DEG};
}

interface PlacementMapProps {
  pin: Coordinates | null;
  /** The map moves here whenever this object changes. */
  center: Coordinates | null;
  isInvalid: boolean;
  onTouch: () => void;
  onLongPress: (coordinates: Coordinates) => void;
}

export function PlacementMap({
  pin,
  center,
  isInvalid,
  onTouch,
  onLongPress,
}: PlacementMapProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const {height: windowHeight} = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const map = useRef<MapViewHandle>(null);
  const [initialRegion] = useState(
    center ? createCloseRegion(center) : WORLD_REGION,
  );

  useEffect(() => {
    if (center) {
      map.current?.animateToRegion(
        createCloseRegion(center),
        isMotionReduced ? 0 : ANIMATION_MS,
      );
    }
  }, [center, isMotionReduced]);

  return (
    <View
      onTouchStart={onTouch}
      style={[
        styles.frame,
        isInvalid && styles.invalid,
        {height: windowHeight * 0.38},
      ]}>
      <ThemedMap
        ref={map}
        initialRegion={initialRegion}
        accessibilityLabel={t('customSpots.mapLabel')}
        pins={
          pin
            ? [
                {
                  ...pin,
                  id: 'spot',
                  accessibilityLabel: t('customSpots.pinLabel'),
                  content: <PinMarker />,
                },
              ]
            : []
        }
        onLongPress={onLongPress}
        style={styles.map}
      />
    </View>
  );
}

const useStyles = createThemedStyles(theme =>
  StyleSheet.create({
    frame: {
      borderRadius: radius.card,
      borderWidth: 1,
      borderColor: theme.border,
      backgroundColor: theme.surfaceMuted,
      overflow: 'hidden',
    },
    invalid: {borderColor: theme.danger},
    map: {flex: 1},
  }),
);
