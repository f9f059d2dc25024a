import lookUpTimeZone from '@photostructure/tz-lookup';
import {v4 as createUuid} from 'uuid';
import {getSpotNameKey, type Spot, type SpotValues} from '../../models/spot';
import {buildCustomSpot} from '../../models/transfer/spotMatching';
import type {Queryable} from '../database/database';
import {DuplicateNameError} from '../database/errors';
import {listCustomSpots} from '../database/spots';

/**
 * Returns a custom spot that is stored only when its import is confirmed.
 * Throws a `DuplicateNameError`.
 */
export async function buildUnsavedSpot(
  database: Queryable,
  values: SpotValues,
  importSpots: readonly Spot[],
): Promise<Spot> {
  const duplicate = [...(await listCustomSpots(database)), ...importSpots].find(
    spot => getSpotNameKey(spot.name) === getSpotNameKey(values.name),
  );
  if (duplicate) {
    throw new DuplicateNameError(duplicate.id);
  }
  const timeZone = lookUpTimeZone(values.lat, values.lon);
  return buildCustomSpot({...values, id: createUuid(), timeZone});
}
