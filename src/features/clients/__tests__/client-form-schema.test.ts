import { getContractProperties } from '@test/openapi';
import { clientFormSchema } from '../client-form-schema';

const { shape } = clientFormSchema;

test.each([
  [' 27 aapfu-0939f 1zv ', '27AAPFU0939F1ZV'],
  ['29AAGCB7383J1Z4', '29AAGCB7383J1Z4'],
  [' ', null],
])('the GSTIN "%s" becomes %s', (text, expected) => {
  expect(shape.gstin.parse(text)).toBe(expected);
});

test.each([
  ['27AAPFU0939F1ZW', /typing mistake/],
  ['27AAPFU9039F1ZV', /typing mistake/],
  ['27AAPFU0939F1Z', /15 letters and digits/],
])('the GSTIN "%s" is refused with its cause', (text, message) => {
  expect(shape.gstin.safeParse(text).error?.issues).toEqual([
    expect.objectContaining({ message: expect.stringMatching(message) }),
  ]);
});

test.each(['company', 'contactName', 'email', 'phone', 'notes'] as const)(
  'the limit of %s matches the contract',
  (field) => {
    expect(shape[field].maxLength).toBe(getContractProperties('ClientInput')[field].maxLength);
  },
);
