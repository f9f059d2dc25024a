// The JSON in an export's last column: what the readable columns cannot hold.
import {z} from 'zod';

import {TIDE_TRENDS, TIDE_TYPES, type CapturedConditions} from '../conditions';
import {cleanText} from '../text';
import {
  boardValuesSchema,
  sessionValuesSchema,
  spotValuesSchema,
} from '../validation';

// The bounds are the server's, so that an imported capture always syncs.
const instant = z.iso.datetime({offset: true});
const label = z.string().max(200).overwrite(cleanText);
const magnitude = z.number().min(0).max(1000).nullable();
const direction = z.number().min(0).max(360).nullable();
const tideHeight = z.number().min(-10_000).max(10_000);
const missingReason = z
  .enum(['no_station', 'no_sea_cell', 'no_forecast', 'source_error'])
  .nullable();

const captureSchema = z.object({
  status: z.enum(['complete', 'partial', 'failed']),
  source: label,
  fetchedAt: instant,
  tideFt: tideHeight.nullable(),
  tideTrend: z.enum(TIDE_TRENDS).nullable(),
  nextTideType: z.enum(TIDE_TYPES).nullable(),
  nextTideAt: instant.nullable(),
  windKn: magnitude,
  windDirDeg: direction,
  gustKn: magnitude,
  swellFt: magnitude,
  swellPeriodS: magnitude,
  swellDirDeg: direction,
  tideExtremes: z
    .array(
      z.object({type: z.enum(TIDE_TYPES), at: instant, heightFt: tideHeight}),
    )
    .max(64),
  stationId: label.nullable(),
  stationName: label.nullable(),
  stationDistanceKm: magnitude,
  tideDatum: label.nullable(),
  forecastModel: label.nullable(),
  isSampleForecast: z.boolean(),
  tideMissingReason: missingReason,
  windMissingReason: missingReason,
  swellMissingReason: missingReason,
}) satisfies z.ZodType<Omit<CapturedConditions, 'spotId' | 'startAt'>>;

const sessionDataSchema = z.object({
  id: label,
  startAt: sessionValuesSchema.shape.startAt,
  utcOffsetMin: z.int().min(-1080).max(1080),
  spot: spotValuesSchema.extend({id: label, timeZone: label}).nullable(),
  board: boardValuesSchema.extend({id: label, retired: z.boolean()}).nullable(),
  manual: sessionValuesSchema
    .omit({
      spotId: true,
      startAt: true,
      durationMin: true,
      stars: true,
      waveHeightFt: true,
      boardId: true,
      notes: true,
    })
    .partial(),
  captureRequestedAt: instant.nullable(),
  capture: captureSchema.nullable(),
});

export type SessionData = z.output<typeof sessionDataSchema>;

/** Returns null if `text` is not the JSON of a valid `SessionData`. */
export function parseSessionData(text: string): SessionData | null {
  try {
    return sessionDataSchema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}

// Apostrophes are skipped, so that text that already starts with '= survives too.
const FORMULA_PATTERN = /^['\s]*[=+\-@]/;

/** Prefixes text that a spreadsheet would evaluate with an apostrophe. */
export function escapeFormula(text: string): string {
  return FORMULA_PATTERN.test(text) ? `'${text}` : text;
}

export function unescapeFormula(text: string): string {
  return text.startsWith("'") && FORMULA_PATTERN.test(text)
    ? text.slice(1)
    : text;
}
