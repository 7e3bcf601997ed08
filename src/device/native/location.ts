import * as Location from 'expo-location';
import { Linking, Platform } from 'react-native';
import type { LocationProvider, MapDestination } from '../location';

/** Parentheses delimit the label in a geo: URI, and `encodeURIComponent` leaves them as they are. */
function encodeMapText(text: string): string {
  return encodeURIComponent(text).replace(/\(/g, '%28').replace(/\)/g, '%29');
}

function getMapUrl(destination: MapDestination): string {
  if ('addressQuery' in destination) {
    const query = encodeMapText(destination.addressQuery);
    return Platform.OS === 'ios' ? `https://maps.apple.com/?q=${query}` : `geo:0,0?q=${query}`;
  }
  const { lat, lng, locationName } = destination;
  const label = encodeMapText(locationName);
  return Platform.OS === 'ios'
    ? `https://maps.apple.com/?ll=${lat},${lng}&q=${label}`
    : `geo:${lat},${lng}?q=${lat},${lng}(${label})`;
}

export const nativeLocationProvider: LocationProvider = {
  async requestAccess() {
    // iOS reports the permission as denied while location services are off, so they come first.
    if (!(await Location.hasServicesEnabledAsync())) return 'services_off';
    const { granted } = await Location.requestForegroundPermissionsAsync();
    return granted ? 'granted' : 'denied';
  },

  async readPosition() {
    const { coords, mocked = false } = await Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.High,
      // On Android this is the maximum age of a cached fix; 0 makes a second reading a new one.
      timeInterval: 0,
      // Declining Android's network-location dialog would fail a reading that GPS alone can give.
      mayShowUserSettingsDialog: false,
    });
    return { lat: coords.latitude, lng: coords.longitude, accuracyM: coords.accuracy, mocked };
  },

  openSettings(access) {
    return Platform.OS === 'android' && access === 'services_off'
      ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
      : Linking.openSettings();
  },

  async openMap(destination) {
    await Linking.openURL(getMapUrl(destination));
  },
};
