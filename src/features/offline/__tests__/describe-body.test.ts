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

test('a time zone is named by its city', () => {
  expect(describeBody({ timeZone: 'America/New_York' })[0].text).toBe('New York');
});

test('the spans of a paragraph stay on one line', () => {
  const body = [{ type: 'paragraph', spans: [{ text: 'Raw ' }, { text: 'silk', bold: true }] }];

  expect(describeBody({ body })[0].text).toBe('Raw silk');
});

test('each block, list item, attribution and caption has a line', () => {
  const body = [
    { type: 'heading', spans: [{ text: 'Heading' }] },
    { type: 'list', items: [[{ text: 'First' }], [{ text: 'Second' }]] },
    { type: 'quote', spans: [{ text: 'Quote' }], attribution: 'Meher' },
    { type: 'image', imageId: 'loom', caption: 'Caption' },
  ];

  expect(describeBody({ body })[0].text).toBe('Heading\nFirst\nSecond\nQuote\nMeher\nCaption');
});
