import {fitRegion} from './mapRegion';
import type {Region} from './mapRegion';
import {createSpotIndex, listClusters} from './spotClusters';
import type {MapSpot} from './spotClusters';

function createSpot(
  name: string,
  lat: number,
  lon: number,
  sessionCount: number,
): MapSpot {
  return {id: name, name, lat, lon, sessionCount};
}

function listPinCounts(spots: MapSpot[], region: Region): number[] {
  return listClusters(createSpotIndex(spots), region, 390)
    .map(cluster => cluster.sessionCount)
    .sort();
}

const NEIGHBORS = [
  createSpot('Lane', 36.951, -122.026, 4),
  createSpot('Point', 36.955, -121.971, 2),
];

it('merges nearby spots when zoomed out, and adds their counts', () => {
  expect(
    listPinCounts(NEIGHBORS, {lat: 37, lon: -122, latDelta: 20, lonDelta: 20}),
  ).toEqual([6]);
});

it('separates a cluster in the region that fits its spots', () => {
  expect(listPinCounts(NEIGHBORS, fitRegion(NEIGHBORS))).toEqual([2, 4]);
});

it('returns the spots on both sides of the antimeridian', () => {
  const spots = [
    createSpot('Fiji', -18, 177, 1),
    createSpot('Samoa', -14, -171, 3),
  ];
  expect(listPinCounts(spots, fitRegion(spots))).toEqual([1, 3]);
});

it('keeps spots at the same coordinates in one pin at any zoom', () => {
  const spots = [createSpot('Left', 10, 10, 1), createSpot('Right', 10, 10, 0)];
  expect(listPinCounts(spots, fitRegion(spots, 0.0001))).toEqual([1]);
});
