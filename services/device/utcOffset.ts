import {MINUTE_MS} from '../../models/localTime';

/** Returns the date whose UTC fields are the local time of `date` at `utcOffsetMin`. */
export function addUtcOffset(date: Date, utcOffsetMin: number): Date {
  return new Date(date.getTime() + utcOffsetMin * MINUTE_MS);
}

export function subtractUtcOffset(date: Date, utcOffsetMin: number): Date {
  return addUtcOffset(date, -utcOffsetMin);
}
