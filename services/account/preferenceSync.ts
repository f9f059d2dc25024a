import isEqual from 'fast-deep-equal';
import {preferencesSchema} from '../../models/preferences';
import type {Preferences} from '../../models/preferences';
import {fetchUser, sendPreferences} from '../api/account';
import type {RemoteUser} from '../api/account';
import type {Api} from '../api/client';
import type {Queryable} from '../database/database';
import {getSyncState, updateSyncState} from '../database/syncState';

export function enqueuePreferences(
  database: Queryable,
  changes: Partial<Preferences>,
): Promise<void> {
  return database.write(async transaction => {
    const {unsentPreferences} = await getSyncState(transaction);
    await updateSyncState(transaction, {
      unsentPreferences: {...unsentPreferences, ...changes},
    });
  });
}

/** Returns `preferences`, overridden by the changes that the server has not received yet. */
export async function resolvePreferences(
  database: Queryable,
  preferences: Preferences,
): Promise<Preferences> {
  const {unsentPreferences} = await getSyncState(database);
  return preferencesSchema.parse({...preferences, ...unsentPreferences});
}

/** Sends the unsent preferences, if any, and returns the account as the server has it. */
export async function synchronizeUser(
  database: Queryable,
  api: Api,
  signal: AbortSignal,
): Promise<RemoteUser> {
  const {unsentPreferences: sentPreferences} = await getSyncState(database);
  if (sentPreferences === null) {
    return fetchUser(api, signal);
  }
  const user = await sendPreferences(api, sentPreferences, signal);
  await database.write(async transaction => {
    const {unsentPreferences} = await getSyncState(transaction);
    if (isEqual(unsentPreferences, sentPreferences)) {
      await updateSyncState(transaction, {unsentPreferences: null});
    }
  });
  return user;
}
