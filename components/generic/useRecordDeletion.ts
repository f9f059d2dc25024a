import {useTranslation} from 'react-i18next';

import {InUseError} from '../../services/database/errors';
import {useConfirmation} from './ConfirmationProvider';

interface RecordDeletion {
  title: string;
  message: string;
  /** The number of sessions that use the record. */
  sessionCount: number;
  deleteRecord: () => Promise<void>;
  onInUse: (sessionCount: number) => Promise<void>;
}

/** Returns a function that deletes a board or spot after a confirmation, unless it is in use. */
export function useRecordDeletion(): (
  deletion: RecordDeletion,
) => Promise<void> {
  const {t} = useTranslation();
  const requestConfirmation = useConfirmation();

  return async ({title, message, sessionCount, deleteRecord, onInUse}) => {
    if (sessionCount > 0) {
      return onInUse(sessionCount);
    }
    const isConfirmed = await requestConfirmation({
      title,
      message,
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    try {
      await deleteRecord();
    } catch (error) {
      if (!(error instanceof InUseError)) {
        throw error;
      }
      // Another device's session arrived while the confirmation was open.
      await onInUse(error.sessionCount);
    }
  };
}
