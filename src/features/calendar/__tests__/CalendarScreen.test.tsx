import { fireEvent, screen } from '@testing-library/react-native';
import { buildBooking } from '@test/factories/bookings';
import { buildUser } from '@test/factories/users';
import { createPage } from '@test/fakes/api';
import { startClockAt } from '@test/fakes/clock';
import { pressButton } from '@test/interactions';
import { renderApp } from '@test/render-app';

function renderCalendar(bookings, routes = {}) {
  const listBookings = ({ query: { from, to = '9999' } }) =>
    createPage(bookings.filter(({ callDate }) => callDate >= from && callDate <= to));
  return renderApp({
    url: '/talent',
    user: buildUser('talent'),
    routes: { 'GET /bookings': listBookings, ...routes },
  });
}

beforeEach(() => startClockAt('2027-02-10T10:00:00+05:30'));

test('a day counts its confirmed bookings and options, but not cancelled ones', async () => {
  await renderCalendar(
    ['confirmed', 'option', 'cancelled'].map((status) => buildBooking({ status })),
  );

  expect(
    await screen.findByLabelText('Friday 12 February, 1 confirmed, 1 option'),
  ).toBeOnTheScreen();
});

test('selecting a day lists its bookings', async () => {
  await renderCalendar([buildBooking({ status: 'option' })]);

  await pressButton(/^Friday 12 February, 1 option/);

  expect(screen.getByRole('button', { name: /Studio Neel/ })).toHaveTextContent(
    /6:30am.*Haveli courtyard.*Option/,
  );
});

test('the next call opens its booking', async () => {
  await renderCalendar([buildBooking()]);

  fireEvent.press(await screen.findByRole('link', { name: /^Next call/ }));

  expect(await screen.findByText('Amer Road, Jaipur 302002')).toBeOnTheScreen();
});

test('a New York shoot is on its own date, though that is the next day in India', async () => {
  const times = { callTime: '2027-03-13T22:00:00-05:00', wrapTime: '2027-03-13T23:30:00-05:00' };
  await renderCalendar([buildBooking(times)]);

  await pressButton('Next month');

  expect(await screen.findByLabelText('Saturday 13 March, 1 confirmed')).toBeOnTheScreen();
});

test('a past month loads its own bookings', async () => {
  await renderCalendar([buildBooking({ callDate: '2027-01-31', status: 'completed' })]);

  await pressButton('Previous month');

  expect(await screen.findByLabelText('Sunday 31 January, 1 completed')).toBeOnTheScreen();
});

test('the schedule includes every page', async () => {
  const listBookings = ({ query }) =>
    query.cursor
      ? createPage([buildBooking({ callDate: '2027-02-26' })])
      : { items: [buildBooking()], nextCursor: 'second' };

  await renderCalendar([], { 'GET /bookings': listBookings });

  expect(await screen.findByLabelText('Friday 26 February, 1 confirmed')).toBeOnTheScreen();
});

test('last month’s night shoot is still shown after midnight on the first', async () => {
  startClockAt('2027-03-01T01:00:00+05:30');
  const times = { callTime: '2027-02-28T20:00:00+05:30', wrapTime: '2027-03-01T04:00:00+05:30' };

  await renderCalendar([buildBooking(times)]);

  expect(await screen.findByText('Shooting now · Wrap 4:00 am')).toBeOnTheScreen();
});
