// The message of each issue is a code, which the screens translate: required, out_of_range,
// too_long, in_future, invalid_email, password_length or invalid_code.
import {z} from 'zod';
import {BOARD_TYPES} from './board';
import {TIDE_TRENDS, TIDE_TYPES} from './conditions';
import {HOUR_MS, normalizeInstant} from './localTime';
import {cleanText, countCharacters} from './text';
import {convertFromFeet} from './units';
import type {HeightUnit} from './units';

export interface Range {
  min: number;
  max: number;
}

/** Inclusive, in stored units; for text, in characters. */
export const LIMITS = {
  stars: {min: 1, max: 5},
  durationMin: {min: 1, max: 600},
  waveHeightFt: {min: 0, max: 60},
  tideFt: {min: -60, max: 60},
  windKn: {min: 0, max: 200},
  swellFt: {min: 0, max: 100},
  swellPeriodS: {min: 0, max: 40},
  directionDeg: {min: 0, max: 360},
  boardLengthIn: {min: 48, max: 144},
  lat: {min: -90, max: 90},
  lon: {min: -180, max: 180},
  notes: {min: 0, max: 5000},
  boardName: {min: 1, max: 40},
  spotName: {min: 1, max: 60},
  password: {min: 8, max: 128},
} as const satisfies Record<string, Range>;

export const SIGN_IN_CODE_LENGTH = 6;
export const EARLIEST_START_AT = '1950-01-01T00:00:00.000Z';
const MAX_START_LEAD_MS = HOUR_MS;

/** Returns the range and the step of a wave height that is entered in `unit`. */
export function getWaveHeightRange(unit: HeightUnit): Range & {step: number} {
  const max = convertFromFeet(LIMITS.waveHeightFt.max, unit);
  return {
    min: 0,
    max: Math.floor(max * 10) / 10,
    step: unit === 'm' ? 0.1 : 0.5,
  };
}

export function isStartInFuture(startAt: string, now: Date): boolean {
  return Date.parse(startAt) - now.getTime() > MAX_START_LEAD_MS;
}

function createNumberSchema({min, max}: Range): z.ZodNumber {
  return z
    .number({
      error: ({input}) =>
        input === null || input === undefined ? 'required' : 'out_of_range',
    })
    .min(min, 'out_of_range')
    .max(max, 'out_of_range');
}

function createTextSchema(
  {max}: Range,
  normalize: (text: string) => string,
): z.ZodString {
  return z
    .string('required')
    .overwrite(normalize)
    .refine(text => countCharacters(text) <= max, 'too_long');
}

function createNameSchema(range: Range): z.ZodString {
  return createTextSchema(range, text => cleanText(text).trim()).min(
    range.min,
    'required',
  );
}

const instantSchema = z.iso
  .datetime({offset: true, error: 'required'})
  .transform(normalizeInstant);

/** Every rule of a session apart from `isStartInFuture`, which needs a clock. */
export const sessionValuesSchema = z.object({
  spotId: z.string('required').min(1, 'required'),
  startAt: instantSchema.refine(
    startAt => startAt >= EARLIEST_START_AT,
    'out_of_range',
  ),
  durationMin: createNumberSchema(LIMITS.durationMin)
    .int('out_of_range')
    .nullable(),
  stars: createNumberSchema(LIMITS.stars).int('out_of_range'),
  waveHeightFt: createNumberSchema(LIMITS.waveHeightFt).nullable(),
  boardId: z.string().nullable(),
  notes: createTextSchema(LIMITS.notes, cleanText),
  manualTideFt: createNumberSchema(LIMITS.tideFt).nullable(),
  manualTideTrend: z.enum(TIDE_TRENDS).nullable(),
  manualNextTideType: z.enum(TIDE_TYPES).nullable(),
  manualNextTideAt: instantSchema.nullable(),
  manualWindKn: createNumberSchema(LIMITS.windKn).nullable(),
  manualWindDirDeg: createNumberSchema(LIMITS.directionDeg).nullable(),
  manualGustKn: createNumberSchema(LIMITS.windKn).nullable(),
  manualSwellFt: createNumberSchema(LIMITS.swellFt).nullable(),
  manualSwellPeriodS: createNumberSchema(LIMITS.swellPeriodS).nullable(),
  manualSwellDirDeg: createNumberSchema(LIMITS.directionDeg).nullable(),
});

/** Returns `sessionValuesSchema`, extended to refuse a start in the future. */
export function createSessionSchema(
  getNow: () => Date,
): typeof sessionValuesSchema {
  return sessionValuesSchema.extend({
    startAt: sessionValuesSchema.shape.startAt.refine(
      startAt => !isStartInFuture(startAt, getNow()),
      'in_future',
    ),
  });
}

export const boardValuesSchema = z.object({
  name: createNameSchema(LIMITS.boardName),
  type: z.enum(BOARD_TYPES, 'required'),
  lengthIn: createNumberSchema(LIMITS.boardLengthIn).nullable(),
});

export const spotValuesSchema = z.object({
  name: createNameSchema(LIMITS.spotName),
  lat: createNumberSchema(LIMITS.lat),
  lon: createNumberSchema(LIMITS.lon),
});

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .min(1, 'required')
  .regex(z.regexes.unicodeEmail, 'invalid_email')
  .regex(/@.+\../, 'invalid_email');

export const passwordSchema = z.string().refine(password => {
  const length = countCharacters(password);
  return length >= LIMITS.password.min && length <= LIMITS.password.max;
}, 'password_length');

export const signInCodeSchema = z
  .string()
  .regex(new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`), 'invalid_code');
