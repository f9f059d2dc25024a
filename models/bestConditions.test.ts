import {calculateBestConditions, selectBestBoard} from './bestConditions';
import type {ConditionsSample} from './bestConditions';

const EMPTY_SAMPLE: ConditionsSample = {
  swellFt: null,
  swellPeriodS: null,
  swellDirDeg: null,
  windKn: null,
  windDirDeg: null,
  tideFt: null,
  tideTrend: null,
};

/** Every sample has a period, so that it counts even where `field` is null. */
function calculateRange<Field extends keyof ConditionsSample>(
  field: Field,
  values: ConditionsSample[Field][],
) {
  const samples = values.map(value => ({
    ...EMPTY_SAMPLE,
    swellPeriodS: 12,
    [field]: value,
  }));
  return calculateBestConditions(samples).ranges?.[field];
}

describe('calculateBestConditions', () => {
  it('needs five samples that have a value', () => {
    const samples = [
      ...Array(4).fill({...EMPTY_SAMPLE, swellFt: 4}),
      EMPTY_SAMPLE,
    ];
    expect(calculateBestConditions(samples)).toEqual({
      sampleCount: 4,
      ranges: null,
    });
  });

  it('returns the middle half, which an outlier does not widen', () => {
    expect(calculateRange('swellFt', [6, 3, 25, 4, 5])).toEqual({
      low: 4,
      high: 6,
    });
  });

  it('interpolates between ranks', () => {
    // With six values the quartiles are at ranks 1.25 and 3.75.
    expect(calculateRange('swellFt', [0, 4, 8, 12, 16, 20])).toEqual({
      low: 5,
      high: 15,
    });
  });

  it('keeps zeros and omits missing values', () => {
    expect(calculateRange('windKn', [0, null, 0, 2, null, 4, 9])).toEqual({
      low: 0,
      high: 4,
    });
  });

  it('gives no range for a field with two values', () => {
    expect(calculateRange('tideFt', [1, 2, null, null, null])).toBeNull();
  });

  it('gives a direction range that crosses north', () => {
    expect(calculateRange('swellDirDeg', [20, 350, 0, 340, 10])).toEqual({
      low: 350,
      high: 10,
    });
  });

  it('gives no range for directions from all around the compass', () => {
    expect(calculateRange('windDirDeg', [0, 72, 144, 216, 288])).toBeNull();
  });

  it('names the tide trend of more than half of the samples', () => {
    expect(
      calculateRange('tideTrend', [
        'rising',
        'falling',
        'rising',
        'slack',
        'rising',
      ]),
    ).toBe('rising');
  });

  it('names no tide trend without a majority', () => {
    expect(
      calculateRange('tideTrend', [
        'rising',
        'falling',
        'rising',
        'falling',
        null,
      ]),
    ).toBeNull();
  });
});

describe('selectBestBoard', () => {
  it('ignores a board that was ridden once', () => {
    const regularBoard = {name: 'Fish', sessionCount: 2, averageStars: 4};
    expect(
      selectBestBoard([
        {name: 'Gun', sessionCount: 1, averageStars: 5},
        regularBoard,
      ]),
    ).toBe(regularBoard);
  });

  it('prefers the higher average, then the larger count', () => {
    const expected = {name: 'Log', sessionCount: 4, averageStars: 4.5};
    expect(
      selectBestBoard([
        {name: 'Fish', sessionCount: 9, averageStars: 4},
        {name: 'Gun', sessionCount: 2, averageStars: 4.5},
        expected,
      ]),
    ).toBe(expected);
  });
});
