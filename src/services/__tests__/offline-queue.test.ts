import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { waitFor } from '@testing-library/react-native';
import { buildSession, buildUser } from '@test/factories/users';
import { createProblem, createReply, FakeApi, throwNetworkError } from '@test/fakes/api';
import { startServices } from '@test/start-services';

const booker = buildUser('staff');
const EDIT_NEEL = 'PATCH /clients/neel';
const EDIT_LOOM = 'PATCH /clients/loom';

let api;
let app;

function buildEdit(clientId, body = { notes: 'Pays on time' }) {
  const request = { method: 'patch', path: '/clients/{id}', params: { id: clientId }, body };
  return { request, label: 'Edit client', recordIds: [clientId], invalidates: ['clients'] };
}

function getEntries() {
  return app.offlineQueue.store.getState().entries;
}

async function queueWhileOffline(...writes) {
  api.isOffline = true;
  for (const write of writes) await app.offlineQueue.submit(write);
  api.isOffline = false;
}

async function restartApp() {
  app.stop();
  app = await startServices(app.device);
  await app.offlineQueue.flush();
}

beforeEach(async () => {
  api = new FakeApi({ [EDIT_NEEL]: { id: 'neel' }, [EDIT_LOOM]: { id: 'loom' } });
  app = await startServices();
  await app.session.start(buildSession(booker));
});

afterEach(() => jest.useRealTimers());

describe('while the caller waits', () => {
  test('a success resolves with the response', async () => {
    const outcome = await app.offlineQueue.submit(buildEdit('neel'));

    expect(outcome).toMatchObject({ status: 'sent', data: { id: 'neel' } });
    expect(getEntries()).toEqual([]);
  });

  test('a refusal is thrown and leaves no entry', async () => {
    api.on(EDIT_NEEL, createProblem(422, 'Check the GSTIN'));

    await expect(app.offlineQueue.submit(buildEdit('neel'))).rejects.toThrow('Check the GSTIN');
    expect(getEntries()).toEqual([]);
  });

  test.each([
    ['a lost response', throwNetworkError],
    ['a 500', createProblem(500, 'Something went wrong')],
    ['a 503', createProblem(503, 'Unavailable')],
    ['a captive portal’s page', createReply(200, '<html>Log in to the Wi-Fi</html>')],
    ['a proxy’s 403 page', createReply(403, '<html>Blocked</html>')],
    ['a gateway’s JSON error', createReply(404, { message: 'No route' })],
  ])('%s keeps the write queued', async (_name, reply) => {
    api.on(EDIT_NEEL, reply);

    const outcome = await app.offlineQueue.submit(buildEdit('neel'));

    expect(outcome.status).toBe('queued');
    expect(getEntries()).toMatchObject([{ status: 'queued' }]);
  });

  test('a write that cannot be stored is not sent', async () => {
    AsyncStorage.setItem.mockRejectedValueOnce(new Error('Disk full'));

    await expect(app.offlineQueue.submit(buildEdit('neel'))).rejects.toThrow('Disk full');
    expect(api.getRequests(EDIT_NEEL)).toEqual([]);
  });
});

describe('when the app is killed', () => {
  test('before sending, the write is sent once after the restart', async () => {
    await queueWhileOffline(buildEdit('neel'));

    await restartApp();

    expect(api.getRequests(EDIT_NEEL)).toHaveLength(1);
  });

  test('during sending, the same request is sent again', async () => {
    api.on(EDIT_NEEL, () => new Promise(() => undefined));
    void app.offlineQueue.submit(buildEdit('neel'));
    await waitFor(() => expect(api.getRequests(EDIT_NEEL)).toHaveLength(1));
    api.on(EDIT_NEEL, { id: 'neel' });

    await restartApp();

    const [firstRequest, secondRequest] = api.getRequests(EDIT_NEEL);
    expect(secondRequest).toEqual(firstRequest);
  });

  test('after sending, the write is not sent again', async () => {
    await app.offlineQueue.submit(buildEdit('neel'));

    await restartApp();

    expect(api.getRequests(EDIT_NEEL)).toHaveLength(1);
  });

  test('a sent visitor write keeps its result', async () => {
    await app.offlineQueue.submit({ ...buildEdit('neel'), isVisitorWrite: true });

    await restartApp();

    expect(getEntries()).toMatchObject([{ status: 'sent', result: { id: 'neel' } }]);
  });

  test('a corrupt entry does not block the others', async () => {
    await queueWhileOffline(buildEdit('neel'));
    await AsyncStorage.setItem('chhavi.queue.v1.corrupt', '{"request":');

    await restartApp();

    expect(api.getRequests(EDIT_NEEL)).toHaveLength(1);
  });
});

