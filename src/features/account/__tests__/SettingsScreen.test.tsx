import { act, screen } from '@testing-library/react-native';
import { buildUser } from '@test/factories/users';
import { pressButton } from '@test/interactions';
import { renderApp } from '@test/render-app';

const url = '/account/settings';

test('talent see the reminder settings', async () => {
  await renderApp({ url, user: buildUser('talent') });

  expect(await screen.findByRole('switch')).toBeChecked();
});

test('staff have no reminder settings', async () => {
  await renderApp({ url, user: buildUser('staff') });

  await screen.findByText('Privacy notice');
  expect(screen.queryByRole('switch')).toBeNull();
});

test('the sign-out question names unsent changes', async () => {
  const { services } = await renderApp({ url, user: buildUser('staff') });
  const request = { method: 'patch', path: '/me', body: {} };
  await act(() =>
    services.offlineQueue.submit({ request, label: 'Settings', recordIds: [], invalidates: [] }),
  );

  await pressButton('Sign out');

  expect(await screen.findByText(/1 unsent change will wait/)).toBeOnTheScreen();
});

test('signing out works offline', async () => {
  const { api } = await renderApp({ url, user: buildUser('staff') });
  api.isOffline = true;

  await pressButton('Sign out');
  await screen.findByText('Sign out?');
  await pressButton('Sign out');

  expect(await screen.findByText('Welcome back')).toBeOnTheScreen();
});
