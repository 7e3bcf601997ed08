import { parsePhoneNumberFromString } from 'libphonenumber-js';
import * as z from 'zod';

const EMAIL_MESSAGE = 'Enter an email like name@company.com';
const PHONE_MESSAGE = 'Enter a phone number like 98765 43210, or with + and a country code';
const EXTENSION_MESSAGE = 'Leave out the extension, or give a mobile number';
// Zero-width and direction marks, which come along when copying from contacts and chats.
const INVISIBLE_CHARACTER_PATTERN = /[\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g;

export function createTextSchema(maxLength: number): z.ZodString {
  return z.string().trim().max(maxLength, `Keep this to ${maxLength} characters or fewer`);
}

export const emailSchema = z
  .string()
  .overwrite((text) => text.replace(INVISIBLE_CHARACTER_PATTERN, ''))
  .trim()
  .toLowerCase()
  .max(254, EMAIL_MESSAGE)
  .regex(z.regexes.email, EMAIL_MESSAGE);

/** A phone number as typed, Indian unless it has a country code. The server converts it to E.164. */
export const phoneSchema = z
  .string()
  .trim()
  .max(32, PHONE_MESSAGE)
  .refine((text) => parsePhoneNumberFromString(text, 'IN')?.isValid(), PHONE_MESSAGE)
  .refine((text) => !parsePhoneNumberFromString(text, 'IN')?.ext, EXTENSION_MESSAGE);

/** "+919876543210" is "+91 98765 43210". */
export function formatPhone(phone: string): string {
  return parsePhoneNumberFromString(phone, 'IN')?.formatInternational() ?? phone;
}
