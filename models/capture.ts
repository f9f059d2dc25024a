import type {
  CapturedConditions,
  ConditionsReport,
  SessionConditions,
} from './conditions';
import {DAY_MS, HOUR_MS, isSameInstant} from './localTime';

const CAPTURE_WINDOW_MS = 48 * HOUR_MS;
export const CAPTURE_RETRY_PERIOD_MS = 7 * DAY_MS;

const FIELDS_BY_SOURCE = [
  {
    valueField: 'tideFt',
    otherFields: [
      'tideTrend',
      'nextTideType',
      'nextTideAt',
      'tideExtremes',
      'stationId',
      'stationName',
      'stationDistanceKm',
      'tideDatum',
      'tideMissingReason',
    ],
  },
  {
    valueField: 'windKn',
    otherFields: [
      'windDirDeg',
      'gustKn',
      'windMissingReason',
      'forecastModel',
      'isSampleForecast',
    ],
  },
  {
    valueField: 'swellFt',
    otherFields: [
      'swellPeriodS',
      'swellDirDeg',
      'swellMissingReason',
      'forecastModel',
      'isSampleForecast',
    ],
  },
] as const;

/** Stands for a lookup that the server refused. */
export const FAILED_REPORT: ConditionsReport = {
  status: 'failed',
  source: 'backend',
  tideFt: null,
  tideTrend: null,
  nextTideType: null,
  nextTideAt: null,
  windKn: null,
  windDirDeg: null,
  gustKn: null,
  swellFt: null,
  swellPeriodS: null,
  swellDirDeg: null,
  tideExtremes: [],
  stationId: null,
  stationName: null,
  stationDistanceKm: null,
  tideDatum: null,
  forecastModel: null,
  isSampleForecast: false,
  tideMissingReason: 'source_error',
  windMissingReason: 'source_error',
  swellMissingReason: 'source_error',
};

export function isWithinCaptureWindow(startAt: Date, now: Date): boolean {
  return now.getTime() - startAt.getTime() <= CAPTURE_WINDOW_MS;
}

export function isCaptureExpired(
  captureRequestedAt: string,
  now: Date,
): boolean {
  return (
    now.getTime() - Date.parse(captureRequestedAt) > CAPTURE_RETRY_PERIOD_MS
  );
}

/** Returns the capture, or null if it is for another spot or start time. */
export function getMatchingCapture({
  spotId,
  startAt,
  capturedConditions: capture,
}: Pick<
  SessionConditions,
  'spotId' | 'startAt' | 'capturedConditions'
>): CapturedConditions | null {
  return capture?.spotId === spotId && isSameInstant(capture.startAt, startAt)
    ? capture
    : null;
}

/** Whether a capture was requested and no matching one was fetched since. */
export function isCaptureOutstanding(session: SessionConditions): boolean {
  if (session.captureRequestedAt === null) {
    return false;
  }
  const capture = getMatchingCapture(session);
  return (
    capture === null ||
    Date.parse(capture.fetchedAt) < Date.parse(session.captureRequestedAt)
  );
}

/**
 * Fills the sources that `latest` lacks from `earlier`, so that a refresh after
 * the forecast store has dropped that day erases nothing.
 */
export function combineCaptures(
  earlier: CapturedConditions | null,
  latest: CapturedConditions,
): CapturedConditions {
  let combined = latest;
  for (const {valueField, otherFields} of FIELDS_BY_SOURCE) {
    if (
      earlier &&
      latest[valueField] === null &&
      earlier[valueField] !== null
    ) {
      const entries = [valueField, ...otherFields].map(field => [
        field,
        earlier[field],
      ]);
      combined = {...combined, ...Object.fromEntries(entries)};
    }
  }
  if (combined === latest) {
    return latest;
  }
  const isComplete = FIELDS_BY_SOURCE.every(
    ({valueField}) => combined[valueField] !== null,
  );
  return {...combined, status: isComplete ? 'complete' : 'partial'};
}
