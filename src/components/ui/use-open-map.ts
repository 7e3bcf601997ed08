import type { LocationProvider } from '@/device/location';
import { useDevice } from '@/services/context';

/** Returns `LocationProvider.openMap`, with its failure reported to the user. */
export function useOpenMap(): LocationProvider['openMap'] {
  const { location, toast } = useDevice();
  return (destination) =>
    location.openMap(destination).catch(() => toast.show('This phone has no map app to open.'));
}
