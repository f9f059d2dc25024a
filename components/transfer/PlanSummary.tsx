import CircleSlash from 'lucide-react-native/icons/circle-slash';
import CopyCheck from 'lucide-react-native/icons/copy-check';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import {useMemo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {getLocalDateTime} from '../../models/localTime';
import type {ImportPlan} from '../../models/transfer/plan';
import {spacing} from '../../stylesheets/tokens';
import {AppText} from '../generic/AppText';
import {joinDetails} from '../generic/formatter';
import {SurfboardIcon} from '../generic/icons';
import {ListRow} from '../generic/ListRow';
import {RowGroup} from '../generic/RowGroup';
import {useFormatter} from '../generic/useFormatter';

const SHOWN_NAME_COUNT = 8;

function listNames(records: ReadonlyMap<string, {name: string}>): string {
  return joinDetails([
    ...[...records.values()]
      .slice(0, SHOWN_NAME_COUNT)
      .map(record => record.name),
    records.size > SHOWN_NAME_COUNT && '…',
  ]);
}

export function PlanSummary({plan}: {plan: ImportPlan}): ReactElement {
  const {t} = useTranslation();
  const {formatDate, formatNumber} = useFormatter();
  const {sessions, duplicateCount, rejectedRows, newBoards, newSpots} = plan;
  const dates = useMemo(
    () => sessions.map(({values}) => getLocalDateTime(values).date).sort(),
    [sessions],
  );
  const rows = [
    {
      icon: CopyCheck,
      title: t('importPreview.duplicates'),
      count: duplicateCount,
    },
    {
      icon: CircleSlash,
      title: t('importPreview.rejected'),
      count: rejectedRows.length,
    },
    {
      icon: SurfboardIcon,
      title: t('importPreview.newBoards'),
      subtitle: listNames(newBoards),
      count: newBoards.size,
    },
    {
      icon: MapPinPlus,
      title: t('importPreview.newSpots'),
      subtitle: listNames(newSpots),
      count: newSpots.size,
    },
  ];
  return (
    <RowGroup>
      <View accessible style={styles.total}>
        <View style={styles.figure}>
          <AppText variant="title">{formatNumber(sessions.length)}</AppText>
          <AppText variant="bodyMedium">
            {t('importPreview.newSessions', {count: sessions.length})}
          </AppText>
        </View>
        {dates.length > 0 && (
          <AppText variant="secondary" color="textMuted">
            {t('importPreview.period', {
              from: formatDate(dates[0], 'dayMonthYear'),
              to: formatDate(dates[dates.length - 1], 'dayMonthYear'),
            })}
          </AppText>
        )}
      </View>
      {rows
        .filter(row => row.count > 0)
        .map(({count, ...row}) => (
          <ListRow
            key={row.title}
            {...row}
            trailing={
              <AppText variant="bodyBold">{formatNumber(count)}</AppText>
            }
          />
        ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  total: {paddingVertical: spacing.lg},
  figure: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
});
