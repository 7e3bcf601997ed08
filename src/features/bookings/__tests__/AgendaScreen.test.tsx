import { fireEvent, screen } from '@testing-library/react-native';
import { buildBooking } from '@test/factories/bookings';
import { buildModel } from '@test/factories/models';
import { buildUser } from '@test/factories/users';
import { createPage } from '@test/fakes/api';
import { renderApp } from '@test/render-app';

const bookings = [
  buildBooking({ hasOverlap: true }),
  buildBooking({
    callDate: '2027-02-13',
    status: 'option',
    model: buildModel({ id: 'kabir', displayName: 'Kabir Rao' }),
  }),
];

function renderAgenda() {
  return renderApp({
    url: '/staff/bookings?date=2027-02-12',
    user: buildUser('staff'),
    routes: {
      'GET /bookings': ({ query }) =>
        createPage(
          bookings.filter(
            ({ callDate, status }) => callDate >= query.from && query.status.includes(status),
          ),
        ),
      'GET /booking-days': { items: [{ date: '2027-02-13', bookingCount: 1 }] },
    },
  });
}

test('a booking that overlaps another is marked', async () => {
  await renderAgenda();

  expect(await screen.findByRole('button', { name: /Meher Sethi/ })).toHaveTextContent(/Overlap/);
});

test('choosing a day starts the agenda there', async () => {
  await renderAgenda();

  fireEvent.press(await screen.findByRole('radio', { name: /Saturday 13 February.*1 booking/ }));

  expect(await screen.findByText('Kabir Rao')).toBeOnTheScreen();
  expect(screen.queryByText('Meher Sethi')).toBeNull();
});

test('a status filter hides other bookings', async () => {
  await renderAgenda();

  fireEvent.press(await screen.findByLabelText('Filter by status'));
  fireEvent.press(screen.getByRole('button', { name: /^Cancelled/ }));

  expect(await screen.findByText('No bookings match')).toBeOnTheScreen();
});
