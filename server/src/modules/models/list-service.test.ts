import { describe, expect, test } from 'vitest';
import { insertMedia, insertModel } from '../../../test/factories/models.js';
import { useTestServer } from '../../../test/support/test-server.js';

const server = useTestServer();

async function listNames(query, agent = server.visitor) {
  const { body } = await agent.get('/models').query(query).expect(200);
  return body.items.map((model) => model.displayName);
}

describe('GET /models', () => {
  test('lists only the requested division', async () => {
    await insertModel(server, { displayName: 'Kabir Rao', division: 'men' });
    await insertModel(server, { displayName: 'Ira Menon', division: 'women' });

    expect(await listNames({ division: 'men' })).toEqual(['Kabir Rao']);
  });

  test('hides an unpublished model from visitors', async () => {
    await insertModel(server, { published: false });

    expect(await listNames({ published: false })).toEqual([]);
  });

  test('shows an unpublished model to staff', async () => {
    await insertModel(server, { displayName: 'Ira Menon', published: false });

    expect(await listNames({}, await server.signIn('staff'))).toEqual(['Ira Menon']);
  });

  test('returns each model once when names repeat across pages', async () => {
    for (let index = 0; index < 3; index += 1) await insertModel(server);

    const firstPage = await server.visitor.get('/models').query({ limit: 2 });
    const lastPage = await server.visitor
      .get('/models')
      .query({ limit: 2, cursor: firstPage.body.nextCursor });

    const ids = [...firstPage.body.items, ...lastPage.body.items].map((model) => model.id);
    expect(new Set(ids).size).toBe(3);
    expect(lastPage.body.nextCursor).toBeNull();
  });

  test('sends the count of every page with the first page only', async () => {
    for (let index = 0; index < 3; index += 1) await insertModel(server);

    const firstPage = await server.visitor.get('/models').query({ limit: 2 });
    const lastPage = await server.visitor
      .get('/models')
      .query({ limit: 2, cursor: firstPage.body.nextCursor });

    expect(firstPage.body.totalCount).toBe(3);
    expect(lastPage.body).not.toHaveProperty('totalCount');
  });

  test('selects models by ids', async () => {
    const model = await insertModel(server, { displayName: 'Ira Menon' });
    await insertModel(server, { displayName: 'Tara Pillai' });

    expect(await listNames({ ids: model.id })).toEqual(['Ira Menon']);
  });

  test('refuses a malformed cursor', async () => {
    const response = await server.visitor.get('/models').query({ cursor: 'abcd' });

    expect(response.status).toBe(422);
  });

  test('uses the first approved photo when no cover is chosen', async () => {
    const model = await insertModel(server);
    await insertMedia(server, model.id, { order: 0, status: 'pending' });
    await insertMedia(server, model.id, { order: 1, kind: 'video' });
    const photo = await insertMedia(server, model.id, { order: 2 });

    const { body } = await server.visitor.get('/models');

    expect(body.items[0].cover.url).toBe(`/files/${photo.storagePath}`);
  });
});

describe('GET /models?search', () => {
  test.each([
    ['ignores case and extra spaces', 'Meher Sethi', '  MEHER   se '],
    ['ignores accents in the name', 'Zoë D’Souza', "zoe d'souza"],
    ['ignores accents in the search', 'Zoe Dias', 'Zoé'],
    ['matches Devanagari', 'अनन्या जोशी', 'जोशी'],
    ['treats % as text', '100% Desi', '%'],
    ['treats _ as text', 'dj_kavya', '_'],
  ])('%s', async (_name, displayName, search) => {
    await insertModel(server, { displayName });
    await insertModel(server, { displayName: 'Kabir Rao' });

    expect(await listNames({ search })).toEqual([displayName]);
  });

  test('distinguishes Devanagari vowel signs', async () => {
    await insertModel(server, { displayName: 'रीना' });

    expect(await listNames({ search: 'राना' })).toEqual([]);
  });
});
