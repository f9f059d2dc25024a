import {normalizeDegrees} from './geo';
import type {Crop, Overlay, PhotoEdit, Rotation} from './media';

/** The server's limit. */
export const MAX_OVERLAY_COUNT = 100;

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export type Rect = Point & Size;

/** The cropped and rotated picture, drawn at the size `frame`. */
export interface PictureView {
  edit: Pick<PhotoEdit, 'crop' | 'rotation'>;
  frame: Size;
}

/** An overlay's center, size and clockwise degrees in a frame. */
export interface OverlayTransform extends Point {
  type: Overlay['type'];
  /** A sticker's side or a text's font size. */
  size: number;
  rotation: number;
}

export const FULL_CROP: Crop = {x: 0, y: 0, w: 1, h: 1};
export const EMPTY_EDIT: PhotoEdit = {
  crop: FULL_CROP,
  rotation: 0,
  overlays: [],
};

const NEXT_ROTATIONS = {0: 90, 90: 180, 180: 270, 270: 0} as const;
const INVERSE_ROTATIONS = {0: 0, 90: 270, 180: 180, 270: 90} as const;

/** `x` and `y` are fractions of the picture, before and after. */
function rotatePoint({x, y}: Point, rotation: Rotation): Point {
  return {
    0: {x, y},
    90: {x: 1 - y, y: x},
    180: {x: 1 - x, y: 1 - y},
    270: {x: y, y: 1 - x},
  }[rotation];
}

export function rotateSize({width, height}: Size, rotation: Rotation): Size {
  return rotation % 180 === 0
    ? {width, height}
    : {width: height, height: width};
}

export function rotateEdit(edit: PhotoEdit): PhotoEdit {
  return {...edit, rotation: NEXT_ROTATIONS[edit.rotation]};
}

/** Returns `crop` in whole pixels of the original. */
export function getCropRect(crop: Crop, original: Size): Rect {
  return {
    x: Math.round(crop.x * original.width),
    y: Math.round(crop.y * original.height),
    width: Math.round(crop.w * original.width),
    height: Math.round(crop.h * original.height),
  };
}

/** Returns the size in pixels after the crop and the rotation. */
export function getEditedSize(edit: PictureView['edit'], original: Size): Size {
  return rotateSize(getCropRect(edit.crop, original), edit.rotation);
}

/** Converts `rect`, in pixels of the original as turned by `rotation`, to a Crop. */
export function convertToCrop(
  rect: Rect,
  original: Size,
  rotation: Rotation,
): Crop {
  const rotated = rotateSize(original, rotation);
  const [first, second] = [0, 1].map(corner =>
    rotatePoint(
      {
        x: (rect.x + corner * rect.width) / rotated.width,
        y: (rect.y + corner * rect.height) / rotated.height,
      },
      INVERSE_ROTATIONS[rotation],
    ),
  );
  return {
    x: Math.min(first.x, second.x),
    y: Math.min(first.y, second.y),
    w: Math.abs(second.x - first.x),
    h: Math.abs(second.y - first.y),
  };
}

/** The native croppers round each edge separately, which can miss `aspectRatio` by a pixel. */
export function trimToAspectRatio(rect: Rect, aspectRatio: number): Rect {
  const width = Math.min(rect.width, Math.ceil(rect.height * aspectRatio));
  const height = Math.min(rect.height, Math.ceil(width / aspectRatio));
  return {...rect, width, height};
}

/** Returns the whole original's bounds in the frame, before the frame's rotation. */
export function getOriginalBounds({edit, frame}: PictureView): Rect {
  const upright = rotateSize(frame, edit.rotation);
  const width = upright.width / edit.crop.w;
  const height = upright.height / edit.crop.h;
  return {x: -edit.crop.x * width, y: -edit.crop.y * height, width, height};
}

/** An overlay's `scale` is a fraction of the original's short edge. */
function getScaleLength(view: PictureView): number {
  const {width, height} = getOriginalBounds(view);
  return Math.min(width, height);
}

/** Overlays are stored relative to the original, so they follow every crop and rotation. */
export function getOverlayTransform(
  overlay: Overlay,
  view: PictureView,
): OverlayTransform {
  const {crop, rotation} = view.edit;
  const {x, y} = rotatePoint(
    {x: (overlay.x - crop.x) / crop.w, y: (overlay.y - crop.y) / crop.h},
    rotation,
  );
  return {
    type: overlay.type,
    x: x * view.frame.width,
    y: y * view.frame.height,
    size: overlay.scale * getScaleLength(view),
    rotation: normalizeDegrees(overlay.rotation + rotation),
  };
}

/** The inverse of `getOverlayTransform`. */
export function createOverlay(
  {value, color}: Pick<Overlay, 'value' | 'color'>,
  transform: OverlayTransform,
  view: PictureView,
): Overlay {
  const {crop, rotation} = view.edit;
  const {x, y} = rotatePoint(
    {x: transform.x / view.frame.width, y: transform.y / view.frame.height},
    INVERSE_ROTATIONS[rotation],
  );
  return {
    type: transform.type,
    value,
    color,
    x: crop.x + x * crop.w,
    y: crop.y + y * crop.h,
    scale: transform.size / getScaleLength(view),
    rotation: normalizeDegrees(transform.rotation - rotation),
  };
}
