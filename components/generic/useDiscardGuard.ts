import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useRef} from 'react';
import {useTranslation} from 'react-i18next';

import {useConfirmation} from './ConfirmationProvider';

/**
 * Asks before a screen with unsaved changes is closed by any means.
 * Returns a function to call after saving, which lets the next navigation through.
 */
export function useDiscardGuard(
  hasChanges: boolean,
  onDiscard?: () => void,
): () => void {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const isExitAllowed = useRef(false);

  usePreventRemove(hasChanges, async ({data}) => {
    if (!isExitAllowed.current) {
      const isConfirmed = await requestConfirmation({
        title: t('common.discardTitle'),
        message: t('common.discardMessage'),
        confirmLabel: t('common.discard'),
        cancelLabel: t('common.keepEditing'),
        isDestructive: true,
      });
      if (!isConfirmed) {
        return;
      }
      onDiscard?.();
    }
    navigation.dispatch(data.action);
  });

  return function allowExit() {
    isExitAllowed.current = true;
  };
}
