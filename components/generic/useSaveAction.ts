import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {showToast} from './ToastHost';

export interface SaveAction {
  isSaving: boolean;
  /** Ignores a call while another is running, and reports a rejection in a toast. */
  runSave: (save: () => Promise<unknown>) => Promise<void>;
}

export function useSaveAction(): SaveAction {
  const {t} = useTranslation();
  const [isSaving, setIsSaving] = useState(false);
  // State alone would let a second tap through before the next render.
  const isRunning = useRef(false);

  async function runSave(save: () => Promise<unknown>): Promise<void> {
    if (isRunning.current) {
      return;
    }
    isRunning.current = true;
    setIsSaving(true);
    try {
      await save();
    } catch (error) {
      console.warn('save action rejected', error);
      showToast(t('common.saveFailed'), 'error');
    } finally {
      isRunning.current = false;
      setIsSaving(false);
    }
  }
  return {isSaving, runSave};
}
