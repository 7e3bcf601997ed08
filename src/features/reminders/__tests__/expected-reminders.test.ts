import { buildBooking } from '@test/factories/bookings';
import { addDays } from '@/utils/dates';
import { getExpectedReminders } from '../expected-reminders';

const NOW = Date.parse('2027-02-01T10:00:00+05:30');
const SETTINGS = { remindersOn: true, reminderLeadMin: 60 };

function getTriggerTimes(bookings, settings = {}, now = NOW) {
  const reminders = getExpectedReminders(bookings, { ...SETTINGS, ...settings }, now);
  return reminders.map(({ triggerAt }) => triggerAt);
}

test.each([
  [30, '2027-02-12T06:00:00+05:30'],
  [60, '2027-02-12T05:30:00+05:30'],
  [120, '2027-02-12T04:30:00+05:30'],
  [720, '2027-02-11T18:30:00+05:30'],
])('a lead of %i minutes before a 6:30 call triggers at %s', (reminderLeadMin, expectedTime) => {
  expect(getTriggerTimes([buildBooking()], { reminderLeadMin })).toEqual([
    Date.parse(expectedTime),
  ]);
});

test('the lead is elapsed time across New York’s change to daylight saving', () => {
  const booking = buildBooking({ callTime: '2027-03-14T08:00:00-04:00' });

  expect(getTriggerTimes([booking], { reminderLeadMin: 720 })).toEqual([
    Date.parse('2027-03-13T19:00:00-05:00'),
  ]);
});

test('the text gives the time at the shoot, with its zone', () => {
  const booking = buildBooking({
    callTime: '2027-03-14T20:00:00-04:00',
    timeZoneAbbreviation: 'EDT',
    locationName: 'Daylight loft',
  });

  expect(getExpectedReminders([booking], SETTINGS, NOW)[0]).toMatchObject({
    title: 'Call time 8:00 pm EDT',
    body: 'Sun 14 Mar · Studio Neel · Daylight loft',
  });
});

test.each(['option', 'completed', 'cancelled'])(
  'a booking with status %s has no reminder',
  (status) => {
    expect(getTriggerTimes([buildBooking({ status })])).toEqual([]);
  },
);

test('no reminder is expected while reminders are off', () => {
  expect(getTriggerTimes([buildBooking()], { remindersOn: false })).toEqual([]);
});

test('a reminder whose trigger time has passed is omitted, even before the call', () => {
  expect(getTriggerTimes([buildBooking()], {}, Date.parse('2027-02-12T05:30:00+05:30'))).toEqual(
    [],
  );
});

test('a booking that is listed twice has one reminder, from its later copy', () => {
  const bookings = [buildBooking({ id: 'a' }), buildBooking({ id: 'a', callDate: '2027-02-20' })];

  expect(getTriggerTimes(bookings)).toEqual([Date.parse('2027-02-20T05:30:00+05:30')]);
});

test('of 70 reminders, the nearest 60 are kept', () => {
  const bookings = Array.from({ length: 70 }, (_, index) =>
    buildBooking({ callDate: addDays('2027-02-02', index) }),
  );

  const reminders = getExpectedReminders([...bookings].reverse(), SETTINGS, NOW);

  expect(reminders.map(({ id }) => id)).toEqual(bookings.slice(0, 60).map(({ id }) => id));
});
