import type {Api} from '../api/client';
import {fetchChanges} from '../api/records';
import type {ChangePage} from '../api/records';
import type {Database, Transaction} from '../database/database';
import {releaseEntries} from '../database/outbox';
import {getSyncState, updateSyncState} from '../database/syncState';
import {applyChanges} from './applyChanges';
import {enqueueAllRecords} from './resend';

/** Commits `page` with its cursor, and returns whether another page follows. */
async function commitPage(
  transaction: Transaction,
  page: ChangePage,
): Promise<boolean> {
  const {cursor, syncEpoch, hasCompletedFirstDownload} =
    await getSyncState(transaction);
  if (page.syncEpoch !== syncEpoch) {
    await enqueueAllRecords(transaction);
    await updateSyncState(transaction, {syncEpoch: page.syncEpoch, cursor: 0});
    // The page followed a cursor that has no meaning in this epoch.
    if (cursor !== 0) {
      return true;
    }
  }
  await applyChanges(transaction, page.changes);
  await updateSyncState(transaction, {
    cursor: page.nextCursor,
    hasCompletedFirstDownload: hasCompletedFirstDownload || !page.hasMore,
  });
  transaction.markChanged('syncProgress');
  if (
    !page.hasMore &&
    (await releaseEntries(transaction, 'awaitingParent')) > 0
  ) {
    transaction.markChanged('outbox');
  }
  return page.hasMore;
}

/** Pulls every page after the stored cursor. Calls on one database must not overlap. */
export async function pullChanges(
  database: Database,
  api: Api,
  signal?: AbortSignal,
): Promise<void> {
  let hasMore = true;
  while (hasMore) {
    const {cursor} = await getSyncState(database);
    const page = await fetchChanges(api, cursor, signal);
    hasMore = await database.write(transaction =>
      commitPage(transaction, page),
    );
  }
}
