import * as fc from 'fast-check';

import type {Overlay, Rotation} from './media';
import {
  convertToCrop,
  createOverlay,
  EMPTY_EDIT,
  getCropRect,
  getEditedSize,
  getOriginalBounds,
  getOverlayTransform,
  rotateEdit,
  rotateSize,
  trimToAspectRatio,
  type PictureView,
  type Size,
} from './photoEdit';

const SEEDED = {seed: 20270110, numRuns: 500};
const ORIGINAL = {width: 4000, height: 3000};

const fractions = fc.integer({min: 0, max: 1000}).map(value => value / 1000);
const rotations = fc.constantFrom<Rotation>(0, 90, 180, 270);
const edges = fc.integer({min: 1, max: 4096});
const overlays: fc.Arbitrary<Overlay> = fc.record({
  type: fc.constantFrom('sticker', 'text'),
  value: fc.string(),
  color: fc.constant('#FFFFFF'),
  x: fractions,
  y: fractions,
  scale: fractions,
  rotation: fc.integer({min: 0, max: 359}),
});

function generateRects(bounds: Size) {
  return fc
    .record({
      width: fc.integer({min: 1, max: bounds.width}),
      height: fc.integer({min: 1, max: bounds.height}),
    })
    .chain(({width, height}) =>
      fc.record({
        x: fc.nat(bounds.width - width),
        y: fc.nat(bounds.height - height),
        width: fc.constant(width),
        height: fc.constant(height),
      }),
    );
}

/** A rectangle chosen in the cropper, on an original turned by `rotation`. */
const selections = fc
  .record({
    original: fc.record({width: edges, height: edges}),
    rotation: rotations,
  })
  .chain(({original, rotation}) =>
    generateRects(rotateSize(original, rotation)).map(rect => ({
      original,
      rotation,
      rect,
      crop: convertToCrop(rect, original, rotation),
    })),
  );

/** One frame unit per pixel. */
function createView(edit: PictureView['edit'], original: Size): PictureView {
  return {edit, frame: getEditedSize(edit, original)};
}

describe('convertToCrop', () => {
  it.each([
    [0, {x: 0, y: 0, width: 300, height: 100}],
    [90, {x: 0, y: 2700, width: 100, height: 300}],
    [180, {x: 3700, y: 2900, width: 300, height: 100}],
    [270, {x: 3900, y: 0, width: 100, height: 300}],
  ] as const)(
    'maps the top left corner at %i degrees',
    (rotation, expected) => {
      const rect = {x: 0, y: 0, width: 300, height: 100};

      const crop = convertToCrop(rect, ORIGINAL, rotation);

      expect(getCropRect(crop, ORIGINAL)).toEqual(expected);
    },
  );

  it('keeps the selected size to the pixel', () => {
    fc.assert(
      fc.property(selections, ({original, rotation, rect, crop}) => {
        expect(getEditedSize({crop, rotation}, original)).toEqual({
          width: rect.width,
          height: rect.height,
        });
      }),
      SEEDED,
    );
  });

  it('stays inside the original', () => {
    fc.assert(
      fc.property(selections, ({original, crop}) => {
        const {x, y, width, height} = getCropRect(crop, original);
        expect(Math.min(crop.x, crop.y)).toBeGreaterThanOrEqual(0);
        expect(x + width).toBeLessThanOrEqual(original.width);
        expect(y + height).toBeLessThanOrEqual(original.height);
      }),
      SEEDED,
    );
  });
});

it.each([
  [1, {width: 1201, height: 1200}, {width: 1200, height: 1200}],
  [4 / 5, {width: 960, height: 1201}, {width: 960, height: 1200}],
  [9 / 16, {width: 676, height: 1200}, {width: 675, height: 1200}],
  [9 / 16, {width: 1, height: 1}, {width: 1, height: 1}],
])('trims to the aspect ratio %d', (aspectRatio, size, expected) => {
  expect(trimToAspectRatio({x: 5, y: 6, ...size}, aspectRatio)).toEqual({
    x: 5,
    y: 6,
    ...expected,
  });
});

it('returns to the same edit after four rotations', () => {
  const once = rotateEdit(EMPTY_EDIT);

  expect(once.rotation).toBe(90);
  expect(rotateEdit(rotateEdit(rotateEdit(once)))).toEqual(EMPTY_EDIT);
});

it('offsets the original by the crop', () => {
  const edit = {
    crop: {x: 0.25, y: 0.5, w: 0.5, h: 0.25},
    rotation: 90,
  } as const;

  expect(getOriginalBounds(createView(edit, ORIGINAL))).toEqual({
    x: -1000,
    y: -1500,
    ...ORIGINAL,
  });
});

describe('an overlay', () => {
  it('keeps its pixel of the picture and its size through a crop', () => {
    fc.assert(
      fc.property(selections, overlays, (selection, overlay) => {
        const {original, rotation, rect, crop} = selection;
        const uncroppedView = createView({...EMPTY_EDIT, rotation}, original);

        const before = getOverlayTransform(overlay, uncroppedView);
        const after = getOverlayTransform(
          overlay,
          createView({crop, rotation}, original),
        );

        expect(after.x + rect.x).toBeCloseTo(before.x);
        expect(after.y + rect.y).toBeCloseTo(before.y);
        expect(after.size).toBeCloseTo(before.size);
      }),
      SEEDED,
    );
  });

  it('turns with the picture', () => {
    fc.assert(
      fc.property(
        selections,
        overlays,
        ({original, rotation, crop}, overlay) => {
          const edit = {crop, rotation, overlays: [overlay]};
          const view = createView(edit, original);

          const before = getOverlayTransform(overlay, view);
          const after = getOverlayTransform(
            overlay,
            createView(rotateEdit(edit), original),
          );

          expect(after.x).toBeCloseTo(view.frame.height - before.y);
          expect(after.y).toBeCloseTo(before.x);
          expect(after.size).toBeCloseTo(before.size);
          expect(after.rotation).toBe((before.rotation + 90) % 360);
        },
      ),
      SEEDED,
    );
  });

  it('is restored from its transform', () => {
    fc.assert(
      fc.property(selections, overlays, ({original, ...edit}, overlay) => {
        const view = createView(edit, original);

        const transform = getOverlayTransform(overlay, view);

        expect(createOverlay(overlay, transform, view)).toEqual({
          ...overlay,
          x: expect.closeTo(overlay.x, 6),
          y: expect.closeTo(overlay.y, 6),
          scale: expect.closeTo(overlay.scale, 6),
        });
      }),
      SEEDED,
    );
  });
});
