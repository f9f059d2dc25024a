import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Svg, {Rect} from 'react-native-svg';

import type {NamedSessionGroup} from '../../services/database/sessionGroups';
import {useTheme} from '../../stylesheets/ThemeContext';
import {sizes, spacing} from '../../stylesheets/tokens';
import {AppText} from '../generic/AppText';
import {Tappable} from '../generic/Tappable';
import {TextButton} from '../generic/TextButton';
import {useFontScale} from '../generic/useFontScale';
import {useFormatter} from '../generic/useFormatter';
import type {OpenSessions} from './sessionLink';
import {TitledCard} from './TitledCard';

const COLLAPSED_ROW_COUNT = 5;
const MIN_NAME_WIDTH = 96;
const BAR_HEIGHT = 10;
const MIN_BAR_PERCENT = 7;

interface RankingCardProps {
  title: string;
  /** Largest first. */
  groups: readonly NamedSessionGroup[];
  filterField: 'spotId' | 'boardId';
  onOpen: OpenSessions;
}

export function RankingCard({
  title,
  groups,
  filterField,
  onOpen,
}: RankingCardProps): ReactElement | null {
  const {t} = useTranslation();
  const theme = useTheme();
  const {formatNumber} = useFormatter();
  const minNameWidth = MIN_NAME_WIDTH * useFontScale();
  const [isExpanded, setIsExpanded] = useState(false);
  if (groups.length === 0) {
    return null;
  }

  function renderRow({
    id,
    name,
    sessionCount,
  }: NamedSessionGroup): ReactElement {
    const percent = Math.max(
      MIN_BAR_PERCENT,
      (100 * sessionCount) / groups[0].sessionCount,
    );
    return (
      <Tappable
        key={id}
        aria-label={t('insights.itemWithSessions', {name, count: sessionCount})}
        onPress={() => onOpen({name, filter: {[filterField]: id}})}
        style={styles.row}>
        <AppText
          variant="secondaryMedium"
          style={[styles.name, {minWidth: minNameWidth}]}>
          {name}
        </AppText>
        <View style={styles.bar}>
          <Svg width="100%" height={BAR_HEIGHT}>
            <Rect
              width={`${percent}%`}
              height={BAR_HEIGHT}
              rx={BAR_HEIGHT / 2}
              fill={theme.chart}
            />
          </Svg>
        </View>
        <AppText variant="secondaryBold" style={styles.count}>
          {formatNumber(sessionCount)}
        </AppText>
      </Tappable>
    );
  }

  return (
    <TitledCard title={title} style={styles.card}>
      {groups
        .slice(0, isExpanded ? undefined : COLLAPSED_ROW_COUNT)
        .map(renderRow)}
      {groups.length > COLLAPSED_ROW_COUNT && (
        <TextButton
          color="textMuted"
          label={
            isExpanded
              ? t('insights.showFewer')
              : t('insights.showAll', {total: groups.length})
          }
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </TitledCard>
  );
}

const styles = StyleSheet.create({
  card: {gap: 0, paddingBottom: spacing.xs},
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
  },
  name: {width: '42%'},
  bar: {flex: 1},
  count: {minWidth: 28, textAlign: 'right'},
});
