import {feature} from 'topojson-client';
import topology from 'world-atlas/land-10m.json';

import {clamp} from '../../../services/device/imageGeometry';
import type {PixelSize} from '../../../services/device/types';
import {projectCoordinates, wrapX} from './camera';
import type {Camera, Point} from './camera';

const LIGHT_COLORS = {
  sea: '#BFE2EE',
  land: '#F3EDDF',
  coast: '#8DBFD0',
  shallows: '#CFEAF3',
};
const DARK_COLORS = {
  sea: '#082A3A',
  land: '#1B3F44',
  coast: '#2F6A78',
  shallows: '#0B3243',
};
const MIN_SEGMENT_PX = 1.5;
const CLIP_MARGIN_PX = 4000;

let cachedRings: Point[][] | undefined;

/** Keeps x continuous, so that a ring can cross the antimeridian. */
function projectRing(positions: number[][]): Point[] {
  let previousX = 0;
  const points = positions.map(([lon = 0, lat = 0]) => {
    const {x, y} = projectCoordinates({lat, lon});
    previousX += wrapX(x - previousX);
    return {x: previousX, y};
  });
  const firstX = points[0]?.x ?? previousX;
  const isAroundPole = Math.abs(previousX - firstX) > 0.5;
  return isAroundPole
    ? [...points, {x: previousX, y: 2}, {x: firstX, y: 2}]
    : points;
}

function getRings(): Point[][] {
  cachedRings ??= feature(topology, topology.objects.land)
    .features.flatMap(({geometry}) =>
      geometry.type === 'MultiPolygon' ? geometry.coordinates.flat() : [],
    )
    .map(projectRing);
  return cachedRings;
}

/** Returns the ring's screen points, without those too close together to see. */
function simplifyRing(ring: Point[], camera: Camera, size: PixelSize): Point[] {
  const points: Point[] = [];
  let previous = {x: Infinity, y: Infinity};
  for (const point of ring) {
    const offsetX = (point.x - camera.x) * camera.scale;
    const offsetY = (point.y - camera.y) * camera.scale;
    const x = size.width / 2 + clamp(offsetX, -CLIP_MARGIN_PX, CLIP_MARGIN_PX);
    const y = size.height / 2 + clamp(offsetY, -CLIP_MARGIN_PX, CLIP_MARGIN_PX);
    const isVisible =
      Math.abs(offsetX) < size.width && Math.abs(offsetY) < size.height;
    const minDistance = isVisible ? MIN_SEGMENT_PX : MIN_SEGMENT_PX * 40;
    if (Math.abs(x - previous.x) + Math.abs(y - previous.y) >= minDistance) {
      previous = {x, y};
      points.push(previous);
    }
  }
  return points;
}

/** Rounds the corners, because the data has only about one point per kilometer. */
function traceRing(path: Path2D, points: Point[]): void {
  let previous = points.at(-1);
  if (!previous || points.length < 3) {
    return;
  }
  path.moveTo(previous.x, previous.y);
  for (const point of points) {
    path.quadraticCurveTo(
      previous.x,
      previous.y,
      (previous.x + point.x) / 2,
      (previous.y + point.y) / 2,
    );
    previous = point;
  }
  path.closePath();
}

export function drawCoastlines(
  canvas: HTMLCanvasElement,
  camera: Camera,
  size: PixelSize,
  isDark: boolean,
): void {
  canvas.width = size.width * devicePixelRatio;
  canvas.height = size.height * devicePixelRatio;
  const context = canvas.getContext('2d');
  if (!context) {
    throw new Error('Cannot get the 2d context of the map canvas');
  }
  const land = new Path2D();
  for (const worldOffset of [-1, 0, 1]) {
    const shiftedCamera = {...camera, x: camera.x + worldOffset};
    getRings().forEach(ring =>
      traceRing(land, simplifyRing(ring, shiftedCamera, size)),
    );
  }

  const colors = isDark ? DARK_COLORS : LIGHT_COLORS;
  context.scale(devicePixelRatio, devicePixelRatio);
  context.fillStyle = colors.sea;
  context.fillRect(0, 0, size.width, size.height);
  context.lineJoin = 'round';
  context.strokeStyle = colors.shallows;
  context.lineWidth = clamp(camera.scale / 4000, 2, 36);
  context.stroke(land);
  context.strokeStyle = colors.coast;
  context.lineWidth = clamp(camera.scale / 4000, 1, 3);
  context.stroke(land);
  context.fillStyle = colors.land;
  context.fill(land, 'evenodd');
}
