import {parseDecimal, roundToDecimals} from './units';

const INCHES_PER_FOOT = 12;
// Phone keyboards replace straight quotes with typographic ones.
const FEET_AND_INCHES_PATTERN =
  /^(\d{1,2})(?:\s*(?:['‘’′]|ft)\s*|[\s.,-]|$)(?:(\d{1,2}(?:[.,]\d+)?)\s*(?:["“”″]|['’]{2}|in)?)?$/i;

/**
 * Parses 5'10", 5'10, 5 10, 5.10 or 9' to inches. Returns null for blank text,
 * and NaN, which the board schema rejects, for any other text.
 */
export function parseBoardLength(text: string): number | null {
  const trimmedText = text.trim();
  if (trimmedText === '') {
    return null;
  }
  const match = FEET_AND_INCHES_PATTERN.exec(trimmedText);
  if (!match) {
    return NaN;
  }
  const inches = parseDecimal(match[2] ?? '') ?? 0;
  return inches < INCHES_PER_FOOT
    ? Number(match[1]) * INCHES_PER_FOOT + inches
    : NaN;
}

export function formatBoardLength(lengthIn: number): string {
  const roundedLengthIn = roundToDecimals(lengthIn, 2);
  const feet = Math.floor(roundedLengthIn / INCHES_PER_FOOT);
  return `${feet}'${roundToDecimals(roundedLengthIn % INCHES_PER_FOOT, 2)}"`;
}
