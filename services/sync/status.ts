import {eq, inArray} from 'drizzle-orm';
import {ApiError} from '../api/errors';
import type {ApiErrorCode} from '../api/errors';
import type {Queryable} from '../database/database';
import {listDraftKeys} from '../database/drafts';
import {countEntriesByState} from '../database/outbox';
import {media} from '../database/schema';
import {getSyncState} from '../database/syncState';

export interface SyncStatus {
  state: 'backedUp' | 'waiting' | 'offline' | 'needsAttention' | 'needsSignIn';
  /** Records and files that the server does not have, including the next two counts. */
  unsentCount: number;
  rejectedCount: number;
  failedUploadCount: number;
  /** Why the last push or pull failed. It is retried without any action. */
  errorCode: ApiErrorCode | 'local_error' | null;
  /** Null once the journal has been downloaded. `fraction` is null while unknown. */
  firstDownload: {fraction: number | null} | null;
}

/** What the engine knows that the database does not. */
export interface ConnectionState {
  isOnline: boolean;
  needsSignIn: boolean;
  pushError: Error | null;
  pullError: Error | null;
  serverSyncVersion: number | null;
}

type UnsentCounts = Pick<
  SyncStatus,
  'unsentCount' | 'rejectedCount' | 'failedUploadCount'
>;

export async function countUnsentChanges(
  database: Queryable,
): Promise<UnsentCounts> {
  const [entries, pendingUploadCount, failedUploadCount] = await Promise.all([
    countEntriesByState(database),
    database.orm.$count(
      media,
      inArray(media.uploadState, ['queued', 'uploading']),
    ),
    database.orm.$count(media, eq(media.uploadState, 'failed')),
  ]);
  const entryCount = Object.values(entries).reduce((sum, count) => sum + count);
  return {
    unsentCount: entryCount + pendingUploadCount + failedUploadCount,
    rejectedCount: entries.rejected,
    failedUploadCount,
  };
}

/** Counts what erasing this device's copy would lose: unsent changes and drafts. */
export async function countUnsavedWork(database: Queryable): Promise<number> {
  const {unsentCount} = await countUnsentChanges(database);
  return unsentCount + (await listDraftKeys(database)).length;
}

function getErrorCode(error: Error | null): SyncStatus['errorCode'] {
  if (error === null) {
    return null;
  }
  return error instanceof ApiError ? error.code : 'local_error';
}

function getState(
  counts: UnsentCounts,
  connection: ConnectionState,
  errorCode: SyncStatus['errorCode'],
): SyncStatus['state'] {
  if (connection.needsSignIn) {
    return 'needsSignIn';
  }
  if (counts.rejectedCount > 0) {
    return 'needsAttention';
  }
  if (!connection.isOnline || errorCode === 'no_connection') {
    return 'offline';
  }
  if (counts.failedUploadCount > 0) {
    return 'needsAttention';
  }
  return counts.unsentCount > 0 ? 'waiting' : 'backedUp';
}

export async function readSyncStatus(
  database: Queryable,
  connection: ConnectionState,
): Promise<SyncStatus> {
  const [counts, {cursor, hasCompletedFirstDownload}] = await Promise.all([
    countUnsentChanges(database),
    getSyncState(database),
  ]);
  const {serverSyncVersion} = connection;
  const errorCode = getErrorCode(connection.pushError ?? connection.pullError);
  const fraction = serverSyncVersion
    ? Math.min(1, cursor / serverSyncVersion)
    : null;
  return {
    ...counts,
    state: getState(counts, connection, errorCode),
    errorCode,
    firstDownload: hasCompletedFirstDownload ? null : {fraction},
  };
}
