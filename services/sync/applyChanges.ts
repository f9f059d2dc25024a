import {ne, sql} from 'drizzle-orm';
import isEqual from 'fast-deep-equal';
import {mergeBoards} from '../../models/board';
import type {MediaRecord} from '../../models/media';
import type {SyncedRecord} from '../../models/merge';
import {mergeSessions} from '../../models/session';
import {mergePulledSpot} from '../../models/spot';
import type {RemoteChanges} from '../api/records';
import {splitIntoBatches} from '../database/batches';
import type {Transaction} from '../database/database';
import {removeEntries} from '../database/outbox';
import {boardStore, sessionStore, spotStore} from '../database/records';
import type {RecordStore} from '../database/records';
import {media} from '../database/schema';
import type {TombstonedEntity} from '../database/schema';
import {applyTombstones, findTombstonedIds} from '../database/tombstones';

async function mergeIntoStore<T extends SyncedRecord>(
  transaction: Transaction,
  store: RecordStore<T>,
  merge: (stored: T, incoming: T) => T,
  incomingRecords: T[],
): Promise<void> {
  const storedRecords = await store.load(
    transaction,
    incomingRecords.map(record => record.id),
  );
  const storedById = new Map(storedRecords.map(record => [record.id, record]));
  const changedRecords = incomingRecords.flatMap(incoming => {
    const stored = storedById.get(incoming.id);
    if (!stored) {
      return incoming;
    }
    const merged = merge(stored, incoming);
    // The echo of this device's own write changes nothing, so no screen reloads.
    return isEqual(merged, stored)
      ? []
      : {...merged, updatedAt: incoming.updatedAt};
  });
  if (changedRecords.length > 0) {
    await store.save(transaction, changedRecords);
  }
}

async function excludeTombstoned<T>(
  transaction: Transaction,
  entity: TombstonedEntity,
  records: T[],
  getId: (record: T) => string,
): Promise<T[]> {
  const tombstonedIds = await findTombstonedIds(
    transaction,
    entity,
    records.map(getId),
  );
  return records.filter(record => !tombstonedIds.has(getId(record)));
}

async function upsertMedia(
  transaction: Transaction,
  records: MediaRecord[],
): Promise<void> {
  const undeletedRecords = await excludeTombstoned(
    transaction,
    'media',
    records,
    item => item.id,
  );
  const liveRecords = await excludeTombstoned(
    transaction,
    'session',
    undeletedRecords,
    item => item.sessionId,
  );
  // The only field of a stored item that can change.
  const createdAt = sql`excluded.created_at`;
  for (const batch of splitIntoBatches(liveRecords)) {
    const changedRows = await transaction.orm
      .insert(media)
      .values(batch.map(record => ({...record, uploadState: 'done' as const})))
      .onConflictDoUpdate({
        target: media.id,
        set: {createdAt},
        setWhere: ne(media.createdAt, createdAt),
      })
      .returning({id: media.id});
    if (changedRows.length > 0) {
      transaction.markChanged('media');
    }
  }
}

async function applyDeletions(
  transaction: Transaction,
  entity: TombstonedEntity,
  ids: string[],
): Promise<void> {
  await applyTombstones(transaction, entity, ids);
  // The server has these tombstones, so no unsent or rejected write can change them.
  await removeEntries(transaction, entity, ids);
}

/** Merges pulled changes into the local rows. A tombstone beats everything. */
export async function applyChanges(
  transaction: Transaction,
  changes: RemoteChanges,
): Promise<void> {
  await applyDeletions(transaction, 'session', changes.deletedSessionIds);
  await applyDeletions(transaction, 'media', changes.deletedMediaIds);
  await mergeIntoStore(transaction, spotStore, mergePulledSpot, changes.spots);
  await mergeIntoStore(transaction, boardStore, mergeBoards, changes.boards);
  const liveSessions = await excludeTombstoned(
    transaction,
    'session',
    changes.sessions,
    session => session.id,
  );
  await mergeIntoStore(transaction, sessionStore, mergeSessions, liveSessions);
  await upsertMedia(transaction, changes.media);
}
