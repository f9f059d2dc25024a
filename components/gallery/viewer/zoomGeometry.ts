import type {PixelSize} from '../../../services/device/types';

/** Returns the size at which `picture` fits inside `frame`. */
export function fitInside(picture: PixelSize, frame: PixelSize): PixelSize {
  const scale = Math.min(
    frame.width / picture.width,
    frame.height / picture.height,
  );
  return {width: picture.width * scale, height: picture.height * scale};
}

/** Limits an offset from the center, so that no edge of the picture enters the frame. */
export function clampOffset(
  offset: number,
  pictureLength: number,
  frameLength: number,
): number {
  'worklet';
  const limit = Math.max(0, (pictureLength - frameLength) / 2);
  return Math.min(limit, Math.max(-limit, offset));
}

/** Returns the offset that keeps the point at `focus` still when the scale is multiplied by `factor`. */
export function scaleOffset(
  offset: number,
  focus: number,
  factor: number,
): number {
  'worklet';
  return focus - (focus - offset) * factor;
}
