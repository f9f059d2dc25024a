import type {TideExtreme} from './conditions';

export interface TideSample {
  timeMs: number;
  heightFt: number;
}

export interface TimeRange {
  startMs: number;
  endMs: number;
}

/** Returns the last extreme at or before `timeMs` and the first one after it. */
export function findBracketingExtremes(
  extremes: readonly TideExtreme[],
  timeMs: number,
): [TideExtreme, TideExtreme] | null {
  const nextIndex = extremes.findIndex(
    extreme => Date.parse(extreme.at) > timeMs,
  );
  return nextIndex > 0 ? [extremes[nextIndex - 1], extremes[nextIndex]] : null;
}

function interpolateHeightFt(
  extremes: readonly TideExtreme[],
  timeMs: number,
  easeFraction: (fraction: number) => number,
): number {
  const bracket = findBracketingExtremes(extremes, timeMs);
  if (bracket === null) {
    const isBeforeFirst = timeMs < Date.parse(extremes[0].at);
    return extremes[isBeforeFirst ? 0 : extremes.length - 1].heightFt;
  }
  const [previous, next] = bracket;
  const previousMs = Date.parse(previous.at);
  const fraction = (timeMs - previousMs) / (Date.parse(next.at) - previousMs);
  return (
    previous.heightFt +
    (next.heightFt - previous.heightFt) * easeFraction(fraction)
  );
}

/** The height of the drawn curve: a half cosine between each two extremes. */
export function getCurveHeightFt(
  extremes: readonly TideExtreme[],
  timeMs: number,
): number {
  return interpolateHeightFt(
    extremes,
    timeMs,
    fraction => (1 - Math.cos(Math.PI * fraction)) / 2,
  );
}

/** The height as a figure. It is linear, so that it agrees with the stored `tideFt`. */
export function getReportedHeightFt(
  extremes: readonly TideExtreme[],
  timeMs: number,
): number {
  return interpolateHeightFt(extremes, timeMs, fraction => fraction);
}

/** Limits `range` to the interval that `extremes` covers; null if nothing remains. */
export function limitToExtremes(
  extremes: readonly TideExtreme[],
  range: TimeRange,
): TimeRange | null {
  if (extremes.length < 2) {
    return null;
  }
  const startMs = Math.max(range.startMs, Date.parse(extremes[0].at));
  const endMs = Math.min(
    range.endMs,
    Date.parse(extremes[extremes.length - 1].at),
  );
  return startMs < endMs ? {startMs, endMs} : null;
}

export function sampleTideCurve(
  extremes: readonly TideExtreme[],
  {startMs, endMs}: TimeRange,
  segmentCount: number,
): TideSample[] {
  return Array.from({length: segmentCount + 1}, (_, index) => {
    const timeMs = startMs + ((endMs - startMs) * index) / segmentCount;
    return {timeMs, heightFt: getCurveHeightFt(extremes, timeMs)};
  });
}
