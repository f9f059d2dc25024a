import {DAY_MS, MINUTE_MS} from '../localTime';
import {normalizeCell} from './fields';

export const DATE_ORDERS = ['dayFirst', 'monthFirst'] as const;

export type DateOrder = (typeof DATE_ORDERS)[number];

export interface ParsedTime {
  /** HH:mm:ss */
  time: string;
  /** Z or ±HH:mm where the text states it. */
  utcOffset: string | null;
}

export interface ParsedDate {
  /** YYYY-MM-DD */
  date: string;
  clock: ParsedTime | null;
  interpretation: DateOrder | 'serialDate' | null;
}

const MONTH_NAMES = [
  'january enero janeiro janvier januar janner gennaio',
  'february febrero fevereiro fevrier februar febbraio',
  'march marzo marco mars marz maerz mrz',
  'april abril avril aprile',
  'may mayo maio mai maggio',
  'june junio junho juin juni giugno',
  'july julio julho juillet juli luglio',
  'august agosto aout',
  'september septiembre setiembre setembro septembre settembre',
  'october octubre outubro octobre oktober ottobre',
  'november noviembre novembro novembre',
  'december diciembre dezembro decembre dezember dicembre',
].map(names => names.split(' '));

// Weekdays, ordinal suffixes and prepositions, which may be abbreviated.
const IGNORED_WORDS = (
  'monday tuesday wednesday thursday friday saturday sunday ' +
  'lunes martes miercoles jueves viernes sabado domingo ' +
  'segunda terca quarta quinta sexta feira ' +
  'lundi mardi mercredi jeudi vendredi samedi dimanche ' +
  'montag dienstag mittwoch donnerstag freitag samstag sonntag ' +
  'lunedi martedi mercoledi giovedi venerdi sabato domenica ' +
  'st nd rd th er of at del las as um alle'
).split(' ');

const TIME_PATTERN =
  /^(\d{1,2})(?:[:h.]?(\d{2})(?::(\d{2})(?:\.\d+)?)?)? ?(?:([ap])\.? ?m\.?|h|uhr)? ?(z|utc|gmt|[+-](?:0\d|1[0-4])(?::?[0-5]\d)?)?$/;
const TRAILING_TIME_PATTERN =
  /^(.{6,}?)(?:[ ,]+|t)(\d{1,2}(?::\d{2}|h|(?:\.\d{2})? ?(?:[ap]\.? ?m|uhr)).*)$/;
// 07:00-09:00 is a start and an end, not a time with an offset.
const TIME_SPAN_PATTERN = /^[\dh.]+(:\d{2})? ?-/;
const MAX_DATE_LENGTH = 80;
const SERIAL_DATE_PATTERN = /^[2-5]\d{4}([.,]\d+)?$/;
const SERIAL_EPOCH_MS = Date.UTC(1899, 11, 30);
const FIRST_TWO_DIGIT_YEAR = 1950;

function padNumber(value: number | string): string {
  return String(value).padStart(2, '0');
}

function normalizeOffset(text: string): string {
  const match = /^([+-]\d{2}):?(\d{2})?$/.exec(text);
  return match ? `${match[1]}:${match[2] ?? '00'}` : 'Z';
}

/** Parses 17:52, 5:52 pm, 7am, 7h30, 7.30 or 0730. A bare hour is not a time. */
export function parseTime(text: string): ParsedTime | null {
  const normalizedText = normalizeCell(text);
  const match = TIME_PATTERN.exec(normalizedText);
  if (
    !match ||
    /^\d{1,3}$/.test(normalizedText) ||
    TIME_SPAN_PATTERN.test(normalizedText)
  ) {
    return null;
  }
  const [, hourText, minute = '00', second = '00', period, offset] = match;
  const hour = Number(hourText);
  if (hour > (period ? 12 : 23) || minute > '59' || second > '59') {
    return null;
  }
  const hourOfDay = period ? (hour % 12) + (period === 'p' ? 12 : 0) : hour;
  return {
    time: `${padNumber(hourOfDay)}:${minute}:${second}`,
    utcOffset: offset ? normalizeOffset(offset) : null,
  };
}

function findMonth(word: string): number | null {
  const months = MONTH_NAMES.flatMap((names, index) =>
    names.some(name => name.startsWith(word)) ? [index + 1] : [],
  );
  return word.length >= 3 && months.length === 1 ? months[0] : null;
}

