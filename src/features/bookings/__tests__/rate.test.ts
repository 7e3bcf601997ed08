import { formatRate, rateSchema } from '../rate';

test.each(['1,25,000', '125,000', '1 25 000', '₹ 1,25,000/-', 'Rs. 18500.50'])(
  'the rate %j is accepted',
  (text) => {
    expect(rateSchema.safeParse(text).success).toBe(true);
  },
);

test.each(['1.25 lakh', '1250,50', '25000 30000', '10.999', '-500'])(
  'the rate %j is refused',
  (text) => {
    expect(rateSchema.safeParse(text).success).toBe(false);
  },
);

test('a blank rate is null', () => {
  expect(rateSchema.parse(' ')).toBeNull();
});

test.each([
  [125_000, '₹1,25,000'],
  [12_500_000, '₹1,25,00,000'],
  [18_500.5, '₹18,500.50'],
])('%d is formatted as %s', (rate, expectedText) => {
  expect(formatRate(rate)).toBe(expectedText);
});
