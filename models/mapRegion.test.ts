import * as fc from 'fast-check';
import {fitRegion, isInRegion} from './mapRegion';

const FIJI = {lat: -18, lon: 177};
const SAMOA = {lat: -14, lon: -171};

it('fits spots across the antimeridian the short way', () => {
  const region = fitRegion([FIJI, SAMOA]);
  expect(region).toMatchObject({lat: -16, lon: -177});
  expect(region.lonDelta).toBeLessThan(20);
});

it('fits spots across the prime meridian the short way', () => {
  const region = fitRegion([
    {lat: 50, lon: -5},
    {lat: 52, lon: 3},
  ]);
  expect(region.lon).toBe(-1);
  expect(region.lonDelta).toBeLessThan(20);
});

it('shows the surroundings of a single spot', () => {
  expect(fitRegion([FIJI])).toMatchObject({...FIJI, lonDelta: 0.05});
});

it('excludes a point outside the region', () => {
  expect(isInRegion({lat: -16, lon: 160}, fitRegion([FIJI, SAMOA]))).toBe(
    false,
  );
});

it('contains every point and stays between the poles', () => {
  const point = fc.record({
    lat: fc.integer({min: -80, max: 80}),
    lon: fc.integer({min: -180, max: 180}),
  });
  fc.assert(
    fc.property(fc.array(point, {minLength: 1}), points => {
      const region = fitRegion(points);
      expect(points.filter(each => !isInRegion(each, region))).toEqual([]);
      expect(Math.abs(region.lat) + region.latDelta / 2).toBeLessThan(90);
    }),
    {seed: 20270110},
  );
});
