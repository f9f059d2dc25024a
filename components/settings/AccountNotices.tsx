import {useNavigation} from '@react-navigation/native';
import KeyRound from 'lucide-react-native/icons/key-round';
import Mail from 'lucide-react-native/icons/mail';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useAccount} from '../generic/AccountContext';
import {Notice} from '../generic/Notice';
import {TextButton} from '../generic/TextButton';
import {
  dismissPasswordOffer,
  usePasswordOffer,
} from '../onboarding/passwordOffer';
import {SyncNotice} from './SyncNotice';
import {useSyncStatus} from './useSyncStatus';

/** The most urgent thing that the account needs, if any. */
export function AccountNotices(): ReactElement | null {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {user, needsSignIn} = useAccount();
  const {rejectedCount, firstDownload} = useSyncStatus();
  const isPasswordOffered = usePasswordOffer(({userId}) => userId === user.id);

  if (needsSignIn || rejectedCount > 0 || firstDownload) {
    return (
      <SyncNotice
        action={
          <TextButton
            label={t('sync.review')}
            onPress={() => navigation.navigate('Account')}
          />
        }
      />
    );
  }
  if (!user.isEmailConfirmed) {
    return (
      <Notice
        icon={Mail}
        title={t('account.unconfirmedTitle')}
        message={t('account.unconfirmedMessage', {email: user.email})}>
        <TextButton
          label={t('account.enterCode')}
          onPress={() => navigation.navigate('ConfirmEmail')}
        />
        <TextButton
          label={t('account.fixAddress')}
          color="textMuted"
          onPress={() =>
            navigation.navigate('ConfirmEmail', {isCorrecting: true})
          }
        />
      </Notice>
    );
  }
  if (isPasswordOffered) {
    return (
      <Notice
        icon={KeyRound}
        title={
          user.hasPassword
            ? t('account.forgotPasswordTitle')
            : t('account.noPasswordTitle')
        }
        message={t('account.passwordOfferMessage')}>
        <TextButton
          label={t('password.set')}
          onPress={() => navigation.navigate('SetPassword')}
        />
        <TextButton
          label={t('account.notNow')}
          color="textMuted"
          onPress={dismissPasswordOffer}
        />
      </Notice>
    );
  }
  return null;
}
