import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager, type QueryClient } from '@tanstack/react-query';
import { AppState } from 'react-native';
import type { DeviceServices } from '@/device/device-services';
import { usePreferencesStore } from '@/stores/preferences';
import { getCurrentUserId, useSessionStore } from '@/stores/session';
import { useShortlistStore } from '@/stores/shortlist';
import { createApiClient, type ApiClient } from './api/client';
import { createTransport } from './api/transport';
import { createOfflineQueue, type OfflineQueue } from './offline-queue/offline-queue';
import { createQueryClient, invalidateResources } from './query-client';
import { createQueryPersistence, type QueryPersistence } from './query-persistence';
import { connectRealtime } from './realtime';
import { createSessionManager, type SessionManager } from './session-manager';

export interface AppServices {
  device: DeviceServices;
  apiUrl: string;
  api: ApiClient;
  session: SessionManager;
  offlineQueue: OfflineQueue;
  queryClient: QueryClient;
  queryPersistence: QueryPersistence;
}

export function createAppServices(device: DeviceServices, apiUrl: string): AppServices {
  const transport = createTransport(apiUrl);
  const session = createSessionManager(transport, device.tokenStorage);
  const api = createApiClient(transport, session);
  const queryClient = createQueryClient();
  const queryPersistence = createQueryPersistence(queryClient);
  const offlineQueue = createOfflineQueue(api, (entry) =>
    invalidateResources(queryClient, entry.invalidates),
  );
  return { device, apiUrl, api, session, offlineQueue, queryClient, queryPersistence };
}

/** Reads the stored state. One unreadable value affects neither the others nor the launch. */
export async function restoreAppState(services: AppServices): Promise<void> {
  await Promise.allSettled([
    // The cache belongs to one account, so the session is read first.
    services.session.restore().finally(services.queryPersistence.restore),
    services.offlineQueue.restore(),
    useShortlistStore.persist.rehydrate(),
    usePreferencesStore.persist.rehydrate(),
  ]);
}

/** Follows the account, the network and the app's visibility until the returned function is called. */
export function startSynchronization(services: AppServices): () => void {
  const { offlineQueue, queryClient, queryPersistence } = services;
  let disconnectRealtime: (() => void) | undefined;

  function handleAccountChange(): void {
    const userId = getCurrentUserId();
    disconnectRealtime?.();
    disconnectRealtime = userId ? connectRealtime(services, userId) : undefined;
    void offlineQueue.flush();
  }

  const stopSaving = queryPersistence.startSaving();
  const unsubscribeSession = useSessionStore.subscribe((state, previousState) => {
    if (state.user?.id === previousState.user?.id) return;
    queryClient.clear();
    handleAccountChange();
  });
  // By default, NetInfo on iOS polls a Google server to test reachability, which the app never reads.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const unsubscribeNetwork = NetInfo.addEventListener(({ isConnected }) => {
    onlineManager.setOnline(isConnected !== false);
    if (isConnected) void offlineQueue.flush();
  });
  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    focusManager.setFocused(appState === 'active');
    if (appState === 'active') void offlineQueue.flush();
  });
  handleAccountChange();

  return () => {
    stopSaving();
    unsubscribeSession();
    unsubscribeNetwork();
    appStateSubscription.remove();
    disconnectRealtime?.();
    offlineQueue.stop();
  };
}
