import { once } from 'node:events';
import { createServer } from 'node:http';
import { afterEach, expect, test } from 'vitest';
import { createSocketEventPublisher, createSocketServer } from '../src/realtime/socket-server.js';
import { sendAllOperations } from './support/all-operations.js';
import { insertScenario } from './support/scenario.js';
import { connectSocket } from './support/sockets.js';
import { useTestServer } from './support/test-server.js';

/** Every event that each signed-in actor receives about the owner's records. */
const EVENT_TABLE = {
  owner: ['booking:changed'],
  otherTalent: [],
  staff: ['booking:changed', 'enquiry:new', 'media:pending'],
  admin: ['booking:changed', 'enquiry:new', 'media:pending'],
};

const server = useTestServer();
let socketServer;

afterEach(() => socketServer.close());

/** Replaces the event publisher's stand-in with Socket.IO and returns its URL. */
async function startSocketServer() {
  const httpServer = createServer().listen(0, '127.0.0.1');
  socketServer = createSocketServer(server).attach(httpServer);
  server.eventPublisher = createSocketEventPublisher(socketServer);
  await once(httpServer, 'listening');
  return `http://127.0.0.1:${httpServer.address().port}`;
}

test('a visitor cannot connect', async () => {
  const url = await startSocketServer();

  await expect(connectSocket(url, undefined)).rejects.toThrow('unauthorized');
});

test('across all operations, each actor receives the events in the table and no other', async () => {
  const url = await startSocketServer();
  const scenario = await insertScenario(server);
  const eventsByActor = {};
  for (const actorName of Object.keys(EVENT_TABLE)) {
    const { events } = await connectSocket(url, scenario.actors[actorName].accessToken);
    eventsByActor[actorName] = events;
  }

  await sendAllOperations(scenario, await server.signIn('admin'));

  const listReceivedNames = () =>
    Object.fromEntries(
      Object.entries(eventsByActor).map(([actorName, events]) => [
        actorName,
        [...new Set(events.map(([name]) => name))].sort(),
      ]),
    );
  await expect.poll(listReceivedNames, { timeout: 30_000 }).toEqual(EVENT_TABLE);
});
