import type {Api} from '../api/client';
import type {Database} from '../database/database';
import type {DeviceCapabilities} from '../device/types';

export const TRANSFER_IDLE_TIMEOUT_MS = 60_000;

/** What the media services of one account work with. */
export interface MediaContext {
  database: Database;
  api: Api;
  device: Pick<DeviceCapabilities, 'files' | 'images'>;
  /** The account's media directory, relative to the documents directory. */
  directory: string;
}
