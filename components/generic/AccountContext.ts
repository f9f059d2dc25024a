import {createContext, useContext, useSyncExternalStore} from 'react';

import type {Preferences} from '../../models/preferences';
import type {
  AccountController,
  AccountState,
  SignedInState,
} from '../../services/account';

export const AccountControllerContext = createContext<AccountController | null>(
  null,
);
export const SignedInContext = createContext<SignedInState | null>(null);

export function useAccountController(): AccountController {
  const controller = useContext(AccountControllerContext);
  if (controller === null) {
    throw new Error(
      'useAccountController requires an AccountControllerContext provider',
    );
  }
  return controller;
}

export function useAccountState(): AccountState {
  const {subscribe, getState} = useAccountController();
  return useSyncExternalStore(subscribe, getState);
}

export function usePreferences(): Preferences {
  const {subscribe, getState} = useAccountController();
  return useSyncExternalStore(subscribe, () => getState().preferences);
}

/** The signed-in account and its services, for every screen after Welcome. */
export function useAccount(): SignedInState {
  const account = useContext(SignedInContext);
  if (account === null) {
    throw new Error('useAccount requires a signed-in account');
  }
  return account;
}
