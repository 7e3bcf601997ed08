import { getCropLeftPercent } from '../crop';

const SQUARE_FRAME = { width: 100, height: 100 };

test.each([
  [0.5, 50],
  [0.375, 25],
  [0.1, 0],
  [0.9, 100],
])('a subject at %s of a landscape image is cropped at %s percent', (focalX, expected) => {
  expect(getCropLeftPercent({ width: 2000, height: 1000, focalX }, SQUARE_FRAME)).toBe(expected);
});

test('an image that is not cropped horizontally stays centred', () => {
  expect(getCropLeftPercent({ width: 1000, height: 1000, focalX: 0.1 }, SQUARE_FRAME)).toBe(50);
});