function buildDate(year: string, month: string, day: string): string | null {
  const fullYear =
    year.length === 2
      ? FIRST_TWO_DIGIT_YEAR + ((Number(year) + 50) % 100)
      : year;
  const date = `${fullYear}-${padNumber(month)}-${padNumber(day)}`;
  const dateMs = /^\d{4}-\d{2}-\d{2}$/.test(date) ? Date.parse(date) : NaN;
  // Date.parse moves 30 February into March.
  return !Number.isNaN(dateMs) &&
    new Date(dateMs).toISOString().startsWith(date)
    ? date
    : null;
}

function parseDay(
  text: string,
  order: DateOrder,
): {date: string | null; interpretation: DateOrder | null} {
  const words = text.match(/[a-z]+/g) ?? [];
  const numbers =
    text.replace(/^(\d{4})(\d{2})(\d{2})$/, '$1-$2-$3').match(/\d+/g) ?? [];
  // The last one, because "mar" also abbreviates Tuesday.
  const month = words.flatMap(word => findMonth(word) ?? []).at(-1);
  const hasUnknownWord = words.some(
    word =>
      findMonth(word) === null &&
      !IGNORED_WORDS.some(ignoredWord => ignoredWord.startsWith(word)),
  );
  const [first = '', second = '', third = ''] = numbers;
  const isYearFirst = first.length === 4;
  if (hasUnknownWord || numbers.length > 3) {
    return {date: null, interpretation: null};
  }
  if (month !== undefined && numbers.length === 2) {
    const [year, day] = isYearFirst ? [first, second] : [second, first];
    return {date: buildDate(year, String(month), day), interpretation: null};
  }
  if (isYearFirst) {
    return {date: buildDate(first, second, third), interpretation: null};
  }
  return {
    date:
      order === 'dayFirst'
        ? buildDate(third, second, first)
        : buildDate(third, first, second),
    interpretation: order,
  };
}

/** Reads a spreadsheet's count of days, whose fraction is the time of day. */
function parseSerialDate(text: string): ParsedDate {
  const dayCount = Number(text.replace(',', '.'));
  const elapsedMs = Math.round((dayCount * DAY_MS) / MINUTE_MS) * MINUTE_MS;
  const isoText = new Date(SERIAL_EPOCH_MS + elapsedMs).toISOString();
  return {
    date: isoText.slice(0, 10),
    clock: Number.isInteger(dayCount)
      ? null
      : {time: isoText.slice(11, 19), utcOffset: null},
    interpretation: 'serialDate',
  };
}

/** Parses a date with an optional time. `order` applies to forms such as 03/04/2021. */
export function parseDate(text: string, order: DateOrder): ParsedDate | null {
  if (text.length > MAX_DATE_LENGTH) {
    return null;
  }
  if (SERIAL_DATE_PATTERN.test(text)) {
    return parseSerialDate(text);
  }
  // Adding the seconds keeps an ISO 8601 offset from matching TIME_SPAN_PATTERN.
  const normalizedText = normalizeCell(text).replace(
    /(t\d{2}:\d{2})-/,
    '$1:00-',
  );
  const match = TRAILING_TIME_PATTERN.exec(normalizedText);
  const clock = match ? parseTime(match[2]) : null;
  const {date, interpretation} = parseDay(match?.[1] ?? normalizedText, order);
  return date === null || (match && !clock)
    ? null
    : {date, clock, interpretation};
}

export function isDate(text: string): boolean {
  return DATE_ORDERS.some(order => parseDate(text, order) !== null);
}

export interface DateOrderEvidence {
  /** Null if the column has dates that can be read both ways and none that decide. */
  order: DateOrder | null;
  /** A value that the two orders read differently. */
  ambiguousText: string | null;
}

/** Decides day and month order once for a whole column. */
export function detectDateOrder(texts: readonly string[]): DateOrderEvidence {
  const provenOrders = new Set<DateOrder>();
  let ambiguousText: string | null = null;
  for (const text of new Set(texts)) {
    const dayFirst = parseDate(text, 'dayFirst');
    if (dayFirst && dayFirst.interpretation !== 'dayFirst') {
      continue;
    }
    const monthFirst = parseDate(text, 'monthFirst');
    if (dayFirst && monthFirst) {
      ambiguousText ??= dayFirst.date === monthFirst.date ? null : text;
    } else if (dayFirst || monthFirst) {
      provenOrders.add(dayFirst ? 'dayFirst' : 'monthFirst');
    }
  }
  const isUndecided = ambiguousText !== null && provenOrders.size !== 1;
  const [order = 'dayFirst'] = provenOrders;
  return {order: isUndecided ? null : order, ambiguousText};
}
