import { fireEvent, screen } from '@testing-library/react-native';
import { buildCheckIn } from '@test/factories/check-ins';
import { buildUser } from '@test/factories/users';
import { createPage } from '@test/fakes/api';
import { pressButton } from '@test/interactions';
import { renderApp } from '@test/render-app';

function renderReview() {
  const checkIn = buildCheckIn({
    distanceM: 1400,
    flag: 'far',
    reviewStatus: 'pending',
    reviewReasons: ['far', 'mocked'],
  });
  return renderApp({
    url: '/staff/check-ins',
    user: buildUser('staff'),
    routes: {
      'GET /checkins': ({ query }) =>
        createPage(query.reviewStatus === checkIn.reviewStatus ? [{ ...checkIn }] : []),
      'PATCH /checkins/check-in': ({ body }) => Object.assign(checkIn, body),
    },
  });
}

test('a check-in shows every reason for its review', async () => {
  await renderReview();

  expect(await screen.findByText('Far from the set')).toBeOnTheScreen();
  expect(screen.getByText('Position set by another app')).toBeOnTheScreen();
});

test.each([
  ['Accept', 'Accepted'],
  ['Dispute', 'Disputed'],
])('%s moves the check-in to the %s list', async (action, listName) => {
  await renderReview();

  await pressButton(`${action} Meher Sethi’s check-in`);
  await screen.findByText('Nothing to review');
  fireEvent.press(screen.getByRole('radio', { name: listName }));

  expect(await screen.findByText('Meher Sethi')).toBeOnTheScreen();
});

test('a decision made offline disables its own button only', async () => {
  const { api } = await renderReview();
  await screen.findByText('Meher Sethi');
  api.isOffline = true;

  await pressButton('Accept Meher Sethi’s check-in');

  await screen.findByText('Waiting to send');
  expect(screen.getByLabelText('Dispute Meher Sethi’s check-in')).toBeEnabled();
  expect(screen.getByLabelText('Accept Meher Sethi’s check-in')).toBeDisabled();
});
