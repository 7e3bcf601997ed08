import type { QueryClient } from '@tanstack/react-query';
import { io } from 'socket.io-client';
import type { ApiClient } from './api/client';
import { invalidateResources } from './query-client';
import type { SessionManager } from './session-manager';

const RECONNECT_DELAY_MS = 5000;

/** The first element of each query key that an event makes stale. */
const INVALIDATED_KEYS = {
  'booking:changed': ['bookings', 'checkins', 'enquiries', 'dashboard'],
  'enquiry:new': ['enquiries', 'dashboard'],
  'media:pending': ['media', 'models', 'dashboard'],
};

interface RealtimeServices {
  apiUrl: string;
  api: ApiClient;
  session: SessionManager;
  queryClient: QueryClient;
}

/** Keeps a socket open for `userId` until the returned function is called. */
export function connectRealtime(
  { apiUrl, api, session, queryClient }: RealtimeServices,
  userId: string,
): () => void {
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let hasMissedEvents = false;

  const socket = io(apiUrl, {
    transports: ['websocket'],
    forceNew: true,
    auth: (sendCredentials) => {
      session
        .runAs(userId, async (accessToken) => accessToken)
        .then((accessToken) => sendCredentials({ accessToken }))
        .catch(() => sendCredentials({}));
    },
  });

  /** Socket.IO retries a lost connection with backoff, but not one that the server refused or closed. */
  async function handleConnectionLoss(): Promise<void> {
    hasMissedEvents = true;
    if (socket.active) return;
    reconnectTimer = setTimeout(() => socket.connect(), RECONNECT_DELAY_MS);
    // This request refreshes an expired access token, or ends a revoked session.
    await api.get('/me').then(session.updateUser, () => undefined);
  }

  socket.on('connect_error', handleConnectionLoss);
  socket.on('disconnect', handleConnectionLoss);
  socket.on('connect', () => {
    if (hasMissedEvents) void queryClient.invalidateQueries();
    hasMissedEvents = false;
  });
  for (const [eventName, resources] of Object.entries(INVALIDATED_KEYS)) {
    socket.on(eventName, () => invalidateResources(queryClient, resources));
  }

  return () => {
    clearTimeout(reconnectTimer);
    socket.removeAllListeners().disconnect();
  };
}
