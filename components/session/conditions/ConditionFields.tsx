import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {
  TIDE_TRENDS,
  TIDE_TYPES,
  type ConditionField,
  type ConditionValues,
} from '../../../models/conditions';
import type {StartTime} from '../../../models/localTime';
import {LIMITS} from '../../../models/validation';
import {spacing} from '../../../stylesheets/tokens';
import {usePreferences} from '../../generic/AccountContext';
import {DateTimeRow} from '../../generic/DateTimeRow';
import {NumberField} from '../../generic/NumberField';
import {RowGroup} from '../../generic/RowGroup';
import {SectionLabel} from '../../generic/SectionLabel';
import {SegmentedControl} from '../../generic/SegmentedControl';
import {SwitchRow} from '../../generic/SwitchRow';
import {useNumberCodecs} from '../../generic/useNumberCodecs';
import {CompassInput} from './CompassInput';

const NUMBER_FIELDS = {
  swellFt: {label: 'height', codec: 'height', range: LIMITS.swellFt},
  swellPeriodS: {label: 'period', codec: 'plain', range: LIMITS.swellPeriodS},
  windKn: {label: 'speed', codec: 'speed', range: LIMITS.windKn},
  gustKn: {label: 'gust', codec: 'speed', range: LIMITS.windKn},
  tideFt: {label: 'height', codec: 'height', range: LIMITS.tideFt},
} as const;

export interface ConditionFieldsProps {
  values: ConditionValues;
  invalidFields: readonly ConditionField[];
  startTime: StartTime;
  onChange: (changes: Partial<ConditionValues>) => void;
}

function ConditionNumberField({
  field,
  values,
  invalidFields,
  onChange,
}: ConditionFieldsProps & {field: keyof typeof NUMBER_FIELDS}): ReactElement {
  const {t} = useTranslation();
  const {heightUnit, windUnit} = usePreferences();
  const {label, codec: codecName, range} = NUMBER_FIELDS[field];
  const codec = useNumberCodecs()[codecName];
  const unit = t(
    `units.${({height: heightUnit, speed: windUnit, plain: 'seconds'} as const)[codecName]}`,
  );
  const rangeMessage = t('session.errors.range', {
    min: codec.format(range.min),
    max: codec.format(range.max),
    unit,
  });
  return (
    <NumberField
      label={t(`conditions.${label}`)}
      unit={unit}
      codec={codec}
      value={values[field]}
      onChange={value => onChange({[field]: value})}
      error={invalidFields.includes(field) ? rangeMessage : null}
      style={styles.numberField}
    />
  );
}

export function SwellFields(props: ConditionFieldsProps): ReactElement {
  return (
    <>
      <View style={styles.row}>
        <ConditionNumberField field="swellFt" {...props} />
        <ConditionNumberField field="swellPeriodS" {...props} />
      </View>
      <CompassInput
        directionDeg={props.values.swellDirDeg}
        onChange={swellDirDeg => props.onChange({swellDirDeg})}
      />
    </>
  );
}

export function WindFields(props: ConditionFieldsProps): ReactElement {
  return (
    <>
      <View style={styles.row}>
        <ConditionNumberField field="windKn" {...props} />
        <ConditionNumberField field="gustKn" {...props} />
      </View>
      <CompassInput
        directionDeg={props.values.windDirDeg}
        onChange={windDirDeg => props.onChange({windDirDeg})}
      />
    </>
  );
}

export function TideFields(props: ConditionFieldsProps): ReactElement {
  const {t} = useTranslation();
  const {values, startTime, onChange} = props;
  const {tideFt} = values;
  return (
    <>
      <View style={styles.row}>
        <ConditionNumberField field="tideFt" {...props} />
      </View>
      {/* The decimal keypad of iOS has no minus sign. */}
      {tideFt !== null && Math.abs(tideFt) > 0 && (
        <SwitchRow
          title={t('conditions.belowDatum')}
          value={tideFt < 0}
          onChange={() => onChange({tideFt: -tideFt})}
        />
      )}
      <SectionLabel text={t('conditions.trend')} />
      <SegmentedControl
        label={t('conditions.trend')}
        options={TIDE_TRENDS.map(trend => ({
          value: trend,
          label: t(`conditions.trends.${trend}`),
        }))}
        value={values.tideTrend}
        onChange={tideTrend => onChange({tideTrend})}
      />
      <SectionLabel text={t('conditions.nextTide')} />
      <SegmentedControl
        label={t('conditions.nextTide')}
        options={TIDE_TYPES.map(type => ({
          value: type,
          label: t(`conditions.tideTypes.${type}`),
        }))}
        value={values.nextTideType}
        onChange={nextTideType => onChange({nextTideType})}
      />
      <RowGroup>
        <DateTimeRow
          label={t('conditions.nextTideTime')}
          value={{
            utcOffsetMin: startTime.utcOffsetMin,
            startAt: values.nextTideAt ?? startTime.startAt,
          }}
          isUnset={values.nextTideAt === null}
          onChange={({startAt}) => onChange({nextTideAt: startAt})}
        />
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: spacing.md},
  numberField: {flex: 1},
});
