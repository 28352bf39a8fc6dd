import { calculateCroppedSize, isConvex, rotateCorners, WHOLE_IMAGE } from './cropping';

const LEFT_HALF = { ...WHOLE_IMAGE, topRight: { x: 0.5, y: 0 }, bottomRight: { x: 0.5, y: 1 } };
const TOP_HALF = { ...WHOLE_IMAGE, bottomLeft: { x: 0, y: 0.5 }, bottomRight: { x: 1, y: 0.5 } };

test('the cropped size keeps the resolution of the image', () => {
  const size = calculateCroppedSize(LEFT_HALF, { width: 3000, height: 4000 });
  expect(size).toEqual({ width: 1500, height: 4000 });
});

test('rotating clockwise moves the left half to the top', () => {
  expect(rotateCorners(LEFT_HALF)).toEqual(TOP_HALF);
});

test('a rectangle is convex', () => {
  expect(isConvex(LEFT_HALF)).toBe(true);
});

test('a corner past the diagonal is not convex', () => {
  expect(isConvex({ ...WHOLE_IMAGE, topLeft: { x: 0.6, y: 0.6 } })).toBe(false);
});
