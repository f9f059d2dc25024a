import {normalizeDegrees} from './geo';

export interface ValueRange {
  low: number;
  high: number;
}

function sortAscending(values: readonly number[]): number[] {
  return [...values].sort((first, second) => first - second);
}

/** Interpolates linearly between ranks, like a spreadsheet's QUARTILE.INC. */
function getQuantile(sortedValues: number[], fraction: number): number {
  const rank = (sortedValues.length - 1) * fraction;
  const lower = sortedValues[Math.floor(rank)];
  return lower + (sortedValues[Math.ceil(rank)] - lower) * (rank % 1);
}

/** Returns the first and third quartiles. `values` must not be empty. */
export function getInterquartileRange(values: readonly number[]): ValueRange {
  const sortedValues = sortAscending(values);
  return {
    low: getQuantile(sortedValues, 0.25),
    high: getQuantile(sortedValues, 0.75),
  };
}

/**
 * Returns the angles in ascending order along the shortest arc that holds them
 * all, by cutting the circle at its widest gap: 10 and 350 become 350 and 370.
 */
export function unwrapAngles(anglesDeg: readonly number[]): number[] {
  const sortedAngles = sortAscending(anglesDeg.map(normalizeDegrees));
  const precedingGaps = sortedAngles.map((angle, index) =>
    index === 0
      ? angle + 360 - sortedAngles[sortedAngles.length - 1]
      : angle - sortedAngles[index - 1],
  );
  const startIndex = precedingGaps.indexOf(Math.max(...precedingGaps));
  return [
    ...sortedAngles.slice(startIndex),
    ...sortedAngles.slice(0, startIndex).map(angle => angle + 360),
  ];
}

/** The range runs clockwise from `low` to `high`, so `low` can be the larger number. */
export function getCircularInterquartileRange(
  anglesDeg: readonly number[],
): ValueRange {
  const {low, high} = getInterquartileRange(unwrapAngles(anglesDeg));
  return {low: normalizeDegrees(low), high: normalizeDegrees(high)};
}

/** Counts the items per key. */
export function countBy<Item, Key>(
  items: readonly Item[],
  getKey: (item: Item) => Key,
): Map<Key, number> {
  const counts = new Map<Key, number>();
  for (const item of items) {
    const key = getKey(item);
    counts.set(key, (counts.get(key) ?? 0) + 1);
  }
  return counts;
}

/** Returns the first item with the largest value, or null if no item has a value. */
export function findMaximum<Item>(
  items: readonly Item[],
  getValue: (item: Item) => number | null,
): {item: Item; value: number} | null {
  let maximum: {item: Item; value: number} | null = null;
  for (const item of items) {
    const value = getValue(item);
    if (value !== null && (maximum === null || value > maximum.value)) {
      maximum = {item, value};
    }
  }
  return maximum;
}
