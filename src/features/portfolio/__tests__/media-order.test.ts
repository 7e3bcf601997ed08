import { moveItem, sortByIds } from '../media-order';

describe('moveItem', () => {
  test.each([
    [0, 2, 'bca'],
    [2, 0, 'cab'],
    [0, -1, 'abc'],
    [2, 3, 'abc'],
  ])('moves index %i to index %i', (fromIndex, toIndex, expected) => {
    expect(moveItem([...'abc'], fromIndex, toIndex).join('')).toBe(expected);
  });
});

describe('sortByIds', () => {
  const items = [{ id: 'a' }, { id: 'b' }, { id: 'c' }];

  test('keeps unlisted items at the end', () => {
    expect(sortByIds(items, ['c']).map(({ id }) => id)).toEqual(['c', 'a', 'b']);
  });

  test('ignores the id of a deleted item', () => {
    expect(sortByIds(items, ['deleted'])).toEqual(items);
  });
});
