import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildModel } from '@test/factories/models';
import { buildUser } from '@test/factories/users';
import { renderApp } from '@test/render-app';
import { addToShortlist, useShortlistStore } from '@/stores/shortlist';

const validNotice = {
  introduction: 'We collect little.',
  sections: [],
  contact: { text: '', email: 'privacy@example.com', phone: null },
};

// React logs each error that a boundary catches.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => undefined));
afterEach(() => jest.restoreAllMocks());

async function renderFailingScreen(user?) {
  const app = await renderApp({
    url: '/privacy',
    user,
    routes: { 'GET /privacy-notice': { sections: null }, 'POST /error-reports': undefined },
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

test('Reload everything discards the data that could not be rendered', async () => {
  const { api, services } = await renderFailingScreen();
  api.on('GET /privacy-notice', validNotice);

  fireEvent.press(screen.getByRole('button', { name: /Reload everything/ }));

  await waitFor(() => expect(screen.queryByText('Something went wrong')).toBeNull());
  expect(services.queryClient.getQueryData(['privacy-notice'])?.sections).not.toBeNull();
});

test('Reload everything keeps the shortlist', async () => {
  addToShortlist(buildModel());
  const { api } = await renderFailingScreen();
  api.on('GET /privacy-notice', validNotice);

  fireEvent.press(screen.getByRole('button', { name: /Reload everything/ }));

  await waitFor(() => expect(screen.queryByText('Something went wrong')).toBeNull());
  expect(useShortlistStore.getState().items).toHaveLength(1);
});
