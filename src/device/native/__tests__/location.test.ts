import * as Location from 'expo-location';
import { Linking, Platform } from 'react-native';
import { nativeLocationProvider } from '../location';

jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  hasServicesEnabledAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

const COORDS = { latitude: 26.9124, longitude: 75.7873, accuracy: 12 };

beforeEach(() => jest.clearAllMocks());

test.each([
  [true, true, 'granted'],
  [true, false, 'denied'],
  [false, false, 'services_off'],
])('services enabled %s and permission %s is %s', async (isEnabled, granted, expectedAccess) => {
  Location.hasServicesEnabledAsync.mockResolvedValue(isEnabled);
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted });

  expect(await nativeLocationProvider.requestAccess()).toBe(expectedAccess);
});

test('a reading without the Android-only mocked field is not mocked', async () => {
  Location.getCurrentPositionAsync.mockResolvedValue({ coords: COORDS });

  expect(await nativeLocationProvider.readPosition()).toEqual({
    lat: 26.9124,
    lng: 75.7873,
    accuracyM: 12,
    mocked: false,
  });
});

test('a reading from a mock provider is marked', async () => {
  Location.getCurrentPositionAsync.mockResolvedValue({ coords: COORDS, mocked: true });

  expect((await nativeLocationProvider.readPosition()).mocked).toBe(true);
});

test('a reading asks for a new fix at high accuracy', async () => {
  Location.getCurrentPositionAsync.mockResolvedValue({ coords: COORDS });

  await nativeLocationProvider.readPosition();

  expect(Location.getCurrentPositionAsync).toHaveBeenCalledWith(
    expect.objectContaining({ accuracy: Location.Accuracy.High, timeInterval: 0 }),
  );
});

test('the map link uses the platform’s map app and escapes the label', async () => {
  await nativeLocationProvider.openMap({ lat: 26.9, lng: -74, locationName: 'R&D (gate 2)' });

  expect(Linking.openURL).toHaveBeenCalledWith(
    Platform.select({
      ios: 'https://maps.apple.com/?ll=26.9,-74&q=R%26D%20%28gate%202%29',
      android: 'geo:26.9,-74?q=26.9,-74(R%26D%20%28gate%202%29)',
    }),
  );
});

test('the map link for an address without coordinates is a query', async () => {
  await nativeLocationProvider.openMap({ addressQuery: 'Studio 4 (rear), Versova' });

  expect(Linking.openURL).toHaveBeenCalledWith(
    Platform.select({
      ios: 'https://maps.apple.com/?q=Studio%204%20%28rear%29%2C%20Versova',
      android: 'geo:0,0?q=Studio%204%20%28rear%29%2C%20Versova',
    }),
  );
});

test('a denied permission leads to the app’s own settings', async () => {
  await nativeLocationProvider.openSettings('denied');

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
