import { screen, waitFor } from '@testing-library/react-native';
import { buildBooking } from '@test/factories/bookings';
import { buildUser } from '@test/factories/users';
import { createProblem, throwNetworkError } from '@test/fakes/api';
import { pressButton } from '@test/interactions';
import { renderApp } from '@test/render-app';

const PATCH_ROUTE = 'PATCH /bookings/festive';

function renderBooking(values, patchReply) {
  const booking = buildBooking({ id: 'festive', ...values });
  return renderApp({
    url: '/staff/bookings/festive',
    user: buildUser('staff'),
    routes: { 'GET /bookings/festive': booking, [PATCH_ROUTE]: patchReply ?? booking },
  });
}

test('a rate is shown with Indian digit grouping', async () => {
  await renderBooking({ rate: 125_000 });

  expect(await screen.findByText('₹1,25,000')).toBeOnTheScreen();
});

test('a model who has only a name is marked as deleted', async () => {
  const model = {
    id: 'meher',
    displayName: 'Meher Sethi',
    division: null,
    city: null,
    cover: null,
  };

  await renderBooking({ model });

  expect(await screen.findByText('Account deleted')).toBeOnTheScreen();
});

test('confirming an option sends only the status', async () => {
  const { api } = await renderBooking({ status: 'option' });

  await pressButton('Confirm booking');
  await pressButton('Confirm');

  await waitFor(() =>
    expect(api.getRequests(PATCH_ROUTE)[0]?.body).toEqual({ status: 'confirmed' }),
  );
});

test('an option confirmed offline is not offered for confirmation again', async () => {
  await renderBooking({ status: 'option' }, throwNetworkError);

  await pressButton('Confirm booking');
  await pressButton('Confirm');

  expect(await screen.findByRole('button', { name: 'Edit booking' })).toBeOnTheScreen();
});

test('a refused status change shows the server’s reason', async () => {
  await renderBooking(
    { status: 'option' },
    createProblem(409, 'This booking is already cancelled.'),
  );

  await pressButton('Confirm booking');
  await pressButton('Confirm');

  expect(await screen.findByText('This booking is already cancelled.')).toBeOnTheScreen();
});

test('a completed booking cannot be cancelled', async () => {
  await renderBooking({ status: 'completed' });

  await pressButton('More actions');

  expect(screen.getByText('Duplicate')).toBeOnTheScreen();
  expect(screen.queryByText('Cancel booking')).toBeNull();
});
