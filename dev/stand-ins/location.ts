import type { LocationProvider } from '@/device/location';
import { browserToast } from './toast';

// A browser has no switch for the phone's location services.
const SERVICES_KEY = 'preview.locationServices';

/** Reads the browser's position, which DevTools (Sensors) and Playwright can set. */
export const browserLocationProvider: LocationProvider = {
  async requestAccess() {
    if (localStorage.getItem(SERVICES_KEY) === 'off') return 'services_off';
    const { state } = await navigator.permissions.query({ name: 'geolocation' });
    if (state !== 'prompt') return state;
    return new Promise((resolve) => {
      navigator.geolocation.getCurrentPosition(
        () => resolve('granted'),
        (error) => resolve(error.code === error.PERMISSION_DENIED ? 'denied' : 'granted'),
      );
    });
  },

  async readPosition() {
    const { coords } = await new Promise<GeolocationPosition>((resolve, reject) => {
      // Chromium never answers a request made from the previous request's callback.
      setTimeout(() => navigator.geolocation.getCurrentPosition(resolve, reject));
    });
    const { latitude, longitude, accuracy } = coords;
    return { lat: latitude, lng: longitude, accuracyM: accuracy, mocked: false };
  },

  openSettings: async () => browserToast.show('A phone opens its location settings here.'),

  openMap: async () => browserToast.show('A phone opens its map app here.'),
};
