/** Reduces @neaps/tide-database to the server's bundled tide-stations.json.gz. */
import {readFileSync, writeFileSync} from 'node:fs';
import {gzipSync} from 'node:zlib';
import {stations, stationsById, type Station} from '@neaps/tide-database';
import Papa from 'papaparse';

const DATA_DIRECTORY = new URL('../glassoff/conditions/data/', import.meta.url);

// The source data has these two pairs of names swapped.
const CORRECTED_NAMES: Record<string, string> = {
  'ticon/port_isaac-pti-gbr-cco': 'Port Isaac',
  'ticon/severn_bridge-ssc-gbr-cco': 'Severn Bridge',
  'ticon/scarborough-sca-gbr-cco': 'Scarborough',
  'ticon/west_bay_harbour-wbh-gbr-cco': 'West Bay Harbour',
};

const CONSTITUENT_ALIASES: Record<string, string> = {
  EP2: 'EPS2',
  LAM2: 'LAMBDA2',
  RHO: 'RHO1',
  SGM: 'SIGMA1',
};

// TICON's M1 phases are about 108 degrees from NOAA's at the same gauges.
function hasStandardPhase(station: Station, name: string): boolean {
  return !(name === 'M1' && station.id.startsWith('ticon/'));
}

interface Harmonics {
  meanLevelM: number;
  /** Amplitude in meters and Greenwich phase lag in degrees, by name. */
  constituents: Record<string, [number, number]>;
}

function roundTo(value: number, decimalCount: number): number {
  return Number(value.toFixed(decimalCount));
}

function readExcludedIds(): Set<string> {
  const {data} = Papa.parse<{station_id: string}>(
    readFileSync(new URL('excluded-tide-stations.csv', DATA_DIRECTORY), 'utf8'),
    {header: true, skipEmptyLines: true},
  );
  return new Set(data.map(row => row.station_id));
}

/** Mean sea level above the chart datum, or NaN when either is unknown. */
function getMeanLevelM({datums, chart_datum}: Station): number {
  return Number(datums.MSL) - Number(datums[chart_datum ?? '']);
}

function isUsable(station: Station): boolean {
  return (
    station.kind === 'tide' &&
    station.license.commercial_use &&
    Number.isFinite(getMeanLevelM(station))
  );
}

function reduceStation({offsets, ...station}: Station) {
  return {
    id: station.id,
    name: CORRECTED_NAMES[station.id] ?? station.name,
    lat: roundTo(station.latitude, 5),
    lon: roundTo(station.longitude, 5),
    datum: station.chart_datum,
    referenceId: offsets?.reference ?? station.id,
    offsets: offsets && {
      highMin: offsets.time.high,
      lowMin: offsets.time.low,
      heightType: offsets.height.type,
      highHeight: roundTo(offsets.height.high, 4),
      lowHeight: roundTo(offsets.height.low, 4),
    },
  };
}

function reduceHarmonics(referenceId: string): Harmonics {
  const station = stationsById.get(referenceId);
  if (!station) {
    throw new Error(`reference station ${referenceId} does not exist`);
  }
  const constituents: Harmonics['constituents'] = {};
  for (const {name, amplitude, phase} of station.harmonic_constituents) {
    const key = name.toUpperCase();
    if (amplitude > 0 && hasStandardPhase(station, key)) {
      constituents[CONSTITUENT_ALIASES[key] ?? key] = [
        roundTo(amplitude, 4),
        roundTo(phase, 2),
      ];
    }
  }
  return {meanLevelM: roundTo(getMeanLevelM(station), 4), constituents};
}

const excludedIds = readExcludedIds();
const bundledStations = stations
  .filter(station => isUsable(station) && !excludedIds.has(station.id))
  .map(reduceStation);
// An excluded station's harmonics stay when a subordinate station needs them.
const referenceIds = new Set(bundledStations.map(row => row.referenceId));
const harmonics = Object.fromEntries(
  [...referenceIds].map(id => [id, reduceHarmonics(id)]),
);

writeFileSync(
  new URL('tide-stations.json.gz', DATA_DIRECTORY),
  gzipSync(JSON.stringify({stations: bundledStations, harmonics}), {level: 9}),
);
console.log(`Bundled ${bundledStations.length} tide stations`);
