import lookUpTimeZone from '@photostructure/tz-lookup';
import {eq} from 'drizzle-orm';
import {v4 as createUuid} from 'uuid';
import {
  createSyncedRecord,
  getChangedValues,
  writeRegisters,
} from '../../models/merge';
import {getSpotNameKey, SPOT_REGISTERS} from '../../models/spot';
import type {CustomSpotRecord, Spot, SpotValues} from '../../models/spot';
import {spotValuesSchema} from '../../models/validation';
import {getBuiltInSpots} from './builtInSpots';
import type {Queryable, Transaction} from './database';
import {DuplicateNameError, InUseError, RecordNotFoundError} from './errors';
import {enqueueWrites} from './outbox';
import {spotStore} from './records';
import {sessions} from './schema';
import {listCustomSpots} from './spots';

async function saveSpot(
  transaction: Transaction,
  spot: CustomSpotRecord,
): Promise<void> {
  await spotStore.save(transaction, [spot]);
  await enqueueWrites(transaction, 'spot', [spot.id]);
}

async function writeSpotChanges(
  transaction: Transaction,
  id: string,
  changes: Partial<CustomSpotRecord>,
): Promise<void> {
  if (getBuiltInSpots().has(id)) {
    throw new RangeError(`id must name a custom spot, received ${id}`);
  }
  const [spot] = await spotStore.load(transaction, [id]);
  if (!spot) {
    throw new RecordNotFoundError('spot', id);
  }
  if (Object.keys(changes).length > 0) {
    await saveSpot(
      transaction,
      writeRegisters(SPOT_REGISTERS, spot, changes, transaction.context),
    );
  }
}

async function assertNameIsUnused(
  database: Queryable,
  id: string,
  name: string,
): Promise<void> {
  const duplicate = (await listCustomSpots(database)).find(
    spot =>
      spot.id !== id && getSpotNameKey(spot.name) === getSpotNameKey(name),
  );
  if (duplicate) {
    throw new DuplicateNameError(duplicate.id);
  }
}

/** Returns the new spot's id. Throws a `DuplicateNameError`. */
export function createSpot(
  database: Queryable,
  values: SpotValues,
): Promise<string> {
  return database.write(async transaction => {
    const {name, lat, lon} = spotValuesSchema.parse(values);
    const id = createUuid();
    await assertNameIsUnused(transaction, id, name);
    await saveSpot(transaction, {
      ...createSyncedRecord(SPOT_REGISTERS, id, transaction.context),
      name,
      lat,
      lon,
      timeZone: lookUpTimeZone(lat, lon),
      tideStationId: null,
      deleted: false,
    });
    return id;
  });
}

/** Saves the `values` that differ from `openedSpot`. Throws a `DuplicateNameError`. */
export function updateSpot(
  database: Queryable,
  openedSpot: Spot,
  values: Partial<SpotValues>,
): Promise<void> {
  return database.write(async transaction => {
    const changes = spotValuesSchema
      .partial()
      .parse(getChangedValues<SpotValues>(openedSpot, values));
    if (changes.name !== undefined) {
      await assertNameIsUnused(transaction, openedSpot.id, changes.name);
    }
    const {lat, lon} = {...openedSpot, ...changes};
    const location =
      'lat' in changes || 'lon' in changes
        ? {lat, lon, timeZone: lookUpTimeZone(lat, lon), tideStationId: null}
        : {};
    await writeSpotChanges(transaction, openedSpot.id, {
      ...changes,
      ...location,
    });
  });
}

/** Throws an `InUseError` if a session is at the spot. */
export function deleteSpot(database: Queryable, id: string): Promise<void> {
  return database.write(async transaction => {
    const sessionCount = await transaction.orm.$count(
      sessions,
      eq(sessions.spotId, id),
    );
    if (sessionCount > 0) {
      throw new InUseError('spot', id, sessionCount);
    }
    await writeSpotChanges(transaction, id, {deleted: true});
  });
}
