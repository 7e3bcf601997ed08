import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import supertest from 'supertest';
import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';
import { loadDevelopmentConfig } from '../../dev/config.js';
import { InMemoryMailer } from '../../dev/stand-ins/in-memory-mailer.js';
import { insertModel } from '../../test/factories/models.js';
import { PASSWORD } from '../../test/factories/users.js';
import { getLinkToken } from '../../test/support/mailed-links.js';
import { connectSocket } from '../../test/support/sockets.js';
import { useTestDatabase } from '../../test/support/test-server.js';
import { createLogger } from '../logger.js';
import { hashPassword } from '../modules/auth/passwords.js';
import { createSession } from '../modules/auth/sessions.js';
import { users } from '../modules/users/table.js';
import { startServer } from '../server.js';
import { systemClock } from '../time/clock.js';

const WAIT_OPTIONS = { timeout: 30_000 };

const { database, databaseUrl } = useTestDatabase();
const mailer = new InMemoryMailer();
let mediaDirectory;
let server;
let otherServer;

beforeAll(async () => {
  mediaDirectory = await mkdtemp(join(tmpdir(), 'chhavi-realtime-'));
  const config = loadDevelopmentConfig({
    DATABASE_URL: databaseUrl,
    DATABASE_POOL_SIZE: '6',
    MEDIA_DIRECTORY: mediaDirectory,
    PORT: '0',
  });
  const options = { config, mailer, clock: systemClock, logger: createLogger('silent') };
  server = await startServer(options);
  otherServer = await startServer(options);
});

afterAll(async () => {
  await Promise.all([server.stop(), otherServer.stop()]);
  await rm(mediaDirectory, { recursive: true });
});

function getUrl({ port }) {
  return `http://127.0.0.1:${port}`;
}

async function createAccount(role) {
  const modelId = role === 'talent' ? (await insertModel({ database })).id : null;
  const email = `${randomUUID()}@example.com`;
  const [user] = await database
    .insert(users)
    .values({ email, role, modelId, passwordHash: await hashPassword(PASSWORD) })
    .returning();
  return { ...user, ...(await createSession(server.dependencies, user.id)) };
}

function createAgent({ accessToken }) {
  return supertest.agent(getUrl(server)).auth(accessToken, { type: 'bearer' });
}

function connectAccount({ accessToken }, targetServer = server) {
  return connectSocket(getUrl(targetServer), accessToken);
}

function publishEvent(event) {
  server.dependencies.eventPublisher.publish(event);
}

function waitForEventCount(events, eventCount) {
  return vi.waitFor(() => expect(events.length).toBeGreaterThanOrEqual(eventCount), WAIT_OPTIONS);
}

/** The adapter may reorder simultaneous events, so each is delivered before the next is published. */
async function publishInOrder(events) {
  const observer = await connectAccount(await createAccount('staff'));
  for (const [index, event] of events.entries()) {
    publishEvent(event);
    await waitForEventCount(observer.events, index + 1);
  }
}

function expectDisconnection(socket) {
  return expect.poll(() => socket.connected, WAIT_OPTIONS).toBe(false);
}

describe('connecting', () => {
  test.each([undefined, 'not-a-token', { sid: 1 }])('refuses the token %j', async (accessToken) => {
    await expect(connectAccount({ accessToken })).rejects.toThrow('unauthorized');
  });

  test('refuses the token of an ended session', async () => {
    const staff = await createAccount('staff');
    await createAgent(staff).post('/auth/logout').send({ refreshToken: staff.refreshToken });

    await expect(connectAccount(staff)).rejects.toThrow('unauthorized');
  });
});

describe('event delivery', () => {
  const otherModelId = randomUUID();

  test.each(['staff', 'admin'])('%s receives every event, with ids only', async (role) => {
    const { events } = await connectAccount(await createAccount(role));

    await publishInOrder([
      { name: 'enquiry:new', enquiryId: 'enquiry' },
      { name: 'media:pending', mediaId: 'media', modelId: otherModelId },
      { name: 'booking:changed', bookingId: 'booking', modelId: otherModelId },
    ]);

    await waitForEventCount(events, 3);
    expect(events).toEqual([
      ['enquiry:new', { enquiryId: 'enquiry' }],
      ['media:pending', { mediaId: 'media', modelId: otherModelId }],
      ['booking:changed', { bookingId: 'booking', modelId: otherModelId }],
    ]);
  });

  test('talent receives only their own booking changes', async () => {
    const talent = await createAccount('talent');
    const { modelId } = talent;
    const { events } = await connectAccount(talent);

    await publishInOrder([
      { name: 'enquiry:new', enquiryId: 'enquiry' },
      { name: 'media:pending', mediaId: 'media', modelId },
      { name: 'booking:changed', bookingId: 'other', modelId: otherModelId },
      { name: 'booking:changed', bookingId: 'own', modelId },
    ]);

    await waitForEventCount(events, 1);
    expect(events).toEqual([['booking:changed', { bookingId: 'own', modelId }]]);
  });

  test('an event reaches a socket on another server', async () => {
    const { events } = await connectAccount(await createAccount('staff'), otherServer);

    publishEvent({ name: 'enquiry:new', enquiryId: 'enquiry' });

    await waitForEventCount(events, 1);
    expect(events).toEqual([['enquiry:new', { enquiryId: 'enquiry' }]]);
  });
});

describe('disconnection', () => {
  test('sign-out disconnects that session only', async () => {
    const staff = await createAccount('staff');
    const signedOut = await connectAccount(staff);
    const otherSession = await connectAccount(await createSession(server.dependencies, staff.id));

    await createAgent(staff).post('/auth/logout').send({ refreshToken: staff.refreshToken });

    await expectDisconnection(signedOut.socket);
    publishEvent({ name: 'enquiry:new', enquiryId: 'enquiry' });
    await waitForEventCount(otherSession.events, 1);
    expect(signedOut.events).toEqual([]);
  });

  test('a password reset disconnects the user', async () => {
    const staff = await createAccount('staff');
    const { socket } = await connectAccount(staff);
    const visitor = supertest(getUrl(server));
    await visitor.post('/auth/reset-request').send({ email: staff.email });
    await vi.waitFor(() => expect(mailer.sentMails).toHaveLength(1), WAIT_OPTIONS);
    const token = getLinkToken(mailer.sentMails[0]);

    await visitor.post('/auth/reset-confirm').send({ token, password: 'jasmine at dawn' });

    await expectDisconnection(socket);
  });

  test('account deletion disconnects the user', async () => {
    const talent = await createAccount('talent');
    const { socket } = await connectAccount(talent);

    await createAgent(talent).delete('/me').send({ password: PASSWORD });

    await expectDisconnection(socket);
  });

  test('removal by an admin disconnects the user on another server', async () => {
    const staff = await createAccount('staff');
    const { socket } = await connectAccount(staff, otherServer);

    await createAgent(await createAccount('admin')).delete(`/users/${staff.id}`);

    await expectDisconnection(socket);
  });
});
