import { formatModelNames } from '../wording';

test.each([
  [['Meher Sethi'], 'Meher Sethi'],
  [['Meher Sethi', 'Tara Pillai', 'Kabir Rao'], 'Meher, Tara and Kabir'],
  [['Meher Sethi', 'Tara Pillai', 'Kabir Rao', 'Ira Menon'], 'Meher, Tara and 2 more'],
  [['Tara Pillai', 'Tara Rao'], 'Tara Pillai and Tara Rao'],
])('formatModelNames(%j) is "%s"', (names, expectedText) => {
  expect(formatModelNames(names.map((displayName) => ({ displayName })))).toBe(expectedText);
});
