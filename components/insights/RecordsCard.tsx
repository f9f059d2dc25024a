import {useNavigation} from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Flame from 'lucide-react-native/icons/flame';
import Timer from 'lucide-react-native/icons/timer';
import Waves from 'lucide-react-native/icons/waves-horizontal';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {getMonthRange} from '../../models/calendar';
import type {SessionRecord} from '../../models/insights';
import type {Insights} from '../../services/database/insights';
import {spacing} from '../../stylesheets/tokens';
import {joinDetails} from '../generic/formatter';
import {useFormatter} from '../generic/useFormatter';
import {RecordRow} from './RecordRow';
import {TitledCard} from './TitledCard';

export function RecordsCard({insights}: {insights: Insights}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatDate, formatHeight, formatDuration} = useFormatter();
  const {maxWaveHeight, maxDuration, busiestMonth, longestStreak} =
    insights.records;

  function getSessionProps({item}: SessionRecord): {
    subtitle: string;
    onPress: () => void;
  } {
    return {
      subtitle: joinDetails([
        insights.spots.find(spot => spot.id === item.spotId)?.name,
        formatDate(item.localDate, 'dayMonthYear'),
      ]),
      onPress: () => navigation.navigate('SessionDetail', {sessionId: item.id}),
    };
  }

  return (
    <TitledCard title={t('insights.records')} style={styles.card}>
      {maxWaveHeight && (
        <RecordRow
          icon={Waves}
          title={t('insights.biggestWaves')}
          value={formatHeight(maxWaveHeight.value).text}
          {...getSessionProps(maxWaveHeight)}
        />
      )}
      {maxDuration && (
        <RecordRow
          icon={Timer}
          title={t('insights.longestSession')}
          value={formatDuration(maxDuration.value)}
          {...getSessionProps(maxDuration)}
        />
      )}
      {busiestMonth && (
        <RecordRow
          icon={CalendarDays}
          title={t('insights.busiestMonth')}
          subtitle={formatDate(`${busiestMonth.month}-01`, 'monthYear')}
          value={t('common.sessions', {count: busiestMonth.sessionCount})}
          onPress={() =>
            navigation.navigate('SessionList', {
              title: t('insights.busiestMonth'),
              filter: getMonthRange(busiestMonth.month),
            })
          }
        />
      )}
      {longestStreak && (
        <RecordRow
          icon={Flame}
          title={t('insights.longestStreak')}
          subtitle={t('insights.range', {
            low: formatDate(longestStreak.fromDate, 'dayMonth'),
            high: formatDate(longestStreak.toDate, 'dayMonthYear'),
          })}
          value={t('insights.days', {count: longestStreak.dayCount})}
          onPress={() =>
            navigation.navigate('SessionList', {
              title: t('insights.longestStreak'),
              filter: {
                fromDate: longestStreak.fromDate,
                toDate: longestStreak.toDate,
              },
            })
          }
        />
      )}
    </TitledCard>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.xs, paddingBottom: spacing.sm},
});
