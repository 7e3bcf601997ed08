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

describe('counts', () => {
  const dashboard = { newEnquiryCount: 4, pendingCheckInCount: 0, pendingMediaCount: 0 };
  const routes = { 'GET /dashboard': dashboard };

  test('a list with waiting items shows their count', async () => {
    await renderApp({ url, user: buildUser('staff'), routes });

    expect(await screen.findByText('4 new')).toBeOnTheScreen();
  });

  test('a list without waiting items shows no count', async () => {
    await renderApp({ url, user: buildUser('staff'), routes });

    await screen.findByText('4 new');
    expect(screen.queryByText(/to review/)).toBeNull();
  });
});
