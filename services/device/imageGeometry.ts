import type {PixelRect, PixelSize} from './types';

/** Scales `size` down, never up, so that its long edge is at most `maxEdgePx`. */
export function limitSize(
  {width, height}: PixelSize,
  maxEdgePx: number,
): PixelSize {
  const scale = Math.min(1, maxEdgePx / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}

export function clamp(value: number, minimum: number, maximum: number): number {
  return Math.min(maximum, Math.max(minimum, value));
}

/** Rounds `rect` to whole pixels and moves it inside `bounds`. */
export function constrainRect(rect: PixelRect, bounds: PixelSize): PixelRect {
  const width = clamp(Math.round(rect.width), 1, bounds.width);
  const height = clamp(Math.round(rect.height), 1, bounds.height);
  return {
    x: clamp(Math.round(rect.x), 0, bounds.width - width),
    y: clamp(Math.round(rect.y), 0, bounds.height - height),
    width,
    height,
  };
}
