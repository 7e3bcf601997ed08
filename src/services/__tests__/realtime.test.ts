import { waitFor } from '@testing-library/react-native';
import { buildSession, buildUser } from '@test/factories/users';
import { createProblem, FakeApi } from '@test/fakes/api';
import { getLatestSocket } from '@test/fakes/socket';
import { startServices } from '@test/start-services';
import { useSessionStore } from '@/stores/session';

const booker = buildUser('staff');

let api;
let app;
let socket;

beforeEach(async () => {
  api = new FakeApi();
  app = await startServices();
  await app.session.start(buildSession(booker));
  app.queryClient.setQueryData(['bookings'], []);
  socket = getLatestSocket();
});

test('booking:changed makes bookings stale', () => {
  socket.emit('booking:changed', {});

  expect(app.queryClient.getQueryState(['bookings']).isInvalidated).toBe(true);
});

test('a reconnection makes every query stale', () => {
  socket.emit('disconnect');
  socket.emit('connect');

  expect(app.queryClient.getQueryState(['bookings']).isInvalidated).toBe(true);
});

test('a refused connection is retried with a refreshed token', async () => {
  api.on('POST /auth/refresh', { accessToken: 'refreshed' });
  api.on('GET /me', ({ headers }) =>
    headers.Authorization === 'Bearer refreshed' ? booker : createProblem(401, 'Expired'),
  );
  socket.active = false;

  socket.emit('connect_error', new Error('unauthorized'));

  await waitFor(() => expect(socket.connect).toHaveBeenCalled());
  expect(await new Promise(socket.options.auth)).toEqual({ accessToken: 'refreshed' });
});

test('a socket closed for a revoked session signs the user out', async () => {
  api.on('GET /me', createProblem(401, 'Ended'));
  api.on('POST /auth/refresh', createProblem(401, 'Ended'));
  socket.active = false;

  socket.emit('disconnect');

  await waitFor(() => expect(useSessionStore.getState().user).toBeNull());
});

test('signing out closes the socket', async () => {
  await app.session.signOut();

  expect(socket.disconnect).toHaveBeenCalled();
});
