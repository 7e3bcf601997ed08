import AsyncStorage from '@react-native-async-storage/async-storage';
import '@testing-library/react-native/dont-cleanup-after-each';
import { cleanupAsync, configure } from '@testing-library/react-native';
import 'react-native-gesture-handler/jestSetup';
import { usePreferencesStore } from '@/stores/preferences';
import { useSessionStore } from '@/stores/session';
import { useShortlistStore } from '@/stores/shortlist';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-crypto', () => ({
  randomUUID: () => jest.requireActual('node:crypto').randomUUID(),
}));
jest.mock('expo-video', () => jest.requireActual('./fakes/expo-video'));
jest.mock('socket.io-client', () => jest.requireActual('./fakes/socket'));
// Jest has no layout, so FlashList is given a phone-sized viewport.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 100, height: 100 }),
}));

configure({ asyncUtilTimeout: 10_000 });

beforeEach(async () => {
  for (const store of [usePreferencesStore, useSessionStore, useShortlistStore]) {
    store.setState(store.getInitialState());
  }
  await AsyncStorage.clear();
});

// The automatic cleanup yields to the event loop first, where due timers would render outside `act`.
afterEach(cleanupAsync);
