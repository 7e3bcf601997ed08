import { io } from 'socket.io-client';
import { onTestFinished } from 'vitest';

/**
 * Connects until the current test ends. Resolves to the socket and the `[name, payload]` events that
 * it receives, and rejects if the server refuses `accessToken`.
 */
export function connectSocket(url, accessToken) {
  const socket = io(url, {
    transports: ['websocket'],
    auth: { accessToken },
    reconnection: false,
    forceNew: true,
  });
  onTestFinished(() => void socket.disconnect());
  const events = [];
  socket.onAny((...event) => events.push(event));
  return new Promise((resolve, reject) => {
    socket.on('connect', () => resolve({ socket, events }));
    socket.on('connect_error', reject);
  });
}
