import type {Preferences} from '../../models/preferences';
import type {User} from '../../models/user';
import type {Api} from '../api/client';
import type {Database} from '../database/database';
import type {Unsubscribe} from '../device/types';
import type {MediaService} from '../media/mediaService';
import type {SyncEngine} from '../sync/syncEngine';

/** These keep their identity for as long as one account stays signed in. */
export interface AccountServices {
  database: Database;
  api: Api;
  sync: SyncEngine;
  media: MediaService;
}

export interface SignedInState extends AccountServices {
  status: 'signedIn';
  user: User;
  /** The token was refused. The journal stays usable, and sync waits. */
  needsSignIn: boolean;
}

export type AuthenticationState =
  | {status: 'starting'}
  | {status: 'signedOut'; wasAccountDeleted: boolean}
  /** Storage could not be opened, as after a `MigrationError`. Nothing is lost. */
  | {status: 'failed'; error: unknown}
  | SignedInState;

export interface AccountController {
  getState(): AccountState;
  subscribe(listener: () => void): Unsubscribe;
  /** Restores the stored account without a network call. Call again to retry after 'failed'. */
  start(): Promise<void>;
  /** Stops all background work and closes the database. Nothing is erased. */
  dispose(): Promise<void>;
  /** Applies at once, offline too. */
  setPreferences(changes: Partial<Preferences>): Promise<void>;
  /** Keeps the local journal only with unsent changes or `needsSignIn`. Works offline. */
  signOut(): Promise<void>;

  // The rest need a connection, and reject with an `ApiError`.
  signUp(email: string, password: string): Promise<User>;
  signIn(email: string, password: string): Promise<User>;
  /** Sends a code for `signInWithCode` or `confirmEmail`. */
  requestCode(email: string): Promise<void>;
  signInWithCode(email: string, code: string): Promise<User>;
  confirmEmail(code: string): Promise<void>;
  /** Replaces an unconfirmed address, and sends a code to the new one. */
  correctEmail(email: string): Promise<void>;
  changePassword(password: string): Promise<void>;
  deleteAccount(): Promise<void>;
}

export type AccountState = AuthenticationState & {preferences: Preferences};
