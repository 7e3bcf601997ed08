import { getContractProperties } from '@test/openapi';
import { clientFormSchema } from '../client-form-schema';

const { shape } = clientFormSchema;

test.each([
  [' 27 aapfu-0939f 1zv ', '27AAPFU0939F1ZV'],
  ['29AAGCB7383J1Z4', '29AAGCB7383J1Z4'],
  [' ', null],
])('the GSTIN "%s" becomes %s', (text, expectedGstin) => {
  expect(shape.gstin.parse(text)).toBe(expectedGstin);
});

test.each([
  ['27AAPFU0939F1ZW', /typing mistake/],
  ['27AAPFU9039F1ZV', /typing mistake/],
  ['27AAPFU0939F1Z', /15 letters and digits/],
])('the GSTIN "%s" is refused with its cause', (text, expectedMessage) => {
  expect(shape.gstin.safeParse(text).error?.issues).toEqual([
    expect.objectContaining({ message: expect.stringMatching(expectedMessage) }),
  ]);
});

test.each(['company', 'contactName', 'email', 'phone', 'notes'])(
  'the limit of %s matches the contract',
  (field) => {
    expect(shape[field].maxLength).toBe(getContractProperties('ClientInput')[field].maxLength);
  },
);
