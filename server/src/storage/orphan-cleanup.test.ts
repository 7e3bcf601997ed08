import { afterEach, describe, expect, test, vi } from 'vitest';
import { createJpeg, postMedia } from '../../test/factories/media-files.js';
import { insertModel } from '../../test/factories/models.js';
import { makeJobsDue } from '../../test/support/jobs.js';
import { useTestServer } from '../../test/support/test-server.js';

const CONNECTION_ERROR = new Error('Connection terminated unexpectedly');

const server = useTestServer();

afterEach(() => vi.restoreAllMocks());

async function prepareMediaUpload() {
  const staff = await server.signIn('staff');
  const { id } = await insertModel(server);
  return async () => postMedia(staff, id, await createJpeg());
}

async function prepareArticleImageUpload() {
  const staff = await server.signIn('staff');
  const { body } = await staff.post('/articles').send({ title: 'Silk', category: 'news' });
  return async () =>
    staff.post(`/articles/${body.id}/images`).attach('file', await createJpeg(), 'photo');
}

async function runDelayedJobs() {
  await makeJobsDue(server);
  await server.runJobs();
}

describe.each([
  ['a portfolio', prepareMediaUpload],
  ['an article', prepareArticleImageUpload],
])('the files of %s upload', (_name, prepareUpload) => {
  test('are deleted later when an outage prevented both the row and the cleanup', async () => {
    const sendUpload = await prepareUpload();
    vi.spyOn(server.database, 'transaction').mockRejectedValueOnce(CONNECTION_ERROR);
    vi.spyOn(server.mediaStorage, 'deleteDirectory').mockRejectedValueOnce(CONNECTION_ERROR);
    await sendUpload();
    await server.runJobs();
    expect(server.mediaStorage.files.size).toBeGreaterThan(0);

    await runDelayedJobs();

    expect(server.mediaStorage.files.size).toBe(0);
  });

  test('are kept when the row was committed but its reply was lost', async () => {
    const sendUpload = await prepareUpload();
    const runTransaction = server.database.transaction;
    vi.spyOn(server.database, 'transaction').mockImplementationOnce(async (action) => {
      await runTransaction(action);
      throw CONNECTION_ERROR;
    });

    expect((await sendUpload()).status).toBe(503);
    await runDelayedJobs();

    expect(server.mediaStorage.files.size).toBeGreaterThan(0);
  });
});
