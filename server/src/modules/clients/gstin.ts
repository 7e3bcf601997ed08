import { z } from 'zod';

const MAX_INPUT_LENGTH = 32;
const LENGTH_MESSAGE = 'A GST number has 15 letters and digits, like 27AAPFU0939F1ZV';
const CHECK_MESSAGE = 'This GST number has a typing mistake. Check each character.';
// After the state code, the layout differs between regular, TDS, TCS and UIN registrations.
const GSTIN_PATTERN = /^\d{2}[0-9A-Z]{13}$/;
const RADIX = 36;

/** Luhn mod 36 over the first 14 characters of a GSTIN. */
export function computeCheckCharacter(payload: string): string {
  const sum = [...payload].reduce((total, character, index) => {
    const product = parseInt(character, RADIX) * (index % 2 === 0 ? 1 : 2);
    return total + Math.floor(product / RADIX) + (product % RADIX);
  }, 0);
  return ((RADIX - (sum % RADIX)) % RADIX).toString(RADIX).toUpperCase();
}

/** A GSTIN as typed. The output is upper case without separators, or `null` for blank input. */
export const gstinSchema = z
  .string()
  .max(MAX_INPUT_LENGTH, { error: LENGTH_MESSAGE, abort: true })
  .transform((text, context) => {
    const gstin = text.replace(/[\s-]/g, '').toUpperCase();
    if (gstin === '') return null;
    if (!GSTIN_PATTERN.test(gstin)) {
      context.addIssue({ code: 'custom', message: LENGTH_MESSAGE });
    } else if (!gstin.endsWith(computeCheckCharacter(gstin.slice(0, -1)))) {
      context.addIssue({ code: 'custom', message: CHECK_MESSAGE });
    }
    return gstin;
  });
