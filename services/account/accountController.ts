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
  // Shown already, but not yet in the unsent list that `resolvePreferences` reads.
  const pendingChanges = new Set<Partial<Preferences>>();
  let account: OpenAccount | null = null;

  function publishState(state: AuthenticationState): void {
    store.setState(({preferences}) => ({...state, preferences}), true);
  }

  function publishFailure(error: unknown): void {
    publishState({status: 'failed', error});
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

  async function applyPreferences(resolved: Preferences): Promise<void> {
    const preferences: Preferences = Object.assign(
      {...resolved},
      ...pendingChanges,
    );
    if (!isEqual(preferences, store.getState().preferences)) {
      store.setState({preferences});
      await savePreferences(device.preferenceStorage, preferences);
    }
  }

  async function loadAccount(
    credentials: Credentials,
    isNewAccount = false,
  ): Promise<OpenAccount> {
    const loadedAccount: OpenAccount = await openAccount(
      device,
      credentials,
      isNewAccount,
      {
        onStateChange: () => publishState(loadedAccount.getState()),
        onPreferences: applyPreferences,
        onAccountDeleted: () =>
          signOutAccount(loadedAccount, 'erase').catch(publishFailure),
      },
    );
    account = loadedAccount;
    return loadedAccount;
  }

  /** Publishes `nextState` first, so that no screen reads a closed database. */
  async function closeAccount(
    retention: Retention,
    nextState: AuthenticationState,
  ): Promise<void> {
    const closingAccount = account;
    account = null;
    publishState(nextState);
    await closingAccount?.close(retention);
  }

  function signOutAccount(
    targetAccount: OpenAccount,
    retention: Retention,
  ): Promise<void> {
    return enqueueTransition(async () => {
      if (account === targetAccount) {
        try {
          await closeAccount(retention, {
            status: 'signedOut',
            wasAccountDeleted: retention === 'erase',
          });
        } finally {
          await removeCredentials(device.secureStorage);
        }
      }
    });
  }

  async function restoreAccount(): Promise<void> {
    const [preferences, credentials] = await Promise.all([
      loadPreferences(device.preferenceStorage),
      loadCredentials(device.secureStorage),
    ]);
    store.setState({preferences});
    if (!credentials) {
      publishState({status: 'signedOut', wasAccountDeleted: false});
      return;
    }
    const restoredAccount = account ?? (await loadAccount(credentials));
    const state = restoredAccount.getState();
    await applyPreferences(
      await resolvePreferences(state.database, preferences),
    );
    publishState(state);
  }

  async function signInAccount(
    response: AuthResponse,
    isNewAccount: boolean,
  ): Promise<void> {
    const credentials = createCredentials(response);
    if (account && account.getState().user.id !== credentials.user.id) {
      // Its token was refused, so this may be the only copy of that journal.
      await closeAccount('keep', {status: 'starting'});
    }
    await saveCredentials(device.secureStorage, credentials);
    account?.resume(credentials);
    const signedInAccount =
      account ?? (await loadAccount(credentials, isNewAccount));
    await signedInAccount.applyUser(response.user);
    publishState(signedInAccount.getState());
    signedInAccount.getState().sync.start();
  }

  async function completeSignIn(
    request: Promise<AuthResponse>,
    isNewAccount = false,
  ): Promise<User> {
    const response = await request;
    await enqueueTransition(() =>
      signInAccount(response, isNewAccount).catch(publishFailure),
    );
    return response.user;
  }

  async function updateUser(
    send: (api: Api) => Promise<RemoteUser>,
  ): Promise<void> {
    const targetAccount = getAccount();
    await targetAccount.applyUser(await send(targetAccount.getState().api));
  }

  return {
    getState: store.getState,
    subscribe: store.subscribe,
    start: () =>
      enqueueTransition(() => restoreAccount().catch(publishFailure)),
    dispose: () =>
      enqueueTransition(() => closeAccount('keep', {status: 'starting'})),
    async setPreferences(changes) {
      store.setState(({preferences}) => ({
        preferences: {...preferences, ...changes},
      }));
      pendingChanges.add(changes);
      // The unsent list goes first: `restoreAccount` repairs the stored copy from it.
      try {
        await account?.sendPreferences(changes);
      } finally {
        pendingChanges.delete(changes);
      }
      await savePreferences(
        device.preferenceStorage,
        store.getState().preferences,
      );
    },
    async signOut() {
      const targetAccount = getAccount();
      // After a 401 the server may have lost the account, and with it the backup.
      await signOutAccount(
        targetAccount,
        targetAccount.getState().needsSignIn ? 'keep' : 'keepIfUnsent',
      );
      // Not awaited, because signing out works offline. The token's only copy
      // is gone, and one that the server could not revoke expires by itself.
      Promise.allSettled([
        accountApi.revokeToken(targetAccount.getState().api),
      ]);
    },
    signUp: (email, password) =>
      completeSignIn(
        accountApi.signUp(anonymousApi, {
          email,
          password,
          language: getLanguage(),
        }),
        true,
      ),
    signIn: (email, password) =>
      completeSignIn(
        accountApi.signInWithPassword(anonymousApi, {email, password}),
      ),
    requestCode: email =>
      accountApi.requestCode(anonymousApi, email, getLanguage()),
    signInWithCode: (email, code) =>
      completeSignIn(accountApi.signInWithCode(anonymousApi, {email, code})),
    confirmEmail: code => updateUser(api => accountApi.confirmEmail(api, code)),
    correctEmail: email =>
      updateUser(api => accountApi.correctEmail(api, email, getLanguage())),
    changePassword: password =>
      updateUser(api => accountApi.changePassword(api, password)),
    async deleteAccount() {
      const targetAccount = getAccount();
      try {
        await accountApi.deleteAccount(targetAccount.getState().api);
      } catch (error) {
        // A 410 answers the retry of a request whose response was lost.
        if (!(error instanceof ApiError && error.code === 'account_deleted')) {
          throw error;
        }
      }
      await signOutAccount(targetAccount, 'erase');
    },
  };
}
