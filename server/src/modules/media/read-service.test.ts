import { describe, expect, test } from 'vitest';
import { insertMedia, insertModel } from '../../../test/factories/models.js';
import { useTestServer } from '../../../test/support/test-server.js';

const server = useTestServer();

function insertPendingMedia(model, day) {
  const createdAt = new Date(Date.UTC(2027, 0, day));
  return insertMedia(server, model.id, { status: 'pending', order: day, createdAt });
}

describe('GET /media', () => {
  async function listIds(agent, query = {}) {
    const { body } = await agent.get('/media').query(query).expect(200);
    return body.items.map((item) => item.id);
  }

  test('a visitor sees only approved media of published models', async () => {
    const model = await insertModel(server);
    const approved = await insertMedia(server, model.id);
    await insertPendingMedia(model, 1);
    await insertMedia(server, (await insertModel(server, { published: false })).id);

    expect(await listIds(server.visitor)).toEqual([approved.id]);
  });

  test('talent see their own pending media and nobody else’s', async () => {
    const model = await insertModel(server);
    const own = await insertPendingMedia(model, 1);
    await insertPendingMedia(await insertModel(server), 2);

    expect(await listIds(await server.signIn('talent', { modelId: model.id }))).toEqual([own.id]);
  });

  test('filters by model and status', async () => {
    const model = await insertModel(server);
    const expected = await insertPendingMedia(model, 1);
    await insertMedia(server, model.id);
    await insertPendingMedia(await insertModel(server), 2);

    const ids = await listIds(await server.signIn('staff'), {
      modelId: model.id,
      status: 'pending',
    });

    expect(ids).toEqual([expected.id]);
  });
});

describe('GET /media/pending', () => {
  async function getQueue(query = {}) {
    const staff = await server.signIn('staff');
    const { body } = await staff.get('/media/pending').query(query).expect(200);
    const groups = body.items.map(({ model, media }) => [model.displayName, media.length]);
    return { groups, nextCursor: body.nextCursor };
  }

  async function insertQueue() {
    const ira = await insertModel(server, { displayName: 'Ira' });
    const tara = await insertModel(server, { displayName: 'Tara' });
    await insertPendingMedia(tara, 1);
    await insertPendingMedia(ira, 2);
    await insertPendingMedia(tara, 3);
    await insertMedia(server, ira.id);
  }

  test('groups pending media by model, longest waiting first', async () => {
    await insertQueue();

    expect((await getQueue()).groups).toEqual([
      ['Tara', 2],
      ['Ira', 1],
    ]);
  });

  test('does not repeat a model on the next page', async () => {
    await insertQueue();
    const { nextCursor } = await getQueue({ limit: 1 });

    expect(await getQueue({ cursor: nextCursor })).toEqual({
      groups: [['Ira', 1]],
      nextCursor: null,
    });
  });

  test('is empty when nothing is pending', async () => {
    expect((await getQueue()).groups).toEqual([]);
  });
});
