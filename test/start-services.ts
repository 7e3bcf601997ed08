import { createAppServices, restoreAppState, startSynchronization } from '@/services/app-services';
import { createFakeDevice } from './fakes/device';

const stopFunctions = [];

afterEach(() => stopFunctions.splice(0).forEach((stop) => stop()));

export function createTestServices(device) {
  const services = createAppServices(device, 'https://api.example.com');
  // Garbage-collection timers would outlive the test.
  services.queryClient.setQueryDefaults([], { gcTime: Infinity });
  services.queryClient.setMutationDefaults([], { gcTime: Infinity });
  stopFunctions.push(() => services.queryClient.clear());
  return services;
}

/** Launches the app's services without screens. A second call with the same `device` is a restart. */
export async function startServices(device = createFakeDevice()) {
  const services = createTestServices(device);
  await restoreAppState(services);
  const stop = startSynchronization(services);
  // Saving stops before the cache is cleared, so that the empty cache is not stored.
  stopFunctions.unshift(stop);
  return { ...services, stop };
}
