import {isCaptureOutstanding} from '../../../models/capture';
import {getConditionsSnapshot} from '../../../models/conditionsSnapshot';
import type {SurfSession} from '../../../models/session';
import type {LookupStatus} from './ConditionNotes';
import {useWaitingStatus} from './useWaitingStatus';

/** Returns what the capture queue is doing for a stored session; null once it has values. */
export function useStoredLookupStatus(
  session: SurfSession | null,
): LookupStatus | null {
  const waitingStatus = useWaitingStatus();
  if (session === null) {
    return null;
  }
  const {status, captureStatus} = getConditionsSnapshot(session, new Date());
  if (captureStatus === 'failed' && session.capturedConditions === null) {
    return 'failed';
  }
  if (isCaptureOutstanding(session)) {
    return waitingStatus;
  }
  return status === 'manual' ? 'old' : null;
}
