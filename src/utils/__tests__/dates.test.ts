import { formatDateRange, formatDay, formatTime, formatRelativeDay } from '../dates';

beforeAll(() => jest.useFakeTimers({ now: new Date('2027-02-01T12:00:00Z') }));
afterAll(() => jest.useRealTimers());

test.each(['+05:30', '-05:00', '+14:00'])('a time with offset %s reads as written', (offset) => {
  const zonedTime = `2027-02-12T00:30:00${offset}`;

  expect(`${formatDay(zonedTime)}, ${formatTime(zonedTime)}`).toBe('Fri 12 Feb, 12:30 am');
});

test.each([
  ['2027-02-12', '2027-02-12', '12 Feb'],
  ['2027-02-12', '2027-02-14', '12–14 Feb'],
  ['2027-02-28', '2027-03-02', '28 Feb – 2 Mar'],
  ['2027-12-30', '2028-01-02', '30 Dec – 2 Jan 2028'],
])('the range %s to %s is "%s"', (dateFrom, dateTo, expectedText) => {
  expect(formatDateRange(dateFrom, dateTo)).toBe(expectedText);
});

test.each([
  ['2027-02-08T08:00', '2027-02-08T21:00', 'today'],
  ['2027-02-08T08:00', '2027-02-09T21:00', 'tomorrow'],
  ['2027-02-08T23:00', '2027-02-10T10:00', 'in 2 days'],
  ['2027-02-08T00:30', '2027-02-07T23:30', 'yesterday'],
  ['2027-02-08T08:00', '2027-02-02T12:00', '6 days ago'],
])('at %s, formatRelativeDay formats %s as "%s"', (now, time, expectedText) => {
  expect(formatRelativeDay(`${time}+05:30`, Date.parse(`${now}+05:30`))).toBe(expectedText);
});
