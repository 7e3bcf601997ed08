import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { buildModel } from '@test/factories/models';
import { buildUser } from '@test/factories/users';
import { renderApp } from '@test/render-app';

const mockGetLinkingUrl = jest.fn();

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  createURL: (path) => `chhavi://${path}`,
  getLinkingURL: () => mockGetLinkingUrl(),
}));

const DEVELOPMENT_CLIENT_URL =
  'exp+chhavi://expo-development-client/?url=http%3A%2F%2F192.168.1.2%3A8081';

const routes = {
  'GET /models/meher': buildModel(),
  'GET /auth/reset-details': ({ query }) => ({ email: `${query.token}@example.com` }),
};

const accounts = [
  { role: 'visitor', user: undefined, homeTab: 'Roster' },
  { role: 'talent', user: buildUser('talent'), homeTab: 'Calendar' },
  { role: 'staff', user: buildUser('staff'), homeTab: 'Dashboard' },
];

function launchApp(url, user) {
  // expo-router reads the first on iOS and the second on Android.
  mockGetLinkingUrl.mockReturnValue(url);
  Linking.getInitialURL.mockResolvedValue(url);
  return renderApp({ url: null, user, routes });
}

function openUrl(url) {
  const [, listener] = Linking.addEventListener.mock.lastCall;
  return act(async () => listener({ url }));
}

describe.each(accounts)('as $role', ({ user, homeTab }) => {
  test.each([null, DEVELOPMENT_CLIENT_URL])(
    'a launch with URL %s opens the home tab',
    async (url) => {
      await launchApp(url, user);

      expect(await screen.findByRole('tab', { name: homeTab })).toBeSelected();
    },
  );

  test('Back leads home from a profile link that launched the app', async () => {
    await launchApp('chhavi://models/meher', user);
    await screen.findByRole('heading', { name: 'Meher Sethi' });

    fireEvent.press(screen.getByRole('button', { name: 'Back' }));

    expect(await screen.findByRole('tab', { name: homeTab })).toBeSelected();
  });

  test('a reset link opens with its token while the app is running', async () => {
    await launchApp(null, user);

    await openUrl('chhavi://reset-password?token=abc');

    expect(await screen.findByDisplayValue('abc@example.com')).toBeOnTheScreen();
  });
});

test('a sign-in link opens the home tab of a signed-in user', async () => {
  await launchApp('chhavi://sign-in', buildUser('staff'));

  expect(await screen.findByRole('tab', { name: 'Dashboard' })).toBeSelected();
});
