import {useSyncExternalStore} from 'react';

import type {SyncStatus} from '../../../services/sync/status';
import {useAccount} from '../../generic/AccountContext';
import type {LookupStatus} from './ConditionNotes';

function getWaitingStatus({state, errorCode}: SyncStatus): LookupStatus {
  if (state === 'offline') {
    return 'offline';
  }
  if (state === 'needsSignIn') {
    return 'needsSignIn';
  }
  return errorCode === null ? 'fetching' : 'retrying';
}

/** Returns what a queued lookup is waiting for. */
export function useWaitingStatus(): LookupStatus {
  const {sync} = useAccount();
  return useSyncExternalStore(sync.subscribe, () =>
    getWaitingStatus(sync.getStatus()),
  );
}
