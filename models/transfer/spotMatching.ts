import {getSpotNameKey, type Spot, type SpotValues} from '../spot';
import {findSpotAtPosition} from '../spotSearch';
import type {SessionData} from './sessionData';
import {getNameKey, type SourceRow} from './sourceRows';

/** The rows of a file that name one spot. */
export interface SpotGroup {
  key: string;
  /** As the file first spells it; '' for the rows without a spot. */
  name: string;
  rowCount: number;
  /** Exactly one is a match; none or several need the surfer's answer. */
  candidates: Spot[];
}

export function buildCustomSpot(
  values: SpotValues & Pick<Spot, 'id' | 'timeZone'>,
): Spot {
  return {
    ...values,
    builtIn: false,
    tideStationId: null,
    aliases: [],
    region: null,
    countryCode: null,
  };
}

function indexSpots(
  spots: readonly Spot[],
  getNames: (spot: Spot) => string[],
): Map<string, Spot[]> {
  const spotsByKey = new Map<string, Spot[]>();
  for (const spot of spots) {
    for (const key of new Set(getNames(spot).map(getNameKey))) {
      spotsByKey.set(key, [...(spotsByKey.get(key) ?? []), spot]);
    }
  }
  return spotsByKey;
}

/**
 * Groups `rows` by spot, largest group first. A custom spot of an export that
 * the journal lacks is a candidate that is not among `spots`.
 */
export function matchSpots(
  rows: readonly SourceRow[],
  spots: readonly Spot[],
): SpotGroup[] {
  const spotsById = new Map(spots.map(spot => [spot.id, spot]));
  const spotsByName = indexSpots(spots, spot => [spot.name]);
  const spotsByAlias = indexSpots(spots, spot => spot.aliases);
  const customSpotsByName = new Map(
    spots
      .filter(spot => !spot.builtIn)
      .map(spot => [getSpotNameKey(spot.name), spot]),
  );

  function matchExported(exported: NonNullable<SessionData['spot']>): Spot[] {
    const knownSpot = spotsById.get(exported.id);
    if (knownSpot) {
      return [knownSpot];
    }
    const namesake = customSpotsByName.get(getSpotNameKey(exported.name));
    if (namesake) {
      return findSpotAtPosition([namesake], exported) ? [namesake] : [];
    }
    const newSpot = buildCustomSpot(exported);
    customSpotsByName.set(getSpotNameKey(newSpot.name), newSpot);
    return [newSpot];
  }

  const groups = new Map<string, SpotGroup>();
  for (const {spotKey: key, texts, data} of rows) {
    const group = groups.get(key) ?? {
      key,
      name: texts.spot,
      rowCount: 0,
      candidates:
        data?.spot?.name === texts.spot
          ? matchExported(data.spot)
          : (spotsByName.get(key) ?? spotsByAlias.get(key) ?? []),
    };
    group.rowCount += 1;
    groups.set(key, group);
  }
  return [...groups.values()].sort((a, b) => b.rowCount - a.rowCount);
}
