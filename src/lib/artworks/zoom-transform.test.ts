import {
  clampTransform,
  fitSize,
  IDENTITY_TRANSFORM,
  MAX_SCALE,
  scaleTransform,
} from './zoom-transform';

const VIEWPORT = { width: 400, height: 800 };
const IMAGE = { width: 400, height: 300 };
const CENTER = { x: 0, y: 0 };

test.each([
  [{ width: 1600, height: 1200 }, IMAGE],
  [
    { width: 100, height: 1600 },
    { width: 50, height: 800 },
  ],
])('fits %j without cropping', (image, expectedSize) => {
  expect(fitSize(image, VIEWPORT)).toEqual(expectedSize);
});

test('keeps the focus fixed while scaling', () => {
  expect(scaleTransform(IDENTITY_TRANSFORM, 3, { x: 100, y: -50 })).toEqual({
    scale: 3,
    x: -200,
    y: 100,
  });
});

test.each([
  [100, MAX_SCALE],
  [0.1, 1],
])('limits a factor of %d to a scale of %d', (factor, expectedScale) => {
  expect(scaleTransform(IDENTITY_TRANSFORM, factor, CENTER).scale).toBe(expectedScale);
});

test('limits a drag to the part of the image that overflows', () => {
  expect(clampTransform({ scale: 2, x: -999, y: 999 }, IMAGE, VIEWPORT)).toEqual({
    scale: 2,
    x: -200,
    y: 0,
  });
});
