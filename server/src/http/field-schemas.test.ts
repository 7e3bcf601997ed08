import { expect, test } from 'vitest';
import { emailSchema, phoneSchema } from './field-schemas.js';

test.each([
  '0091 98765 43210',
  '+91 (0) 98765-43210',
  '\u202a+91 98765 43210\u202c',
  'Mob: 9876543210',
])('reads the phone %j', (text) => {
  expect(phoneSchema.parse(text)).toBe('+919876543210');
});

test.each([
  ['022 2345 6789 ext 204', 'Leave out the extension'],
  ['9876543210, 9123456789', 'Enter a phone number'],
  ['9.87654E+09', 'Enter a phone number'],
])('refuses the phone %j and names the cause', (text, expectedMessage) => {
  expect(phoneSchema.safeParse(text).error.issues[0].message).toContain(expectedMessage);
});

test('drops invisible characters from a pasted email', () => {
  expect(emailSchema.parse('\u202aananya@example.com\u202c\u200b')).toBe('ananya@example.com');
});
