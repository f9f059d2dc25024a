import {
  convertFromFeet,
  convertToFeet,
  roundToDecimals,
  type HeightUnit,
} from './units';
import {getWaveHeightRange} from './validation';

function listMultiples(step: number, max: number): number[] {
  return Array.from({length: Math.round(max / step) + 1}, (_, index) =>
    roundToDecimals(index * step, 1),
  );
}

/** The slider's positions: fine for everyday surf, coarse for big waves. */
const STOPS: Record<HeightUnit, number[]> = {
  ft: [
    ...listMultiples(0.5, 10),
    11,
    12,
    13,
    14,
    15,
    16,
    18,
    20,
    25,
    30,
    40,
    50,
    60,
  ],
  m: [...listMultiples(0.1, 3), 3.5, 4, 4.5, 5, 6, 7, 8, 10, 12, 15, 18],
};

export function getStopsFt(unit: HeightUnit): number[] {
  return STOPS[unit].map(height => convertToFeet(height, unit));
}

export function findNearestStopIndex(
  heightFt: number,
  unit: HeightUnit,
): number {
  const distances = getStopsFt(unit).map(stopFt => Math.abs(stopFt - heightFt));
  return Math.max(distances.indexOf(Math.min(...distances)), 0);
}

/** Returns the next multiple of the unit's step in `direction`, within the allowed range. */
export function stepWaveHeight(
  heightFt: number,
  direction: 1 | -1,
  unit: HeightUnit,
): number {
  const {min, max, step} = getWaveHeightRange(unit);
  const stepCount = roundToDecimals(convertFromFeet(heightFt, unit) / step, 1);
  const nextStepCount =
    direction === 1 ? Math.floor(stepCount) + 1 : Math.ceil(stepCount) - 1;
  return convertToFeet(
    Math.min(Math.max(nextStepCount * step, min), max),
    unit,
  );
}
