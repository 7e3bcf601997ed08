import { screen } from '@testing-library/react-native';
import { buildUser } from '@test/factories/users';
import { renderApp } from '@test/render-app';

const url = '/staff/more';

test('an admin can open the team', async () => {
  await renderApp({ url, user: buildUser('admin') });

  expect(await screen.findByRole('button', { name: 'Team and invitations' })).toBeOnTheScreen();
});

test('the team is hidden from other staff', async () => {
  await renderApp({ url, user: buildUser('staff') });

  await screen.findByText('Insider editor');
  expect(screen.queryByText('Team and invitations')).toBeNull();
});

test('a list with waiting items shows their count', async () => {
  const dashboard = { newEnquiryCount: 4, pendingCheckInCount: 0, pendingMediaCount: 0 };
  await renderApp({ url, user: buildUser('staff'), routes: { 'GET /dashboard': dashboard } });

  expect(await screen.findByText('4 new')).toBeOnTheScreen();
  expect(screen.queryByText(/to review/)).toBeNull();
});
