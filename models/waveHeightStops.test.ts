import {
  findNearestStopIndex,
  getStopsFt,
  stepWaveHeight,
} from './waveHeightStops';

it('steps by half a foot', () => {
  expect(stepWaveHeight(3, 1, 'ft')).toBe(3.5);
});

it('steps by a tenth of a meter', () => {
  expect(stepWaveHeight(3.937, -1, 'm')).toBe(3.609);
});

it('steps from a height between steps to the next step', () => {
  expect(stepWaveHeight(3.937, 1, 'ft')).toBe(4);
});

it('steps no further than the range', () => {
  expect([stepWaveHeight(0, -1, 'ft'), stepWaveHeight(75, 1, 'ft')]).toEqual([
    0, 60,
  ]);
});

it('places the slider at the nearest stop', () => {
  expect(getStopsFt('ft')[findNearestStopIndex(23, 'ft')]).toBe(25);
});
