import type {TFunction} from 'i18next';

import {getCompassPoint} from '../../models/geo';
import {
  DAY_MS,
  getLocalDateTime,
  HOUR_MS,
  MINUTE_MS,
  type StartTime,
} from '../../models/localTime';
import {
  convertFromFeet,
  convertFromKnots,
  roundToDecimals,
  type HeightUnit,
  type WindUnit,
} from '../../models/units';

const NO_BREAK_SPACE = '\u00a0';
const KM_PER_MILE = 1.609344;

const DATE_STYLES = {
  weekdayDayMonth: {weekday: 'short', day: 'numeric', month: 'short'},
  weekdayDayMonthLong: {weekday: 'long', day: 'numeric', month: 'long'},
  dayMonth: {day: 'numeric', month: 'short'},
  dayMonthYear: {day: 'numeric', month: 'short', year: 'numeric'},
  full: {weekday: 'long', day: 'numeric', month: 'long', year: 'numeric'},
  monthYear: {month: 'long', year: 'numeric'},
  month: {month: 'long'},
  monthShort: {month: 'short'},
  monthNarrow: {month: 'narrow'},
  weekday: {weekday: 'long'},
  weekdayShort: {weekday: 'short'},
  weekdayNarrow: {weekday: 'narrow'},
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof DATE_STYLES;

/** A number and its unit, apart for `Figure` and joined in `text`. */
export interface Quantity {
  value: string;
  unit: string;
  text: string;
}

export interface Formatter {
  formatNumber(value: number, maxDecimalCount?: number): string;
  /** Without grouping, so that `parseDecimal` reads it back; empty for null. */
  formatInputNumber(value: number | null): string;
  formatHeight(heightFt: number): Quantity;
  formatSpeed(speedKn: number): Quantity;
  formatPeriod(periodS: number): Quantity;
  formatHours(durationMin: number): Quantity;
  formatDistance(distanceKm: number): Quantity;
  formatDirection(directionDeg: number): string;
  formatDuration(durationMin: number): string;
  /** `date` is YYYY-MM-DD. Capitalized, for a heading or the start of a label. */
  formatDate(date: string, style: DateStyle): string;
  /** For a month or weekday inside a sentence, which many languages write in lower case. */
  formatInlineDate(date: string, style: DateStyle): string;
  /** The clock reading at the spot. */
  formatTime(startTime: StartTime): string;
  /** A full hour from 0 to 24, as short as the locale allows. */
  formatHour(hour: number): string;
  /** Today, Yesterday or the date at the spot, with the year if it is another one. */
  formatDay(startTime: StartTime): string;
}

export interface FormatterOptions {
  t: TFunction;
  locale: string;
  heightUnit: HeightUnit;
  windUnit: WindUnit;
  uses24HourClock: boolean;
  usesMetricSystem: boolean;
}

// Constructing an Intl format is slow on Hermes, and lists format every row.
const numberFormats = new Map<string, Intl.NumberFormat>();
const dateFormats = new Map<string, Intl.DateTimeFormat>();

function getNumberFormat(
  locale: string,
  options: Intl.NumberFormatOptions,
): Intl.NumberFormat {
  const key = JSON.stringify([locale, options]);
  const format =
    numberFormats.get(key) ?? new Intl.NumberFormat(locale, options);
  numberFormats.set(key, format);
  return format;
}

/** Formats in UTC: callers shift the instant by the spot's stored offset. */
function getDateFormat(
  locale: string,
  options: Intl.DateTimeFormatOptions,
): Intl.DateTimeFormat {
  const key = JSON.stringify([locale, options]);
  const format =
    dateFormats.get(key) ??
    new Intl.DateTimeFormat(locale, {...options, timeZone: 'UTC'});
  dateFormats.set(key, format);
  return format;
}

function lowerCaseDayPeriod(time: string): string {
  return time.replace(/[AP]M/, period => period.toLowerCase());
}

export function createFormatter({
  t,
  locale,
  heightUnit,
  windUnit,
  uses24HourClock,
  usesMetricSystem,
}: FormatterOptions): Formatter {
  function formatNumber(value: number, maxDecimalCount = 0): string {
    return getNumberFormat(locale, {
      maximumFractionDigits: maxDecimalCount,
    }).format(roundToDecimals(value, maxDecimalCount));
  }

  function createQuantity(
    amount: number,
    maxDecimalCount: number,
    unit: string,
  ): Quantity {
    const value = formatNumber(amount, maxDecimalCount);
    return {value, unit, text: `${value} ${unit}`};
  }

  function formatInlineDate(date: string, style: DateStyle): string {
    return getDateFormat(locale, DATE_STYLES[style]).format(Date.parse(date));
  }

  function formatDate(date: string, style: DateStyle): string {
    const text = formatInlineDate(date, style);
    return text.charAt(0).toUpperCase() + text.slice(1);
  }

  return {
    formatNumber,
    formatDate,
    formatInlineDate,
    formatInputNumber: value =>
      value === null
        ? ''
        : getNumberFormat(locale, {
            maximumFractionDigits: 1,
            useGrouping: false,
          }).format(roundToDecimals(value, 1)),
    formatHeight: heightFt =>
      createQuantity(
        convertFromFeet(heightFt, heightUnit),
        1,
        t(`units.${heightUnit}`),
      ),
    formatSpeed: speedKn =>
      createQuantity(
        convertFromKnots(speedKn, windUnit),
        0,
        t(`units.${windUnit}`),
      ),
    formatPeriod: periodS => createQuantity(periodS, 0, t('units.seconds')),
    formatHours: durationMin =>
      createQuantity(
        durationMin / 60,
        durationMin < 100 * 60 ? 1 : 0,
        t('units.hours'),
      ),
    formatDirection: directionDeg =>
      t(`compass.${getCompassPoint(directionDeg)}`),

    formatDistance(distanceKm) {
      const distance = usesMetricSystem ? distanceKm : distanceKm / KM_PER_MILE;
      return createQuantity(
        distance,
        distance < 10 ? 1 : 0,
        usesMetricSystem ? t('units.km') : t('units.mi'),
      );
    },

    formatDuration(durationMin) {
      const hours = createQuantity(
        Math.floor(durationMin / 60),
        0,
        t('units.hours'),
      );
      const minutes = createQuantity(durationMin % 60, 0, t('units.minutes'));
      if (durationMin < 60) {
        return minutes.text;
      }
      // A duration wraps as a whole.
      return (
        durationMin % 60 === 0 ? hours.text : `${hours.text} ${minutes.text}`
      ).replaceAll(' ', NO_BREAK_SPACE);
    },

    formatTime({startAt, utcOffsetMin}) {
      const format = getDateFormat(locale, {
        hour: uses24HourClock ? '2-digit' : 'numeric',
        minute: '2-digit',
        hourCycle: uses24HourClock ? 'h23' : 'h12',
      });
      // A time wraps together with its day period.
      return lowerCaseDayPeriod(
        format.format(Date.parse(startAt) + utcOffsetMin * MINUTE_MS),
      ).replace(/\s/g, NO_BREAK_SPACE);
    },

    formatHour(hour) {
      const format = getDateFormat(locale, {
        hour: 'numeric',
        hourCycle: uses24HourClock ? 'h23' : 'h12',
      });
      return lowerCaseDayPeriod(format.format(hour * HOUR_MS));
    },

    formatDay(startTime) {
      const local = getLocalDateTime(startTime);
      const today = getLocalDateTime({
        ...startTime,
        startAt: new Date().toISOString(),
      });
      const ageInDays =
        (Date.parse(today.date) - Date.parse(local.date)) / DAY_MS;
      if (ageInDays === 0) {
        return t('common.today');
      }
      if (ageInDays === 1) {
        return t('common.yesterday');
      }
      return formatDate(
        local.date,
        local.year === today.year ? 'weekdayDayMonth' : 'dayMonthYear',
      );
    },
  };
}

/** Joins the parts that are present with a middle dot. */
export function joinDetails(
  parts: readonly (string | false | null | undefined)[],
): string {
  return parts.filter(Boolean).join(' · ');
}
