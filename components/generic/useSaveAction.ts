import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {showToast} from './ToastHost';

export interface SaveAction {
  isSaving: boolean;
  /** Runs `write` and reports a rejection in a toast. */
  runWrite: (write: () => Promise<unknown>) => Promise<void>;
  /** `runWrite` for a submit button: a call is ignored while another is running. */
  runSave: (save: () => Promise<unknown>) => Promise<void>;
}

export function useSaveAction(): SaveAction {
  const {t} = useTranslation();
  const [isSaving, setIsSaving] = useState(false);
  // State alone would let a second tap through before the next render.
  const isRunning = useRef(false);

  async function runWrite(write: () => Promise<unknown>): Promise<void> {
    try {
      await write();
    } catch (error) {
      console.warn('write rejected', error);
      showToast(t('common.saveFailed'), 'error');
    }
  }

  async function runSave(save: () => Promise<unknown>): Promise<void> {
    if (isRunning.current) {
      return;
    }
    isRunning.current = true;
    setIsSaving(true);
    await runWrite(save);
    isRunning.current = false;
    setIsSaving(false);
  }
  return {isSaving, runWrite, runSave};
}
