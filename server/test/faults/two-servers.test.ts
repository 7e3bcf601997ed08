import { once } from 'node:events';
import { expect, test } from 'vitest';
import { createJpeg, postMedia } from '../factories/media-files.js';
import { countStatuses } from '../support/concurrency.js';
import { connectSocket } from '../support/sockets.js';
import { createAgent, getVisitorEmail, postEnquiry } from './support/clients.js';
import { useDeployment } from './support/deployment.js';

const deployment = useDeployment();

function startServers(overrides) {
  return Promise.all([deployment.startServer(overrides), deployment.startServer(overrides)]);
}

function postEnquiriesToBoth(servers, enquiryCount) {
  return countStatuses(enquiryCount, (index) =>
    postEnquiry(servers[index % 2], deployment.modelId, index),
  );
}

test('a rate limit counts the requests of both servers', async () => {
  const servers = await startServers({ ENQUIRIES_PER_IP_PER_HOUR: '10' });

  expect(await postEnquiriesToBoth(servers, 30)).toEqual({ 201: 10, 429: 20 });
});

test('each mail is sent by one server only', async () => {
  const enquiryCount = 40;
  await postEnquiriesToBoth(await startServers(), enquiryCount);

  const mailJobQuery = `select from graphile_worker.jobs where task_identifier like '%mail%'`;
  await expect.poll(() => deployment.queryRows(mailJobQuery)).toEqual([]);

  const expectedRecipients = [...Array(enquiryCount).keys()].map(getVisitorEmail);
  expect(deployment.smtpServer.listRecipients().sort()).toEqual(expectedRecipients.sort());
});

test('one server sends the mail that a killed one enqueued', async () => {
  const { smtpServer } = deployment;
  const [server] = await startServers();
  await smtpServer.stop();
  await postEnquiry(server, deployment.modelId, 0);

  await server.kill();
  await deployment.expireJobLocks();
  await smtpServer.start();

  await expect.poll(() => smtpServer.listRecipients()).toContain(getVisitorEmail(0));
});

test('a socket receives the other server’s events', async () => {
  const [server, otherServer] = await startServers();
  const { socket } = await connectSocket(server.url, await deployment.createAdmin(otherServer));
  await deployment.waitForEventListeners(2);
  const nextEvent = once(socket, 'enquiry:new');

  const { body } = await postEnquiry(otherServer, deployment.modelId, 0);

  expect(await nextEvent).toEqual([{ enquiryId: body.id }]);
});

test('one server serves the other’s upload through its signed URL', async () => {
  const [server, otherServer] = await startServers();
  const admin = createAgent(server, await deployment.createAdmin(server));
  const { body } = await postMedia(admin, deployment.modelId, await createJpeg()).expect(201);

  const response = await fetch(otherServer.url + body.url);

  expect(response.headers.get('Content-Type')).toBe('image/jpeg');
});
