import {and, eq, inArray} from 'drizzle-orm';
import type {SQL} from 'drizzle-orm';
import {splitIntoBatches} from './batches';
import type {Queryable, Transaction} from './database';
import {enqueueWrites} from './outbox';
import {media, obsoleteFiles, sessions, tombstones} from './schema';
import type {TombstonedEntity} from './schema';

async function insertTombstones(
  transaction: Transaction,
  entity: TombstonedEntity,
  ids: readonly string[],
): Promise<void> {
  for (const batch of splitIntoBatches(ids)) {
    await transaction.orm
      .insert(tombstones)
      .values(batch.map(entityId => ({entity, entityId})))
      .onConflictDoNothing();
  }
}

async function removeMediaRows(
  transaction: Transaction,
  condition: SQL,
): Promise<string[]> {
  const removedRows = await transaction.orm
    .delete(media)
    .where(condition)
    .returning({
      id: media.id,
      localPath: media.localPath,
      thumbnailPath: media.thumbnailPath,
    });
  const files = removedRows
    .flatMap(row => [row.localPath, row.thumbnailPath])
    .flatMap(path => (path === null ? [] : [{path}]));
  for (const batch of splitIntoBatches(files)) {
    await transaction.orm
      .insert(obsoleteFiles)
      .values(batch)
      .onConflictDoNothing();
    transaction.markChanged('obsoleteFile');
  }
  if (removedRows.length > 0) {
    transaction.markChanged('media');
  }
  return removedRows.map(row => row.id);
}

async function removeSessionRows(
  transaction: Transaction,
  ids: string[],
): Promise<void> {
  const removedRows = await transaction.orm
    .delete(sessions)
    .where(inArray(sessions.id, ids))
    .returning({id: sessions.id});
  if (removedRows.length > 0) {
    transaction.markChanged('session');
  }
  const mediaIds = await removeMediaRows(
    transaction,
    inArray(media.sessionId, ids),
  );
  await insertTombstones(transaction, 'media', mediaIds);
}

/** Replaces the rows with tombstones; a session takes its media with it. */
export async function applyTombstones(
  transaction: Transaction,
  entity: TombstonedEntity,
  ids: readonly string[],
): Promise<void> {
  await insertTombstones(transaction, entity, ids);
  for (const batch of splitIntoBatches(ids)) {
    if (entity === 'session') {
      await removeSessionRows(transaction, batch);
    } else {
      await removeMediaRows(transaction, inArray(media.id, batch));
    }
  }
}

/** Returns those of `ids` that have a tombstone. */
export async function findTombstonedIds(
  database: Queryable,
  entity: TombstonedEntity,
  ids: readonly string[],
): Promise<Set<string>> {
  const tombstonedIds = new Set<string>();
  for (const batch of splitIntoBatches(ids)) {
    const rows = await database.orm
      .select({entityId: tombstones.entityId})
      .from(tombstones)
      .where(
        and(eq(tombstones.entity, entity), inArray(tombstones.entityId, batch)),
      );
    rows.forEach(row => tombstonedIds.add(row.entityId));
  }
  return tombstonedIds;
}

/** Deletes exactly these media items, here and on the server. */
export function deleteMediaItems(
  database: Queryable,
  ids: readonly string[],
): Promise<void> {
  return database.write(async transaction => {
    await applyTombstones(transaction, 'media', ids);
    await enqueueWrites(transaction, 'media', ids);
  });
}
