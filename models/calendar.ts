// Dates are YYYY-MM-DD and months are YYYY-MM. Neither has a time zone.
import {DAY_MS, getLocalDateTime} from './localTime';

/** Both ends are inclusive. */
export interface DateRange {
  fromDate: string;
  toDate: string;
}

/** Returns the date on the device's own clock. */
export function getDeviceDate(now: Date): string {
  return getLocalDateTime({
    startAt: now.toISOString(),
    utcOffsetMin: -now.getTimezoneOffset(),
  }).date;
}

export function getYear(dateOrMonth: string): number {
  return Number(dateOrMonth.slice(0, 'YYYY'.length));
}

export function getMonth(date: string): string {
  return date.slice(0, 'YYYY-MM'.length);
}

/** Returns 1 for January. */
export function getMonthNumber(dateOrMonth: string): number {
  return Number(dateOrMonth.slice('YYYY-'.length, 'YYYY-MM'.length));
}

export function addDays(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * DAY_MS)
    .toISOString()
    .slice(0, 'YYYY-MM-DD'.length);
}

export function addMonths(month: string, monthCount: number): string {
  const firstDay = new Date(`${month}-01`);
  firstDay.setUTCMonth(firstDay.getUTCMonth() + monthCount);
  return getMonth(firstDay.toISOString());
}

export function getMonthRange(month: string): DateRange {
  return {
    fromDate: `${month}-01`,
    toDate: addDays(`${addMonths(month, 1)}-01`, -1),
  };
}

export function listTwelveMonths(firstMonth: string): string[] {
  return Array.from({length: 12}, (_, index) => addMonths(firstMonth, index));
}

/** Returns the weekdays (0 is Sunday) in display order. */
export function listWeekdays(firstWeekday: number): number[] {
  return Array.from({length: 7}, (_, index) => (firstWeekday + index) % 7);
}

/** Returns a date that falls on `weekday`, for formatting the weekday's name. */
export function getDateOnWeekday(weekday: number): string {
  const knownSunday = '2023-01-01';
  return addDays(knownSunday, weekday);
}
