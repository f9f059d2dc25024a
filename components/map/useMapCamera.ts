import {useIsFocused} from '@react-navigation/native';
import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type RefObject,
} from 'react';
import {useReducedMotion} from 'react-native-reanimated';

import {fitRegion, isInRegion, type Region} from '../../models/mapRegion';
import type {MapSpot} from '../../models/spotClusters';
import type {MapViewHandle} from '../../services/device/types';

const ANIMATION_MS = 400;
const WORLD_REGION: Region = {lat: 5, lon: -60, latDelta: 100, lonDelta: 100};

interface MapCamera {
  mapRef: RefObject<MapViewHandle | null>;
  initialRegion: Region;
  region: Region;
  reportRegion: (region: Region) => void;
  moveTo: (region: Region) => void;
}

/** Opens on `spots` (the most surfed first), and fits them again when a new one is out of view. */
export function useMapCamera(spots: readonly MapSpot[]): MapCamera {
  const mapRef = useRef<MapViewHandle>(null);
  const isFocused = useIsFocused();
  const isMotionReduced = useReducedMotion();
  const [initialRegion] = useState(() =>
    spots.length > 0 ? fitRegion(spots) : WORLD_REGION,
  );
  const [reportedRegion, setReportedRegion] = useState<Region | null>(null);
  const shownSpots = useRef(spots);
  const region = reportedRegion ?? initialRegion;

  function moveTo(targetRegion: Region): void {
    mapRef.current?.animateToRegion(
      targetRegion,
      isMotionReduced ? 0 : ANIMATION_MS,
    );
  }

  function reportRegion(newRegion: Region): void {
    const isFirstReport = reportedRegion === null;
    setReportedRegion(newRegion);
    // A phone's map cannot zoom out to the whole world, so fitting distant spots can show only ocean.
    if (
      isFirstReport &&
      spots.length > 0 &&
      !spots.some(spot => isInRegion(spot, newRegion))
    ) {
      moveTo(fitRegion([spots[0]]));
    }
  }

  const revealNewSpots = useEffectEvent(() => {
    const shownIds = new Set(shownSpots.current.map(spot => spot.id));
    shownSpots.current = spots;
    const needsFit = spots.some(
      spot =>
        !shownIds.has(spot.id) &&
        (shownIds.size === 0 || !isInRegion(spot, region)),
    );
    if (needsFit) {
      moveTo(fitRegion(spots));
    }
  });
  useEffect(() => {
    if (isFocused) {
      revealNewSpots();
    }
  }, [isFocused, spots]);

  return {mapRef, initialRegion, region, reportRegion, moveTo};
}
