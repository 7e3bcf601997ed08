import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { locateDevice, type LocationResult } from '@/device/location';
import { useDevice } from '@/services/context';

interface LocationReadingState {
  /** `undefined` while the phone is locating. */
  reading: { result: LocationResult; takenAt: number } | undefined;
  retry(): void;
}

/** Locates the phone once when `isEnabled` becomes true, and again only on `retry`. */
export function useLocationReading(isEnabled: boolean): LocationReadingState {
  const { location } = useDevice();
  const { data, mutate } = useMutation({
    mutationFn: async () => ({ result: await locateDevice(location), takenAt: Date.now() }),
  });
  useEffect(() => {
    if (isEnabled) mutate();
  }, [isEnabled, mutate]);
  return { reading: data, retry: () => mutate() };
}
