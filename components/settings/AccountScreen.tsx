import Images from 'lucide-react-native/icons/images';
import KeyRound from 'lucide-react-native/icons/key-round';
import Mail from 'lucide-react-native/icons/mail';
import MailCheck from 'lucide-react-native/icons/mail-check';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {listRejectedWrites} from '../../services/sync/rejectedWrites';
import {spacing} from '../../stylesheets/tokens';
import {useAccount} from '../generic/AccountContext';
import {ListRow} from '../generic/ListRow';
import {Notice} from '../generic/Notice';
import {RowGroup} from '../generic/RowGroup';
import {Screen} from '../generic/Screen';
import {ScrollContent} from '../generic/ScrollContent';
import {SectionLabel} from '../generic/SectionLabel';
import {StackHeader} from '../generic/StackHeader';
import {TextButton} from '../generic/TextButton';
import {useDatabaseQuery} from '../generic/useDatabaseQuery';
import type {ScreenProps} from '../routes';
import {AccountBanner} from './AccountBanner';
import {RejectedWriteCard} from './RejectedWriteCard';
import {SyncNotice} from './SyncNotice';
import {useSyncStatus} from './useSyncStatus';

// The next ones appear as these are resolved.
const MAX_SHOWN_WRITE_COUNT = 20;

export function AccountScreen({
  navigation,
}: ScreenProps<'Account'>): ReactElement {
  const {t} = useTranslation();
  const {user, sync} = useAccount();
  const {state, errorCode, failedUploadCount} = useSyncStatus();
  const rejectedWrites = useDatabaseQuery({
    key: ['rejectedWrites'],
    entities: ['outbox'],
    read: listRejectedWrites,
  });
  const canRetry = errorCode !== null || state === 'waiting';
  return (
    <Screen hasGradient>
      <StackHeader title={t('account.title')} />
      <ScrollContent>
        <AccountBanner user={user} />
        <SectionLabel text={t('account.backup')} style={styles.section} />
        <SyncNotice
          action={
            canRetry && (
              <TextButton
                icon={RefreshCw}
                label={t('sync.syncNow')}
                onPress={sync.syncNow}
              />
            )
          }
        />
        {rejectedWrites?.slice(0, MAX_SHOWN_WRITE_COUNT).map(write => (
          <RejectedWriteCard key={write.entityId} write={write} />
        ))}
        {failedUploadCount > 0 && (
          <Notice
            icon={Images}
            isError
            title={t('sync.failedUploadsTitle', {count: failedUploadCount})}
            message={t('sync.failedUploadsMessage')}>
            <TextButton
              label={t('sync.openGallery')}
              onPress={() => navigation.popTo('Tabs', {screen: 'Gallery'})}
            />
          </Notice>
        )}
        <SectionLabel text={t('account.signingIn')} style={styles.section} />
        <RowGroup>
          {user.isEmailConfirmed ? (
            <ListRow
              icon={MailCheck}
              title={t('welcome.email')}
              subtitle={t('account.confirmed')}
            />
          ) : (
            <ListRow
              icon={Mail}
              title={t('welcome.email')}
              subtitle={t('account.unconfirmed')}
              onPress={() => navigation.navigate('ConfirmEmail')}
            />
          )}
          <ListRow
            icon={KeyRound}
            title={user.hasPassword ? t('password.change') : t('password.set')}
            subtitle={t('account.codeHint')}
            onPress={() => navigation.navigate('SetPassword')}
          />
        </RowGroup>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({section: {marginTop: spacing.sm}});
