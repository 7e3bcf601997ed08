import { PixelRatio } from 'react-native';
import { buildMedia } from '@test/factories/models';
import { getDisplayedWidthPx, selectVariantUrl, toImageSource } from '../image-source';

test.each([
  [135, 'w160'],
  [507, 'w540'],
  [541, 'w1080'],
  [1290, 'w1080'],
])('a view %i px wide gets the %s variant', (widthPx, expectedName) => {
  expect(selectVariantUrl(buildMedia('photo'), widthPx)).toContain(expectedName);
});

test('a landscape photo that covers a portrait view is wider than the view', () => {
  const widthPx = getDisplayedWidthPx(
    { width: 2000, height: 1000 },
    { width: 150, height: 200 },
    'cover',
  );

  expect(widthPx).toBe(400 * PixelRatio.get());
});

test('the cache key omits the signature', () => {
  const source = toImageSource('https://api.example.com', '/files/media/1/w160.webp?signature=abc');

  expect(source.cacheKey).toBe('https://api.example.com/files/media/1/w160.webp');
});
