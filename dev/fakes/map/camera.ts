import {clamp} from '../../../services/device/imageGeometry';
import type {
  Coordinates,
  MapRegion,
  PixelSize,
} from '../../../services/device/types';

export interface Point {
  x: number;
  y: number;
}

/** The center in Web Mercator units (the world is 1 by 1), and pixels per unit. */
export interface Camera extends Point {
  scale: number;
}

const MAX_LAT = 85;
const MAX_SCALE = 2 ** 26;

export function projectCoordinates({lat, lon}: Coordinates): Point {
  const latRad = (clamp(lat, -MAX_LAT, MAX_LAT) * Math.PI) / 180;
  return {x: lon / 360, y: -Math.asinh(Math.tan(latRad)) / (2 * Math.PI)};
}

/** Returns the equivalent of `x` from -0.5 to 0.5. */
export function wrapX(x: number): number {
  return x - Math.round(x);
}

export function toScreenPoint(
  coordinates: Coordinates,
  camera: Camera,
  size: PixelSize,
): Point {
  const {x, y} = projectCoordinates(coordinates);
  return {
    x: size.width / 2 + wrapX(x - camera.x) * camera.scale,
    y: size.height / 2 + (y - camera.y) * camera.scale,
  };
}

export function toCoordinates(
  point: Point,
  camera: Camera,
  size: PixelSize,
): Coordinates {
  const x = camera.x + (point.x - size.width / 2) / camera.scale;
  const y = camera.y + (point.y - size.height / 2) / camera.scale;
  return {
    lat: (Math.atan(Math.sinh(-y * 2 * Math.PI)) * 180) / Math.PI,
    lon: wrapX(x) * 360,
  };
}

export function fitRegion(
  {lat, lon, latDelta, lonDelta}: MapRegion,
  size: PixelSize,
): Camera {
  const north = projectCoordinates({lat: lat + latDelta / 2, lon});
  const south = projectCoordinates({lat: lat - latDelta / 2, lon});
  const scale = Math.min(
    (size.width * 360) / lonDelta,
    size.height / (south.y - north.y),
    MAX_SCALE,
  );
  return {x: north.x, y: (north.y + south.y) / 2, scale};
}

export function getVisibleRegion(camera: Camera, size: PixelSize): MapRegion {
  const north = toCoordinates({x: size.width / 2, y: 0}, camera, size);
  const south = toCoordinates(
    {x: size.width / 2, y: size.height},
    camera,
    size,
  );
  return {
    lat: (north.lat + south.lat) / 2,
    lon: north.lon,
    latDelta: north.lat - south.lat,
    lonDelta: (size.width * 360) / camera.scale,
  };
}

export function panCamera(camera: Camera, delta: Point): Camera {
  return {
    x: wrapX(camera.x - delta.x / camera.scale),
    y: clamp(camera.y - delta.y / camera.scale, -0.5, 0.5),
    scale: camera.scale,
  };
}

/** Zooms by `factor`, keeping the screen point `focus` fixed. */
export function zoomCamera(
  camera: Camera,
  factor: number,
  focus: Point,
  size: PixelSize,
): Camera {
  const scale = clamp(camera.scale * factor, size.width, MAX_SCALE);
  const shift = 1 - scale / camera.scale;
  return panCamera(
    {...camera, scale},
    {
      x: (focus.x - size.width / 2) * shift,
      y: (focus.y - size.height / 2) * shift,
    },
  );
}
