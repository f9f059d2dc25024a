import type {Spot} from './spot';
import {findSpotAtPosition, rankSpots, searchSpots} from './spotSearch';

function createSpot(
  name: string,
  lat: number,
  details: Partial<Spot> = {},
): Spot {
  return {
    id: name,
    name,
    lat,
    lon: 0,
    timeZone: 'UTC',
    tideStationId: null,
    builtIn: true,
    aliases: [],
    region: null,
    countryCode: null,
    ...details,
  };
}

const SPOTS = [
  createSpot('Teahupoʻo', 1, {aliases: ['Chopes']}),
  createSpot('Klitmøller', 2),
  createSpot('Étretat', 3, {region: 'Normandy'}),
];

it.each([
  ['ETRETAT', 'Étretat'],
  ['klitmoller', 'Klitmøller'],
  ["teahupo'o", 'Teahupoʻo'],
  ['chopes', 'Teahupoʻo'],
  [' normandy étr ', 'Étretat'],
])('finds "%s"', (query, expectedName) => {
  expect(searchSpots(SPOTS, query).map(spot => spot.name)).toEqual([
    expectedName,
  ]);
});

it('ranks the nearest spot first', () => {
  expect(
    rankSpots(SPOTS, {lat: 2.1, lon: 0}).map(({spot}) => spot.lat),
  ).toEqual([2, 3, 1]);
});

it('ranks alphabetically without a position', () => {
  expect(rankSpots(SPOTS, null).map(({spot}) => spot.name)).toEqual([
    'Étretat',
    'Klitmøller',
    'Teahupoʻo',
  ]);
});

it.each([
  [1.008, SPOTS[0]],
  [1.01, null],
])('preselects a spot only within 1 km (latitude %p)', (lat, expected) => {
  expect(findSpotAtPosition(SPOTS, {lat, lon: 0})).toBe(expected);
});
