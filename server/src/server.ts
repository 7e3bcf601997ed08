import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { Server as SocketServer } from 'socket.io';
import { createApp } from './app.js';
import { closeDatabase, createDatabase } from './db/database.js';
import type { Dependencies } from './dependencies.js';
import { startWorker } from './jobs/worker.js';
import { createSocketEventPublisher, createSocketServer } from './realtime/socket-server.js';
import { createDiskMediaStorage } from './storage/disk-media-storage.js';
import { HOUR_MS } from './time/durations.js';

// A 100 MB upload on a slow connection outlasts Node's default of five minutes.
const REQUEST_TIMEOUT_MS = HOUR_MS;
// Longer than a proxy keeps an idle upstream connection, so that it never reuses a closed one.
const KEEP_ALIVE_TIMEOUT_MS = 75_000;
const IDLE_CHECK_INTERVAL_MS = 100;

export interface RunningServer {
  port: number;
  dependencies: Dependencies;
  /** Finishes the requests and jobs in progress, then releases every resource. */
  stop(): Promise<void>;
}

/** Closing the HTTP server alone leaves a busy keep-alive connection open for further requests. */
async function drainConnections(httpServer: Server, socketServer: SocketServer): Promise<void> {
  httpServer.maxRequestsPerSocket = 1;
  const idleTimer = setInterval(() => httpServer.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  // Disconnects the sockets, then closes `httpServer`.
  await socketServer.close();
  clearInterval(idleTimer);
}

/** Starts the API, the Socket.IO server and the job worker. */
export async function startServer(
  options: Pick<Dependencies, 'config' | 'mailer' | 'clock' | 'logger'>,
): Promise<RunningServer> {
  const { config, logger } = options;
  const database = createDatabase(config.databaseUrl, config.databasePoolSize, logger);
  const socketServer = createSocketServer({ ...options, database });
  const dependencies: Dependencies = {
    ...options,
    database,
    mediaStorage: createDiskMediaStorage(config.mediaDirectory),
    eventPublisher: createSocketEventPublisher(socketServer),
  };
  const httpServer = createServer(
    { requestTimeout: REQUEST_TIMEOUT_MS, keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS },
    createApp(dependencies),
  );
  socketServer.attach(httpServer);
  const worker = await startWorker(dependencies);
  await once(httpServer.listen(config.port), 'listening');

  return {
    port: (httpServer.address() as AddressInfo).port,
    dependencies,
    async stop() {
      await Promise.all([drainConnections(httpServer, socketServer), worker.stop()]);
      await closeDatabase(database);
    },
  };
}
