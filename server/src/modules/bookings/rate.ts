import { z } from 'zod';

const MAX_RATE = 9_999_999_999.99;
const RATE_MESSAGE = 'Enter an amount like 1,25,000';
const CURRENCY_AFFIX_PATTERN = /^(₹|rs\.?|inr)\s*|\s*\/-$/gi;
// Indian (1,25,000) or international (125,000) grouping by commas or spaces, or none.
const AMOUNT_PATTERN = /^(\d+|\d{1,3}((, ?| )\d{2,3})*(, ?| )\d{3})(\.\d{1,2})?$/;

/** Rupees, as a number or as typed. Twelve significant digits survive a JSON number exactly. */
export const rateSchema = z
  .union([z.number(), z.string().max(32, RATE_MESSAGE)], RATE_MESSAGE)
  .transform((value) => String(value).trim().replace(CURRENCY_AFFIX_PATTERN, ''))
  .refine((amount) => AMOUNT_PATTERN.test(amount), RATE_MESSAGE)
  .transform((amount) => Number(amount.replace(/[, ]/g, '')))
  .refine((rate) => rate <= MAX_RATE, 'Enter a rate under ₹1,000 crore');
