import { once } from 'node:events';
import supertest from 'supertest';
import { expect, test } from 'vitest';
import { buildClientInput } from '../factories/clients.js';
import { connectSocket } from '../support/sockets.js';
import { createAgent, getVisitorEmail, postEnquiry, startLoad } from './support/clients.js';
import { useDeployment } from './support/deployment.js';

const deployment = useDeployment();

async function restartPostgres() {
  await deployment.cluster.stop();
  await deployment.cluster.start();
}

test.each(['fast', 'immediate'])(
  'requests get a 503 during three %s restarts under load, then succeed',
  async (mode) => {
    const server = await deployment.startServer();
    const admin = createAgent(server, await deployment.createAdmin(server));
    const requestKinds = [
      (index) => postEnquiry(server, deployment.modelId, index),
      () => admin.get('/models'),
      () => admin.post('/clients').send(buildClientInput()),
      (index) => admin.patch(`/models/${deployment.modelId}`).send({ bio: `Edit ${index}` }),
    ];
    const load = startLoad((index) => requestKinds[index % requestKinds.length](index));
    const hasRecovered = () =>
      load.statuses.slice(-50).filter((status) => status < 300).length === 50;

    for (let restartCount = 0; restartCount < 3; restartCount += 1) {
      await expect.poll(hasRecovered).toBe(true);
      await deployment.cluster.stop(mode);
      await expect.poll(() => load.statuses.at(-1)).toBe(503);
      await deployment.cluster.start();
    }
    await expect.poll(hasRecovered).toBe(true);
    await load.stop();

    expect(new Set(load.statuses)).toEqual(new Set([200, 201, 503]));
  },
);

test('as many restarts as the pool has connections do not exhaust it', async () => {
  const poolSize = 4;
  const server = await deployment.startServer({ DATABASE_POOL_SIZE: String(poolSize) });

  for (let restartCount = 0; restartCount < poolSize; restartCount += 1) {
    await restartPostgres();
    await deployment.waitForEventListeners(1);
  }

  await supertest(server.url).get('/health').expect(200);
});

test('the worker survives an outage at the end of a job, and sends later mail', async () => {
  const { cluster, smtpServer, modelId } = deployment;
  const server = await deployment.startServer();
  const releaseAcknowledgements = smtpServer.holdAcknowledgements();
  await postEnquiry(server, modelId, 0);
  await expect.poll(() => smtpServer.receivedMails).toHaveLength(1);

  await cluster.stop();
  releaseAcknowledgements();
  await expect.poll(() => server.hasLogged('Job outcome not recorded')).toBe(true);
  await cluster.start();
  await postEnquiry(server, modelId, 1);

  await expect.poll(() => smtpServer.listRecipients()).toContain(getVisitorEmail(1));
});

test('events pass between servers again after a restart', async () => {
  const [server, otherServer] = await Promise.all([
    deployment.startServer(),
    deployment.startServer(),
  ]);
  const { socket } = await connectSocket(server.url, await deployment.createAdmin(server));
  await restartPostgres();
  await deployment.waitForEventListeners(2);
  const nextEvent = once(socket, 'enquiry:new');

  const { body } = await postEnquiry(otherServer, deployment.modelId, 0);

  expect(await nextEvent).toEqual([{ enquiryId: body.id }]);
});
