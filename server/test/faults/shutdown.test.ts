import { once } from 'node:events';
import { expect, test } from 'vitest';
import { connectSocket } from '../support/sockets.js';
import { postEnquiry, startLoad } from './support/clients.js';
import { useDeployment } from './support/deployment.js';

const deployment = useDeployment();

/** Starts an enquiry that stays in progress until `lock.release` is called. */
async function startBlockedEnquiry(server) {
  const lock = await deployment.lockTable('enquiries');
  const response = postEnquiry(server, deployment.modelId, 0).catch((error) => error);
  await lock.waitForBlockedWrite();
  return { lock, response };
}

/** Sends SIGTERM, calls `action` once the shutdown has begun, and waits for the exit. */
async function terminateServer(server, action = () => undefined) {
  const exitPromise = server.kill('SIGTERM');
  await expect.poll(() => server.hasLogged('Server stopping')).toBe(true);
  await action();
  return exitPromise;
}

test('a request in progress is answered', async () => {
  const server = await deployment.startServer();
  const { lock, response } = await startBlockedEnquiry(server);

  const exitCode = await terminateServer(server, lock.release);

  expect(await response).toMatchObject({ status: 201 });
  expect([exitCode, server.hasLogged('Server stopped')]).toEqual([0, true]);
});

test('a mail in progress is completed', async () => {
  const { smtpServer } = deployment;
  const server = await deployment.startServer();
  const releaseAcknowledgements = smtpServer.holdAcknowledgements();
  await postEnquiry(server, deployment.modelId, 0);
  await expect.poll(() => smtpServer.receivedMails).toHaveLength(1);

  await terminateServer(server, releaseAcknowledgements);

  const mailJobQuery = `select from graphile_worker.jobs where task_identifier = 'send-mail'`;
  expect(await deployment.queryRows(mailJobQuery)).toEqual([]);
});

test('busy keep-alive connections do not delay the shutdown', async () => {
  const server = await deployment.startServer();
  const load = startLoad((index) => postEnquiry(server, deployment.modelId, index));
  await expect.poll(() => load.statuses.length).toBeGreaterThan(50);

  await terminateServer(server);
  await load.stop();

  expect(server.hasLogged('Server stopped')).toBe(true);
  expect(new Set(load.statuses)).toEqual(new Set([201, 'no response']));
});

test('a socket is closed with a reason that makes its client reconnect', async () => {
  const server = await deployment.startServer();
  const { socket } = await connectSocket(server.url, await deployment.createAdmin(server));
  const disconnection = once(socket, 'disconnect');

  await terminateServer(server);

  expect((await disconnection)[0]).toBe('transport close');
  expect(server.hasLogged('Server stopped')).toBe(true);
});

test('a request that never ends does not prevent the exit', async () => {
  const server = await deployment.startServer();
  const { lock } = await startBlockedEnquiry(server);

  await terminateServer(server);
  await lock.release();

  expect(server.hasLogged('Shutdown timed out')).toBe(true);
});
