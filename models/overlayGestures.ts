// These functions run on the UI thread. A worklet is not hoisted, so each is defined before its use.
import type {OverlayTransform, Point, Size} from './photoEdit';

const RADIANS_PER_DEGREE = Math.PI / 180;
const BOX_PADDING = 8;
/** Keeps a small overlay large enough to touch between its handles. */
const MIN_BOX_LENGTH = 52;
const HANDLE_RADIUS = 24;

/** In fractions of the frame's short edge. */
export const SIZE_LIMITS = {
  sticker: {min: 0.08, max: 1.1},
  text: {min: 0.03, max: 0.3},
};

export interface TransformChange {
  x?: number;
  y?: number;
  /** A factor. */
  scale?: number;
  rotation?: number;
}

/** Limits `value` without moving a `previous` value that a crop left outside the limits. */
function limitChange(
  value: number,
  previous: number,
  min: number,
  max: number,
): number {
  'worklet';
  return Math.min(
    Math.max(value, Math.min(min, previous)),
    Math.max(max, previous),
  );
}

/** Keeps the center inside `frame` and the size within `SIZE_LIMITS`. */
export function changeTransform(
  {type, x, y, size, rotation}: OverlayTransform,
  change: TransformChange,
  frame: Size,
): OverlayTransform {
  'worklet';
  const shortEdge = Math.min(frame.width, frame.height);
  const {min, max} = SIZE_LIMITS[type];
  return {
    type,
    x: limitChange(x + (change.x ?? 0), x, 0, frame.width),
    y: limitChange(y + (change.y ?? 0), y, 0, frame.height),
    size: limitChange(
      size * (change.scale ?? 1),
      size,
      min * shortEdge,
      max * shortEdge,
    ),
    rotation: rotation + (change.rotation ?? 0),
  };
}

/** Returns the touchable box. `extent` is the content's size in multiples of `transform.size`. */
export function getBoxSize(transform: OverlayTransform, extent: Size): Size {
  'worklet';
  const getLength = (multiple: number): number =>
    Math.max(multiple * transform.size + 2 * BOX_PADDING, MIN_BOX_LENGTH);
  return {width: getLength(extent.width), height: getLength(extent.height)};
}

function rotateVector({x, y}: Point, degrees: number): Point {
  'worklet';
  const cos = Math.cos(degrees * RADIANS_PER_DEGREE);
  const sin = Math.sin(degrees * RADIANS_PER_DEGREE);
  return {x: x * cos - y * sin, y: x * sin + y * cos};
}

function subtractPoints(first: Point, second: Point): Point {
  'worklet';
  return {x: first.x - second.x, y: first.y - second.y};
}

export function getCornerPoint(
  transform: OverlayTransform,
  extent: Size,
  corner: 'topLeft' | 'bottomRight',
): Point {
  'worklet';
  const {width, height} = getBoxSize(transform, extent);
  const factor = corner === 'topLeft' ? 0.5 : -0.5;
  return subtractPoints(
    transform,
    rotateVector({x: width * factor, y: height * factor}, transform.rotation),
  );
}

export function isOnResizeHandle(
  point: Point,
  transform: OverlayTransform,
  extent: Size,
): boolean {
  'worklet';
  const corner = getCornerPoint(transform, extent, 'bottomRight');
  return Math.hypot(point.x - corner.x, point.y - corner.y) <= HANDLE_RADIUS;
}

/** Returns the index of the topmost overlay under `point`, or null. */
export function findOverlayIndex(
  point: Point,
  transforms: readonly OverlayTransform[],
  extents: readonly Size[],
): number | null {
  'worklet';
  for (let index = transforms.length - 1; index >= 0; index--) {
    const transform = transforms[index];
    const {width, height} = getBoxSize(transform, extents[index]);
    const {x, y} = rotateVector(
      subtractPoints(point, transform),
      -transform.rotation,
    );
    if (Math.abs(x) <= width / 2 && Math.abs(y) <= height / 2) {
      return index;
    }
  }
  return null;
}

/** Returns the scale and rotation about `center` that take `start` to `end`. */
export function getHandleChange(
  center: Point,
  start: Point,
  end: Point,
): TransformChange {
  'worklet';
  const from = subtractPoints(start, center);
  const to = subtractPoints(end, center);
  return {
    scale:
      Math.max(Math.hypot(to.x, to.y), 1) /
      Math.max(Math.hypot(from.x, from.y), 1),
    rotation:
      (Math.atan2(to.y, to.x) - Math.atan2(from.y, from.x)) /
      RADIANS_PER_DEGREE,
  };
}
