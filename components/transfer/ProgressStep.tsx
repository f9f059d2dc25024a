import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {spacing} from '../../stylesheets/tokens';
import {AppText} from '../generic/AppText';
import {EmptyState} from '../generic/EmptyState';
import {ProgressBar} from '../generic/ProgressBar';
import type {ImportProgress} from './useImportFlow';

export function ProgressStep({task, fraction}: ImportProgress): ReactElement {
  const {t} = useTranslation();
  const title =
    task === 'writing'
      ? t('importPreview.writing')
      : t('importPreview.reading');
  return (
    <EmptyState title={title} message={t('importPreview.writingMessage')}>
      <View style={styles.progress}>
        <ProgressBar label={title} fraction={fraction} />
        <AppText variant="secondaryMedium" color="textMuted" isCentered>
          {t('transfer.percent', {fraction})}
        </AppText>
      </View>
    </EmptyState>
  );
}

const styles = StyleSheet.create({progress: {width: 240, gap: spacing.sm}});
