import { act, render } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import { ScrollView } from 'react-native';
import { AppProviders } from '@/AppProviders';
import { buildSession } from './factories/users';
import { FakeApi } from './fakes/api';
import { createFakeDevice } from './fakes/device';
import { createTestServices } from './start-services';

// expo-router's testing library registers a Reanimated mock that lacks hooks which the app uses.
jest.dontMock('react-native-reanimated');

// React Native's mock returns no view tag, and Reanimated needs one to follow the scroll offset.
ScrollView.prototype.getScrollableNode = () => 1;

/** Renders the whole app at `url`, signed in as `user`, against a `FakeApi` with `routes`. */
export async function renderApp({
  url = '/',
  user = undefined,
  routes = {},
  device = createFakeDevice(),
} = {}) {
  const api = new FakeApi(routes);
  const services = createTestServices(device);
  if (user) await services.session.start(buildSession(user));

  const { unmount } = render(
    <AppProviders services={services}>
      <ExpoRoot context={getMockContext('app')} location={url} />
    </AppProviders>,
  );
  await act(() => new Promise(setImmediate));
  return { api, device, services, unmount };
}
