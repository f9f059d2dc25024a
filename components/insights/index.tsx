import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {
  getPeriodRange,
  listPeriodMonths,
  type InsightsPeriod,
} from '../../models/insightsPeriod';
import {getInsights} from '../../services/database/insights';
import {groupSessionsByYear} from '../../services/database/sessionGroups';
import {seaPalettes} from '../../stylesheets/seaPalettes';
import {usePreferences} from '../generic/AccountContext';
import {Button} from '../generic/Button';
import {EmptyState} from '../generic/EmptyState';
import {joinDetails} from '../generic/formatter';
import {Screen} from '../generic/Screen';
import {ScrollContent} from '../generic/ScrollContent';
import {StackHeader} from '../generic/StackHeader';
import {useDatabaseQuery} from '../generic/useDatabaseQuery';
import {useToday} from '../generic/useToday';
import type {ScreenProps} from '../routes';
import {InsightsReport} from './InsightsReport';
import {PeriodPicker} from './PeriodPicker';
import type {OpenSessions} from './sessionLink';

export function InsightsScreen({
  navigation,
}: ScreenProps<'Insights'>): ReactElement {
  const {t} = useTranslation();
  const {heightUnit} = usePreferences();
  const today = useToday();
  const [period, setPeriod] = useState<InsightsPeriod>({
    kind: 'lastTwelveMonths',
  });
  const range = getPeriodRange(period, today);
  const years = useDatabaseQuery({
    key: ['sessionsByYear'],
    entities: ['session'],
    read: database => groupSessionsByYear(database),
  })?.map(group => group.value);
  const insights = useDatabaseQuery({
    key: ['insights', range, heightUnit],
    entities: ['session', 'spot', 'board'],
    read: database => getInsights(database, range, heightUnit),
  });

  const openSessions: OpenSessions = ({name, filter}) =>
    navigation.navigate('SessionList', {
      title: joinDetails([
        name,
        period.kind === 'lastTwelveMonths' && t('insights.twelveMonths'),
        period.kind === 'year' && String(period.year),
      ]),
      filter: {...range, ...filter},
    });

  return (
    <Screen hasGradient>
      <StackHeader title={t('insights.title')} />
      {years?.length === 0 && (
        <EmptyState
          palette={seaPalettes.morning}
          title={t('insights.emptyTitle')}
          message={t('insights.emptyMessage')}>
          <Button
            label={t('common.logSession')}
            onPress={() => navigation.navigate('LogSession')}
          />
        </EmptyState>
      )}
      {years && years.length > 0 && insights && (
        <ScrollContent>
          <PeriodPicker period={period} years={years} onChange={setPeriod} />
          {insights.totals.sessionCount > 0 ? (
            <InsightsReport
              insights={insights}
              months={listPeriodMonths(period, today)}
              onOpen={openSessions}
            />
          ) : (
            <EmptyState
              palette={seaPalettes.morning}
              title={t('insights.emptyPeriodTitle')}
              message={t('insights.emptyPeriodMessage')}>
              <Button
                label={t('insights.showAllTime')}
                onPress={() => setPeriod({kind: 'allTime'})}
              />
            </EmptyState>
          )}
        </ScrollContent>
      )}
    </Screen>
  );
}
