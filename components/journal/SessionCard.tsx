import {useNavigation} from '@react-navigation/native';
import {replaceEqualDeep} from '@tanstack/react-query';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {SessionListItem} from '../../services/database/sessionList';
import {spacing} from '../../stylesheets/tokens';
import {AppText} from '../generic/AppText';
import {Card} from '../generic/Card';
import {joinDetails} from '../generic/formatter';
import {StarRating} from '../generic/StarRating';
import {Tappable} from '../generic/Tappable';
import {useFormatter} from '../generic/useFormatter';
import {UploadBadge} from '../media/UploadBadge';
import {WaveHeightFigure} from '../session/WaveHeightFigure';
import {SessionCardConditions} from './SessionCardConditions';
import {SessionCardCover} from './SessionCardCover';

interface SessionCardProps {
  item: SessionListItem;
  /** Today, Yesterday or a date; null where the list's heading names the day. */
  dayLabel: string | null;
}

function SessionCardView({item, dayLabel}: SessionCardProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatTime, formatDuration} = useFormatter();
  const {session, spot, conditions, coverMedia, mediaCount} = item;
  return (
    <View>
      <Tappable
        testID="session-card"
        onPress={() =>
          navigation.navigate('SessionDetail', {sessionId: session.id})
        }>
        <Card style={styles.card}>
          {coverMedia && (
            <SessionCardCover media={coverMedia} mediaCount={mediaCount} />
          )}
          <View style={styles.content}>
            <View style={styles.row}>
              <AppText variant="heading" style={styles.flexible}>
                {spot?.name ?? t('session.unknownSpot')}
              </AppText>
              <WaveHeightFigure
                waveHeightFt={session.waveHeightFt}
                variant="heading"
              />
            </View>
            <View style={[styles.row, styles.centered]}>
              <AppText
                variant="secondary"
                color="textMuted"
                style={styles.flexible}>
                {joinDetails([
                  dayLabel,
                  formatTime(session),
                  session.durationMin !== null &&
                    formatDuration(session.durationMin),
                ])}
              </AppText>
              <StarRating stars={session.stars} />
            </View>
            <SessionCardConditions session={session} conditions={conditions} />
          </View>
        </Card>
      </Tappable>
      {/* VoiceOver cannot reach a button inside another. */}
      {coverMedia && (
        <UploadBadge media={coverMedia} style={styles.uploadBadge} />
      )}
    </View>
  );
}

// Every read returns new objects, so equal rows are recognized by value.
export const SessionCard = memo(
  SessionCardView,
  (previous, next) => replaceEqualDeep(previous, next) === previous,
);

const styles = StyleSheet.create({
  card: {padding: 0},
  content: {paddingHorizontal: spacing.lg, paddingVertical: 14},
  row: {flexDirection: 'row', gap: spacing.md},
  centered: {alignItems: 'center'},
  flexible: {flex: 1},
  uploadBadge: {position: 'absolute', top: 0, left: 0, padding: 11},
});
