import {useTranslation} from 'react-i18next';

import {undoImport, type ImportBatch} from '../../services/database/imports';
import {useAccount} from '../generic/AccountContext';
import {useConfirmation} from '../generic/ConfirmationProvider';
import {showToast} from '../generic/ToastHost';
import {useSaveAction} from '../generic/useSaveAction';

interface UndoControls {
  isUndoing: boolean;
  /** Asks first. */
  requestUndo(batch: ImportBatch): Promise<void>;
}

export function useUndoImport(onUndone?: () => void): UndoControls {
  const {t} = useTranslation();
  const {database} = useAccount();
  const requestConfirmation = useConfirmation();
  const {isSaving, runSave} = useSaveAction();

  async function requestUndo(batch: ImportBatch): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('transfer.undoTitle'),
      message: t('transfer.undoMessage', {
        count: batch.sessionCount,
        fileName: batch.fileName,
      }),
      confirmLabel: t('transfer.undoImport'),
      cancelLabel: t('transfer.undoCancel'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await runSave(async () => {
        await undoImport(database, batch.id);
        showToast(t('transfer.undone'));
        onUndone?.();
      });
    }
  }
  return {isUndoing: isSaving, requestUndo};
}
