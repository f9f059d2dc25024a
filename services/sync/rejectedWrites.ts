import type {StartTime} from '../../models/localTime';
import type {Api} from '../api/client';
import {fetchRecord} from '../api/records';
import type {RemoteChanges} from '../api/records';
import {deleteBoard} from '../database/boards';
import {deleteSpot} from '../database/customSpots';
import type {Database, Queryable, Transaction} from '../database/database';
import {
  enqueueWrites,
  getEntry,
  listRejectedEntries,
  removeEntries,
} from '../database/outbox';
import type {OutboxKey} from '../database/outbox';
import {boardStore, sessionStore, spotStore} from '../database/records';
import type {Rejection} from '../database/schema';
import {deleteSession} from '../database/sessions';
import {getSpot} from '../database/spots';

export interface RejectedWrite extends OutboxKey {
  rejection: Rejection | null;
  /** The board's or spot's name, or the session's spot's. Null for a delete. */
  name: string | null;
  /** Only for a session. */
  startTime: StartTime | null;
}

type Description = Pick<RejectedWrite, 'name' | 'startTime'>;

async function describeRecord(
  database: Queryable,
  {entity, entityId}: OutboxKey,
): Promise<Description> {
  if (entity === 'board' || entity === 'spot') {
    const store = entity === 'board' ? boardStore : spotStore;
    const [record] = await store.load(database, [entityId]);
    return {name: record?.name ?? null, startTime: null};
  }
  const [session] =
    entity === 'session' ? await sessionStore.load(database, [entityId]) : [];
  if (!session) {
    return {name: null, startTime: null};
  }
  const spot = await getSpot(database, session.spotId);
  const {startAt, utcOffsetMin} = session;
  return {name: spot?.name ?? null, startTime: {startAt, utcOffsetMin}};
}

export async function listRejectedWrites(
  database: Queryable,
): Promise<RejectedWrite[]> {
  const entries = await listRejectedEntries(database);
  return Promise.all(
    entries.map(async ({entity, entityId, rejection}) => ({
      entity,
      entityId,
      rejection,
      ...(await describeRecord(database, {entity, entityId})),
    })),
  );
}

/** Sends the record again. Editing it does the same. */
export function retryRejectedWrite(
  database: Queryable,
  {entity, entityId}: OutboxKey,
): Promise<void> {
  return database.write(transaction =>
    enqueueWrites(transaction, entity, [entityId]),
  );
}

const DELETE_FUNCTIONS = {
  session: deleteSession,
  board: deleteBoard,
  spot: deleteSpot,
};

async function overwriteRecords(
  transaction: Transaction,
  remote: RemoteChanges,
): Promise<void> {
  await sessionStore.save(transaction, remote.sessions);
  await boardStore.save(transaction, remote.boards);
  await spotStore.save(transaction, remote.spots);
}

/**
 * Returns the record to the server's version, or deletes it if the server has
 * none. Throws an `ApiError` offline, and an `InUseError` if it would delete a
 * board or spot that a session uses.
 */
export async function discardRejectedWrite(
  database: Database,
  api: Api,
  key: OutboxKey,
): Promise<void> {
  const {entity, entityId} = key;
  const {name, startTime} = await describeRecord(database, key);
  const isDelete = entity === 'media' || (name === null && startTime === null);
  const remote = isDelete ? null : await fetchRecord(api, entity, entityId);
  await database.write(async transaction => {
    // An edit during the request has queued the record again, and must not be lost.
    if ((await getEntry(transaction, key))?.state !== 'rejected') {
      return;
    }
    if (remote) {
      await overwriteRecords(transaction, remote);
    } else if (!isDelete) {
      await DELETE_FUNCTIONS[entity](transaction, entityId);
    }
    await removeEntries(transaction, entity, [entityId]);
  });
}
