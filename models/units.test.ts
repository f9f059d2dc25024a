import * as fc from 'fast-check';
import {
  convertFromFeet,
  convertFromKnots,
  parseDecimal,
  parseHeight,
  parseSpeed,
  roundToDecimals,
} from './units';

const SEEDED = {seed: 20270110, numRuns: 500};

it('stores 1,5 m as 4.921 ft', () => {
  expect(parseHeight('1,5', 'm')).toBe(4.921);
});

it.each([
  ['0', 0],
  [' 2.5 ', 2.5],
  [',5', 0.5],
  ['3.', 3],
  ['−0,4', -0.4],
  ['', null],
  ['1,2,3', NaN],
  ['1e3', NaN],
  ['0x10', NaN],
  ['-', NaN],
])('parses "%s" as %p', (text, expected) => {
  expect(parseDecimal(text)).toBe(expected);
});

it('rounds a small negative value to an unsigned zero', () => {
  expect(roundToDecimals(-0.04, 1)).toBe(0);
});

it('shows any typed height as it was typed', () => {
  fc.assert(
    fc.property(
      fc.integer({min: -6000, max: 6000}),
      fc.constantFrom('ft', 'm'),
      fc.constantFrom('.', ','),
      (hundredths, unit, separator) => {
        const heightFt =
          parseHeight(String(hundredths / 100).replace('.', separator), unit) ??
          NaN;
        expect(roundToDecimals(convertFromFeet(heightFt, unit), 2)).toBe(
          hundredths / 100,
        );
      },
    ),
    SEEDED,
  );
});

it('shows any typed speed as it was typed', () => {
  fc.assert(
    fc.property(
      fc.integer({min: 0, max: 2000}),
      fc.constantFrom('kn', 'mph'),
      (tenths, unit) => {
        const speedKn = parseSpeed(String(tenths / 10), unit) ?? NaN;
        expect(roundToDecimals(convertFromKnots(speedKn, unit), 1)).toBe(
          tenths / 10,
        );
      },
    ),
    SEEDED,
  );
});

it('converts 10 kn to 11.5078 mph', () => {
  expect(convertFromKnots(10, 'mph')).toBeCloseTo(11.5078, 6);
});
