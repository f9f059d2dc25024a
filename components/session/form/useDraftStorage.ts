import {useEffect, useEffectEvent, useRef} from 'react';

import {
  getSessionDraftKey,
  type DraftTarget,
  type SessionDraft,
} from '../../../models/sessionDraft';
import {deleteDraft, saveDraft} from '../../../services/database/drafts';
import {useAccount} from '../../generic/AccountContext';
import {useSaveAction} from '../../generic/useSaveAction';

/**
 * Stores `draft` on each change, so that the form survives the app being killed. Returns a
 * function that stops doing so and deletes the draft, with the files that only it held.
 */
export function useDraftStorage(
  target: DraftTarget,
  draft: SessionDraft,
  hasChanges: boolean,
): () => Promise<void> {
  const {runWrite} = useSaveAction();
  const {database, media} = useAccount();
  const key = getSessionDraftKey(target);
  const isClosed = useRef(false);

  const storeDraft = useEffectEvent(() =>
    runWrite(() =>
      hasChanges ? saveDraft(database, key, draft) : deleteDraft(database, key),
    ),
  );

  useEffect(() => {
    if (!isClosed.current) {
      storeDraft();
    }
  }, [draft.values, hasChanges]);

  return async function closeDraft() {
    isClosed.current = true;
    await deleteDraft(database, key);
    await media.removeUnattachedFiles();
  };
}
