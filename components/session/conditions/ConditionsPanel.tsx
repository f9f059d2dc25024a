import Pencil from 'lucide-react-native/icons/pencil';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {
  NO_MANUAL_CONDITIONS,
  type ManualConditions,
} from '../../../models/conditions';
import type {ConditionsSnapshot} from '../../../models/conditionsSnapshot';
import type {StartTime} from '../../../models/localTime';
import {spacing} from '../../../stylesheets/tokens';
import {Card} from '../../generic/Card';
import {IconText} from '../../generic/IconText';
import {SectionLabel} from '../../generic/SectionLabel';
import {TextButton} from '../../generic/TextButton';
import {ConditionColumns} from './ConditionColumns';
import {
  LookupStatusText,
  MissingReasons,
  SourceCredits,
  type LookupStatus,
} from './ConditionNotes';
import {ConditionSheet} from './ConditionSheet';
import {TideChart} from './TideChart';
import type {ConditionSource} from './useConditionSummaries';

interface ConditionsPanelProps {
  conditions: ConditionsSnapshot;
  startTime: StartTime;
  lookupStatus: LookupStatus | null;
  /** Session Detail's form of the panel, with the tide chart and the sources. */
  detail?: {durationMin: number | null};
  onRefresh: () => void;
  onChange: (changes: Partial<ManualConditions>) => void;
}

export function ConditionsPanel({
  conditions,
  startTime,
  lookupStatus,
  detail,
  onRefresh,
  onChange,
}: ConditionsPanelProps): ReactElement {
  const {t} = useTranslation();
  const [editedSource, setEditedSource] = useState<ConditionSource | null>(
    null,
  );
  const {capture, manualFields} = conditions;
  return (
    <Card testID={`conditions-${conditions.status}`} style={styles.card}>
      <View style={[styles.actionRow, styles.header]}>
        <SectionLabel
          text={t('conditions.editableTitle')}
          style={styles.title}
        />
        {lookupStatus !== 'needsSpot' && (
          <TextButton
            icon={RefreshCw}
            label={
              lookupStatus === 'failed'
                ? t('common.retry')
                : t('conditions.refresh')
            }
            isDisabled={lookupStatus === 'fetching'}
            onPress={onRefresh}
          />
        )}
      </View>
      <ConditionColumns values={conditions} onSelect={setEditedSource} />
      {detail && capture && capture.tideExtremes.length > 1 && (
        <TideChart
          extremes={capture.tideExtremes}
          startAt={startTime.startAt}
          utcOffsetMin={startTime.utcOffsetMin}
          durationMin={detail.durationMin}
        />
      )}
      {lookupStatus && <LookupStatusText status={lookupStatus} />}
      <MissingReasons conditions={conditions} />
      {manualFields.length > 0 && (
        <View style={[styles.actionRow, styles.manualRow]}>
          <IconText icon={Pencil} text={t('conditions.status.manual')} />
          <TextButton
            label={
              capture ? t('conditions.useCaptured') : t('conditions.clearTyped')
            }
            onPress={() => onChange(NO_MANUAL_CONDITIONS)}
          />
        </View>
      )}
      {detail && capture && <SourceCredits capture={capture} />}
      {editedSource && (
        <ConditionSheet
          source={editedSource}
          values={conditions}
          startTime={startTime}
          onDone={changes => {
            setEditedSource(null);
            onChange(changes);
          }}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.sm},
  actionRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  header: {marginVertical: -spacing.md},
  title: {flex: 1, paddingVertical: 14},
  manualRow: {flexWrap: 'wrap', marginBottom: -spacing.sm},
});
