import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import type {CapturedConditions} from '../../../models/conditions';
import type {SessionValues} from '../../../models/session';
import type {DraftTarget, SessionDraft} from '../../../models/sessionDraft';
import {submitSessionDraft} from '../../../services/database/sessionDrafts';
import {useAccount} from '../../generic/AccountContext';
import {useDeviceServices} from '../../generic/DeviceServicesContext';
import {showToast} from '../../generic/ToastHost';
import {useDiscardGuard} from '../../generic/useDiscardGuard';
import {useSaveAction} from '../../generic/useSaveAction';
import type {ScreenProps} from '../../routes';
import {useDraftStorage} from './useDraftStorage';

export interface DraftLifecycle {
  /** Stores the session and opens Session Detail. */
  submitDraft: (
    values: SessionValues,
    capturedConditions: CapturedConditions | null,
  ) => Promise<void>;
  closeDraft: () => Promise<void>;
}

/** Keeps `draft` stored until it is submitted, or discarded after a confirmation. */
export function useDraftLifecycle(
  target: DraftTarget,
  draft: SessionDraft,
  hasChanges: boolean,
): DraftLifecycle {
  const {t} = useTranslation();
  const navigation = useNavigation<ScreenProps<'LogSession'>['navigation']>();
  const {database} = useAccount();
  const {haptics} = useDeviceServices();
  const {runSave} = useSaveAction();
  const closeDraft = useDraftStorage(target, draft, hasChanges);
  const allowExit = useDiscardGuard(hasChanges, () => runSave(closeDraft));

  async function submitDraft(
    values: SessionValues,
    capturedConditions: CapturedConditions | null,
  ): Promise<void> {
    const sessionId = await submitSessionDraft(database, {
      target,
      draft,
      values,
      capturedConditions,
    });
    await closeDraft();
    haptics.playSuccess();
    allowExit();
    if (draft.openedSession === null) {
      navigation.replace('SessionDetail', {sessionId});
      return;
    }
    if (sessionId !== draft.sessionId) {
      showToast(t('session.deletedElsewhere'));
    }
    navigation.popTo('SessionDetail', {sessionId});
  }

  return {submitDraft, closeDraft};
}
