import {detectUnit, parseMeasure} from './measures';

const PREFERENCES = {heightUnit: 'ft', windUnit: 'kn'} as const;

describe('parseMeasure', () => {
  it.each([
    ['3', 3, 'assumedUnit'],
    ['1,5', 1.5, 'assumedUnit'],
    ['3-4 ft', 3.5, 'range'],
    ["1-3'", 2, 'range'],
    ['1–3’', 2, 'range'],
    ['2ft to 3ft+', 2.5, 'range'],
    ['1.2m', 3.937, 'convertedUnit'],
    ['80 cm', 2.625, 'convertedUnit'],
    ['Flat', 0, 'bodyHeight'],
    ['waist high', 3, 'bodyHeight'],
    ['Head-high', 6, 'bodyHeight'],
    ['waist to chest', 3.5, 'bodyHeight'],
  ])('reads the wave height %s as %d ft', (text, value, interpretation) => {
    expect(parseMeasure('waveHeightFt', text, 'ft')).toEqual({
      value,
      interpretation,
    });
  });

  it.each(['big', '3 kn', '3ft-1m', '04-Mar'])(
    'cannot read the wave height %s',
    text => {
      expect(parseMeasure('waveHeightFt', text, 'ft')).toBeNull();
    },
  );

  it("converts a bare height from the column's unit", () => {
    expect(parseMeasure('waveHeightFt', '1,5', 'm')?.value).toBe(4.921);
  });

  it.each([
    ['4', 'outOf5', 4],
    ['3.5', 'outOf5', 4],
    ['3½', 'outOf5', 4],
    ['0', 'outOf5', 1],
    ['★★★☆☆', 'outOf10', 3],
    ['8', 'outOf10', 4],
    ['6,5', 'outOf10', 3],
    ['0.5', 'outOf10', 1],
    ['8/10', 'outOf5', 4],
    ['4/5', 'outOf10', 4],
  ] as const)('reads the rating %s %s as %d stars', (text, scale, expected) => {
    expect(parseMeasure('stars', text, scale)?.value).toBe(expected);
  });

  it.each([
    ['90', undefined, 90],
    ['1.5', undefined, 90],
    ['1,25', undefined, 75],
    ['1h30', undefined, 90],
    ['1 h 30 min', undefined, 90],
    ['1:30:00', undefined, 90],
    ['45m', 'hours', 45],
    ['2 hrs', 'minutes', 120],
    ['5', 'minutes', 5],
  ] as const)(
    'reads the duration %s (column unit %s)',
    (text, unit, expected) => {
      expect(parseMeasure('durationMin', text, unit)?.value).toBe(expected);
    },
  );

  it.each([
    ['tideFt', '-0,5', -0.5],
    ['windKn', '18.52 km/h', 10],
    ['windDirDeg', 'N', 0],
    ['swellDirDeg', '285°', 285],
    ['swellPeriodS', '12s', 12],
  ] as const)('reads %s from %s', (field, text, expected) => {
    expect(parseMeasure(field, text)?.value).toBe(expected);
  });
});

describe('detectUnit', () => {
  it.each([
    ['waveHeightFt', 'Altura (m)', ['3 ft'], 'm'],
    ['waveHeightFt', 'Size', ['1', '1.2m'], 'm'],
    ['waveHeightFt', 'Size', ['1', '1.2m', '3 ft'], 'ft'],
    ['windKn', 'Wind (km/h)', ['20'], 'kmh'],
    ['durationMin', 'duration_hours', ['12'], 'hours'],
    ['stars', 'Rating', ['2', '5'], 'outOf5'],
    ['stars', 'Rating', ['2', '7'], 'outOf10'],
    ['stars', 'Rating', ['2', '44'], 'outOf5'],
    ['stars', 'Rating (1-10)', ['2'], 'outOf10'],
  ] as const)(
    'gives %s under "%s" with %j the unit %s',
    (field, header, texts, expected) => {
      expect(detectUnit(field, header, texts, PREFERENCES)).toBe(expected);
    },
  );
});
