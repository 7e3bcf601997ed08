import { buildSession, buildUser } from '@test/factories/users';
import { FakeApi } from '@test/fakes/api';
import { createFakeDevice } from '@test/fakes/device';
import { NetworkError } from '@/services/api/errors';
import { REQUEST_TIMEOUT_MS } from '@/services/api/transport';
import { createAppServices } from '@/services/app-services';
import { RESPONSE_TIMEOUT_MS, sendUpload } from '../send-upload';

const user = buildUser('talent');

async function startUpload(routes = {}) {
  new FakeApi(routes);
  const device = createFakeDevice();
  const services = createAppServices(device, 'https://api.example.com');
  await services.session.start(buildSession(user));
  const outcome = sendUpload(services, '/media', { userId: user.id, files: [] }).catch(
    (error) => error,
  );
  return { outcome, requests: device.uploader.requests };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('times out when no progress is reported', async () => {
  const { outcome } = await startUpload();

  jest.advanceTimersByTime(REQUEST_TIMEOUT_MS);

  expect(await outcome).toMatchObject({ isTimeout: true });
});

test('does not time out while a slow upload makes progress', async () => {
  const { outcome, requests } = await startUpload();

  for (let percentage = 0; percentage < 100; percentage += 1) {
    jest.advanceTimersByTime(REQUEST_TIMEOUT_MS - 1);
    requests[0].onProgress(percentage / 100);
  }
  requests[0].respond(201, { id: 'new' });

  expect(await outcome).toEqual({ id: 'new' });
});

test('waits for the response timeout once the file is sent in full', async () => {
  const { outcome, requests } = await startUpload();

  requests[0].onProgress(1);
  jest.advanceTimersByTime(RESPONSE_TIMEOUT_MS - 1);
  requests[0].respond(201, { id: 'new' });

  expect(await outcome).toEqual({ id: 'new' });
});

test('throws NetworkError for a captive portal’s page', async () => {
  const { outcome, requests } = await startUpload();

  requests[0].respond(200, '<html>Sign in to Wi-Fi</html>');

  expect(await outcome).toBeInstanceOf(NetworkError);
});

test('repeats the upload with a refreshed token after a 401', async () => {
  const { requests } = await startUpload({ 'POST /auth/refresh': { accessToken: 'fresh' } });

  requests[0].respond(401, { status: 401, detail: 'Expired' });
  await jest.advanceTimersByTimeAsync(0);

  expect(requests[1].headers.Authorization).toBe('Bearer fresh');
});
