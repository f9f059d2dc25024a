import isEqual from 'fast-deep-equal';
import {DAY_MS} from '../../models/localTime';
import type {Preferences} from '../../models/preferences';
import {userSchema} from '../../models/user';
import {renewToken} from '../api/account';
import type {RemoteUser} from '../api/account';
import {createApi} from '../api/client';
import {createBackgroundTask} from '../backgroundTask';
import {openDatabase} from '../database/database';
import {updateSyncState} from '../database/syncState';
import type {DeviceCapabilities} from '../device/types';
import {createMediaService} from '../media/mediaService';
import {countUnsavedWork} from '../sync/status';
import {createSyncEngine} from '../sync/syncEngine';
import {
  enqueuePreferences,
  resolvePreferences,
  synchronizeUser,
} from './preferenceSync';
import {createCredentials, saveCredentials} from './storage';
import type {Credentials} from './storage';
import type {SignedInState} from './types';

const TOKEN_RENEWAL_AGE_MS = DAY_MS;

/** What happens to the local journal when its account is closed. */
export type Retention = 'keep' | 'keepIfUnsent' | 'erase';

export interface AccountEvents {
  onStateChange(): void;
  onPreferences(preferences: Preferences): Promise<void>;
  onAccountDeleted(): void;
}

/** One account's database, token and background work. No other account shares them. */
export interface OpenAccount {
  getState(): SignedInState;
  /** Takes a new token for the same account, and resumes sync. */
  resume(credentials: Credentials): void;
  applyUser(user: RemoteUser): Promise<void>;
  sendPreferences(changes: Partial<Preferences>): Promise<void>;
  close(retention: Retention): Promise<void>;
}

export async function openAccount(
  device: DeviceCapabilities,
  initialCredentials: Credentials,
  isNewAccount: boolean,
  events: AccountEvents,
): Promise<OpenAccount> {
  const databaseFileName = `journal-${initialCredentials.user.id}.db`;
  const mediaDirectory = `media/${initialCredentials.user.id}`;
  let credentials = initialCredentials;
  let needsSignIn = false;
  let isClosed = false;

  const database = await openDatabase(
    await device.database.open(databaseFileName),
  );
  if (isNewAccount) {
    await updateSyncState(database, {hasCompletedFirstDownload: true});
  }
  const api = createApi({
    apiUrl: device.apiUrl,
    getToken: () => credentials.accessToken,
    onInvalidToken: () => setNeedsSignIn(true),
    onAccountDeleted: events.onAccountDeleted,
  });
  const refreshTask = createBackgroundTask({run: refreshAccount});
  const media = createMediaService({
    database,
    api,
    device,
    directory: mediaDirectory,
  });
  const sync = await createSyncEngine({
    database,
    api,
    network: device.network,
    appState: device.appState,
    services: [refreshTask, media.uploadQueue],
  });

  function setNeedsSignIn(value: boolean): void {
    if (!isClosed) {
      needsSignIn = value;
      sync.setNeedsSignIn(value);
      events.onStateChange();
    }
  }

  async function updateCredentials(
    updatedCredentials: Credentials,
  ): Promise<void> {
    if (!isClosed && !isEqual(updatedCredentials, credentials)) {
      credentials = updatedCredentials;
      events.onStateChange();
      await saveCredentials(device.secureStorage, credentials);
    }
  }

  async function applyUser(user: RemoteUser): Promise<void> {
    await updateCredentials({...credentials, user: userSchema.parse(user)});
    if (!isClosed) {
      await events.onPreferences(await resolvePreferences(database, user));
    }
  }

  async function refreshAccount(signal: AbortSignal): Promise<void> {
    // The absolute age also covers a token that was issued while the clock was ahead.
    if (
      Math.abs(Date.now() - Date.parse(credentials.issuedAt)) >
      TOKEN_RENEWAL_AGE_MS
    ) {
      await updateCredentials(createCredentials(await renewToken(api, signal)));
    }
    await applyUser(await synchronizeUser(database, api, signal));
  }

  return {
    getState: () => ({
      status: 'signedIn',
      user: credentials.user,
      needsSignIn,
      database,
      api,
      sync,
      media,
    }),
    resume(newCredentials) {
      credentials = newCredentials;
      setNeedsSignIn(false);
    },
    applyUser,
    async sendPreferences(changes) {
      await enqueuePreferences(database, changes);
      refreshTask.request();
    },
    async close(retention) {
      isClosed = true;
      await sync.dispose();
      await media.dispose();
      const shouldErase =
        retention === 'keepIfUnsent'
          ? (await countUnsavedWork(database)) === 0
          : retention === 'erase';
      await database.close();
      if (shouldErase) {
        await device.files.deleteDirectory(mediaDirectory);
        await device.database.delete(databaseFileName);
      }
    },
  };
}
