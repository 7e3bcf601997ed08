import { screen, waitFor } from '@testing-library/react-native';
import { buildModel } from '@test/factories/models';
import { buildUser } from '@test/factories/users';
import { pressButton } from '@test/interactions';
import { renderApp } from '@test/render-app';
import { addToShortlist, useShortlistStore } from '@/stores/shortlist';

const malformedNotice = { sections: null };
const validNotice = {
  introduction: 'We collect little.',
  sections: [],
  contact: { text: '', email: 'privacy@example.com', phone: null },
};

// React logs each error that a boundary catches.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => undefined));
afterEach(() => jest.restoreAllMocks());

async function renderFailingScreen(user = undefined) {
  const app = await renderApp({
    url: '/privacy',
    user,
    routes: { 'GET /privacy-notice': malformedNotice, 'POST /error-reports': undefined },
  });
  await screen.findByText('Something went wrong');
  return app;
}

test('reports the error without the account’s token', async () => {
  const { api } = await renderFailingScreen(buildUser('talent'));

  await waitFor(() => expect(api.getRequests('POST /error-reports')).toHaveLength(1));

  const [{ body, headers }] = api.getRequests('POST /error-reports');
  expect(body.errorName).toBe('TypeError');
  expect(headers.Authorization).toBeUndefined();
});

async function reloadEverything(api) {
  api.on('GET /privacy-notice', validNotice);
  await pressButton(/Reload everything/);
  await waitFor(() => expect(screen.queryByText('Something went wrong')).toBeNull());
}

test('Reload everything discards the data that could not be rendered', async () => {
  const { api, services } = await renderFailingScreen();
  const getCachedNotice = () => services.queryClient.getQueryData(['privacy-notice']);
  expect(getCachedNotice()).toEqual(malformedNotice);

  await reloadEverything(api);

  expect(getCachedNotice()).not.toEqual(malformedNotice);
});

test('Reload everything keeps the shortlist', async () => {
  addToShortlist(buildModel());
  const { api } = await renderFailingScreen();

  await reloadEverything(api);

  expect(useShortlistStore.getState().items).toHaveLength(1);
});
