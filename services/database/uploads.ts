// The upload queue is the `media` table itself, so it survives a restart.
import {
  and,
  eq,
  inArray,
  isNotNull,
  isNull,
  lte,
  min,
  ne,
  notExists,
  or,
} from 'drizzle-orm';
import type {SQL} from 'drizzle-orm';
import type {Queryable} from './database';
import {media, outbox} from './schema';

export type Upload = typeof media.$inferSelect;
type UploadFields = Partial<
  Pick<
    Upload,
    'uploadState' | 'uploadAttemptCount' | 'nextUploadAt' | 'uploadErrorCode'
  >
>;

function updateUploads(
  database: Queryable,
  condition: SQL | undefined,
  fields: UploadFields,
): Promise<void> {
  return database.write(async transaction => {
    const updatedRows = await transaction.orm
      .update(media)
      .set(fields)
      .where(condition)
      .returning({id: media.id});
    if (updatedRows.length > 0) {
      transaction.markChanged('media');
    }
  });
}

/** A session's text goes first, and the server refuses media of a session it lacks. */
function buildSessionSentCondition(database: Queryable): SQL {
  return notExists(
    database.orm
      .select({entityId: outbox.entityId})
      .from(outbox)
      .where(
        and(
          eq(outbox.entity, 'session'),
          eq(outbox.entityId, media.sessionId),
          ne(outbox.state, 'rejected'),
        ),
      ),
  );
}

/** Marks the next due item as uploading: first attempts, then photos, then the oldest. */
export function claimNextUpload(database: Queryable): Promise<Upload | null> {
  return database.write(async transaction => {
    const [upload] = await transaction.orm
      .select()
      .from(media)
      .where(
        and(
          inArray(media.uploadState, ['queued', 'failed']),
          or(
            eq(media.uploadState, 'queued'),
            lte(media.nextUploadAt, transaction.getNow().toISOString()),
          ),
          buildSessionSentCondition(transaction),
        ),
      )
      .orderBy(media.uploadAttemptCount, media.kind, media.createdAt)
      .limit(1);
    if (!upload) {
      return null;
    }
    await updateUploads(transaction, eq(media.id, upload.id), {
      uploadState: 'uploading',
    });
    return upload;
  });
}

/** Changes nothing if a new sync epoch has queued the item again in the meantime. */
export function finishUpload(
  database: Queryable,
  id: string,
  fields: UploadFields,
): Promise<void> {
  return updateUploads(
    database,
    and(eq(media.id, id), eq(media.uploadState, 'uploading')),
    {
      nextUploadAt: null,
      uploadErrorCode: null,
      ...fields,
    },
  );
}

/** Queues the items that were uploading when the app was killed. */
export function requeueInterruptedUploads(database: Queryable): Promise<void> {
  return updateUploads(database, eq(media.uploadState, 'uploading'), {
    uploadState: 'queued',
  });
}

/** Ends the backoff of every failed item that the server has not refused. */
export function requeueDelayedUploads(database: Queryable): Promise<void> {
  return updateUploads(
    database,
    and(eq(media.uploadState, 'failed'), isNotNull(media.nextUploadAt)),
    {uploadState: 'queued'},
  );
}

/** Queues the failed ones among an original and its edits, refused or not. */
export function retryUpload(
  database: Queryable,
  originalId: string,
): Promise<void> {
  return updateUploads(
    database,
    and(
      eq(media.uploadState, 'failed'),
      or(eq(media.id, originalId), eq(media.editedFromId, originalId)),
    ),
    {uploadState: 'queued', uploadAttemptCount: 0},
  );
}

export async function getNextUploadTime(
  database: Queryable,
): Promise<Date | null> {
  const [{nextUploadAt}] = await database.orm
    .select({nextUploadAt: min(media.nextUploadAt)})
    .from(media)
    .where(
      and(eq(media.uploadState, 'failed'), buildSessionSentCondition(database)),
    );
  return nextUploadAt === null ? null : new Date(nextUploadAt);
}

/** Returns why the item is not retried by itself, or null if it is. */
export async function getUploadRefusalCode(
  database: Queryable,
  id: string,
): Promise<string | null> {
  const [row] = await database.orm
    .select({code: media.uploadErrorCode})
    .from(media)
    .where(
      and(
        eq(media.id, id),
        eq(media.uploadState, 'failed'),
        isNull(media.nextUploadAt),
      ),
    );
  return row?.code ?? null;
}
