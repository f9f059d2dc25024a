import {clampOffset, fitInside, scaleOffset} from './zoomGeometry';

it('fits a picture inside the frame at its own ratio', () => {
  expect(
    fitInside({width: 4000, height: 3000}, {width: 400, height: 800}),
  ).toEqual({width: 400, height: 300});
});

it("stops a pan at the picture's edge", () => {
  expect([-500, 50, 500].map(offset => clampOffset(offset, 1000, 400))).toEqual(
    [-300, 50, 300],
  );
});

it('keeps a picture centered while it is smaller than the frame', () => {
  expect(clampOffset(80, 300, 800)).toBe(0);
});

it('keeps the focused point still while scaling', () => {
  const [offset, focus, factor] = [20, 100, 2];
  const distanceFromCenter = (focus - offset) * factor;
  expect(scaleOffset(offset, focus, factor) + distanceFromCenter).toBe(focus);
});
