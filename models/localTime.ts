import {tzOffset} from '@date-fns/tz';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** An instant, with the UTC offset that its spot had at that instant. */
export interface StartTime {
  startAt: string;
  utcOffsetMin: number;
}

export interface LocalDateTime {
  /** YYYY-MM-DD */
  date: string;
  /** HH:mm */
  time: string;
  year: number;
  /** 1 to 12 */
  month: number;
  day: number;
  /** 0 (Sunday) to 6 */
  weekday: number;
  hour: number;
  minute: number;
}

/** Returns the one ISO 8601 form that is stored, so that instants sort as text. */
export function normalizeInstant(instant: string): string {
  return new Date(instant).toISOString();
}

export function isSameInstant(first: string, second: string): boolean {
  return Date.parse(first) === Date.parse(second);
}

/** Returns the minutes east of UTC in `timeZone` at `instant`. */
export function getUtcOffsetMin(timeZone: string, instant: Date): number {
  const offsetMin = tzOffset(timeZone, instant);
  // iOS rejects some valid zone names. The phone is usually at the spot, so
  // its own offset is the best estimate.
  return (
    Math.round(
      Number.isNaN(offsetMin) ? -instant.getTimezoneOffset() : offsetMin,
    ) + 0
  );
}

export function createStartTime(instant: Date, timeZone: string): StartTime {
  return {
    startAt: instant.toISOString(),
    utcOffsetMin: getUtcOffsetMin(timeZone, instant),
  };
}

/** Returns the clock reading at the spot, whatever the device's time zone. */
export function getLocalDateTime(startTime: StartTime): LocalDateTime {
  const shiftedDate = new Date(
    Date.parse(startTime.startAt) + startTime.utcOffsetMin * MINUTE_MS,
  );
  const isoText = shiftedDate.toISOString();
  return {
    date: isoText.slice(0, 10),
    time: isoText.slice(11, 16),
    year: shiftedDate.getUTCFullYear(),
    month: shiftedDate.getUTCMonth() + 1,
    day: shiftedDate.getUTCDate(),
    weekday: shiftedDate.getUTCDay(),
    hour: shiftedDate.getUTCHours(),
    minute: shiftedDate.getUTCMinutes(),
  };
}

/**
 * Resolves a clock reading (`date` YYYY-MM-DD, `time` HH:mm or HH:mm:ss) in
 * `timeZone`. At a daylight saving transition, a repeated reading resolves to
 * its first occurrence and a skipped one moves forward.
 */
export function resolveLocalTime(
  date: string,
  time: string,
  timeZone: string,
): StartTime {
  const localMs = Date.parse(`${date}T${time}Z`);
  // Date.parse accepts other formats, and moves 30 February into March.
  if (
    Number.isNaN(localMs) ||
    !new Date(localMs).toISOString().startsWith(date)
  ) {
    throw new RangeError(
      `date and time must be a valid YYYY-MM-DD and HH:mm, received ${date} ${time}`,
    );
  }
  const getInstant = (offsetMin: number): Date =>
    new Date(localMs - offsetMin * MINUTE_MS);
  const offsetsMin = [localMs - DAY_MS, localMs + DAY_MS].map(instantMs =>
    getUtcOffsetMin(timeZone, new Date(instantMs)),
  );
  const matchingOffsetMin = offsetsMin.find(
    offsetMin => getUtcOffsetMin(timeZone, getInstant(offsetMin)) === offsetMin,
  );
  return createStartTime(
    getInstant(matchingOffsetMin ?? offsetsMin[0]),
    timeZone,
  );
}
