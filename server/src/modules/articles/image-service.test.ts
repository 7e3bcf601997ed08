import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { beforeEach, describe, expect, test } from 'vitest';
import { createArticlePhoto, insertArticle } from '../../../test/factories/articles.js';
import { useTestServer } from '../../../test/support/test-server.js';
import { DAY_MS } from '../../time/durations.js';
import { deleteUnusedImagesJob } from './jobs.js';

const server = useTestServer();
let staff;

beforeEach(async () => {
  staff = await server.signIn('staff');
});

async function uploadImage(articleId, content = undefined) {
  const file = content ?? (await createArticlePhoto());
  return staff.post(`/articles/${articleId}/images`).attach('file', file, 'photo.jpg');
}

function isStored(imageId) {
  return server.mediaStorage.files.has(`articles/${imageId}/full.jpg`);
}

async function runCleanupAfterDays(dayCount) {
  server.clock.advanceBy(dayCount * DAY_MS);
  await deleteUnusedImagesJob.run(server, undefined);
  await server.runJobs();
}

describe('POST /articles/{id}/images', () => {
  test('returns the image’s dimensions and a URL that loads', async () => {
    const { id } = await insertArticle(server, { published: false });

    const { body } = await uploadImage(id);

    expect(body).toMatchObject({ width: 120, height: 80 });
    await server.visitor.get(body.url).expect(200);
  });

  test('locates an off-centre subject', async () => {
    const { id } = await insertArticle(server);
    const photo = await sharp({
      create: { width: 40, height: 200, channels: 3, background: '#d9966b' },
    })
      .extend({ left: 240, right: 20, background: '#222222' })
      .jpeg()
      .toBuffer();

    const { body } = await uploadImage(id, photo);

    expect(body.focalX).toBeGreaterThan(0.7);
  });

  test('keeps an upload private until the published article uses it', async () => {
    const { id } = await insertArticle(server);
    const { body: image } = await uploadImage(id);
    const publicPath = `/files/articles/${image.id}/full.jpg`;
    expect((await server.visitor.get(publicPath)).status).toBe(404);

    await staff.patch(`/articles/${id}`).send({ coverImageId: image.id }).expect(200);

    expect((await server.visitor.get(publicPath)).status).toBe(200);
  });

  test('does not list an unused upload to visitors', async () => {
    const { id, coverImageId } = await insertArticle(server);
    await uploadImage(id);

    const { body } = await server.visitor.get(`/articles/${id}`);

    expect(body.images).toEqual([expect.objectContaining({ id: coverImageId })]);
  });

  test('names the cause when the file is not a photo', async () => {
    const { id } = await insertArticle(server);

    const { body } = await uploadImage(id, Buffer.from('call sheet'));

    expect(body).toMatchObject({
      status: 422,
      detail: expect.stringContaining('JPEG, PNG or WebP'),
    });
  });

  test('stores nothing for an unknown article', async () => {
    const response = await uploadImage(randomUUID());

    expect(response.status).toBe(404);
    expect(server.mediaStorage.files.size).toBe(0);
  });
});

describe('deleteUnusedImagesJob', () => {
  test('deletes an upload that stayed unused for over 30 days', async () => {
    const { id } = await insertArticle(server);
    const { body: image } = await uploadImage(id);

    await runCleanupAfterDays(31);

    expect(isStored(image.id)).toBe(false);
  });

  test('keeps an upload that has been unused for under 30 days', async () => {
    const { id } = await insertArticle(server);
    const { body: image } = await uploadImage(id);

    await runCleanupAfterDays(29);

    expect(isStored(image.id)).toBe(true);
  });

  test('keeps a draft’s cover and body images', async () => {
    const { id, coverImageId } = await insertArticle(server, { published: false });
    const { body: image } = await uploadImage(id);
    await staff
      .patch(`/articles/${id}`)
      .send({ body: [{ type: 'image', imageId: image.id, caption: '' }] })
      .expect(200);

    await runCleanupAfterDays(31);

    expect(isStored(coverImageId)).toBe(true);
    expect(isStored(image.id)).toBe(true);
  });

  test('deletes a replaced cover', async () => {
    const { id, coverImageId } = await insertArticle(server);
    const { body: image } = await uploadImage(id);
    await staff.patch(`/articles/${id}`).send({ coverImageId: image.id }).expect(200);

    await runCleanupAfterDays(31);

    expect(isStored(coverImageId)).toBe(false);
  });
});
