import type { LocationProvider } from '../location';

export const nativeLocationProvider: LocationProvider = {};
