import {useTranslation} from 'react-i18next';

import {countUnsavedWork} from '../../services/sync/status';
import {useAccount, useAccountController} from '../generic/AccountContext';
import {useConfirmation} from '../generic/ConfirmationProvider';
import {useSaveAction} from '../generic/useSaveAction';
import {dismissPasswordOffer} from '../onboarding/passwordOffer';

/** Returns a function that asks first, with the count of the unsent changes. */
export function useSignOut(): () => Promise<void> {
  const {t} = useTranslation();
  const {database, user, needsSignIn} = useAccount();
  const controller = useAccountController();
  const requestConfirmation = useConfirmation();
  const {runSave} = useSaveAction();

  async function signOut(): Promise<void> {
    const count = await countUnsavedWork(database);
    const isConfirmed = await requestConfirmation(
      count > 0
        ? {
            title: t('signOut.unsentTitle', {count}),
            message: t('signOut.unsentMessage', {count, email: user.email}),
            confirmLabel: t('signOut.confirmUnsent'),
            isDestructive: true,
          }
        : {
            title: t('signOut.title'),
            message: needsSignIn
              ? t('signOut.keptMessage', {email: user.email})
              : t('signOut.message', {email: user.email}),
            confirmLabel: t('settings.signOut'),
          },
    );
    if (isConfirmed) {
      dismissPasswordOffer();
      await controller.signOut();
    }
  }
  return () => runSave(signOut);
}
