import { expect, test } from 'vitest';
import { rateSchema } from './rate.js';

test.each([
  ['1,25,000', 125_000],
  ['125,000', 125_000],
  ['1 25 000', 125_000],
  [' ₹ 1,25,000/- ', 125_000],
  ['Rs. 18500.50', 18_500.5],
  ['0', 0],
  [9_999_999_999.99, 9_999_999_999.99],
])('reads %j as %d rupees', (input, expectedRate) => {
  expect(rateSchema.parse(input)).toBe(expectedRate);
});

test.each([
  '',
  '1.25 lakh',
  '1250,50',
  '25000 30000',
  '10.999',
  '-500',
  '10000000000',
  0.1 + 0.2,
  1e21,
])('refuses %j', (input) => {
  expect(rateSchema.safeParse(input).success).toBe(false);
});
