import * as fc from 'fast-check';

import {
  changeTransform,
  findOverlayIndex,
  getCornerPoint,
  getHandleChange,
  isOnResizeHandle,
  SIZE_LIMITS,
} from './overlayGestures';
import type {OverlayTransform} from './photoEdit';

const SEEDED = {seed: 20270110, numRuns: 500};
const FRAME = {width: 400, height: 500};
const TEXT: OverlayTransform = {
  type: 'text',
  x: 200,
  y: 250,
  size: 40,
  rotation: 0,
};
const TEXT_EXTENT = {width: 6, height: 1};

const offsets = fc.integer({min: -1000, max: 1000});
const angles = fc.integer({min: -360, max: 360});

describe('changeTransform', () => {
  it('keeps the center in the frame and the size in its limits', () => {
    const changes = fc.record({
      x: offsets,
      y: offsets,
      scale: fc.double({min: 0, max: 50, noNaN: true}),
    });
    fc.assert(
      fc.property(fc.array(changes), sequence => {
        const {x, y, size} = sequence.reduce<OverlayTransform>(
          (transform, change) => changeTransform(transform, change, FRAME),
          TEXT,
        );
        expect(
          Math.min(x, y, FRAME.width - x, FRAME.height - y),
        ).toBeGreaterThanOrEqual(0);
        expect(size).toBeGreaterThanOrEqual(SIZE_LIMITS.text.min * FRAME.width);
        expect(size).toBeLessThanOrEqual(SIZE_LIMITS.text.max * FRAME.width);
      }),
      SEEDED,
    );
  });

  it('moves an overlay that a crop left outside the limits without a jump', () => {
    const outside = {...TEXT, x: -50, size: 300};

    expect(changeTransform(outside, {x: 10}, FRAME)).toEqual({
      ...outside,
      x: -40,
    });
  });
});

describe('findOverlayIndex', () => {
  it('returns the topmost of two overlays', () => {
    expect(
      findOverlayIndex(TEXT, [TEXT, TEXT], [TEXT_EXTENT, TEXT_EXTENT]),
    ).toBe(1);
  });

  it('follows the rotation of the box', () => {
    const transforms = [{...TEXT, rotation: 45}];

    expect(findOverlayIndex({x: 270, y: 320}, transforms, [TEXT_EXTENT])).toBe(
      0,
    );
    expect(
      findOverlayIndex({x: 270, y: 180}, transforms, [TEXT_EXTENT]),
    ).toBeNull();
  });

  it('gives the smallest overlay a touch target of 44 points', () => {
    const transforms = [{...TEXT, size: 1}];

    expect(findOverlayIndex({x: 222, y: 272}, transforms, [TEXT_EXTENT])).toBe(
      0,
    );
  });
});

describe('the resize handle', () => {
  it('is at the bottom right corner and never covers the center', () => {
    fc.assert(
      fc.property(fc.integer({min: 1, max: 120}), angles, (size, rotation) => {
        const transform = {...TEXT, size, rotation};
        const corner = getCornerPoint(transform, TEXT_EXTENT, 'bottomRight');

        expect(isOnResizeHandle(corner, transform, TEXT_EXTENT)).toBe(true);
        expect(isOnResizeHandle(transform, transform, TEXT_EXTENT)).toBe(false);
      }),
      SEEDED,
    );
  });

  it('scales by the distance and rotates by the angle from the center', () => {
    expect(getHandleChange(TEXT, {x: 250, y: 250}, {x: 200, y: 350})).toEqual({
      scale: 2,
      rotation: 90,
    });
  });

  it('has a finite scale when it passes through the center', () => {
    expect(getHandleChange(TEXT, TEXT, {x: 205, y: 250}).scale).toBe(5);
  });
});
