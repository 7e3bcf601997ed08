import { act, render } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import { AppProviders } from '@/AppProviders';
import { createAppServices } from '@/services/app-services';
import { buildSession } from './factories/users';
import { FakeApi } from './fakes/api';
import { createFakeDevice } from './fakes/device';

// expo-router's testing library registers a Reanimated mock that lacks hooks which the app uses.
jest.dontMock('react-native-reanimated');

const queryClients = [];

afterEach(() => queryClients.splice(0).forEach((queryClient) => queryClient.clear()));

/** Renders the whole app at `url`, signed in as `user`, against a `FakeApi` with `routes`. */
export async function renderApp({
  url = '/',
  user = undefined,
  routes = {},
  device = createFakeDevice(),
} = {}) {
  const api = new FakeApi(routes);
  const services = createAppServices(device, 'https://api.example.com');
  // Garbage-collection timers would outlive the test.
  services.queryClient.setQueryDefaults([], { gcTime: Infinity });
  services.queryClient.setMutationDefaults([], { gcTime: Infinity });
  queryClients.push(services.queryClient);
  if (user) await services.session.start(buildSession(user));

  const { unmount } = render(
    <AppProviders services={services}>
      <ExpoRoot context={getMockContext('app')} location={url} />
    </AppProviders>,
  );
  await act(() => new Promise(setImmediate));
  return { api, device, services, unmount };
}
