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
  socket = getLatestSocket();
});

afterEach(() => jest.useRealTimers());

test.each([
  ['booking:changed', 'bookings'],
  ['enquiry:new', 'enquiries'],
  ['media:pending', 'media'],
])('%s makes the %s queries stale', (eventName, resource) => {
  app.queryClient.setQueryData([resource], []);

  socket.emit(eventName, {});

  expect(app.queryClient.getQueryState([resource]).isInvalidated).toBe(true);
});

test('a reconnection makes every query stale', () => {
  app.queryClient.setQueryData(['bookings'], []);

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
  jest.useFakeTimers();

  socket.emit('connect_error', new Error('unauthorized'));
  await jest.runOnlyPendingTimersAsync();

  expect(socket.connect).toHaveBeenCalled();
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
