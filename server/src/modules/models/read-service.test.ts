import { beforeEach, describe, expect, test } from 'vitest';
import { insertMedia, insertModel } from '../../../test/factories/models.js';
import { useTestServer } from '../../../test/support/test-server.js';

const server = useTestServer();

describe('GET /models/{id}', () => {
  let modelId;
  let pendingPhoto;
  let video;
  let photo;

  beforeEach(async () => {
    modelId = (await insertModel(server)).id;
    photo = await insertMedia(server, modelId, { order: 2 });
    video = await insertMedia(server, modelId, { order: 1, kind: 'video' });
    pendingPhoto = await insertMedia(server, modelId, { order: 0, status: 'pending' });
  });

  async function getModel(agent) {
    return (await agent.get(`/models/${modelId}`).expect(200)).body;
  }

  test('gives a visitor the approved media in portfolio order', async () => {
    const { media } = await getModel(server.visitor);

    expect(media.map(({ id }) => id)).toEqual([video.id, photo.id]);
  });

  test('also gives the model’s own talent the pending media', async () => {
    const { media } = await getModel(await server.signIn('talent', { modelId }));

    expect(media.map(({ id }) => id)).toEqual([pendingPhoto.id, video.id, photo.id]);
  });

  test('uses the first approved photo when no cover is chosen', async () => {
    const { cover } = await getModel(await server.signIn('staff'));

    expect(cover.url).toBe(`/files/${photo.storagePath}`);
  });

  test('uses the chosen cover', async () => {
    const staff = await server.signIn('staff');
    await staff.patch(`/models/${modelId}`).send({ coverMediaId: video.id }).expect(200);

    expect((await getModel(server.visitor)).cover.url).toContain(video.id);
  });
});
