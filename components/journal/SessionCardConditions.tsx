import Waves from 'lucide-react-native/icons/waves-horizontal';
import Wind from 'lucide-react-native/icons/wind';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {ConditionsSnapshot} from '../../models/conditionsSnapshot';
import type {SurfSession} from '../../models/session';
import {spacing} from '../../stylesheets/tokens';
import {AppText} from '../generic/AppText';
import {IconText} from '../generic/IconText';
import {TideCurve} from '../generic/TideCurve';
import {LookupStatusText} from '../session/conditions/ConditionNotes';
import {useWaitingStatus} from '../session/conditions/useWaitingStatus';
import {
  TREND_ICONS,
  useConditionSummaries,
} from '../session/conditions/useConditionSummaries';

function PendingText(): ReactElement {
  return <LookupStatusText status={useWaitingStatus()} />;
}

interface SessionCardConditionsProps {
  session: SurfSession;
  conditions: ConditionsSnapshot;
}

export function SessionCardConditions({
  session,
  conditions,
}: SessionCardConditionsProps): ReactElement | null {
  const {t} = useTranslation();
  const {swell, wind, tide} = useConditionSummaries(conditions);
  const {status, capture} = conditions;
  if (status === 'manual' && !swell.line && !wind.line && !tide.line) {
    return null;
  }
  return (
    <View style={styles.row}>
      <View style={styles.values}>
        {status === 'pending' && <PendingText />}
        {status === 'failed' && <LookupStatusText status="failed" />}
        {swell.line !== '' && <IconText icon={Waves} text={swell.line} />}
        {wind.line !== '' && <IconText icon={Wind} text={wind.line} />}
        {tide.line !== '' && (!swell.line || !wind.line) && (
          <IconText
            icon={TREND_ICONS[conditions.tideTrend ?? 'slack']}
            text={tide.line}
          />
        )}
        {capture?.isSampleForecast && (
          <AppText variant="caption" color="textMuted">
            {t('conditions.sample')}
          </AppText>
        )}
      </View>
      {capture && (
        <TideCurve
          extremes={capture.tideExtremes}
          startAt={session.startAt}
          durationMin={session.durationMin}
          width={80}
          height={32}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: spacing.sm,
  },
  values: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    rowGap: 2,
  },
});
