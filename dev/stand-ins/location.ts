import type { LocationProvider } from '@/device/location';

export const browserLocationProvider: LocationProvider = {};
