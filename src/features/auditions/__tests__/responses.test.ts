import { buildAudition } from '@test/factories/auditions';
import { hasStarted, summarizeResponses } from '../responses';

test('hasStarted turns true at the start instant, whatever the offset', () => {
  const audition = buildAudition({ startsAt: '2027-03-14T10:00:00-04:00' });
  const startTimeMs = Date.parse('2027-03-14T14:00:00Z');

  expect(hasStarted(audition, startTimeMs - 1)).toBe(false);
  expect(hasStarted(audition, startTimeMs)).toBe(true);
});

test.each([
  [['pending', 'attending', 'attending'], '2\u00A0attending · 1\u00A0no\u00A0answer'],
  [[], 'No models yet'],
])('summarizeResponses formats %j as %j', (responses, expected) => {
  expect(summarizeResponses(responses)).toBe(expected);
});
