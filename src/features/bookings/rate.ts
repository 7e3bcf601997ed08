import * as z from 'zod';

const RATE_MESSAGE = 'Enter an amount like 1,25,000';
const RATE_PATTERN =
  /^(₹|rs\.?|inr)?\s*(\d+|\d{1,3}((, ?| )\d{2,3})*(, ?| )\d{3})(\.\d{1,2})?\s*(\/-)?$/i;

/** A rate as typed, or `null` when blank. The server converts it to an exact decimal. */
export const rateSchema = z
  .string()
  .trim()
  .max(32, RATE_MESSAGE)
  .refine((text) => text === '' || RATE_PATTERN.test(text), RATE_MESSAGE)
  .transform((text) => text || null);

/** "1,25,000", or "18,500.50" when there are paise. */
export function formatAmount(rate: number): string {
  return rate.toLocaleString('en-IN', { minimumFractionDigits: Number.isInteger(rate) ? 0 : 2 });
}

export function formatRate(rate: number): string {
  return `₹${formatAmount(rate)}`;
}
