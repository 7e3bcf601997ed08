import { buildBooking } from '@test/factories/bookings';
import { buildCheckIn } from '@test/factories/check-ins';
import { getCheckInAvailability } from '../availability';

const DURING_SHOOT = '2027-02-12T07:00:00+05:30';

function getState(bookingValues, now, isQueued = false) {
  return getCheckInAvailability(buildBooking(bookingValues), isQueued, Date.parse(now)).state;
}

test.each([
  ['2027-02-12T05:29:59.999+05:30', 'closed'],
  ['2027-02-12T05:30:00.000+05:30', 'open'],
  ['2027-02-12T17:00:00.000+05:30', 'open'],
  ['2027-02-12T17:00:00.001+05:30', 'closed'],
])('for a 6:30 to 17:00 shoot, check-in at %s is %s', (now, expectedState) => {
  expect(getState({}, now)).toBe(expectedState);
});

test('check-in opens before midnight for a call just after midnight', () => {
  const times = { callTime: '2027-02-12T00:15:00+05:30' };

  expect(getState(times, '2027-02-11T23:15:00+05:30')).toBe('open');
});

test.each([
  ['2027-03-14T01:29:59-05:00', 'closed'],
  ['2027-03-14T01:30:00-05:00', 'open'],
])(
  'for a 3:30 call after New York’s clocks skip an hour, check-in at %s is %s',
  (now, expectedState) => {
    const times = { callTime: '2027-03-14T03:30:00-04:00', wrapTime: '2027-03-14T12:00:00-04:00' };

    expect(getState(times, now)).toBe(expectedState);
  },
);

test.each(['option', 'completed', 'cancelled'])(
  'status %s closes check-in and is named',
  (status) => {
    const booking = buildBooking({ status });

    expect(getCheckInAvailability(booking, false, Date.parse(DURING_SHOOT))).toEqual({
      state: 'closed',
      message: expect.stringContaining(status),
    });
  },
);

test('a booking with a saved check-in is done', () => {
  expect(getState({ checkIn: buildCheckIn() }, DURING_SHOOT)).toBe('done');
});

test('a booking with a queued check-in is done', () => {
  expect(getState({}, DURING_SHOOT, true)).toBe('done');
});
