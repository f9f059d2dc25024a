import CircleAlert from 'lucide-react-native/icons/circle-alert';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FolderArchive from 'lucide-react-native/icons/folder-archive';
import Share from 'lucide-react-native/icons/share';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {hasSessions} from '../../services/database/sessionList';
import {useTheme} from '../../stylesheets/ThemeContext';
import {sizes, spacing} from '../../stylesheets/tokens';
import type {IconComponent} from '../generic/icons';
import {ListRow} from '../generic/ListRow';
import {Notice} from '../generic/Notice';
import {ProgressBar} from '../generic/ProgressBar';
import {RowGroup} from '../generic/RowGroup';
import {TextButton} from '../generic/TextButton';
import {useDatabaseQuery} from '../generic/useDatabaseQuery';
import {useIsOnline} from '../generic/useIsOnline';
import {Section} from './Section';
import {useExport, type ExportFormat} from './useExport';

interface ExportRowProps {
  icon: IconComponent;
  title: string;
  subtitle: string;
  isAvailable: boolean;
  /** Null unless this export is running. */
  fraction: number | null;
  onStart: () => void;
  onCancel: () => void;
}

function ExportRow({
  isAvailable,
  fraction,
  onStart,
  onCancel,
  ...rowProps
}: ExportRowProps): ReactElement {
  const {t} = useTranslation();
  const theme = useTheme();
  if (fraction !== null) {
    return (
      <View style={styles.running}>
        <ListRow
          {...rowProps}
          subtitle={t('transfer.preparing')}
          trailing={
            <TextButton label={t('common.cancel')} onPress={onCancel} />
          }
        />
        <ProgressBar label={t('transfer.preparing')} fraction={fraction} />
      </View>
    );
  }
  return (
    <View style={styles.row}>
      <ListRow
        {...rowProps}
        color={isAvailable ? 'text' : 'textMuted'}
        trailing={
          isAvailable && <Share size={sizes.icon} color={theme.accent} />
        }
        hasChevron={false}
        onPress={isAvailable ? onStart : undefined}
      />
    </View>
  );
}

export function ExportSection(): ReactElement {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const {state, startExport, cancelExport} = useExport();
  const isJournalEmpty = useDatabaseQuery({
    key: ['isJournalEmpty'],
    entities: ['session'],
    read: async database => !(await hasSessions(database)),
  });
  const getControls = (format: ExportFormat) => ({
    fraction:
      state.status === 'running' && state.format === format
        ? state.fraction
        : null,
    onStart: () => startExport(format),
    onCancel: cancelExport,
  });
  return (
    <Section title={t('transfer.exportSection')}>
      {state.status === 'failed' && (
        <Notice
          icon={CircleAlert}
          isError
          title={t('transfer.exportFailedTitle')}
          message={state.message}>
          <TextButton
            label={t('common.retry')}
            onPress={() => startExport(state.format)}
          />
        </Notice>
      )}
      <RowGroup>
        <ExportRow
          icon={FileSpreadsheet}
          title={t('transfer.csvTitle')}
          subtitle={
            isJournalEmpty ? t('transfer.csvEmpty') : t('transfer.csvMessage')
          }
          isAvailable={!isJournalEmpty}
          {...getControls('csv')}
        />
        <ExportRow
          icon={FolderArchive}
          title={t('transfer.zipTitle')}
          subtitle={
            isOnline ? t('transfer.zipMessage') : t('transfer.zipOffline')
          }
          isAvailable={isOnline}
          {...getControls('zip')}
        />
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: {paddingVertical: spacing.xs},
  running: {paddingTop: spacing.xs, paddingBottom: spacing.lg},
});
