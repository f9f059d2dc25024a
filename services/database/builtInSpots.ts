import type {Spot} from '../../models/spot';

let spotsById: Map<string, Spot> | undefined;

/** Evaluates the spot list on first use, so that startup does not pay for it. */
export function getBuiltInSpots(): ReadonlyMap<string, Spot> {
  if (!spotsById) {
    const entries: Omit<Spot, 'builtIn'>[] = require('../../assets/spots.json');
    spotsById = new Map(
      entries.map(entry => [entry.id, {...entry, builtIn: true}]),
    );
  }
  return spotsById;
}
