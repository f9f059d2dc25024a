import {useMemo} from 'react';

import type {Spot} from '../../../models/spot';
import {findSpotAtPosition, rankSpots} from '../../../models/spotSearch';
import {listRecentSpots} from '../../../services/database/spots';
import {useDatabaseQuery} from '../../generic/useDatabaseQuery';
import {usePosition} from '../../generic/usePosition';

const SUGGESTION_COUNT = 3;
const RECENT_COUNT = 2;
const NEARBY_RADIUS_KM = 50;

export interface SpotSuggestions {
  spotAtPosition: Spot | null;
  suggestedSpots: Spot[];
}

/** Suggests recent and then nearby spots other than `selectedSpotId`. */
export function useSpotSuggestions(
  spots: readonly Spot[] | undefined,
  selectedSpotId: string | null,
  isLocationUsed: boolean,
): SpotSuggestions {
  const {position} = usePosition(isLocationUsed);
  const recentSpots = useDatabaseQuery({
    key: ['recentSpots', SUGGESTION_COUNT + 1],
    entities: ['spot', 'session'],
    read: database => listRecentSpots(database, SUGGESTION_COUNT + 1),
  });

  return useMemo(() => {
    const nearbySpots = position
      ? rankSpots(spots ?? [], position)
          .filter(
            ({distanceKm}) =>
              distanceKm !== null && distanceKm <= NEARBY_RADIUS_KM,
          )
          .map(({spot}) => spot)
      : [];
    const otherRecentSpots = (recentSpots ?? []).filter(
      spot => spot.id !== selectedSpotId,
    );
    const candidates = [
      ...otherRecentSpots.slice(0, RECENT_COUNT),
      ...nearbySpots,
      ...otherRecentSpots,
    ];
    const spotsById = new Map(candidates.map(spot => [spot.id, spot]));
    return {
      spotAtPosition:
        position && isLocationUsed
          ? findSpotAtPosition(nearbySpots, position)
          : null,
      suggestedSpots: [...spotsById.values()]
        .filter(spot => spot.id !== selectedSpotId)
        .slice(0, SUGGESTION_COUNT),
    };
  }, [spots, recentSpots, position, isLocationUsed, selectedSpotId]);
}