describe('in the background', () => {
  test('writes are sent in the order they were made', async () => {
    await queueWhileOffline(...['a', 'b', 'c'].map((notes) => buildEdit('neel', { notes })));

    await restartApp();

    expect(api.getRequests(EDIT_NEEL).map(({ body }) => body.notes)).toEqual(['a', 'b', 'c']);
  });

  test('concurrent flushes send a write once', async () => {
    await queueWhileOffline(buildEdit('neel'));

    await Promise.all([1, 2, 3].map(() => app.offlineQueue.flush()));

    expect(api.getRequests(EDIT_NEEL)).toHaveLength(1);
  });

  test('a reconnection sends the queue', async () => {
    await queueWhileOffline(buildEdit('neel'));
    const [networkListener] = NetInfo.addEventListener.mock.lastCall;

    networkListener({ isConnected: true });

    await waitFor(() => expect(api.getRequests(EDIT_NEEL)).toHaveLength(1));
  });

  test('a refused write keeps its input and the reason', async () => {
    await queueWhileOffline(buildEdit('neel'));
    api.on(EDIT_NEEL, createProblem(422, 'Check the GSTIN'));

    await restartApp();

    expect(getEntries()).toMatchObject([
      {
        status: 'rejected',
        problem: { detail: 'Check the GSTIN' },
        request: { body: { notes: 'Pays on time' } },
      },
    ]);
  });

  test.each([422, 429, 500])('a %i does not block an unrelated write', async (status) => {
    await queueWhileOffline(buildEdit('neel'), buildEdit('loom'));
    api.on(EDIT_NEEL, createProblem(status, 'Refused'));

    await app.offlineQueue.flush();

    expect(api.getRequests(EDIT_LOOM)).toHaveLength(1);
  });

  test('a write that a proxy blocks holds back only later writes to the same record', async () => {
    await queueWhileOffline(buildEdit('neel'), buildEdit('neel'), buildEdit('loom'));
    api.on(EDIT_NEEL, createReply(413, '<html>Request Entity Too Large</html>'));

    await app.offlineQueue.flush();

    expect([EDIT_NEEL, EDIT_LOOM].map((route) => api.getRequests(route).length)).toEqual([1, 1]);
  });

  test('a deferred write holds back a later write to the same record', async () => {
    await queueWhileOffline(buildEdit('neel', { notes: 'a' }), buildEdit('neel', { notes: 'b' }));
    api.on(EDIT_NEEL, createProblem(503, 'Unavailable'));

    await app.offlineQueue.flush();

    expect(api.getRequests(EDIT_NEEL).map(({ body }) => body.notes)).toEqual(['a']);
  });

  test('a 429 is retried after its delay and not before', async () => {
    jest.useFakeTimers();
    await queueWhileOffline(buildEdit('neel'));
    api.on(EDIT_NEEL, createProblem(429, 'Too many', { retryAfterSeconds: 600 }));
    await app.offlineQueue.flush();
    api.on(EDIT_NEEL, { id: 'neel' });

    await jest.advanceTimersByTimeAsync(599_000);
    expect(api.getRequests(EDIT_NEEL)).toHaveLength(1);
    await jest.advanceTimersByTimeAsync(21_000);
    expect(api.getRequests(EDIT_NEEL)).toHaveLength(2);
  });
});

describe('across accounts', () => {
  test('a write is not sent while another account is signed in', async () => {
    await queueWhileOffline(buildEdit('neel'));
    await app.session.signOut();

    await app.session.start(buildSession(buildUser('admin')));
    await app.offlineQueue.flush();

    expect(api.getRequests(EDIT_NEEL)).toEqual([]);
  });

  test('a write outlives an expired session and is sent at the next sign-in', async () => {
    api.on(EDIT_NEEL, createProblem(401, 'Expired'));
    api.on('POST /auth/refresh', createProblem(401, 'Expired'));
    await app.offlineQueue.submit(buildEdit('neel'));
    api.on(EDIT_NEEL, { id: 'neel' });

    await app.session.start(buildSession(booker));
    await app.offlineQueue.flush();

    expect(api.getRequests(EDIT_NEEL)).toHaveLength(2);
    expect(getEntries()).toEqual([]);
  });

  test('an account change during a 401 does not retry with the new account’s token', async () => {
    api.on('POST /auth/refresh', { accessToken: 'refreshed' });
    api.on(EDIT_NEEL, async () => {
      await app.session.start(buildSession(buildUser('admin')));
      return createProblem(401, 'Expired');
    });

    await app.offlineQueue.submit(buildEdit('neel'));

    expect(api.getRequests(EDIT_NEEL)).toHaveLength(1);
  });

  test('a write without an account is refused instead of queued', async () => {
    await app.session.signOut();

    await expect(app.offlineQueue.submit(buildEdit('neel'))).rejects.toMatchObject({ status: 401 });
    expect(getEntries()).toEqual([]);
  });

  test('a write is not sent with tokens that an interrupted sign-in left behind', async () => {
    await queueWhileOffline(buildEdit('neel'));
    app.device.tokenStorage.tokens = { userId: 'admin-user', accessToken: 'a', refreshToken: 'r' };

    await restartApp();

    expect(api.getRequests(EDIT_NEEL)).toEqual([]);
  });

  test('a visitor write carries no token', async () => {
    await app.offlineQueue.submit({ ...buildEdit('neel'), isVisitorWrite: true });

    expect(api.getRequests(EDIT_NEEL)[0].headers.Authorization).toBeUndefined();
  });
});
