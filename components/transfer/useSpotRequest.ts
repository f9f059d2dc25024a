import {useEffect, useEffectEvent, useRef} from 'react';

import type {Spot} from '../../models/spot';
import type {SpotGroup} from '../../models/transfer/spotMatching';
import {listSpots} from '../../services/database/spots';
import {useDatabaseQuery} from '../generic/useDatabaseQuery';
import type {ScreenProps} from '../routes';

/** Returns the function that opens the spot picker for a group of rows. */
export function useSpotRequest(
  {navigation, route: {params}}: ScreenProps<'Import'>,
  importSpots: Spot[],
  onPick: (group: SpotGroup, spot: Spot) => void,
): (group: SpotGroup) => void {
  const requestedGroup = useRef<SpotGroup | null>(null);
  const storedSpots = useDatabaseQuery({
    key: ['spots'],
    entities: ['spot'],
    read: listSpots,
  });
  const isPicked = ({id}: Spot): boolean => id === params?.pickedSpotId;
  const pickedSpot =
    params?.placedSpot ??
    storedSpots?.find(isPicked) ??
    importSpots.find(isPicked);
  const acceptSpot = useEffectEvent((spot: Spot) => {
    const group = requestedGroup.current;
    requestedGroup.current = null;
    navigation.setParams({pickedSpotId: undefined, placedSpot: undefined});
    if (group) {
      onPick(group, spot);
    }
  });
  useEffect(() => pickedSpot && acceptSpot(pickedSpot), [pickedSpot]);

  return group => {
    requestedGroup.current = group;
    navigation.navigate('SpotPicker', {
      returnTo: 'Import',
      query: group.name,
      importSpots,
    });
  };
}
