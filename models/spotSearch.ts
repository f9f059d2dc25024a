import {getDistanceKm} from './geo';
import type {Coordinates} from './geo';
import type {Spot} from './spot';
import {foldText, getSearchTerms} from './text';

const PRESELECTION_RADIUS_KM = 1;

export interface RankedSpot {
  spot: Spot;
  /** Null when the phone's position is unknown. */
  distanceKm: number | null;
}

/** Returns the folded text that a search for `spot` is matched against. */
export function getSpotSearchText(
  spot: Pick<Spot, 'name' | 'aliases' | 'region'>,
): string {
  return foldText([spot.name, ...spot.aliases, spot.region ?? ''].join('\n'));
}

/** Matches names, aliases and regions, ignoring case and accents. */
export function searchSpots(spots: readonly Spot[], query: string): Spot[] {
  const terms = getSearchTerms(query);
  return spots.filter(spot => {
    const searchText = getSpotSearchText(spot);
    return terms.every(term => searchText.includes(term));
  });
}

/** Sorts nearest first, or alphabetically when `position` is null. */
export function rankSpots(
  spots: readonly Spot[],
  position: Coordinates | null,
): RankedSpot[] {
  if (position) {
    return spots
      .map(spot => ({spot, distanceKm: getDistanceKm(position, spot)}))
      .sort((first, second) => first.distanceKm - second.distanceKm);
  }
  const collator = new Intl.Collator();
  return [...spots]
    .sort((first, second) => collator.compare(first.name, second.name))
    .map(spot => ({spot, distanceKm: null}));
}

/** Returns the spot that the phone is at: the nearest one within 1 km. */
export function findSpotAtPosition(
  spots: readonly Spot[],
  position: Coordinates,
): Spot | null {
  const nearestSpot = rankSpots(spots, position).at(0)?.spot;
  return nearestSpot &&
    getDistanceKm(position, nearestSpot) <= PRESELECTION_RADIUS_KM
    ? nearestSpot
    : null;
}
