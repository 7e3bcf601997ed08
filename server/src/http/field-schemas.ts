import { parsePhoneNumberFromString } from 'libphonenumber-js';
import { z } from 'zod';

const EMAIL_MESSAGE = 'Enter an email like name@company.com';
const PHONE_MESSAGE = 'Enter a phone number like 98765 43210, or with + and a country code';
const EXTENSION_MESSAGE = 'Leave out the extension, or give a mobile number';
// Zero-width and direction marks, which text copied from contacts and chats contains.
const INVISIBLE_CHARACTER_PATTERN = /[\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g;
// PostgreSQL cannot store NUL, nor an unpaired surrogate in JSON.
const UNSTORABLE_CHARACTER_PATTERN = /\0|\p{Surrogate}/u;

export const idSchema = z.uuid().toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });

/** A UTC instant in a response. */
export const instantSchema = z.string().meta({ format: 'date-time' });

/** Trimmed text that keeps its line breaks. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength, { error: `Keep this to ${maxLength} characters or fewer`, abort: true })
    .refine((text) => !UNSTORABLE_CHARACTER_PATTERN.test(text), 'Remove the unreadable characters');
}

/** Trimmed text in which each run of whitespace becomes one space. */
export function createLineSchema(maxLength: number): z.ZodString {
  return createTextSchema(maxLength).overwrite((text) => text.replace(/\s+/g, ' '));
}

export const searchSchema = createLineSchema(100);

export const emailSchema = z
  .string()
  .overwrite((text) => text.replace(INVISIBLE_CHARACTER_PATTERN, ''))
  .trim()
  .toLowerCase()
  .max(254, { error: EMAIL_MESSAGE, abort: true })
  .regex(z.regexes.email, EMAIL_MESSAGE);

/** A phone number as typed, Indian unless it has a country code. The output is E.164. */
export const phoneSchema = z
  .string()
  .trim()
  .max(32, PHONE_MESSAGE)
  .transform((text, context) => {
    const phoneNumber = parsePhoneNumberFromString(text, 'IN');
    if (!phoneNumber?.isValid() || !/^\+\d{8,15}$/.test(phoneNumber.number)) {
      context.addIssue({ code: 'custom', message: PHONE_MESSAGE });
      return z.NEVER;
    }
    // E.164 has no extension, so it would be lost.
    if (phoneNumber.ext) context.addIssue({ code: 'custom', message: EXTENSION_MESSAGE });
    return String(phoneNumber.number);
  });

/** `true` or `false` in a query string. */
export const booleanQuerySchema = z.preprocess(
  (value) => (value === 'true' || value === 'false' ? value === 'true' : value),
  z.boolean(),
);

/** A repeated query parameter (`ids=a&ids=b`), which Express parses as a string when it occurs once. */
export function createArrayQuerySchema<Item extends z.ZodType>(
  itemSchema: Item,
  maxLength: number,
): z.ZodType<z.output<Item>[]> {
  return z.preprocess((value) => [value].flat(), z.array(itemSchema).max(maxLength));
}

export const idempotencyKeySchema = z.string().regex(/^[\w-]{8,64}$/);
