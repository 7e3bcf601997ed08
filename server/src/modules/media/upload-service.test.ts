import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { PassThrough } from 'node:stream';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { createJpeg, createVideo, postMedia } from '../../../test/factories/media-files.js';
import { insertMedia, insertModel } from '../../../test/factories/models.js';
import { createTestDirectory } from '../../../test/support/temporary-directory.js';
import { useTestServer } from '../../../test/support/test-server.js';
import { MEGABYTE } from '../../http/uploads.js';
import { users } from '../users/table.js';
import { media } from './table.js';

const server = useTestServer();
const photo = await createJpeg();
let model, talent, temporaryDirectory;

beforeEach(async () => {
  model = await insertModel(server);
  talent = await server.signIn('talent', { modelId: model.id });
  temporaryDirectory = await createTestDirectory();
  vi.stubEnv('TMPDIR', temporaryDirectory);
});
afterEach(() => vi.unstubAllEnvs());

const countRows = () => server.database.$count(media);
const listTemporaryFiles = () => readdir(temporaryDirectory, { recursive: true });

function listStoredMediaIds() {
  return [...new Set([...server.mediaStorage.files.keys()].map((path) => path.split('/')[1]))];
}

async function fillPortfolio(itemCount) {
  for (let order = 0; order < itemCount; order += 1) await insertMedia(server, model.id, { order });
}

function sendConcurrently(send) {
  return Promise.all(Array.from({ length: 50 }, send));
}

describe('an accepted upload', () => {
  test('starts pending, whatever the request says', async () => {
    const { body } = await postMedia(talent, model.id, photo)
      .field('status', 'approved')
      .expect(201);

    expect(body).toMatchObject({ kind: 'photo', status: 'pending', width: 60, height: 80 });
  });

  test('is readable through the returned URL', async () => {
    const { body } = await postMedia(talent, model.id, photo);

    const response = await server.visitor.get(body.variants[0].url).expect(200);

    expect(response.type).toBe('image/webp');
  });

  test('goes to the end of the portfolio', async () => {
    await insertMedia(server, model.id, { order: 7 });

    const { body } = await postMedia(talent, model.id, photo);

    expect(body.order).toBe(8);
  });

  test('publishes media:pending', async () => {
    const { body } = await postMedia(talent, model.id, photo);

    expect(server.eventPublisher.events).toEqual([
      { name: 'media:pending', mediaId: body.id, modelId: model.id },
    ]);
  });

  test('may come from staff, for any model', async () => {
    const { status } = await postMedia(await server.signIn('staff'), model.id, photo);

    expect(status).toBe(201);
  });

  test('has the duration of the video and the variants of its poster', async () => {
    const { body } = await postMedia(talent, model.id, await createVideo(), 'video')
      .attach('poster', photo, 'poster.jpg')
      .expect(201);

    expect(body).toMatchObject({ kind: 'video', durationSec: 2, variants: [{ width: 60 }] });
  });

  test('may be a video without a poster', async () => {
    const { body } = await postMedia(talent, model.id, await createVideo(), 'video').expect(201);

    expect(body).toMatchObject({ variants: [], thumbHash: null });
  });

  test('leaves no temporary file', async () => {
    await postMedia(talent, model.id, await createVideo(), 'video').expect(201);

    expect(await listTemporaryFiles()).toEqual([]);
  });
});

