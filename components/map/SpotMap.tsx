import {useNavigation} from '@react-navigation/native';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Maximize from 'lucide-react-native/icons/maximize';
import Plus from 'lucide-react-native/icons/plus';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {getDistanceKm} from '../../models/geo';
import {fitRegion} from '../../models/mapRegion';
import type {MapSpot, SpotCluster} from '../../models/spotClusters';
import type {MapPin} from '../../services/device/types';
import {contentColumn, spacing} from '../../stylesheets/tokens';
import {useDeviceServices} from '../generic/DeviceServicesContext';
import {IconButton} from '../generic/IconButton';
import {ThemedMap} from '../generic/ThemedMap';
import {requestPosition, type PositionState} from '../generic/usePosition';
import {MapHeader} from './MapHeader';
import {MapNotice} from './MapNotice';
import {PositionMarker} from './markers';
import {SpotCallout} from './SpotCallout';
import {useMapCamera} from './useMapCamera';
import {useSpotPins} from './useSpotPins';

const CLUSTER_MIN_SPAN_DEG = 0.002;
const POSITION_SPAN_DEG = 0.2;
/** Zooming does not separate spots this close, so a press selects them all. */
const SAME_LOCATION_KM = 0.05;

export function SpotMap({spots}: {spots: readonly MapSpot[]}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const deviceServices = useDeviceServices();
  const camera = useMapCamera(spots);
  const [selectedSpotIds, setSelectedSpotIds] = useState<string[]>([]);
  const [positionState, setPositionState] = useState<PositionState>();
  const selectedSpots = spots.filter(spot => selectedSpotIds.includes(spot.id));

  function openCluster(cluster: SpotCluster): void {
    if (
      cluster.spots.every(
        spot => getDistanceKm(spot, cluster) < SAME_LOCATION_KM,
      )
    ) {
      setSelectedSpotIds(cluster.spots.map(spot => spot.id));
    } else {
      camera.moveTo(fitRegion(cluster.spots, CLUSTER_MIN_SPAN_DEG));
    }
  }

  async function showPosition(): Promise<void> {
    setSelectedSpotIds([]);
    setPositionState({status: 'locating', position: null});
    const result = await requestPosition(deviceServices);
    setPositionState(result);
    if (result.position) {
      camera.moveTo(fitRegion([result.position], POSITION_SPAN_DEG));
    }
  }

  const spotPins = useSpotPins({
    spots,
    region: camera.region,
    selectedSpotIds,
    onPress: openCluster,
  });
  const positionPins: MapPin[] = positionState?.position
    ? [
        {
          ...positionState.position,
          id: 'position',
          anchor: 'center',
          accessibilityLabel: t('map.position'),
          content: <PositionMarker />,
        },
      ]
    : [];

  return (
    <>
      <ThemedMap
        ref={camera.mapRef}
        initialRegion={camera.initialRegion}
        pins={[...positionPins, ...spotPins]}
        accessibilityLabel={t('map.label')}
        onRegionChange={camera.reportRegion}
        onPress={() => setSelectedSpotIds([])}
        onLongPress={coordinates =>
          navigation.navigate('SpotEditor', {coordinates})
        }
        style={styles.map}
      />
      <MapHeader>
        {spots.length > 0 && (
          <IconButton
            icon={Maximize}
            label={t('map.showAll')}
            onPress={() => camera.moveTo(fitRegion(spots))}
          />
        )}
        <IconButton
          icon={LocateFixed}
          label={t('map.locate')}
          isDisabled={positionState?.status === 'locating'}
          onPress={showPosition}
        />
        <IconButton
          icon={Plus}
          label={t('map.addSpot')}
          onPress={() => navigation.navigate('SpotEditor')}
        />
      </MapHeader>
      <View style={styles.footer}>
        {selectedSpots.length > 0 ? (
          selectedSpots.map(spot => <SpotCallout key={spot.id} spot={spot} />)
        ) : (
          <MapNotice
            hasSpots={spots.length > 0}
            positionStatus={positionState?.status}
            onLocate={showPosition}
            onDismiss={() => setPositionState(undefined)}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  map: {flex: 1},
  // The platform's attribution, at the bottom edge, must stay visible.
  footer: {
    ...contentColumn,
    position: 'absolute',
    bottom: spacing.xxl,
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
});
