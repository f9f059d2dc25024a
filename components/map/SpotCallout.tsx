import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {addDays} from '../../models/calendar';
import {getLocalDateTime} from '../../models/localTime';
import type {MapSpot} from '../../models/spotClusters';
import {
  getSessionTotals,
  listSessions,
} from '../../services/database/sessionList';
import {getSeaPalette, seaPalettes} from '../../stylesheets/seaPalettes';
import {joinDetails} from '../generic/formatter';
import {useDatabaseQuery} from '../generic/useDatabaseQuery';
import {useFormatter} from '../generic/useFormatter';
import {useToday} from '../generic/useToday';
import {PreviewCard} from '../journal/PreviewCard';

/** A date this recent needs no year. */
const UNAMBIGUOUS_DAY_COUNT = 330;

/** Opens the spot's list, its only session, or the form for its first one. */
export function SpotCallout({spot}: {spot: MapSpot}): ReactElement | null {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatDate} = useFormatter();
  const today = useToday();
  const filter = {spotId: spot.id};
  const summary = useDatabaseQuery({
    key: ['spotCallout', spot.id],
    entities: ['session', 'media'],
    read: async database => ({
      totals: await getSessionTotals(database, filter),
      items: (await listSessions(database, filter)).items,
    }),
  });
  if (!summary) {
    return null;
  }
  const {sessionCount, averageStars} = summary.totals;
  const cardProps = {
    testID: 'spot-callout',
    title: spot.name,
    stars: averageStars === null ? null : Math.round(averageStars),
    media: summary.items.find(item => item.coverMedia)?.coverMedia ?? null,
  };
  const lastSession = summary.items.at(0)?.session;
  if (!lastSession) {
    return (
      <PreviewCard
        {...cardProps}
        details={t('map.unusedSpot')}
        palette={seaPalettes.dawn}
        onPress={() =>
          navigation.navigate('LogSession', {pickedSpotId: spot.id})
        }
      />
    );
  }
  const {date, hour} = getLocalDateTime(lastSession);
  return (
    <PreviewCard
      {...cardProps}
      details={joinDetails([
        t('common.sessions', {count: sessionCount}),
        t('map.lastSession', {
          date: formatDate(
            date,
            date > addDays(today, -UNAMBIGUOUS_DAY_COUNT)
              ? 'dayMonth'
              : 'dayMonthYear',
          ),
        }),
      ])}
      palette={getSeaPalette(hour)}
      onPress={() =>
        sessionCount === 1
          ? navigation.navigate('SessionDetail', {sessionId: lastSession.id})
          : navigation.navigate('SessionList', {title: spot.name, filter})
      }
    />
  );
}
