const MINUTE_MS = 60_000;

/** Returns the date whose UTC fields are the local time of `date` at `utcOffsetMin`. */
export function addUtcOffset(date: Date, utcOffsetMin: number): Date {
  return new Date(date.getTime() + utcOffsetMin * MINUTE_MS);
}

export function subtractUtcOffset(date: Date, utcOffsetMin: number): Date {
  return addUtcOffset(date, -utcOffsetMin);
}
