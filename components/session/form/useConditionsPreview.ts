import {useQuery} from '@tanstack/react-query';
import {useState} from 'react';

import {isWithinCaptureWindow} from '../../../models/capture';
import type {CapturedConditions} from '../../../models/conditions';
import {
  getConditionsSnapshot,
  type ConditionsSnapshot,
} from '../../../models/conditionsSnapshot';
import type {SessionDraft} from '../../../models/sessionDraft';
import type {Spot} from '../../../models/spot';
import {fetchConditions} from '../../../services/conditions/fetchConditions';
import {requestCapture} from '../../../services/database/sessions';
import {useAccount} from '../../generic/AccountContext';
import {useIsOnline} from '../../generic/useIsOnline';
import {useSaveAction} from '../../generic/useSaveAction';
import type {LookupStatus} from '../conditions/ConditionNotes';
import {useStoredLookupStatus} from '../conditions/useStoredLookupStatus';
import {useSession} from '../useSession';

export interface ConditionsPreview {
  conditions: ConditionsSnapshot;
  lookupStatus: LookupStatus | null;
  /** The fetched values to store with the session. */
  capturedConditions: CapturedConditions | null;
  refreshConditions: () => void;
}

/** Shows the stored capture while the spot and start are as stored, and otherwise fetches one. */
export function useConditionsPreview(
  {sessionId, values}: SessionDraft,
  spot: Spot | null,
): ConditionsPreview {
  const {api, database} = useAccount();
  const isOnline = useIsOnline();
  const {runWrite} = useSaveAction();
  const {startAt} = values;
  const session = useSession(sessionId)?.session;
  const storedSession =
    session?.spotId === values.spotId && session.startAt === startAt
      ? session
      : null;
  const storedLookupStatus = useStoredLookupStatus(storedSession);

  const [isRequested, setIsRequested] = useState(false);
  const isEligible =
    isRequested || isWithinCaptureWindow(new Date(startAt), new Date());
  const preview = useQuery({
    queryKey: ['conditionsPreview', spot?.id, startAt],
    queryFn: () => spot && fetchConditions(api, spot, startAt),
    enabled: spot !== null && storedSession === null && isEligible && isOnline,
  });
  const capturedConditions = preview.data ?? null;

  function getPreviewStatus(): LookupStatus | null {
    if (spot === null) {
      return 'needsSpot';
    }
    if (preview.isFetching) {
      return 'fetching';
    }
    if (capturedConditions !== null) {
      return null;
    }
    if (!isEligible) {
      return 'old';
    }
    return isOnline ? 'retrying' : 'offline';
  }

  function refreshConditions(): void {
    if (storedSession) {
      runWrite(() => requestCapture(database, sessionId));
    } else {
      setIsRequested(true);
      preview.refetch();
    }
  }

  const conditions = getConditionsSnapshot(
    {
      ...values,
      spotId: values.spotId ?? '',
      captureRequestedAt: storedSession?.captureRequestedAt ?? null,
      capturedConditions:
        storedSession?.capturedConditions ?? capturedConditions,
    },
    new Date(),
  );
  return {
    conditions,
    lookupStatus: storedSession ? storedLookupStatus : getPreviewStatus(),
    capturedConditions,
    refreshConditions,
  };
}
