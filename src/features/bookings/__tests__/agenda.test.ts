import { buildBooking } from '@test/factories/bookings';
import { getWeekStart, parseDateParam, toAgendaRows } from '../agenda';

function describeRows(rows) {
  return rows.map((row) =>
    row.kind === 'day' ? `${row.date}${row.isEmpty ? ' empty' : ''}` : 'booking',
  );
}

test('each day has one heading', () => {
  const bookings = ['2027-02-12', '2027-02-12', '2027-02-14'].map((callDate) =>
    buildBooking({ callDate }),
  );

  expect(describeRows(toAgendaRows(bookings, '2027-02-12'))).toEqual([
    '2027-02-12',
    'booking',
    'booking',
    '2027-02-14',
    'booking',
  ]);
});

test('a first day without bookings is marked empty', () => {
  expect(describeRows(toAgendaRows([buildBooking()], '2027-02-10'))).toEqual([
    '2027-02-10 empty',
    '2027-02-12',
    'booking',
  ]);
});

test.each(['2027-02-08', '2027-02-14'])('the week of %s starts on Monday 8 February', (date) => {
  expect(getWeekStart(date)).toBe('2027-02-08');
});

test.each(['2027-02-31', 'today', undefined])('the date parameter %j is ignored', (value) => {
  expect(parseDateParam(value)).toBeUndefined();
});
