import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {InterpretationGroup} from '../../models/transfer/plan';
import type {ColumnUnit, Unit} from '../../models/transfer/quantities';
import {DEFAULT_TIME} from '../../models/transfer/rowSession';
import {createThemedStyles, useTheme} from '../../stylesheets/ThemeContext';
import {sizes, spacing} from '../../stylesheets/tokens';
import {AppText} from '../generic/AppText';
import {Card} from '../generic/Card';
import {joinDetails} from '../generic/formatter';
import {SegmentedControl} from '../generic/SegmentedControl';
import {StarRating} from '../generic/StarRating';
import {useFormatter} from '../generic/useFormatter';

function InterpretedValue({
  field,
  kind,
  value,
}: InterpretationGroup): ReactElement {
  const {t} = useTranslation();
  const formatter = useFormatter();
  function formatValue(): string {
    if (value === null) {
      return t('importTargets.notes');
    }
    if (kind === 'noTime') {
      const startAt = `${value}T${DEFAULT_TIME}Z`;
      return formatter.formatTime({startAt, utcOffsetMin: 0});
    }
    if (typeof value === 'string') {
      return formatter.formatDate(value, 'dayMonthYear');
    }
    switch (field) {
      case 'durationMin':
        return formatter.formatDuration(value);
      case 'windKn':
      case 'gustKn':
        return formatter.formatSpeed(value).text;
      case 'swellPeriodS':
        return formatter.formatPeriod(value).text;
      default:
        return formatter.formatHeight(value).text;
    }
  }
  return field === 'stars' && typeof value === 'number' ? (
    <StarRating stars={value} size={sizes.smallIcon} />
  ) : (
    <AppText variant="bodyBold">{formatValue()}</AppText>
  );
}

interface InterpretationCardProps {
  title: string;
  groups: InterpretationGroup[];
  /** The units to choose from; none if the column has no choice. */
  units: readonly ColumnUnit[];
  unit: Unit | undefined;
  onChangeUnit: (unit: Unit) => void;
}

/** How one column was read, with an example of each kind of value. */
export function InterpretationCard({
  title,
  groups,
  units,
  unit,
  onChangeUnit,
}: InterpretationCardProps): ReactElement {
  const {t} = useTranslation();
  const theme = useTheme();
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <AppText role="heading" variant="heading">
          {title}
        </AppText>
        {units.length > 0 && (
          <SegmentedControl<Unit>
            label={title}
            options={units.map(value => ({
              value,
              label: t(`importUnits.${value}`),
            }))}
            value={unit ?? null}
            onChange={onChangeUnit}
            style={styles.units}
          />
        )}
      </View>
      {groups.map(group => (
        <View
          key={`${group.kind}:${group.value}`}
          accessible
          style={styles.example}>
          <View style={styles.conversion}>
            <AppText numberOfLines={1} style={styles.source}>
              {group.text}
            </AppText>
            <ArrowRight size={sizes.smallIcon} color={theme.chart} />
            <InterpretedValue {...group} />
          </View>
          <AppText variant="secondary" color="textMuted">
            {joinDetails([
              t(`importInterpretations.${group.kind}`),
              t('importFile.rows', {count: group.rowCount}),
            ])}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles(theme =>
  StyleSheet.create({
    card: {paddingTop: spacing.md, paddingBottom: spacing.xs},
    header: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'space-between',
      gap: spacing.sm,
      paddingBottom: spacing.md,
    },
    units: {maxWidth: '100%'},
    example: {
      paddingVertical: 10,
      borderTopWidth: 1,
      borderColor: theme.border,
    },
    conversion: {
      flexWrap: 'wrap',
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
    },
    source: {flexShrink: 1},
  }),
);
