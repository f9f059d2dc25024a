import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {SessionTotals} from '../../services/database/sessionList';
import {spacing} from '../../stylesheets/tokens';
import {Figure} from '../generic/Figure';
import {useFormatter} from '../generic/useFormatter';
import {useIsNarrow} from '../generic/useIsNarrow';

interface TotalsRowProps {
  totals: SessionTotals;
  /** Replaces "sessions" below the count. */
  countCaption?: string;
  hasSpotCount?: boolean;
  hasAverageStars?: boolean;
}

export function TotalsRow({
  totals,
  countCaption,
  hasSpotCount = true,
  hasAverageStars = true,
}: TotalsRowProps): ReactElement {
  const {t} = useTranslation();
  const {formatNumber, formatHours} = useFormatter();
  const {sessionCount, totalDurationMin, spotCount, averageStars} = totals;
  const isNarrow = useIsNarrow();
  const hours = formatHours(totalDurationMin);
  return (
    <View testID="totals" style={[styles.row, isNarrow && styles.narrow]}>
      <Figure
        value={formatNumber(sessionCount)}
        caption={countCaption ?? t('totals.sessions', {count: sessionCount})}
      />
      {/* A duration is at least a minute, so a total of 0 means that none was entered. */}
      {totalDurationMin > 0 && (
        <Figure
          value={hours.value}
          unit={hours.unit}
          caption={t('totals.inTheWater')}
        />
      )}
      {hasSpotCount && (
        <Figure
          value={formatNumber(spotCount)}
          caption={t('totals.spots', {count: spotCount})}
        />
      )}
      {hasAverageStars && averageStars !== null && (
        <Figure
          value={formatNumber(averageStars, 1)}
          caption={t('totals.averageStars')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.xl,
    rowGap: spacing.sm,
  },
  narrow: {columnGap: spacing.lg},
});
