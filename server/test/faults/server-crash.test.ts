import { readdir, utimes } from 'node:fs/promises';
import { join } from 'node:path';
import pLimit from 'p-limit';
import { describe, expect, test, vi } from 'vitest';
import { createJpeg, postMedia } from '../factories/media-files.js';
import { makeJobsDue } from '../support/jobs.js';
import { createAgent, getVisitorEmail, postEnquiry } from './support/clients.js';
import { useDeployment } from './support/deployment.js';

const ENQUIRY_COUNT = 1000;
const CLIENT_COUNT = 20;
const KILL_THRESHOLDS = [200, 450, 700];

const deployment = useDeployment();

/** Retries as a phone does, and returns the id that the server acknowledged. */
function submitUntilAcknowledged(server, index) {
  return vi.waitFor(
    async () => {
      const { status, body } = await postEnquiry(server, deployment.modelId, index);
      expect(status).toBe(201);
      return body.id;
    },
    { timeout: 300_000 },
  );
}

async function crashAndRestart(server) {
  await server.kill();
  await deployment.expireJobLocks();
  await server.start();
}

test('each of 1,000 enquiries is stored once and mailed across three kills', async () => {
  const server = await deployment.startServer();
  const indexes = [...Array(ENQUIRY_COUNT).keys()];
  const limitConcurrency = pLimit(CLIENT_COUNT);

  const acknowledgedIds = await Promise.all(
    indexes.map((index) =>
      limitConcurrency(async () => {
        if (KILL_THRESHOLDS.includes(index)) await crashAndRestart(server);
        return submitUntilAcknowledged(server, index);
      }),
    ),
  );

  const rows = await deployment.queryRows('select id from enquiries');
  expect(rows.map(({ id }) => id).sort()).toEqual(acknowledgedIds.sort());
  await expect
    .poll(() => new Set(deployment.smtpServer.listRecipients()))
    .toEqual(new Set(indexes.map(getVisitorEmail)));
});

test('a mail that the kill interrupted is sent again', async () => {
  const { smtpServer } = deployment;
  const server = await deployment.startServer();
  smtpServer.holdAcknowledgements();
  await postEnquiry(server, deployment.modelId, 0);
  await expect.poll(() => smtpServer.receivedMails).toHaveLength(1);

  await crashAndRestart(server);

  await expect.poll(() => smtpServer.listRecipients()).toEqual([0, 0].map(getVisitorEmail));
});

describe('a kill between an upload’s files and its row', () => {
  async function crashDuringUpload() {
    const server = await deployment.startServer();
    const admin = createAgent(server, await deployment.createAdmin(server));
    const lock = await deployment.lockTable('media');
    const upload = postMedia(admin, deployment.modelId, await createJpeg()).catch(() => undefined);
    await lock.waitForBlockedWrite();
    await crashAndRestart(server);
    await Promise.all([upload, lock.release()]);
  }

  test('leaves no stored file once the delayed cleanup is due', async () => {
    await crashDuringUpload();
    const listMedia = () => readdir(join(deployment.environment.MEDIA_DIRECTORY, 'media'));
    expect(await listMedia()).toHaveLength(1);

    await makeJobsDue(deployment);

    await expect.poll(listMedia).toEqual([]);
  });

  test('leaves no temporary file once it is stale', async () => {
    await crashDuringUpload();
    const { TMPDIR } = deployment.environment;
    const listUploads = async () =>
      (await readdir(TMPDIR)).filter((name) => name.includes('upload'));
    const [uploadName] = await listUploads();

    await utimes(join(TMPDIR, uploadName), 0, 0);
    await deployment.queryRows(`select graphile_worker.add_job('delete-abandoned-uploads')`);

    await expect.poll(listUploads).toEqual([]);
  });
});