describe('a refused upload', () => {
  test('is a 401 for a visitor', async () => {
    expect((await postMedia(server.visitor, model.id, photo)).status).toBe(401);
  });

  test('is a 404 for another model’s portfolio', async () => {
    const otherModel = await insertModel(server);

    expect((await postMedia(talent, otherModel.id, photo)).status).toBe(404);
  });

  test('is a 404 for an unknown model', async () => {
    expect((await postMedia(await server.signIn('staff'), randomUUID(), photo)).status).toBe(404);
  });

  test('is judged by its bytes, not its declared type', async () => {
    const { body } = await talent
      .post('/media')
      .field({ modelId: model.id, kind: 'photo' })
      .attach('file', Buffer.from('text'), { filename: 'a.jpg', contentType: 'image/jpeg' })
      .expect(422);

    expect(body.detail).toBe('This file isn’t a JPEG, PNG or WebP photo.');
  });

  test.each([
    ['photo', 10],
    ['video', 100],
  ])('names the limit when a %s is over %i MB', async (kind, megabytes) => {
    const content = Buffer.alloc(megabytes * MEGABYTE + 1);

    const { body } = await postMedia(talent, model.id, content, kind).expect(413);

    expect(body.detail).toBe(`This file is over the limit of ${megabytes} MB.`);
  });

  test('is a 413 before the body arrives when Content-Length is over the limit', async () => {
    const response = await talent.post('/media').set({
      'Content-Type': 'multipart/form-data; boundary=part',
      'Content-Length': String(500 * MEGABYTE),
    });

    expect(response.status).toBe(413);
  });

  test('says when the file is empty', async () => {
    const { body } = await postMedia(talent, model.id, Buffer.alloc(0)).expect(422);

    expect(body.detail).toBe('This file is empty.');
  });

  test('asks for a file when the body is not multipart', async () => {
    const { body } = await talent.post('/media').send({ modelId: model.id }).expect(422);

    expect(body.detail).toBe('Choose a file to upload.');
  });

  test('is a 422 with a second file', async () => {
    const { status } = await postMedia(talent, model.id, photo).attach('file', photo, 'b.jpg');

    expect(status).toBe(422);
  });

  test('is a 400 when the multipart body is malformed', async () => {
    const { status } = await talent
      .post('/media')
      .set('Content-Type', 'multipart/form-data; boundary=x')
      .send('--x\r\nContent-Disposition: form-data; name="kind"\r\n\r\npho');

    expect(status).toBe(400);
  });

  test('leaves no file', async () => {
    await postMedia(talent, model.id, await createVideo(), 'video')
      .attach('poster', Buffer.from('text'), 'poster.jpg')
      .expect(422);

    expect([listStoredMediaIds(), await listTemporaryFiles()]).toEqual([[], []]);
  });
});

describe('faults', () => {
  test('an aborted upload leaves no file', async () => {
    const stream = new PassThrough();
    const request = postMedia(talent, model.id, stream).end(() => {});
    stream.write(Buffer.alloc(MEGABYTE));
    await expect.poll(listTemporaryFiles, { timeout: 20_000 }).toHaveLength(2);

    request.abort();

    await expect.poll(listTemporaryFiles, { timeout: 20_000 }).toEqual([]);
  });

  test('a failed disk write leaves no row and no file', async () => {
    const { mediaStorage } = server;
    vi.spyOn(mediaStorage, 'writeFile')
      .mockImplementationOnce(async (path, content) => mediaStorage.files.set(path, content))
      .mockRejectedValueOnce(new Error('ENOSPC: no space left on device'));

    await postMedia(talent, model.id, photo).expect(500);

    expect([await countRows(), listStoredMediaIds()]).toEqual([0, []]);
  });

  test('a commit whose reply is lost keeps the files of its row', async () => {
    const runTransaction = server.database.transaction.bind(server.database);
    vi.spyOn(server.database, 'transaction').mockImplementationOnce(async (callback) => {
      await runTransaction(callback);
      throw new Error('Connection terminated unexpectedly');
    });

    await postMedia(talent, model.id, photo).expect(503);

    expect([await countRows(), listStoredMediaIds().length]).toEqual([1, 1]);
  });

  test('an account deleted during its upload gets a 401', async () => {
    vi.spyOn(server.mediaStorage, 'writeFile').mockImplementationOnce(async () => {
      await server.database.delete(users);
    });

    await postMedia(talent, model.id, photo).expect(401);

    expect([await countRows(), listStoredMediaIds()]).toEqual([0, []]);
  });
});

describe('the 60-item limit', () => {
  test('refuses the 61st item with the reason', async () => {
    await fillPortfolio(60);

    const { body } = await postMedia(talent, model.id, photo).expect(409);

    expect(body.detail).toBe('A portfolio holds 60 photos and videos. Delete one to make room.');
  });

  test('admits one of 50 concurrent uploads as the 60th item', async () => {
    await fillPortfolio(59);

    const responses = await sendConcurrently(() => postMedia(talent, model.id, photo));

    expect(responses.map(({ status }) => status).sort()).toEqual([201, ...Array(49).fill(409)]);
    expect([await countRows(), listStoredMediaIds().length]).toEqual([60, 1]);
  });
});

describe('Idempotency-Key', () => {
  const postWithKey = () => postMedia(talent, model.id, photo).set('Idempotency-Key', 'draft-0001');

  test('50 concurrent uploads with one key create one item', async () => {
    const responses = await sendConcurrently(() => postWithKey().expect(201));

    const ids = [...new Set(responses.map(({ body }) => body.id))];
    expect(ids).toEqual(listStoredMediaIds());
    expect([ids.length, await countRows()]).toEqual([1, 1]);
  });

  test('a replay publishes no second event', async () => {
    await postWithKey();

    await postWithKey();

    expect(server.eventPublisher.events).toHaveLength(1);
  });

  test('a replay of the 60th item returns it', async () => {
    await fillPortfolio(59);
    const first = await postWithKey();

    const replay = await postWithKey().expect(201);

    expect(replay.body.id).toBe(first.body.id);
  });
});
