import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {SessionDetail} from '../../services/database/sessionList';
import {requestCapture, updateSession} from '../../services/database/sessions';
import {contentColumn, spacing} from '../../stylesheets/tokens';
import {SessionBoardCard} from '../boards/SessionBoardCard';
import {useAccount} from '../generic/AccountContext';
import {AppText} from '../generic/AppText';
import {joinDetails} from '../generic/formatter';
import {isLongName} from '../generic/isLongName';
import {StarRating} from '../generic/StarRating';
import {useFormatter} from '../generic/useFormatter';
import {useSaveAction} from '../generic/useSaveAction';
import {ConditionsPanel} from './conditions/ConditionsPanel';
import {useStoredLookupStatus} from './conditions/useStoredLookupStatus';
import {NoteConflicts} from './NoteConflicts';
import {WaveHeightFigure} from './WaveHeightFigure';

/** Everything in Session Detail below the picture. */
export function SessionFacts({detail}: {detail: SessionDetail}): ReactElement {
  const {t} = useTranslation();
  const {database} = useAccount();
  const {formatDay, formatTime, formatDuration} = useFormatter();
  const {runWrite} = useSaveAction();
  const {session, spot, board, conditions, number} = detail;
  const name = spot?.name ?? t('session.unknownSpot');
  const lookupStatus = useStoredLookupStatus(session);

  return (
    <View style={styles.content}>
      <View>
        <View style={styles.row}>
          <AppText
            role="heading"
            variant={isLongName(name) ? 'heading' : 'title'}
            style={styles.name}>
            {name}
          </AppText>
          <View style={styles.waveHeight}>
            <WaveHeightFigure
              waveHeightFt={session.waveHeightFt}
              variant="figure"
            />
          </View>
        </View>
        <View style={styles.row}>
          <AppText
            variant="secondary"
            color="textMuted"
            style={styles.flexible}>
            {joinDetails([
              t('session.number', {number}),
              formatDay(session),
              formatTime(session),
              session.durationMin !== null &&
                formatDuration(session.durationMin),
            ])}
          </AppText>
          <StarRating stars={session.stars} size={16} />
        </View>
      </View>
      <ConditionsPanel
        conditions={conditions}
        startTime={session}
        lookupStatus={lookupStatus}
        detail={{durationMin: session.durationMin}}
        onRefresh={() => runWrite(() => requestCapture(database, session.id))}
        onChange={changes =>
          runWrite(() => updateSession(database, session, changes))
        }
      />
      {session.notes !== '' && (
        <AppText selectable style={styles.notes}>
          {session.notes}
        </AppText>
      )}
      <NoteConflicts session={session} />
      {board && <SessionBoardCard board={board} />}
    </View>
  );
}

const styles = StyleSheet.create({
  content: {...contentColumn, gap: spacing.md, paddingTop: spacing.lg},
  row: {flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md},
  flexible: {flex: 1},
  name: {flex: 1, alignSelf: 'center'},
  waveHeight: {paddingTop: 6},
  notes: {paddingHorizontal: 2},
});
