import {useEffect, useEffectEvent, useRef} from 'react';

import type {Spot} from '../../models/spot';
import type {SpotGroup} from '../../models/transfer/spotMatching';
import {getSpot} from '../../services/database/spots';
import {useDatabaseQuery} from '../generic/useDatabaseQuery';
import type {ScreenProps} from '../routes';

/** Returns the function that opens the spot picker for a group of rows. */
export function useSpotRequest(
  {navigation, route}: ScreenProps<'Import'>,
  onPick: (group: SpotGroup, spot: Spot) => void,
): (group: SpotGroup) => void {
  const requestedGroup = useRef<SpotGroup | null>(null);
  const pickedSpotId = route.params?.pickedSpotId;
  const loadedSpot = useDatabaseQuery({
    key: ['pickedSpot', pickedSpotId],
    entities: ['spot'],
    read: async database =>
      pickedSpotId ? getSpot(database, pickedSpotId) : null,
  });
  // The query keeps the previous pick until the next one has loaded.
  const pickedSpot = loadedSpot?.id === pickedSpotId ? loadedSpot : null;
  const acceptSpot = useEffectEvent((spot: Spot) => {
    navigation.setParams({pickedSpotId: undefined});
    if (requestedGroup.current) {
      onPick(requestedGroup.current, spot);
    }
  });
  useEffect(() => {
    if (pickedSpot) {
      acceptSpot(pickedSpot);
    }
  }, [pickedSpot]);

  return group => {
    requestedGroup.current = group;
    navigation.navigate('SpotPicker', {returnTo: 'Import', query: group.name});
  };
}
