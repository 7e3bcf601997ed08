import { toWholeInches } from '@/utils/measurements';
import { listActiveFilters, toModelFilters } from '../casting-filters';
import { getScale, setRangeEnd } from '../measurement-ranges';

function listIntegers(first, last) {
  return Array.from({ length: last - first + 1 }, (_, index) => first + index);
}

describe('toModelFilters', () => {
  test('sends centimetres as chosen', () => {
    const query = toModelFilters({ heightCm: { min: 175 }, waistCm: { min: 60, max: 64 } }, 'cm');

    expect(query).toEqual({ minHeightCm: 175, minWaistCm: 60, maxWaistCm: 64 });
  });

  test.each([
    ['heightCm', 'minHeightCm', 'maxHeightCm'],
    ['hipsCm', 'minHipsCm', 'maxHipsCm'],
  ])('in inches, matches exactly the %s values that display in range', (field, minKey, maxKey) => {
    for (const inches of listIntegers(13, 97)) {
      const storedValue = getScale(field, 'in').toStoredValue(inches);

      const query = toModelFilters({ [field]: { min: storedValue, max: storedValue } }, 'in');

      const expectedValues = listIntegers(30, 250).filter((cm) => toWholeInches(cm) === inches);
      expect(listIntegers(query[minKey], query[maxKey])).toEqual(expectedValues);
    }
  });

  test('leaves shoe sizes in EU when the unit is inches', () => {
    expect(toModelFilters({ shoeEu: { min: 38.5 } }, 'in')).toEqual({ minShoeEu: 38.5 });
  });

  test('omits a choice with no values', () => {
    expect(toModelFilters({ city: [], hair: ['Black'] }, 'cm')).toEqual({ hair: ['Black'] });
  });
});

test('a minimum chosen in inches never exceeds a maximum chosen in centimetres', () => {
  const minCm = getScale('heightCm', 'in').toStoredValue(toWholeInches(174));

  expect(setRangeEnd({ max: 174 }, 'min', minCm)).toEqual({ min: 174, max: 174 });
});

describe('listActiveFilters', () => {
  test.each([
    ['Height 175 cm and up', { heightCm: { min: 175 } }, 'cm'],
    ['Height 5′9″–6′0″', { heightCm: { min: 175, max: 183 } }, 'in'],
    ['Chest up to 38 in', { bustCm: { max: 97 } }, 'in'],
    ['Shoe 42.5 EU', { shoeEu: { min: 42.5, max: 42.5 } }, 'in'],
    ['Hazel eyes', { eyes: ['Hazel'] }, 'cm'],
  ])('labels a filter "%s"', (label, filters, unit) => {
    expect(listActiveFilters(filters, unit, 'men')).toMatchObject([{ label }]);
  });

  test('removing one city keeps the others', () => {
    const [mumbai] = listActiveFilters({ city: ['Mumbai', 'Delhi'] }, 'cm', 'women');

    expect(mumbai.remainingFilters).toEqual({ city: ['Delhi'] });
  });
});
