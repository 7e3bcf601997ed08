import { waitFor } from '@testing-library/react-native';
import { buildModel } from '@test/factories/models';
import { buildSession, buildUser } from '@test/factories/users';
import { createProblem, createReply, FakeApi, throwNetworkError } from '@test/fakes/api';
import { createFakeDevice } from '@test/fakes/device';
import { startServices } from '@test/start-services';
import { useSessionStore } from '@/stores/session';
import { addToShortlist, useShortlistStore } from '@/stores/shortlist';

const booker = buildUser('staff');

function requireRefreshedToken({ headers }) {
  return headers.Authorization === 'Bearer refreshed' ? booker : createProblem(401, 'Expired');
}

async function signInWithExpiredToken(refreshReply) {
  const api = new FakeApi({ 'GET /me': requireRefreshedToken, 'POST /auth/refresh': refreshReply });
  const app = await startServices();
  await app.session.start(buildSession(booker));
  return { api, app };
}

test('several 401s share one refresh', async () => {
  const { api, app } = await signInWithExpiredToken({ accessToken: 'refreshed' });

  const users = await Promise.all([1, 2, 3].map(() => app.api.get('/me')));

  expect(users).toEqual([booker, booker, booker]);
  expect(api.getRequests('POST /auth/refresh')).toHaveLength(1);
});

test('a refused refresh ends the session', async () => {
  const { app } = await signInWithExpiredToken(createProblem(401, 'Expired'));

  await expect(app.api.get('/me')).rejects.toMatchObject({ status: 401 });

  expect(useSessionStore.getState()).toEqual({ user: null, hasExpired: true });
  expect(app.device.tokenStorage.tokens).toBeNull();
});

test('an ended session keeps the shortlist', async () => {
  const { app } = await signInWithExpiredToken(createProblem(401, 'Expired'));
  addToShortlist(buildModel());

  await app.api.get('/me').catch(() => undefined);

  expect(useShortlistStore.getState().items).toHaveLength(1);
});

test.each([
  ['a network failure', throwNetworkError],
  ['a 503', createProblem(503, 'Unavailable')],
  ['a proxy’s 401 page', createReply(401, '<html>Proxy login</html>')],
])('%s during a refresh keeps the session', async (_name, refreshReply) => {
  const { app } = await signInWithExpiredToken(refreshReply);

  await app.api.get('/me').catch(() => undefined);

  expect(useSessionStore.getState().user).toEqual(booker);
});

test('tokens from an earlier install are discarded', async () => {
  const device = createFakeDevice();
  device.tokenStorage.tokens = { accessToken: 'stale', refreshToken: 'stale' };

  await startServices(device);

  expect(device.tokenStorage.tokens).toBeNull();
});

test('signing out revokes the session on the server', async () => {
  const api = new FakeApi({ 'POST /auth/logout': undefined });
  const app = await startServices();
  await app.session.start(buildSession(booker));

  await app.session.signOut();

  await waitFor(() =>
    expect(api.getRequests('POST /auth/logout')).toMatchObject([
      { body: { refreshToken: 'refresh-staff-user' } },
    ]),
  );
});
