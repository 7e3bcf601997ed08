import { createAdapter } from '@socket.io/postgres-adapter';
import { Server } from 'socket.io';
import type { Dependencies } from '../dependencies.js';
import { isStaff, type Caller } from '../http/caller.js';
import { ApiError } from '../http/errors.js';
import { authenticate } from '../modules/auth/sessions.js';
import { createAdapterPool } from './adapter-pool.js';
import type { EventPublisher } from './event-publisher.js';

const STAFF_ROOM = 'staff';
const MAX_CLIENT_MESSAGE_BYTES = 4096;

function getRooms(caller: Caller): string[] {
  const audienceRoom = isStaff(caller) ? STAFF_ROOM : `model:${caller.modelId}`;
  return [audienceRoom, `user:${caller.userId}`, `session:${caller.sessionId}`];
}

export function createSocketServer(
  dependencies: Pick<Dependencies, 'database' | 'clock' | 'config' | 'logger'>,
): Server {
  const socketServer = new Server({
    // WebSocket only: long polling would need sticky sessions between servers.
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: MAX_CLIENT_MESSAGE_BYTES,
    adapter: createAdapter(createAdapterPool(dependencies.database.$client), {
      errorHandler: (error) => dependencies.logger.warn({ error }, 'Socket.IO adapter failed'),
    }),
  });
  socketServer.use(async (socket, next) => {
    try {
      const caller = await authenticate(dependencies, String(socket.handshake.auth.accessToken));
      await socket.join(getRooms(caller));
      next();
    } catch (error) {
      next(new Error(error instanceof ApiError ? 'unauthorized' : 'unavailable'));
    }
  });
  return socketServer;
}

export function createSocketEventPublisher(socketServer: Server): EventPublisher {
  return {
    publish({ name, ...ids }) {
      const talentRooms =
        name === 'booking:changed' && 'modelId' in ids ? [`model:${ids.modelId}`] : [];
      socketServer.to([STAFF_ROOM, ...talentRooms]).emit(name, ids);
    },
    disconnectSession: (sessionId) =>
      socketServer.in(`session:${sessionId}`).disconnectSockets(true),
    disconnectUser: (userId) => socketServer.in(`user:${userId}`).disconnectSockets(true),
  };
}
