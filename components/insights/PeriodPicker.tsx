import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {InsightsPeriod} from '../../models/insightsPeriod';
import {Chip} from '../generic/Chip';
import {ChipScroller} from '../generic/ChipScroller';
import {SegmentedControl} from '../generic/SegmentedControl';

interface PeriodPickerProps {
  period: InsightsPeriod;
  /** The years with sessions, newest first. Must not be empty. */
  years: readonly number[];
  onChange: (period: InsightsPeriod) => void;
}

export function PeriodPicker({
  period,
  years,
  onChange,
}: PeriodPickerProps): ReactElement {
  const {t} = useTranslation();
  const shownYear = period.kind === 'year' ? period.year : years[0];
  return (
    <>
      <SegmentedControl<InsightsPeriod['kind']>
        label={t('insights.period')}
        options={[
          {value: 'lastTwelveMonths', label: t('insights.twelveMonths')},
          {value: 'year', label: String(shownYear)},
          {value: 'allTime', label: t('insights.allTime')},
        ]}
        value={period.kind}
        onChange={kind =>
          onChange(kind === 'year' ? {kind, year: shownYear} : {kind})
        }
      />
      {period.kind === 'year' && years.length > 1 && (
        <ChipScroller>
          {years.map(year => (
            <Chip
              key={year}
              label={String(year)}
              isSelected={year === period.year}
              onPress={() => onChange({kind: 'year', year})}
            />
          ))}
        </ChipScroller>
      )}
    </>
  );
}
