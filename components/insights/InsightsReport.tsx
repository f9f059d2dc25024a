import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {Insights} from '../../services/database/insights';
import {AppText} from '../generic/AppText';
import {useDeviceServices} from '../generic/DeviceServicesContext';
import {useFormatter} from '../generic/useFormatter';
import {TotalsRow} from '../journal/TotalsRow';
import {BarChart} from './BarChart';
import {
  createHourBars,
  createMonthBars,
  createWaveHeightBars,
  createWeekdayBars,
} from './bars';
import {BestConditionsBySpot} from './BestConditionsBySpot';
import {RankingCard} from './RankingCard';
import {RecordsCard} from './RecordsCard';
import type {OpenSessions} from './sessionLink';
import {TitledCard} from './TitledCard';

interface InsightsReportProps {
  insights: Insights;
  months: readonly string[];
  onOpen: OpenSessions;
}

export function InsightsReport({
  insights,
  months,
  onOpen,
}: InsightsReportProps): ReactElement {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const {localization} = useDeviceServices();
  return (
    <>
      <TotalsRow totals={insights.totals} />
      <TitledCard title={t('insights.byMonth')}>
        <BarChart
          color="accent"
          bars={createMonthBars(insights.monthCounts, months, formatter)}
          onOpen={onOpen}
        />
      </TitledCard>
      {insights.spots.length > 0 && (
        <BestConditionsBySpot spots={insights.spots} />
      )}
      <RankingCard
        title={t('insights.topSpots')}
        groups={insights.spots}
        filterField="spotId"
        onOpen={onOpen}
      />
      <RecordsCard insights={insights} />
      <TitledCard title={t('insights.byWeekday')}>
        <BarChart
          bars={createWeekdayBars(
            insights.weekdayCounts,
            localization.getFirstWeekday(),
            formatter,
          )}
          onOpen={onOpen}
        />
      </TitledCard>
      <TitledCard title={t('insights.byHour')}>
        <BarChart
          bars={createHourBars(insights.hourBuckets, formatter, t)}
          onOpen={onOpen}
        />
      </TitledCard>
      <TitledCard
        title={t('insights.byWaveHeight', {
          unit: formatter.formatHeight(0).unit,
        })}>
        {insights.records.maxWaveHeight ? (
          <BarChart
            bars={createWaveHeightBars(
              insights.waveHeightBuckets,
              formatter,
              t,
            )}
            onOpen={onOpen}
          />
        ) : (
          <AppText variant="secondary" color="textMuted">
            {t('insights.noWaveHeights')}
          </AppText>
        )}
      </TitledCard>
      <RankingCard
        title={t('insights.topBoards')}
        groups={insights.boards}
        filterField="boardId"
        onOpen={onOpen}
      />
    </>
  );
}
