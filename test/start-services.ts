import { createAppServices, restoreAppState, startSynchronization } from '@/services/app-services';
import { createFakeDevice } from './fakes/device';

const stopFunctions = [];

afterEach(() => stopFunctions.splice(0).forEach((stop) => stop()));

/** Launches the app's services without screens. A second call with the same `device` is a restart. */
export async function startServices(device = createFakeDevice()) {
  const services = createAppServices(device, 'https://api.example.com');
  await restoreAppState(services);
  const stopSynchronization = startSynchronization(services);
  const stop = () => {
    stopSynchronization();
    services.queryClient.clear();
  };
  stopFunctions.push(stop);
  return { ...services, stop };
}
