import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { insertMedia, insertModel } from '../../../test/factories/models.js';
import { useTestServer } from '../../../test/support/test-server.js';
import { models } from '../models/table.js';

const server = useTestServer();
let model, staff, talent;

beforeEach(async () => {
  model = await insertModel(server);
  staff = await server.signIn('staff');
  talent = await server.signIn('talent', { modelId: model.id });
});

async function getModel(agent = staff) {
  return (await agent.get(`/models/${model.id}`).expect(200)).body;
}

async function listMediaIds(agent) {
  return (await getModel(agent)).media.map((item) => item.id);
}

async function insertItems(...statuses) {
  const rows = await Promise.all(
    statuses.map((status, order) => insertMedia(server, model.id, { status, order })),
  );
  return rows.map((row) => row.id);
}

async function insertCover() {
  const [coverMediaId] = await insertItems('approved');
  await server.database.update(models).set({ coverMediaId });
  return coverMediaId;
}

async function signInOtherTalent() {
  return server.signIn('talent', { modelId: (await insertModel(server)).id });
}

describe('PATCH /media/{id}', () => {
  test('approval shows the item to visitors', async () => {
    const [id] = await insertItems('pending');

    await staff.patch(`/media/${id}`).send({ status: 'approved' }).expect(200);

    expect(await listMediaIds(server.visitor)).toEqual([id]);
  });

  test('rejection hides the item from visitors', async () => {
    const [id] = await insertItems('approved');

    await staff.patch(`/media/${id}`).send({ status: 'rejected' }).expect(200);

    expect(await listMediaIds(server.visitor)).toEqual([]);
  });

  test('rejecting the cover clears it', async () => {
    await staff.patch(`/media/${await insertCover()}`).send({ status: 'rejected' });

    expect((await getModel()).coverMediaId).toBeNull();
  });

  test('talent cannot approve their own item', async () => {
    const [id] = await insertItems('pending');

    await talent.patch(`/media/${id}`).send({ status: 'approved' }).expect(403);

    expect(await listMediaIds(server.visitor)).toEqual([]);
  });

  test('an unknown item is a 404', async () => {
    const { status } = await staff.patch(`/media/${randomUUID()}`).send({ status: 'approved' });

    expect(status).toBe(404);
  });
});

describe('POST /models/{id}/media-approvals', () => {
  const approve = (mediaIds) =>
    staff.post(`/models/${model.id}/media-approvals`).send({ mediaIds }).expect(204);

  test('approves only the listed items', async () => {
    const [first, second] = await insertItems('pending', 'pending', 'pending');

    await approve([first, second]);

    expect(await listMediaIds(server.visitor)).toEqual([first, second]);
  });

  test('leaves an item that was rejected meanwhile', async () => {
    await approve(await insertItems('rejected'));

    expect(await listMediaIds(server.visitor)).toEqual([]);
  });
});

describe('PUT /models/{id}/media-order', () => {
  const reorder = (mediaIds, agent = talent) =>
    agent.put(`/models/${model.id}/media-order`).send({ mediaIds });

  test('sets the order that visitors see', async () => {
    const [first, second, third] = await insertItems('approved', 'approved', 'approved');

    await reorder([third, first, second]).expect(204);

    expect(await listMediaIds(server.visitor)).toEqual([third, first, second]);
  });

  test('keeps unlisted items at the end', async () => {
    const [first, second, third] = await insertItems('approved', 'approved', 'pending');

    await reorder([second]).expect(204);

    expect(await listMediaIds()).toEqual([second, first, third]);
  });

  test('ignores unknown and repeated ids', async () => {
    const [first, second] = await insertItems('approved', 'approved');

    await reorder([randomUUID(), second, second, first]).expect(204);

    expect(await listMediaIds()).toEqual([second, first]);
  });

  test('is a 404 for another talent', async () => {
    const { status } = await reorder(await insertItems('approved'), await signInOtherTalent());

    expect(status).toBe(404);
  });
});

describe('DELETE /media/{id}', () => {
  test('removes the item from the portfolio', async () => {
    const [first, second] = await insertItems('approved', 'approved');

    await talent.delete(`/media/${first}`).expect(204);

    expect(await listMediaIds()).toEqual([second]);
  });

  test('deletes the files', async () => {
    const row = await insertMedia(server, model.id);
    await server.mediaStorage.writeFile(row.storagePath, Buffer.from('photo'));

    await talent.delete(`/media/${row.id}`);
    await server.runJobs();

    expect(server.mediaStorage.files.size).toBe(0);
  });

  test('deleting the cover clears it', async () => {
    await talent.delete(`/media/${await insertCover()}`);

    expect((await getModel()).coverMediaId).toBeNull();
  });

  test('deleting another item keeps the cover', async () => {
    const coverMediaId = await insertCover();
    const [id] = await insertItems('approved');

    await talent.delete(`/media/${id}`);

    expect((await getModel()).coverMediaId).toBe(coverMediaId);
  });

  test('a repeated request succeeds', async () => {
    const [id] = await insertItems('approved');
    await talent.delete(`/media/${id}`);

    expect((await talent.delete(`/media/${id}`)).status).toBe(204);
  });

  test('another talent gets a 404 and deletes nothing', async () => {
    const [id] = await insertItems('approved');

    await (await signInOtherTalent()).delete(`/media/${id}`).expect(404);

    expect(await listMediaIds()).toEqual([id]);
  });
});
