import { getAttendanceBadge } from '../attendance';

const callTime = '2027-02-12T06:30:00+05:30';

test.each([
  ['2027-02-12T06:29+05:30', 'Not yet'],
  ['2027-02-12T06:31+05:30', 'No check-in'],
])('without a check-in at %s the badge is "%s"', (now, expectedLabel) => {
  expect(getAttendanceBadge({ callTime, checkIn: null }, new Date(now)).label).toBe(expectedLabel);
});

test.each([
  ['accepted', 'ok', 100, 'Checked in'],
  ['accepted', 'far', 1200, 'Checked in'],
  ['disputed', 'far', 1200, 'Disputed'],
  ['pending', 'far', 1200, '1.2 km away'],
  ['pending', 'no_location', null, 'No location'],
  ['pending', 'ok', 100, 'To review'],
])(
  'a check-in that is %s and %s at %s m is "%s"',
  (reviewStatus, flag, distanceM, expectedLabel) => {
    const checkIn = { reviewStatus, flag, distanceM };

    expect(getAttendanceBadge({ callTime, checkIn }, new Date(callTime)).label).toBe(expectedLabel);
  },
);
