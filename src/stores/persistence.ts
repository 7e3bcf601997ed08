import AsyncStorage from '@react-native-async-storage/async-storage';
import { useEffect, useState } from 'react';
import { createJSONStorage, type PersistOptions } from 'zustand/middleware';

interface PersistedStore {
  persist: { hasHydrated(): boolean; rehydrate(): Promise<void> | void };
}

/** Options for zustand's `persist`. A change to a stored shape needs a new version and `migrate`. */
export function createPersistOptions<State>(name: string): PersistOptions<State> {
  return { name: `chhavi.${name}`, version: 1, storage: createJSONStorage(() => AsyncStorage) };
}

/** Whether `store` has been read from disk. An unreadable value leaves the initial state. */
export function useHasHydrated(store: PersistedStore): boolean {
  const [hasHydrated, setHasHydrated] = useState(store.persist.hasHydrated);
  useEffect(() => {
    if (!hasHydrated)
      void Promise.resolve(store.persist.rehydrate()).then(() => setHasHydrated(true));
  }, [store, hasHydrated]);
  return hasHydrated;
}
