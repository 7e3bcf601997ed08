import { buildModel } from '@test/factories/models';
import { getStatRows } from '../stats';

function getLabelRows(values) {
  return getStatRows(buildModel(values), 'cm').map((row) => row.map((stat) => stat.label));
}

test.each([
  ['women', 'Bust'],
  ['men', 'Chest'],
  ['new_faces', 'Bust/chest'],
])('the %s division uses the label "%s"', (division, expectedLabel) => {
  expect(getLabelRows({ division })[0][1]).toBe(expectedLabel);
});

test('missing values are omitted', () => {
  expect(getLabelRows({ bustCm: null, shoeEu: null })).toEqual([
    ['Height', 'Waist', 'Hips'],
    ['Hair', 'Eyes'],
  ]);
});

test('three values share one row', () => {
  expect(getLabelRows({ bustCm: null, waistCm: null, hipsCm: null, shoeEu: null })).toEqual([
    ['Height', 'Hair', 'Eyes'],
  ]);
});

test('a half shoe size is kept', () => {
  expect(getStatRows(buildModel({ shoeEu: 38.5 }), 'in')[1][0]).toEqual({
    label: 'Shoe',
    value: '38.5',
    suffix: 'EU',
  });
});
