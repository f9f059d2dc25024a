import type {Queryable} from './database';
import {syncState} from './schema';

export type SyncState = typeof syncState.$inferSelect;

export async function getSyncState(database: Queryable): Promise<SyncState> {
  const [state] = await database.orm.select().from(syncState);
  return state;
}

export async function updateSyncState(
  database: Queryable,
  values: Partial<Omit<SyncState, 'deviceId'>>,
): Promise<void> {
  await database.orm.update(syncState).set(values);
}
