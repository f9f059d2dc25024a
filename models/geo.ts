export interface Coordinates {
  lat: number;
  lon: number;
}

export const COMPASS_POINTS = [
  'N',
  'NNE',
  'NE',
  'ENE',
  'E',
  'ESE',
  'SE',
  'SSE',
  'S',
  'SSW',
  'SW',
  'WSW',
  'W',
  'WNW',
  'NW',
  'NNW',
] as const;

export type CompassPoint = (typeof COMPASS_POINTS)[number];

const EARTH_RADIUS_KM = 6371.0088;
const DEGREES_PER_COMPASS_POINT = 360 / COMPASS_POINTS.length;

export function convertToRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** Returns the equivalent angle from 0 (inclusive) to 360 (exclusive). */
export function normalizeDegrees(degrees: number): number {
  return ((degrees % 360) + 360) % 360;
}

/** Returns the great-circle distance, by the haversine formula. */
export function getDistanceKm(from: Coordinates, to: Coordinates): number {
  const haversine =
    Math.sin(convertToRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(convertToRadians(from.lat)) *
      Math.cos(convertToRadians(to.lat)) *
      Math.sin(convertToRadians(to.lon - from.lon) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

export function getCompassPoint(directionDeg: number): CompassPoint {
  const index = Math.round(
    normalizeDegrees(directionDeg) / DEGREES_PER_COMPASS_POINT,
  );
  return COMPASS_POINTS[index % COMPASS_POINTS.length];
}

export function getCompassPointDegrees(point: CompassPoint): number {
  return COMPASS_POINTS.indexOf(point) * DEGREES_PER_COMPASS_POINT;
}
