import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { createApp } from './app.js';
import { createDatabase } from './db/database.js';
import type { Dependencies } from './dependencies.js';
import { startWorker } from './jobs/worker.js';
import { createSocketEventPublisher, createSocketServer } from './realtime/socket-server.js';
import { createDiskMediaStorage } from './storage/disk-media-storage.js';

// A 100 MB upload on a slow connection outlasts Node's default of five minutes.
const REQUEST_TIMEOUT_MS = 60 * 60 * 1000;

export interface RunningServer {
  port: number;
  dependencies: Dependencies;
  /** Finishes the requests and jobs in progress, then releases every resource. */
  stop(): Promise<void>;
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
  const httpServer = createServer({ requestTimeout: REQUEST_TIMEOUT_MS }, createApp(dependencies));
  socketServer.attach(httpServer);
  const worker = await startWorker(dependencies);
  await once(httpServer.listen(config.port), 'listening');

  return {
    port: (httpServer.address() as AddressInfo).port,
    dependencies,
    async stop() {
      await socketServer.close();
      await worker.stop();
      await database.$client.end();
    },
  };
}
