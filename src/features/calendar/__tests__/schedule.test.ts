import { buildBooking } from '@test/factories/bookings';
import { describeNextCall, findNextCall, getDefaultDate } from '../schedule';

describe('findNextCall', () => {
  const now = Date.parse('2027-02-12T01:00:00+05:30');

  test('skips options and cancelled bookings', () => {
    const confirmed = buildBooking({ callDate: '2027-02-20' });
    const others = ['option', 'cancelled'].map((status) => buildBooking({ status }));

    expect(findNextCall([...others, confirmed], now)).toBe(confirmed);
  });

  test('keeps a night shoot that runs past midnight', () => {
    const nightShoot = buildBooking({
      callTime: '2027-02-11T20:00:00+05:30',
      wrapTime: '2027-02-12T04:00:00+05:30',
    });

    expect(findNextCall([nightShoot, buildBooking()], now)).toBe(nightShoot);
  });

  test('orders by instant, not by the date at the shoot', () => {
    const newYork = buildBooking({
      callTime: '2027-02-11T21:00:00-05:00',
      wrapTime: '2027-02-11T23:00:00-05:00',
    });
    const jaipur = buildBooking();

    expect(findNextCall([newYork, jaipur], now)).toBe(jaipur);
  });
});

describe('describeNextCall', () => {
  test.each([
    ['2027-02-11T23:59:00+05:30', 'Next call · Tomorrow, 6:30 am'],
    ['2027-02-12T00:00:00+05:30', 'Next call · Today, 6:30 am'],
    ['2027-02-12T06:30:00+05:30', 'Shooting now · Wrap 5:00 pm'],
  ])('at %s reads "%s"', (now, expectedText) => {
    expect(describeNextCall(buildBooking(), Date.parse(now))).toBe(expectedText);
  });

  test('names the date and zone of a shoot abroad', () => {
    const booking = buildBooking({
      callTime: '2027-03-14T08:00:00-04:00',
      timeZoneAbbreviation: 'EDT',
    });

    const text = describeNextCall(booking, Date.parse('2027-03-13T12:00:00+05:30'));

    expect(text).toMatch(/^Next call · Sun 14 Mar.*, 8:00 am EDT$/);
  });
});

describe('getDefaultDate', () => {
  const bookings = [buildBooking(), buildBooking({ callDate: '2027-03-09' })];

  test.each([
    ['2027-02', '2027-02-10'],
    ['2027-03', '2027-03-09'],
    ['2027-04', '2027-04-01'],
  ])('on 10 February, %s opens on %s', (month, expectedDate) => {
    expect(getDefaultDate(month, '2027-02-10', bookings)).toBe(expectedDate);
  });
});
