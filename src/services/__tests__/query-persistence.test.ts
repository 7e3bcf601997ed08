import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';
import { buildModel } from '@test/factories/models';
import { buildSession, buildUser } from '@test/factories/users';
import { FakeApi } from '@test/fakes/api';
import { startServices } from '@test/start-services';
import { useShortlistStore } from '@/stores/shortlist';
import { ApiError, NetworkError } from '../api/errors';
import { PERSISTED_QUERY } from '../query-client';
import { QUERY_CACHE_KEY } from '../query-persistence';

let app;

function fetchPersisted(key, queryFn, options = PERSISTED_QUERY) {
  return app.queryClient.prefetchQuery({ ...options, queryKey: [key], queryFn, staleTime: 0 });
}

/** Saves are throttled, so this waits for one that follows every earlier change. */
async function waitForSave() {
  await fetchPersisted('marker', async () => 'saved-marker');
  await waitFor(async () =>
    expect(await AsyncStorage.getItem(QUERY_CACHE_KEY)).toContain('saved-marker'),
  );
}

async function restartApp() {
  app.stop();
  app = await startServices(app.device);
}

beforeEach(async () => {
  new FakeApi();
  app = await startServices();
});

test('only queries marked as persisted survive a restart', async () => {
  await fetchPersisted('roster', async () => 'saved');
  await fetchPersisted('search', async () => 'unsaved', {});
  await waitForSave();

  await restartApp();

  expect(app.queryClient.getQueryData(['roster'])).toBe('saved');
  expect(app.queryClient.getQueryData(['search'])).toBeUndefined();
});

test.each([
  ['keeps', 'a failed refetch', new NetworkError(), 'saved'],
  ['drops', 'a 404', new ApiError({ title: 'Not Found', status: 404, detail: 'Gone' }), undefined],
])('%s saved data after %s', async (_verb, _name, error, expectedData) => {
  await fetchPersisted('profile', async () => 'saved');
  await fetchPersisted('profile', () => Promise.reject(error));
  await waitForSave();

  await restartApp();

  expect(app.queryClient.getQueryData(['profile'])).toBe(expectedData);
});

test('the stored cache stays under 2 MB', async () => {
  for (let index = 0; index < 12; index += 1)
    await fetchPersisted(index, async () => 'छ'.repeat(100_000));
  await waitForSave();

  expect(Buffer.byteLength(await AsyncStorage.getItem(QUERY_CACHE_KEY))).toBeLessThan(2_000_000);
});

test('an account change empties the cache in memory', async () => {
  await app.session.start(buildSession(buildUser('staff')));
  await fetchPersisted('clients', async () => 'confidential');

  await app.session.signOut();

  expect(app.queryClient.getQueryData(['clients'])).toBeUndefined();
});

test('a cache stored by one account is not restored for another', async () => {
  await app.session.start(buildSession(buildUser('staff')));
  await fetchPersisted('clients', async () => 'confidential');
  await waitForSave();
  app.stop();
  await app.session.start(buildSession(buildUser('talent')));

  await restartApp();

  expect(app.queryClient.getQueryData(['clients'])).toBeUndefined();
});

describe.each([
  ['truncated JSON', '{"clientState":'],
  ['null', 'null'],
  ['a malformed query', '{"timestamp":1,"buster":"1:visitor","clientState":{"queries":[7]}}'],
])('when the stored cache is %s', (_name, corruptValue) => {
  beforeEach(async () => {
    // React Query logs the cache that it discards.
    jest.spyOn(console, 'error').mockImplementation(() => undefined);
    jest.spyOn(console, 'warn').mockImplementation(() => undefined);
    await AsyncStorage.setItem(QUERY_CACHE_KEY, corruptValue);
  });

  afterEach(() => {
    console.error.mockRestore();
    console.warn.mockRestore();
  });

  test('the offline queue is restored', async () => {
    await app.offlineQueue.submit({
      request: { method: 'post', path: '/enquiries' },
      label: 'Enquiry',
      recordIds: [],
      invalidates: [],
      isVisitorWrite: true,
    });

    await restartApp();

    expect(app.offlineQueue.store.getState().entries).toHaveLength(1);
  });

  test('the shortlist is restored', async () => {
    const items = [{ modelId: 'meher', addedAt: '2027-01-01T00:00:00.000Z', model: buildModel() }];
    await AsyncStorage.setItem(
      'chhavi.shortlist',
      JSON.stringify({ state: { items }, version: 1 }),
    );

    await restartApp();

    expect(useShortlistStore.getState().items).toEqual(items);
  });
});
