import type {TFunction} from 'i18next';

import {
  getDateOnWeekday,
  getMonthNumber,
  listWeekdays,
} from '../../models/calendar';
import type {Bucket} from '../../models/insights';
import type {Formatter} from '../generic/formatter';
import type {Bar} from './sessionLink';

const MAX_HOUR_LABEL_COUNT = 5;

export function createMonthBars(
  monthCounts: readonly number[],
  months: readonly string[],
  {formatDate}: Formatter,
): Bar[] {
  return months.map(month => ({
    name: formatDate(`${month}-01`, 'month'),
    axisLabel: formatDate(`${month}-01`, 'monthNarrow'),
    sessionCount: monthCounts[getMonthNumber(month) - 1],
    filter: {month: getMonthNumber(month)},
  }));
}

export function createWeekdayBars(
  weekdayCounts: readonly number[],
  firstWeekday: number,
  {formatDate}: Formatter,
): Bar[] {
  return listWeekdays(firstWeekday).map(weekday => ({
    name: formatDate(getDateOnWeekday(weekday), 'weekday'),
    axisLabel: formatDate(getDateOnWeekday(weekday), 'weekdayShort'),
    sessionCount: weekdayCounts[weekday],
    filter: {weekday},
  }));
}

export function createHourBars(
  buckets: readonly Bucket[],
  {formatHour}: Formatter,
  t: TFunction,
): Bar[] {
  return buckets.map(({min, max, sessionCount}, index) => ({
    name: t('insights.range', {
      low: formatHour(min),
      high: formatHour(max ?? 0),
    }),
    axisLabel:
      buckets.length <= MAX_HOUR_LABEL_COUNT || index % 2 === 0
        ? formatHour(min)
        : '',
    sessionCount,
    filter: {minHour: min, maxHour: max ?? undefined},
  }));
}

export function createWaveHeightBars(
  buckets: readonly Bucket[],
  {formatHeight}: Formatter,
  t: TFunction,
): Bar[] {
  return buckets.map(({min, max, sessionCount}) => {
    const low = formatHeight(min);
    const high = max === null ? null : formatHeight(max);
    return {
      name: high
        ? t('insights.range', {low: low.value, high: high.text})
        : t('insights.openHeightRange', {low: low.text}),
      axisLabel: high
        ? t('insights.range', {low: low.value, high: high.value})
        : t('insights.openRange', {low: low.value}),
      sessionCount,
      filter: {minWaveHeightFt: min, maxWaveHeightFt: max ?? undefined},
    };
  });
}
