import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions} from 'react-native';

import type {Region} from '../../models/mapRegion';
import {
  createSpotIndex,
  listClusters,
  type MapSpot,
  type SpotCluster,
} from '../../models/spotClusters';
import type {MapPin} from '../../services/device/types';
import {PinMarker} from '../generic/PinMarker';
import {ClusterMarker} from './markers';

interface SpotPinOptions {
  spots: readonly MapSpot[];
  region: Region;
  selectedSpotIds: readonly string[];
  onPress: (cluster: SpotCluster) => void;
}

export function useSpotPins({
  spots,
  region,
  selectedSpotIds,
  onPress,
}: SpotPinOptions): MapPin[] {
  const {t} = useTranslation();
  const {width} = useWindowDimensions();
  const index = useMemo(() => createSpotIndex(spots), [spots]);

  return listClusters(index, region, width).map(cluster => {
    const {id, lat, lon, sessionCount: count} = cluster;
    const pin = {id, lat, lon, onPress: () => onPress(cluster)};
    if (cluster.spots.length > 1) {
      return {
        ...pin,
        anchor: 'center',
        accessibilityLabel: t('map.cluster', {
          spotCount: cluster.spots.length,
          count,
        }),
        content: <ClusterMarker label={String(count)} />,
      };
    }
    const [spot] = cluster.spots;
    return {
      ...pin,
      accessibilityLabel: t('map.pin', {name: spot.name, count}),
      content: (
        <PinMarker
          label={String(count)}
          isSelected={selectedSpotIds.includes(spot.id)}
        />
      ),
    };
  });
}
