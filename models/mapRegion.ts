import {convertToRadians, normalizeDegrees} from './geo';
import type {Coordinates} from './geo';
import {unwrapAngles} from './statistics';

/** A center, and the visible span in degrees. */
export interface Region extends Coordinates {
  latDelta: number;
  lonDelta: number;
}

const DEFAULT_MIN_SPAN_DEG = 0.05;
const MAX_LAT = 85;
// Leaves room for the pins at the sides, and for the header and callout at the ends.
const LON_PADDING_FACTOR = 1.4;
const LAT_PADDING_FACTOR = 2.8;

/** Returns the equivalent longitude from -180 (inclusive) to 180 (exclusive). */
function normalizeLongitude(lon: number): number {
  return normalizeDegrees(lon + 180) - 180;
}

/**
 * Returns a padded region around `points`, which must not be empty. It crosses
 * the antimeridian when that is the shorter way.
 */
export function fitRegion(
  points: readonly Coordinates[],
  minSpanDeg = DEFAULT_MIN_SPAN_DEG,
): Region {
  const lats = points.map(point => point.lat);
  const lons = unwrapAngles(points.map(point => point.lon));
  const [south, north] = [Math.min(...lats), Math.max(...lats)];
  const [west, east] = [lons[0], lons[lons.length - 1]];
  const lat = (south + north) / 2;
  const minLatSpanDeg = minSpanDeg * Math.cos(convertToRadians(lat));
  // The native maps reject a region that reaches past a pole.
  const maxLatSpanDeg = 2 * (MAX_LAT - Math.abs(lat));
  return {
    lat,
    lon: normalizeLongitude((west + east) / 2),
    latDelta: Math.max(
      Math.min((north - south) * LAT_PADDING_FACTOR, maxLatSpanDeg),
      minLatSpanDeg,
    ),
    // Android builds its bounds from the edges, which coincide at 360.
    lonDelta: Math.max(
      Math.min((east - west) * LON_PADDING_FACTOR, 359),
      minSpanDeg,
    ),
  };
}

export function isInRegion(point: Coordinates, region: Region): boolean {
  return (
    Math.abs(point.lat - region.lat) <= region.latDelta / 2 &&
    Math.abs(normalizeLongitude(point.lon - region.lon)) <= region.lonDelta / 2
  );
}
