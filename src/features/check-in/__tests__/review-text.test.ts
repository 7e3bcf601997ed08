import { buildCheckIn } from '@test/factories/check-ins';
import { describeArrival, describeReviewReason } from '../review-text';

test.each([
  ['06:12:40', '6:12 am, 18 min before call'],
  ['06:30:59', '6:30 am, at call time'],
  ['08:30:00', '8:30 am, 2 hr after call'],
])('an arrival at %s for a 6:30 call reads "%s"', (time, expectedText) => {
  const localTime = `2027-02-12T${time}+05:30`;

  expect(describeArrival(buildCheckIn({ at: localTime, localTime }))).toBe(expectedText);
});

test.each([
  ['2027-02-12T03:52:00.000Z', 'Sent 3 hr 10 min after check-in'],
  ['2027-02-14T01:00:00.000Z', 'Sent 2 days after check-in'],
])('a check-in received at %s reads "%s"', (receivedAt, expectedText) => {
  expect(describeReviewReason('delayed', buildCheckIn({ receivedAt }))).toBe(expectedText);
});
