import { buildModel } from '@test/factories/models';
import { getContractProperties } from '@test/openapi';
import { modelFormSchema, toModelFormValues } from '../model-form-schema';

const contract = getContractProperties('ModelInput');

function isAccepted(field, text) {
  return modelFormSchema.safeParse({ ...toModelFormValues(buildModel()), [field]: text }).success;
}

function getLimits(field) {
  return contract[field].anyOf?.[0] ?? contract[field];
}

test.each(['heightCm', 'bustCm', 'waistCm', 'hipsCm', 'shoeEu'])(
  '%s has the server’s range',
  (field) => {
    const { minimum, maximum } = getLimits(field);

    const results = [minimum - 1, minimum, maximum, maximum + 1].map((value) =>
      isAccepted(field, String(value)),
    );

    expect(results).toEqual([false, true, true, false]);
  },
);

test.each(['displayName', 'hair', 'eyes', 'city', 'bio'])(
  '%s has the server’s maximum length',
  (field) => {
    const { maxLength } = getLimits(field);

    expect(isAccepted(field, 'a'.repeat(maxLength))).toBe(true);
    expect(isAccepted(field, 'a'.repeat(maxLength + 1))).toBe(false);
  },
);

test('instagram has the server’s maximum length', () => {
  const { maxLength } = getLimits('instagram');
  const link = 'instagram.com/meher?igsh=';

  expect(isAccepted('instagram', link.padEnd(maxLength, 'a'))).toBe(true);
  expect(isAccepted('instagram', link.padEnd(maxLength + 1, 'a'))).toBe(false);
});

test.each([
  '',
  'meher.sethi',
  ' @Meher.Sethi ',
  'instagram.com/meher.sethi',
  'https://www.instagram.com/meher.sethi/?igsh=MWx4&utm_source=qr',
  'https://instagram.com/_u/meher.sethi',
])('instagram accepts %j', (text) => {
  expect(isAccepted('instagram', text)).toBe(true);
});

test.each([
  'two words',
  '@meher.',
  'a'.repeat(31),
  'instagram.com',
  'www.mehersethi.com',
  'https://example.com/meher',
  'https://www.instagram.com/p/C4xyz/',
  'https://www.instagram.com/stories/highlights/1790/',
])('instagram refuses %j', (text) => {
  expect(isAccepted('instagram', text)).toBe(false);
});

test.each([
  ['shoeEu', '38.5', true],
  ['shoeEu', '38.2', false],
  ['waistCm', '62.5', false],
  ['waistCm', '', true],
  ['heightCm', '', false],
])('%s of %j is accepted: %s', (field, text, expected) => {
  expect(isAccepted(field, text)).toBe(expected);
});
