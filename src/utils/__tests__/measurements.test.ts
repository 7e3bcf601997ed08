import { formatHeight } from '../measurements';

test.each([
  [177, '5′10″'],
  [182, '6′0″'],
  [152, '5′0″'],
  [181, '5′11″'],
])('%i cm is %s', (heightCm, expectedText) => {
  expect(formatHeight(heightCm, 'in')).toBe(expectedText);
});
