import * as z from 'zod';

const GSTIN_PATTERN = /^\d{2}[0-9A-Z]{13}$/;
const RADIX = 36;

/** Luhn mod 36: with its check character, a GSTIN's weighted sum is a multiple of 36. */
function hasValidChecksum(gstin: string): boolean {
  const sum = [...gstin].reduce((total, character, index) => {
    const product = parseInt(character, RADIX) * (index % 2 === 0 ? 1 : 2);
    return total + Math.floor(product / RADIX) + (product % RADIX);
  }, 0);
  return sum % RADIX === 0;
}

/** A GSTIN as typed. The output is upper case without separators, or `null` for blank input. */
export const gstinSchema = z
  .string()
  .transform((text) => text.replace(/[\s-]/g, '').toUpperCase() || null)
  .pipe(
    z
      .string()
      .regex(GSTIN_PATTERN, {
        error: 'A GST number has 15 letters and digits, like 27AAPFU0939F1ZV',
        abort: true,
      })
      .refine(hasValidChecksum, 'This GST number has a typing mistake. Check each character')
      .nullable(),
  );
