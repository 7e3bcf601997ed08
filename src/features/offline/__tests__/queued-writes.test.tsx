import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import { buildSession, buildUser } from '@test/factories/users';
import { createProblem, createReply, FakeApi, throwNetworkError } from '@test/fakes/api';
import { startServices } from '@test/start-services';
import { articleKeys } from '@/features/insider/queries';
import { ServicesContext } from '@/services/context';
import { ACCOUNT_WRITES, article, ENQUIRY_WRITE, useArticleSave } from './feature-writes';

jest.mock('expo-router', () => ({
  router: { replace: jest.fn(), back: jest.fn(), canGoBack: () => true },
}));

const RETRY_INTERVAL_MS = 20_000;
const SAVED_RECORD = { id: 'saved' };
const EXPIRED_SESSION = createProblem(401, 'Expired');

let api;
let app;

beforeEach(async () => {
  api = new FakeApi({ 'POST /auth/refresh': EXPIRED_SESSION });
  app = await startServices();
});

afterEach(() => jest.useRealTimers());

function signIn(role) {
  return act(async () => {
    await app.session.start(buildSession(buildUser(role)));
    await app.offlineQueue.flush();
  });
}

/** Signs in and returns a function that makes the write. */
async function renderWrite({ role, useWrite, input }) {
  await signIn(role);
  app.queryClient.setQueryData(articleKeys.detail(article.id), article);
  const { result, unmount } = renderHook(useWrite, {
    wrapper: ({ children }) => (
      <ServicesContext value={app}>
        <QueryClientProvider client={app.queryClient}>{children}</QueryClientProvider>
      </ServicesContext>
    ),
  });
  // The screen closes at once, so that only the queue holds the write.
  unmount();
  return () => result.current(input);
}

/** Makes the write while its route gives `reply`; afterwards the route succeeds. */
async function submitWithReply(write, reply) {
  const submit = await renderWrite(write);
  api.on(write.route, reply);
  await submit();
  api.on(write.route, SAVED_RECORD);
}

async function queueWhileOffline(write) {
  api.isOffline = true;
  await submitWithReply(write, SAVED_RECORD);
  api.isOffline = false;
}

async function restartApp() {
  app.stop();
  app = await startServices(app.device);
  await app.offlineQueue.flush();
}

function listUnsentEntries() {
  return app.offlineQueue.store.getState().entries.filter(({ status }) => status !== 'sent');
}

/** An identical request is a replay, which the server applies only once. */
function expectOneReplay(route) {
  const [firstRequest, ...laterRequests] = api.getRequests(route);
  expect(laterRequests).toEqual([firstRequest]);
  expect(listUnsentEntries()).toEqual([]);
}

describe.each([ENQUIRY_WRITE, ...ACCOUNT_WRITES])('$name', (write) => {
  const { route } = write;

  test('is sent once when the app was killed before sending', async () => {
    await queueWhileOffline(write);

    await restartApp();

    expect(api.getRequests(route)).toHaveLength(1);
  });

  test('is replayed when the app was killed during sending', async () => {
    const submit = await renderWrite(write);
    api.on(route, () => new Promise(() => undefined));
    void submit();
    await waitFor(() => expect(api.getRequests(route)).toHaveLength(1));
    api.on(route, SAVED_RECORD);

    await restartApp();

    expectOneReplay(route);
  });

  test('is not sent again when the app was killed after sending', async () => {
    await submitWithReply(write, SAVED_RECORD);

    await restartApp();

    expect(api.getRequests(route)).toHaveLength(1);
  });

  test.each([
    ['a lost response', throwNetworkError],
    ['a 500', createProblem(500, 'Something went wrong')],
    ['a 429', createProblem(429, 'Too many', { retryAfterSeconds: 10 })],
    ['a proxy’s 502 page', createReply(502, '<html>Bad Gateway</html>')],
    ['a captive portal’s page', createReply(200, '<html>Log in to the Wi-Fi</html>')],
  ])('is replayed automatically after %s', async (_fault, reply) => {
    await queueWhileOffline(write);
    jest.useFakeTimers();
    api.on(route, reply);
    await app.offlineQueue.flush();
    api.on(route, SAVED_RECORD);

    await jest.advanceTimersByTimeAsync(RETRY_INTERVAL_MS);

    expectOneReplay(route);
  });

  test('keeps its input and the reason when it is refused in the background', async () => {
    await queueWhileOffline(write);
    api.on(route, createProblem(422, 'Refused'));

    await restartApp();

    const [{ body }] = api.getRequests(route);
    expect(listUnsentEntries()).toMatchObject([
      { status: 'rejected', problem: { detail: 'Refused' }, request: { body } },
    ]);
  });
});

describe.each(ACCOUNT_WRITES)('$name', (write) => {
  test('is replayed at the next sign-in after the session expired', async () => {
    await submitWithReply(write, EXPIRED_SESSION);

    await signIn(write.role);

    expectOneReplay(write.route);
  });

  test('waits for its own account when another one signs in', async () => {
    await queueWhileOffline(write);

    await signIn('admin');
    await signIn(write.role);

    expect(api.getRequests(write.route)).toMatchObject([
      { headers: { Authorization: `Bearer access-${write.role}-user` } },
    ]);
  });
});

test('an enquiry is sent without a token after the account changed', async () => {
  await queueWhileOffline(ENQUIRY_WRITE);

  await signIn('admin');

  const requests = api.getRequests(ENQUIRY_WRITE.route);
  expect(requests.map(({ headers }) => headers.Authorization)).toEqual([undefined]);
});

test('both writes of a new article keep their account when the first ends the session', async () => {
  const write = {
    role: 'staff',
    route: 'POST /articles',
    useWrite: () => useArticleSave('monsoon'),
    input: 'save',
  };
  api.on('PATCH /articles/monsoon', SAVED_RECORD);
  await submitWithReply(write, EXPIRED_SESSION);

  await signIn('staff');

  expect(api.getRequests('PATCH /articles/monsoon')).toMatchObject([
    { headers: { Authorization: 'Bearer access-staff-user' } },
  ]);
});
