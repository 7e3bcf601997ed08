import { layOutMosaic } from '../mosaic-layout';

const PORTRAIT = { width: 1500, height: 2000 };
const LANDSCAPE = { width: 2000, height: 1000 };

function getRowIndexes(items) {
  return layOutMosaic(items, 350).map((row) => row.tiles.map((tile) => tile.itemIndex));
}

test.each([1, 2, 5, 14, 60])('%i items appear once each, in order', (itemCount) => {
  const items = Array.from({ length: itemCount }, (_, index) =>
    index % 7 === 4 ? LANDSCAPE : PORTRAIT,
  );

  expect(getRowIndexes(items).flat()).toEqual([...items.keys()]);
});

test('four portraits make two pairs', () => {
  expect(getRowIndexes(Array(4).fill(PORTRAIT))).toEqual([
    [0, 1],
    [2, 3],
  ]);
});

test('a landscape picture fills a row at its own aspect ratio', () => {
  const [, row] = layOutMosaic([PORTRAIT, PORTRAIT, LANDSCAPE], 350);

  expect(row.tiles).toMatchObject([{ width: 350, height: 175 }]);
});
