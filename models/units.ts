export const HEIGHT_UNITS = ['ft', 'm'] as const;
export const WIND_UNITS = ['kn', 'mph'] as const;

export type HeightUnit = (typeof HEIGHT_UNITS)[number];
export type WindUnit = (typeof WIND_UNITS)[number];

const METERS_PER_FOOT = 0.3048;
const MPH_PER_KNOT = 1.15078;
const STORED_DECIMAL_COUNT = 3;
const DECIMAL_PATTERN = /^[+-]?(\d+[.,]?\d*|[.,]\d+)$/;

export function roundToDecimals(value: number, decimalCount: number): number {
  const factor = 10 ** decimalCount;
  // Adding 0 turns -0 into 0, which would otherwise be formatted with a sign.
  return Math.round(value * factor) / factor + 0;
}

/** Converts a stored height to `unit`, without rounding. */
export function convertFromFeet(heightFt: number, unit: HeightUnit): number {
  return unit === 'm' ? heightFt * METERS_PER_FOOT : heightFt;
}

/** Converts a height in `unit` to its stored value. */
export function convertToFeet(height: number, unit: HeightUnit): number {
  const heightFt = unit === 'm' ? height / METERS_PER_FOOT : height;
  return roundToDecimals(heightFt, STORED_DECIMAL_COUNT);
}

/** Converts a stored speed to `unit`, without rounding. */
export function convertFromKnots(speedKn: number, unit: WindUnit): number {
  return unit === 'mph' ? speedKn * MPH_PER_KNOT : speedKn;
}

/** Converts a speed in `unit` to its stored value. */
export function convertToKnots(speed: number, unit: WindUnit): number {
  const speedKn = unit === 'mph' ? speed / MPH_PER_KNOT : speed;
  return roundToDecimals(speedKn, STORED_DECIMAL_COUNT);
}

/**
 * Parses a number with a decimal point or a decimal comma. Returns null for
 * blank text, and NaN, which every schema rejects, for any other text.
 */
export function parseDecimal(text: string): number | null {
  const trimmedText = text.trim().replace('−', '-');
  if (trimmedText === '') {
    return null;
  }
  return DECIMAL_PATTERN.test(trimmedText)
    ? Number(trimmedText.replace(',', '.'))
    : NaN;
}

/** Parses a height typed in `unit` to feet; see `parseDecimal`. */
export function parseHeight(text: string, unit: HeightUnit): number | null {
  const height = parseDecimal(text);
  return height === null ? null : convertToFeet(height, unit);
}

/** Parses a speed typed in `unit` to knots; see `parseDecimal`. */
export function parseSpeed(text: string, unit: WindUnit): number | null {
  const speed = parseDecimal(text);
  return speed === null ? null : convertToKnots(speed, unit);
}
