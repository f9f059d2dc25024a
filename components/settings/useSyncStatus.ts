import {useSyncExternalStore} from 'react';

import type {SyncStatus} from '../../services/sync/status';
import {useAccount} from '../generic/AccountContext';

export function useSyncStatus(): SyncStatus {
  const {sync} = useAccount();
  return useSyncExternalStore(sync.subscribe, sync.getStatus);
}
