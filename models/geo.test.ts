import {getCompassPoint, getDistanceKm} from './geo';

it('measures one degree across the antimeridian as 111 km', () => {
  expect(
    getDistanceKm({lat: 0, lon: 179.5}, {lat: 0, lon: -179.5}),
  ).toBeCloseTo(111.195, 2);
});

it.each([
  [0, 'N'],
  [11.24, 'N'],
  [11.25, 'NNE'],
  [285, 'WNW'],
  [350, 'N'],
  [360, 'N'],
  [-90, 'W'],
])('names %p° %s', (directionDeg, expected) => {
  expect(getCompassPoint(directionDeg)).toBe(expected);
});
