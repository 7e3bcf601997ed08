import { getAvailabilityBadge } from '../availability';

test.each([
  [[], 'Free'],
  [['option', 'option'], 'Option'],
  [['option', 'confirmed'], 'Booked'],
  [['completed'], 'Booked'],
])('a model with the bookings %j is "%s"', (statuses, expectedLabel) => {
  expect(getAvailabilityBadge(statuses.map((status) => ({ status }))).label).toBe(expectedLabel);
});
