import isEqual from 'fast-deep-equal';
import {createStore} from 'zustand/vanilla';
import {selectLanguage} from '../../models/language';
import type {Language} from '../../models/language';
import {DEFAULT_PREFERENCES} from '../../models/preferences';
import type {Preferences} from '../../models/preferences';
import type {User} from '../../models/user';
import * as accountApi from '../api/account';
import type {AuthResponse, RemoteUser} from '../api/account';
import {createApi} from '../api/client';
import type {Api} from '../api/client';
import {ApiError} from '../api/errors';
import type {DeviceCapabilities} from '../device/types';
import {createSerialQueue} from '../serialQueue';
import {openAccount} from './openAccount';
import type {OpenAccount, Retention} from './openAccount';
import {resolvePreferences} from './preferenceSync';
import {
  createCredentials,
  loadCredentials,
  loadPreferences,
  removeCredentials,
  saveCredentials,
  savePreferences,
} from './storage';
import type {Credentials} from './storage';
import type {
  AccountController,
  AccountState,
  AuthenticationState,
} from './types';

export function createAccountController(
  device: DeviceCapabilities,
): AccountController {
  const store = createStore<AccountState>(() => ({
    status: 'starting',
    preferences: DEFAULT_PREFERENCES,
  }));
  const anonymousApi = createApi({apiUrl: device.apiUrl});
  // Opening and closing accounts must not interleave.
  const enqueueTransition = createSerialQueue();
  let account: OpenAccount | null = null;

  function publish(state: AuthenticationState): void {
    store.setState(({preferences}) => ({...state, preferences}), true);
  }

  function publishFailure(error: unknown): void {
    publish({status: 'failed', error});
  }

  function getLanguage(): Language {
    return selectLanguage(device.localization.getLanguageTags());
  }

  function getAccount(): OpenAccount {
    if (!account) {
      throw new Error(
        `status must be signedIn, received ${store.getState().status}`,
      );
    }
    return account;
  }

  async function applyPreferences(preferences: Preferences): Promise<void> {
    if (!isEqual(preferences, store.getState().preferences)) {
      store.setState({preferences});
      await savePreferences(device.preferenceStorage, preferences);
    }
  }

  async function open(
    credentials: Credentials,
    isNewAccount = false,
  ): Promise<OpenAccount> {
    const opened: OpenAccount = await openAccount(
      device,
      credentials,
      isNewAccount,
      {
        onStateChange: () => publish(opened.getState()),
        onPreferences: applyPreferences,
        onAccountDeleted: () => leave(opened, 'erase').catch(publishFailure),
      },
    );
    account = opened;
    return opened;
  }

  /** Publishes `nextState` first, so that no screen reads a closed database. */
  async function close(
    retention: Retention,
    nextState: AuthenticationState,
  ): Promise<void> {
    const closing = account;
    account = null;
    publish(nextState);
    await closing?.close(retention);
  }

  function leave(leaving: OpenAccount, retention: Retention): Promise<void> {
    return enqueueTransition(async () => {
      if (account === leaving) {
        try {
          await close(retention, {
            status: 'signedOut',
            wasAccountDeleted: retention === 'erase',
          });
        } finally {
          await removeCredentials(device.secureStorage);
        }
      }
    });
  }

  async function restore(): Promise<void> {
    const [preferences, credentials] = await Promise.all([
      loadPreferences(device.preferenceStorage),
      loadCredentials(device.secureStorage),
    ]);
    store.setState({preferences});
    if (!credentials) {
      publish({status: 'signedOut', wasAccountDeleted: false});
      return;
    }
    const restored = account ?? (await open(credentials));
    const state = restored.getState();
    await applyPreferences(
      await resolvePreferences(state.database, preferences),
    );
    publish(state);
  }

  async function enter(
    response: AuthResponse,
    isNewAccount: boolean,
  ): Promise<void> {
    const credentials = createCredentials(response);
    if (account && account.getState().user.id !== credentials.user.id) {
      // Its token was refused, so this may be the only copy of that journal.
      await close('keep', {status: 'starting'});
    }
    await saveCredentials(device.secureStorage, credentials);
    account?.resume(credentials);
    const entered = account ?? (await open(credentials, isNewAccount));
    await entered.applyUser(response.user);
    publish(entered.getState());
    entered.getState().sync.start();
  }

  async function authenticate(
    request: Promise<AuthResponse>,
    isNewAccount = false,
  ): Promise<User> {
    const response = await request;
    await enqueueTransition(() =>
      enter(response, isNewAccount).catch(publishFailure),
    );
    return response.user;
  }

  async function updateUser(
    send: (api: Api) => Promise<RemoteUser>,
  ): Promise<void> {
    const updating = getAccount();
    await updating.applyUser(await send(updating.getState().api));
  }

  return {
    getState: store.getState,
    subscribe: store.subscribe,
    start: () => enqueueTransition(() => restore().catch(publishFailure)),
    dispose: () => enqueueTransition(() => close('keep', {status: 'starting'})),
    async setPreferences(changes) {
      store.setState(({preferences}) => ({
        preferences: {...preferences, ...changes},
      }));
      // The unsent list goes first: `restore` repairs the stored copy from it.
      await account?.sendPreferences(changes);
      await savePreferences(
        device.preferenceStorage,
        store.getState().preferences,
      );
    },
    async signOut() {
      const leaving = getAccount();
      // After a 401 the server may have lost the account, and with it the backup.
      await leave(
        leaving,
        leaving.getState().needsSignIn ? 'keep' : 'keepIfUnsent',
      );
      // Not awaited, because signing out works offline. The token's only copy
      // is gone, and one that the server could not revoke expires by itself.
      Promise.allSettled([accountApi.revokeToken(leaving.getState().api)]);
    },
    signUp: (email, password) =>
      authenticate(
        accountApi.signUp(anonymousApi, {
          email,
          password,
          language: getLanguage(),
        }),
        true,
      ),
    signIn: (email, password) =>
      authenticate(
        accountApi.signInWithPassword(anonymousApi, {email, password}),
      ),
    requestCode: email =>
      accountApi.requestCode(anonymousApi, email, getLanguage()),
    signInWithCode: (email, code) =>
      authenticate(accountApi.signInWithCode(anonymousApi, {email, code})),
    confirmEmail: code => updateUser(api => accountApi.confirmEmail(api, code)),
    correctEmail: email =>
      updateUser(api => accountApi.correctEmail(api, email, getLanguage())),
    changePassword: password =>
      updateUser(api => accountApi.changePassword(api, password)),
    async deleteAccount() {
      const deleting = getAccount();
      try {
        await accountApi.deleteAccount(deleting.getState().api);
      } catch (error) {
        // A 410 answers the retry of a request whose response was lost.
        if (!(error instanceof ApiError && error.code === 'account_deleted')) {
          throw error;
        }
      }
      await leave(deleting, 'erase');
    },
  };
}
