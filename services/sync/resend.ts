import {eq, isNotNull} from 'drizzle-orm';
import type {Transaction} from '../database/database';
import {enqueueWrites} from '../database/outbox';
import {boards, media, sessions, spots, tombstones} from '../database/schema';
import type {SyncedEntity, TombstonedEntity} from '../database/schema';

/** Queues every row, tombstone and held file, for a server that may have lost them. */
export async function enqueueAllRecords(
  transaction: Transaction,
): Promise<void> {
  const {orm} = transaction;
  const selectTombstones = (entity: TombstonedEntity) =>
    orm
      .select({id: tombstones.entityId})
      .from(tombstones)
      .where(eq(tombstones.entity, entity));
  const queries: [SyncedEntity, Promise<{id: string}[]>][] = [
    ['session', selectTombstones('session')],
    ['media', selectTombstones('media')],
    ['session', orm.select({id: sessions.id}).from(sessions)],
    // Last, because the priority of a deleted parent depends on the queued sessions.
    [
      'spot',
      orm.select({id: spots.id}).from(spots).where(eq(spots.builtIn, false)),
    ],
    ['board', orm.select({id: boards.id}).from(boards)],
  ];
  for (const [entity, query] of queries) {
    const ids = (await query).map(row => row.id);
    await enqueueWrites(transaction, entity, ids, 'bulk');
  }

  const requeuedMedia = await orm
    .update(media)
    .set({
      uploadState: 'queued',
      uploadAttemptCount: 0,
      nextUploadAt: null,
      uploadErrorCode: null,
    })
    .where(isNotNull(media.localPath))
    .returning({id: media.id});
  if (requeuedMedia.length > 0) {
    transaction.markChanged('media');
  }
}
