import {useNavigation} from '@react-navigation/native';
import ChartColumn from 'lucide-react-native/icons/chart-no-axes-column';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import {useEffect, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';

import {hasSessions} from '../../services/database/sessionList';
import {overlayColors} from '../../stylesheets/themes';
import {contentColumn, spacing} from '../../stylesheets/tokens';
import {useAccount} from '../generic/AccountContext';
import {Button} from '../generic/Button';
import {EmptyState} from '../generic/EmptyState';
import {IconButton} from '../generic/IconButton';
import {Screen} from '../generic/Screen';
import {TabHeader} from '../generic/TabHeader';
import {useDatabaseQuery} from '../generic/useDatabaseQuery';
import {AccountNotices} from '../settings/AccountNotices';
import {useSyncStatus} from '../settings/useSyncStatus';
import {DraftNotice} from './DraftNotice';
import {JournalSummary} from './JournalSummary';
import {OnThisDay} from './OnThisDay';
import {SessionList} from './SessionList';

const ALL_SESSIONS = {};

function JournalHeader({isEmpty}: {isEmpty: boolean}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <TabHeader title={t('tabs.journal')}>
        {!isEmpty && (
          <>
            <IconButton
              icon={Search}
              label={t('journal.search')}
              onPress={() => navigation.navigate('Search')}
            />
            <IconButton
              icon={ChartColumn}
              label={t('journal.insights')}
              onPress={() => navigation.navigate('Insights')}
            />
          </>
        )}
      </TabHeader>
      <View style={styles.headerContent}>
        {!isEmpty && <JournalSummary />}
        <AccountNotices />
        <DraftNotice />
        {!isEmpty && <OnThisDay />}
      </View>
    </>
  );
}

function EmptyJournal(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  // Until the first download ends, the account may have sessions that this phone lacks.
  const isDownloading = useSyncStatus().firstDownload !== null;
  return (
    <EmptyState
      title={isDownloading ? t('common.tagline') : t('journal.emptyTitle')}
      message={t('journal.emptyMessage')}>
      <Button
        icon={Plus}
        label={t('common.logSession')}
        onPress={() => navigation.navigate('LogSession')}
      />
    </EmptyState>
  );
}

export function JournalScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isFilled = useDatabaseQuery({
    key: ['hasSessions'],
    entities: ['session'],
    read: hasSessions,
  });

  // Network work starts behind the first page's read, so it never delays it.
  const {sync} = useAccount();
  useEffect(() => {
    if (isFilled === false) {
      sync.start();
    }
  }, [isFilled, sync]);

  return (
    <Screen hasGradient>
      {isFilled === false && (
        <ScrollView contentContainerStyle={styles.emptyContent}>
          <JournalHeader isEmpty />
          <EmptyJournal />
        </ScrollView>
      )}
      {isFilled === true && (
        <>
          <SessionList
            filter={ALL_SESSIONS}
            header={<JournalHeader isEmpty={false} />}
            onLoad={sync.start}
          />
          <Button
            icon={Plus}
            label={t('journal.log')}
            onPress={() => navigation.navigate('LogSession')}
            style={styles.logButton}
          />
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  emptyContent: {flexGrow: 1},
  headerContent: {...contentColumn, gap: spacing.md, paddingBottom: spacing.sm},
  logButton: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.lg,
    boxShadow: `0 6px 16px ${overlayColors.shadow}`,
  },
});
