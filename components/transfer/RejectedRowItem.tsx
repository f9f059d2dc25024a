import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {RejectedRow} from '../../models/transfer/plan';
import {spacing} from '../../stylesheets/tokens';
import {AppText} from '../generic/AppText';
import {joinDetails} from '../generic/formatter';

const MAX_QUOTED_LENGTH = 60;

export function RejectedRowItem({
  row,
  field,
  reason,
}: RejectedRow): ReactElement {
  const {t} = useTranslation();
  return (
    <View accessible style={styles.row}>
      <AppText variant="secondaryBold" color="danger">
        {t('importPreview.line', {line: row.line})}
      </AppText>
      <AppText>
        {t(`importRejections.${reason}`, {
          field: t(`importTargets.${field}`),
          text: row.texts[field].slice(0, MAX_QUOTED_LENGTH),
        })}
      </AppText>
      <AppText variant="secondary" color="textMuted" numberOfLines={1}>
        {joinDetails(row.cells)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({row: {gap: 2, paddingVertical: spacing.md}});
