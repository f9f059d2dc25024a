import type {TideExtreme} from '../../models/conditions';
import {HOUR_MS, MINUTE_MS} from '../../models/localTime';
import {
  getCurveHeightFt,
  limitToExtremes,
  sampleTideCurve,
  type TimeRange,
} from '../../models/tideCurve';

const HOURS_BEFORE_START = 6;
const HOURS_AFTER_START = 8;
const SEGMENT_COUNT = 56;
const TOP_MARGIN = 6;
/** Keeps low water above the bottom edge, as a fraction of the height. */
const BOTTOM_MARGIN_FRACTION = 0.16;

export interface TideCurveSource {
  extremes: readonly TideExtreme[];
  startAt: string;
  durationMin: number | null;
}

export interface TideCurveLayout {
  range: TimeRange;
  linePath: string;
  areaPath: string;
  /** The area under the session's time; null without a duration. */
  sessionPath: string | null;
  getPoint: (timeMs: number) => {x: number; y: number};
}

/** Returns null when the extremes do not cover the time around `startAt`. */
export function layOutTideCurve(
  {extremes, startAt, durationMin}: TideCurveSource,
  width: number,
  height: number,
): TideCurveLayout | null {
  const startMs = Date.parse(startAt);
  const endMs = startMs + (durationMin ?? 0) * MINUTE_MS;
  const range = limitToExtremes(extremes, {
    startMs: startMs - HOURS_BEFORE_START * HOUR_MS,
    endMs: Math.max(startMs + HOURS_AFTER_START * HOUR_MS, endMs + HOUR_MS),
  });
  if (range === null) {
    return null;
  }

  const heightsFt = sampleTideCurve(extremes, range, SEGMENT_COUNT).map(
    sample => sample.heightFt,
  );
  const maxFt = Math.max(...heightsFt);
  const spanFt = Math.max(maxFt - Math.min(...heightsFt), Number.EPSILON);
  const curveHeight = height * (1 - BOTTOM_MARGIN_FRACTION) - TOP_MARGIN;

  const getPoint: TideCurveLayout['getPoint'] = timeMs => ({
    x: ((timeMs - range.startMs) / (range.endMs - range.startMs)) * width,
    y:
      TOP_MARGIN +
      ((maxFt - getCurveHeightFt(extremes, timeMs)) / spanFt) * curveHeight,
  });
  const buildLinePath = (part: TimeRange): string =>
    sampleTideCurve(extremes, part, SEGMENT_COUNT)
      .map(sample => getPoint(sample.timeMs))
      .map(
        ({x, y}, index) =>
          `${index === 0 ? 'M' : 'L'}${x.toFixed(1)} ${y.toFixed(1)}`,
      )
      .join('');
  const buildAreaPath = (part: TimeRange): string =>
    `${buildLinePath(part)}V${height}H${getPoint(part.startMs).x.toFixed(1)}Z`;

  const sessionRange = limitToExtremes(extremes, {startMs, endMs});
  return {
    range,
    linePath: buildLinePath(range),
    areaPath: buildAreaPath(range),
    sessionPath: sessionRange && buildAreaPath(sessionRange),
    getPoint,
  };
}
