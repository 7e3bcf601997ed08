import { emailSchema, phoneSchema } from '../field-schemas';

test('asks to leave out a phone extension', () => {
  const { error } = phoneSchema.safeParse('022 2345 6789 ext 204');

  expect(error.issues[0].message).toContain('Leave out the extension');
});

test('drops invisible characters from a pasted email', () => {
  expect(emailSchema.parse('\u202aananya@example.com\u202c\u200b')).toBe('ananya@example.com');
});
