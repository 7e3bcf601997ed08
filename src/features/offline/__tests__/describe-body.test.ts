import { describeBody } from '../describe-body';

test('ids are left out', () => {
  expect(describeBody({ id: '1', modelId: '2', modelIds: ['3'], city: 'Goa' })).toEqual([
    { label: 'city', text: 'Goa' },
  ]);
});

test('an identifier is written as words', () => {
  expect(describeBody({ division: 'new_faces' })[0].text).toBe('New Faces');
});

test('a local time is formatted', () => {
  expect(describeBody({ callTime: '2020-02-12T06:30' })[0].text).toBe('Wed 12 Feb 2020, 6:30 am');
});

test('the text of nested blocks is kept', () => {
  const body = [{ spans: [{ text: 'First' }] }, { spans: [{ text: 'Second' }] }];

  expect(describeBody({ body })[0].text).toBe('First\nSecond');
});
