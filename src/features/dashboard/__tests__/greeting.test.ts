import { getGreeting } from '../greeting';

test.each([
  [1, 'Good evening'],
  [11, 'Good morning'],
  [12, 'Good afternoon'],
  [17, 'Good evening'],
])('the greeting at %i:00 is "%s"', (hour, expectedGreeting) => {
  expect(getGreeting(hour)).toBe(expectedGreeting);
});
