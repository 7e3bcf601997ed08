import { beforeEach, describe, expect, test } from 'vitest';
import { insertMedia, insertModel } from '../../../test/factories/models.js';
import { useTestServer } from '../../../test/support/test-server.js';

const server = useTestServer();

async function getPage(query, agent = server.visitor) {
  return (await agent.get('/models').query(query).expect(200)).body;
}

async function listNames(query, agent) {
  return (await getPage(query, agent)).items.map((model) => model.displayName);
}

describe('GET /models', () => {
  test('lists only the requested division', async () => {
    await insertModel(server, { displayName: 'Kabir Rao', division: 'men' });
    await insertModel(server, { displayName: 'Ira Menon', division: 'women' });

    expect(await listNames({ division: 'men' })).toEqual(['Kabir Rao']);
  });

  test.each([{}, { published: false }])(
    'hides an unpublished model from a visitor’s query %j',
    async (query) => {
      await insertModel(server, { published: false });

      expect(await listNames(query)).toEqual([]);
    },
  );

  test('shows an unpublished model to staff', async () => {
    await insertModel(server, { displayName: 'Ira Menon', published: false });

    expect(await listNames({}, await server.signIn('staff'))).toEqual(['Ira Menon']);
  });

  describe('with three models of one name, two to a page', () => {
    let firstPage;
    let lastPage;

    beforeEach(async () => {
      for (let index = 0; index < 3; index += 1) await insertModel(server);
      firstPage = await getPage({ limit: 2 });
      lastPage = await getPage({ limit: 2, cursor: firstPage.nextCursor });
    });

    test('returns each model once', () => {
      const ids = [...firstPage.items, ...lastPage.items].map((model) => model.id);

      expect(ids).toHaveLength(3);
      expect(new Set(ids).size).toBe(3);
    });

    test('sends no cursor with the last page', () => {
      expect(lastPage.nextCursor).toBeNull();
    });

    test('sends the total count with the first page only', () => {
      expect(firstPage.totalCount).toBe(3);
      expect(lastPage).not.toHaveProperty('totalCount');
    });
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

  test('pages through the matches by name, and counts them on the first page', async () => {
    for (const displayName of ['Tara Rao', 'Ira Rao', 'Meher Sethi', 'Kabir Rao']) {
      await insertModel(server, { displayName });
    }

    const page = await getPage({ search: 'rao', limit: 2 });

    expect(page).toMatchObject({
      items: [{ displayName: 'Ira Rao' }, { displayName: 'Kabir Rao' }],
      totalCount: 3,
    });
    expect(await listNames({ search: 'rao', cursor: page.nextCursor })).toEqual(['Tara Rao']);
  });

  test('neither lists nor counts an unpublished model for a visitor', async () => {
    await insertModel(server, { published: false });

    const page = await getPage({ search: 'meher' });

    expect(page).toMatchObject({ items: [], totalCount: 0 });
  });

  test('includes each match’s cover', async () => {
    const photo = await insertMedia(server, (await insertModel(server)).id);

    const page = await getPage({ search: 'meher' });

    expect(page.items[0].cover.url).toBe(`/files/${photo.storagePath}`);
  });

  test('distinguishes Devanagari vowel signs', async () => {
    await insertModel(server, { displayName: 'रीना' });

    expect(await listNames({ search: 'राना' })).toEqual([]);
  });
});
