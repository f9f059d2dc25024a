import {eq, inArray, or} from 'drizzle-orm';
import type {SQL} from 'drizzle-orm';
import type {Media} from '../../models/media';
import {getOriginalId} from '../../models/mediaDraft';
import type {Attachment, MediaDraft} from '../../models/mediaDraft';
import {mediaColumns} from './columns';
import type {Queryable, Transaction} from './database';
import {RecordNotFoundError} from './errors';
import {getAttachmentPaths, markFilesAttached} from './mediaFiles';
import {media} from './schema';
import {deleteMediaItems, findTombstonedIds} from './tombstones';

export async function getMedia(
  database: Queryable,
  id: string,
): Promise<Media | null> {
  const [item] = await database.orm
    .select(mediaColumns)
    .from(media)
    .where(eq(media.id, id));
  return item ?? null;
}

/** Returns originals and edits alike. */
export function listSessionMedia(
  database: Queryable,
  sessionId: string,
): Promise<Media[]> {
  return database.orm
    .select(mediaColumns)
    .from(media)
    .where(eq(media.sessionId, sessionId));
}

async function insertAttachments(
  transaction: Transaction,
  sessionId: string,
  attachments: readonly Attachment[],
): Promise<void> {
  const deletedIds = await findTombstonedIds(
    transaction,
    'media',
    attachments.map(item => item.id),
  );
  for (const item of attachments.filter(({id}) => !deletedIds.has(id))) {
    await transaction.orm
      .insert(media)
      .values({...item, sessionId, uploadState: 'queued'})
      .onConflictDoNothing();
    await markFilesAttached(transaction, getAttachmentPaths(item));
    transaction.markChanged('media');
  }
}

function deleteMatchingMedia(
  database: Queryable,
  condition: SQL | undefined,
): Promise<void> {
  return database.write(async transaction => {
    const rows = await transaction.orm
      .select({id: media.id})
      .from(media)
      .where(condition);
    await deleteMediaItems(
      transaction,
      rows.map(row => row.id),
    );
  });
}

/** Deletes the items, and every edit of those that are originals. */
export function deleteMediaWithEdits(
  database: Queryable,
  ids: string[],
): Promise<void> {
  return deleteMatchingMedia(
    database,
    or(inArray(media.id, ids), inArray(media.editedFromId, ids)),
  );
}

export function restoreOriginal(
  database: Queryable,
  originalId: string,
): Promise<void> {
  return deleteMatchingMedia(database, eq(media.editedFromId, originalId));
}

/** Call it in the transaction that saves the session. Saving twice stores once. */
export function saveMediaDraft(
  database: Queryable,
  sessionId: string,
  {added, removedIds}: MediaDraft,
): Promise<void> {
  return database.write(async transaction => {
    await deleteMediaWithEdits(transaction, removedIds);
    await insertAttachments(transaction, sessionId, added);
  });
}

/** Stores `edit` in place of the earlier edits of its original, which is unchanged. */
export function savePhotoEdit(
  database: Queryable,
  edit: Attachment,
): Promise<void> {
  return database.write(async transaction => {
    const original = await getMedia(transaction, getOriginalId(edit));
    if (!original) {
      throw new RecordNotFoundError('media', getOriginalId(edit));
    }
    await restoreOriginal(transaction, original.id);
    await insertAttachments(transaction, original.sessionId, [edit]);
  });
}
