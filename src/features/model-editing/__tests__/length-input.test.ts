import { parseDecimal, toCentimetreText, toImperialText } from '../length-input';

test.each([
  ['39.5', 39.5],
  ['39,5', 39.5],
  [' 177 cm ', 177],
  [' ', null],
  ['1e2', NaN],
  ['tall', NaN],
])('parseDecimal reads %j as %s', (text, expected) => {
  expect(parseDecimal(text)).toBe(expected);
});

test.each([
  [{ feet: '5', inches: '9' }, '175'],
  [{ feet: '6', inches: '' }, '183'],
  [{ feet: '', inches: '34.5' }, '88'],
  [{ feet: '', inches: '' }, ''],
  [{ feet: 'five', inches: '9' }, 'five'],
])('toCentimetreText converts %j to %j', (text, expected) => {
  expect(toCentimetreText(text)).toBe(expected);
});

test('toImperialText carries rounded inches into feet', () => {
  expect(toImperialText('182', true)).toEqual({ feet: '6', inches: '0' });
});
