import type {Overlay} from '../../models/media';
import {
  changeTransform,
  type TransformChange,
} from '../../models/overlayGestures';
import {
  getInitialTextSize,
  TEXT_SIZES,
  type TextSizeName,
} from '../../models/overlayText';
import {
  createOverlay,
  getOverlayTransform,
  type PictureView,
} from '../../models/photoEdit';

const MOVE_STEP = 16;
const SCALE_STEP = 1.2;
const ROTATION_STEP = 15;
/** Staggers new overlays, so that none hides the one before it. */
const STAGGER_OFFSETS = [0, 0.1, -0.1, 0.2, -0.2];

/** In fractions of the frame's height and of its short edge. */
const INITIAL_Y = {sticker: 0.4, text: 0.68};
const INITIAL_STICKER_SIZE = 0.34;

/** The steps that stand in for dragging, pinching and rotating. */
export const ADJUSTMENTS = {
  moveUp: {y: -MOVE_STEP},
  moveDown: {y: MOVE_STEP},
  moveLeft: {x: -MOVE_STEP},
  moveRight: {x: MOVE_STEP},
  shrink: {scale: 1 / SCALE_STEP},
  enlarge: {scale: SCALE_STEP},
  turnLeft: {rotation: -ROTATION_STEP},
  turnRight: {rotation: ROTATION_STEP},
} satisfies Record<string, TransformChange>;

export type AdjustmentName = keyof typeof ADJUSTMENTS;

function getShortEdge({frame}: PictureView): number {
  return Math.min(frame.width, frame.height);
}

/** Returns an upright overlay near the middle of the visible picture. */
export function createCenteredOverlay(
  content: Pick<Overlay, 'type' | 'value' | 'color'>,
  existingOverlays: readonly Overlay[],
  view: PictureView,
): Overlay {
  const {type, value} = content;
  const size =
    type === 'text' ? getInitialTextSize(value) : INITIAL_STICKER_SIZE;
  const count = existingOverlays.filter(other => other.type === type).length;
  const offset = STAGGER_OFFSETS[count % STAGGER_OFFSETS.length];
  const transform = {
    type,
    x: (type === 'text' ? 0.5 : 0.5 + offset) * view.frame.width,
    y: (INITIAL_Y[type] + offset) * view.frame.height,
    size: size * getShortEdge(view),
    rotation: 0,
  };
  return createOverlay(content, transform, view);
}

export function adjustOverlay(
  overlay: Overlay,
  name: AdjustmentName,
  view: PictureView,
): Overlay {
  const transform = getOverlayTransform(overlay, view);
  return createOverlay(
    overlay,
    changeTransform(transform, ADJUSTMENTS[name], view.frame),
    view,
  );
}

/** Returns the `scale` at which a text has the size `name` in `view`. */
export function getTextScale(
  overlay: Overlay,
  name: TextSizeName,
  view: PictureView,
): number {
  const sizePerScale = getOverlayTransform({...overlay, scale: 1}, view).size;
  return (TEXT_SIZES[name] * getShortEdge(view)) / sizePerScale;
}
