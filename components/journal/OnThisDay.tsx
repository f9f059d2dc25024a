import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {addDays, getYear} from '../../models/calendar';
import {getLocalDateTime} from '../../models/localTime';
import {getOnThisDay} from '../../services/database/onThisDay';
import {getSeaPalette} from '../../stylesheets/seaPalettes';
import {joinDetails} from '../generic/formatter';
import {useDatabaseQuery} from '../generic/useDatabaseQuery';
import {useToday} from '../generic/useToday';
import {PreviewCard} from './PreviewCard';

export function OnThisDay(): ReactElement | null {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const onThisDay = useDatabaseQuery({
    key: ['onThisDay', today],
    entities: ['session', 'spot', 'media'],
    read: database => getOnThisDay(database, today),
  });
  if (!onThisDay) {
    return null;
  }
  const {featured: session, coverMedia} = onThisDay;
  const otherCount = onThisDay.sessionCount - 1;
  const {year, month, day, hour} = getLocalDateTime(session);

  function openSessions(): void {
    if (otherCount === 0) {
      navigation.navigate('SessionDetail', {sessionId: session.id});
    } else {
      navigation.navigate('SessionList', {
        title: t('onThisDay.title'),
        filter: {month, day, toDate: addDays(today, -1)},
      });
    }
  }

  return (
    <PreviewCard
      testID="on-this-day"
      label={t('onThisDay.title')}
      title={session.spotName ?? t('session.unknownSpot')}
      details={joinDetails([
        t('onThisDay.yearsAgo', {count: getYear(today) - year}),
        otherCount > 0 && t('onThisDay.moreSessions', {count: otherCount}),
      ])}
      stars={session.stars}
      media={coverMedia}
      palette={getSeaPalette(hour)}
      onPress={openSessions}
    />
  );
}
