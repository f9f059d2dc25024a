import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import TrendingUpDown from 'lucide-react-native/icons/trending-up-down';
import Waves from 'lucide-react-native/icons/waves-horizontal';
import Wind from 'lucide-react-native/icons/wind';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {MIN_SAMPLE_COUNT} from '../../models/bestConditions';
import {
  getSpotBestConditions,
  type SpotBestConditions,
} from '../../services/database/insights';
import {spacing} from '../../stylesheets/tokens';
import {AppText} from '../generic/AppText';
import {SurfboardIcon} from '../generic/icons';
import {ProgressBar} from '../generic/ProgressBar';
import {useDatabaseQuery} from '../generic/useDatabaseQuery';
import {useFormatter} from '../generic/useFormatter';
import {describeConditionRanges} from './describeConditionRanges';
import {FindingTile} from './FindingTile';
import {TitledCard} from './TitledCard';

const TREND_ICONS = {
  rising: TrendingUp,
  falling: TrendingDown,
  slack: TrendingUpDown,
};

function Findings({
  sampleCount,
  ranges,
  bestBoard,
}: SpotBestConditions): ReactElement {
  const {t} = useTranslation();
  const formatter = useFormatter();
  if (ranges === null) {
    return (
      <>
        <AppText variant="secondary" color="textMuted">
          {t('bestConditions.missing', {count: MIN_SAMPLE_COUNT - sampleCount})}
        </AppText>
        <ProgressBar
          label={t('bestConditions.progress', {
            current: sampleCount,
            total: MIN_SAMPLE_COUNT,
          })}
          fraction={sampleCount / MIN_SAMPLE_COUNT}
        />
      </>
    );
  }
  const {swell, wind, tide} = describeConditionRanges(ranges, formatter, t);
  return (
    <>
      <AppText variant="secondary" color="textMuted">
        {t('bestConditions.basis', {count: sampleCount})}
      </AppText>
      <View style={styles.tiles}>
        <FindingTile
          icon={Waves}
          label={t('bestConditions.swell')}
          parts={swell}
        />
        <FindingTile
          icon={Wind}
          label={t('bestConditions.wind')}
          parts={wind}
        />
        <FindingTile
          icon={TREND_ICONS[ranges.tideTrend ?? 'slack']}
          label={t('bestConditions.tide')}
          parts={tide}
        />
        {bestBoard && (
          <FindingTile
            icon={SurfboardIcon}
            label={t('bestConditions.board')}
            parts={[
              bestBoard.name,
              t('bestConditions.boardStars', {
                stars: formatter.formatNumber(bestBoard.averageStars, 1),
              }),
            ]}
          />
        )}
      </View>
    </>
  );
}

interface BestConditionsCardProps {
  spotId: string;
  /** Names or chooses the spot, where the screen does not. */
  children?: ReactNode;
}

export function BestConditionsCard({
  spotId,
  children,
}: BestConditionsCardProps): ReactElement {
  const {t} = useTranslation();
  const bestConditions = useDatabaseQuery({
    key: ['bestConditions', spotId],
    entities: ['session', 'board'],
    read: database => getSpotBestConditions(database, spotId),
  });
  return (
    <TitledCard title={t('bestConditions.title')}>
      {children}
      {bestConditions && <Findings {...bestConditions} />}
    </TitledCard>
  );
}

const styles = StyleSheet.create({
  tiles: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    marginTop: spacing.xs,
  },
});
