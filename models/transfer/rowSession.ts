// Turns a row's values into a session at a known spot.
import {MANUAL_FIELD_BY_CONDITION, type ManualConditions} from '../conditions';
import {
  createStartTime,
  getLocalDateTime,
  resolveLocalTime,
  type StartTime,
} from '../localTime';
import type {NewSession} from '../sessionEdit';
import type {Spot} from '../spot';
import {roundToDecimals} from '../units';
import {isStartInFuture} from '../validation';
import {EXPORTED_DECIMAL_COUNT} from './csvExport';
import {CONDITION_MEASURES} from './fields';
import type {RowValues} from './rowValues';
import type {SessionData} from './sessionData';

export const DEFAULT_TIME = '12:00';

function resolveStart(
  {date, clock}: RowValues,
  data: SessionData | null,
  timeZone: string,
  now: Date,
): StartTime {
  if (data) {
    // The exported instant has the seconds, and settles a repeated hour.
    const exported = getLocalDateTime(data);
    if (exported.date === date && clock?.time.startsWith(exported.time)) {
      return {startAt: data.startAt, utcOffsetMin: data.utcOffsetMin};
    }
  }
  if (clock?.utcOffset) {
    const instant = new Date(`${date}T${clock.time}${clock.utcOffset}`);
    return createStartTime(instant, timeZone);
  }
  const start = resolveLocalTime(date, clock?.time ?? DEFAULT_TIME, timeZone);
  if (clock || !isStartInFuture(start.startAt, now)) {
    return start;
  }
  // This morning's session cannot start at midday.
  const present = createStartTime(now, timeZone);
  return getLocalDateTime(present).date === date ? present : start;
}

/** A value is typed unless it is what an export's own data would show. */
function getManualConditions(
  {measures, tideTrend}: RowValues,
  data: SessionData | null,
): Partial<ManualConditions> {
  const manual = {...data?.manual};
  for (const field of CONDITION_MEASURES) {
    const manualField = MANUAL_FIELD_BY_CONDITION[field];
    const exported = manual[manualField] ?? data?.capture?.[field] ?? NaN;
    if (measures[field] !== roundToDecimals(exported, EXPORTED_DECIMAL_COUNT)) {
      manual[manualField] = measures[field];
    }
  }
  if (tideTrend !== (manual.manualTideTrend ?? data?.capture?.tideTrend)) {
    manual.manualTideTrend = tideTrend;
  }
  return manual;
}

export function buildRowSession(
  values: RowValues,
  data: SessionData | null,
  {spot, stars}: {spot: Spot; stars: number},
  now: Date,
): NewSession & StartTime {
  const start = resolveStart(values, data, spot.timeZone, now);
  return {
    ...start,
    ...getManualConditions(values, data),
    spotId: spot.id,
    stars,
    waveHeightFt: values.measures.waveHeightFt,
    durationMin: values.measures.durationMin,
    notes: values.notes,
    capturedConditions:
      data?.capture && data.startAt === start.startAt
        ? {...data.capture, spotId: spot.id, startAt: start.startAt}
        : null,
  };
}
