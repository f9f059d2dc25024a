import {
  addMonths,
  getMonth,
  getMonthRange,
  getYear,
  listTwelveMonths,
} from './calendar';
import type {DateRange} from './calendar';

export type InsightsPeriod =
  {kind: 'lastTwelveMonths'} | {kind: 'year'; year: number} | {kind: 'allTime'};

/** Returns the chart's months. All time uses this year's, for their names only. */
export function listPeriodMonths(
  period: InsightsPeriod,
  today: string,
): string[] {
  switch (period.kind) {
    case 'lastTwelveMonths':
      return listTwelveMonths(addMonths(getMonth(today), -11));
    case 'year':
      return listTwelveMonths(`${period.year}-01`);
    case 'allTime':
      return listTwelveMonths(`${getYear(today)}-01`);
  }
}

/** Covers whole months, so that the month bars add up to the total. */
export function getPeriodRange(
  period: InsightsPeriod,
  today: string,
): Partial<DateRange> {
  if (period.kind === 'allTime') {
    return {};
  }
  const months = listPeriodMonths(period, today);
  return {
    fromDate: getMonthRange(months[0]).fromDate,
    toDate: getMonthRange(months[months.length - 1]).toDate,
  };
}
