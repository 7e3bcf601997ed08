import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import type { MeasurementUnit } from '@/utils/measurements';
import { createPersistOptions } from './persistence';

interface PreferencesState {
  unit: MeasurementUnit;
  deviceId: string | null;
}

export const usePreferencesStore = create<PreferencesState>()(
  persist(
    (): PreferencesState => ({ unit: 'cm', deviceId: null }),
    createPersistOptions('preferences'),
  ),
);

export function useMeasurementUnit(): MeasurementUnit {
  return usePreferencesStore((state) => state.unit);
}

export function setMeasurementUnit(unit: MeasurementUnit): void {
  usePreferencesStore.setState({ unit });
}

/** A random id for this installation, created on first use. The enquiry limit counts by it. */
export function getDeviceId(): string {
  const deviceId = usePreferencesStore.getState().deviceId ?? randomUUID();
  usePreferencesStore.setState({ deviceId });
  return deviceId;
}
