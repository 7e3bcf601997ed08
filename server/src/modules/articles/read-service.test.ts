import { describe, expect, test } from 'vitest';
import { insertArticle } from '../../../test/factories/articles.js';
import { useTestServer } from '../../../test/support/test-server.js';

const server = useTestServer();

async function listTitles(query = {}, agent = server.visitor) {
  const { body } = await agent.get('/articles').query(query).expect(200);
  return body.items.map((article) => article.title);
}

describe('GET /articles', () => {
  test('pages from the newest article', async () => {
    for (const title of ['First', 'Second', 'Third']) {
      await insertArticle(server, { title });
      server.clock.advanceBy(1000);
    }

    const { body } = await server.visitor.get('/articles').query({ limit: 2 });

    expect(await listTitles({ limit: 2 })).toEqual(['Third', 'Second']);
    expect(await listTitles({ cursor: body.nextCursor })).toEqual(['First']);
  });

  test('lists only the requested category', async () => {
    await insertArticle(server, { title: 'Five new faces', category: 'news' });
    await insertArticle(server, { category: 'editorial' });

    expect(await listTitles({ category: 'news' })).toEqual(['Five new faces']);
  });

  test.each([{}, { published: false }])(
    'hides drafts from visitors for the query %o',
    async (query) => {
      await insertArticle(server, { published: false });

      expect(await listTitles(query)).toEqual([]);
    },
  );

  test('lists drafts for staff', async () => {
    await insertArticle(server, { title: 'Monsoon notes', published: false });
    await insertArticle(server);

    expect(await listTitles({ published: false }, await server.signIn('staff'))).toEqual([
      'Monsoon notes',
    ]);
  });

  test('lists the most recently edited draft first', async () => {
    const staff = await server.signIn('staff');
    const { id } = await insertArticle(server, { title: 'Older', published: false });
    server.clock.advanceBy(1000);
    await insertArticle(server, { title: 'Newer', published: false });
    server.clock.advanceBy(1000);

    await staff.patch(`/articles/${id}`).send({ title: 'Edited' }).expect(200);

    expect(await listTitles({ published: false }, staff)).toEqual(['Edited', 'Newer']);
  });

  test('dates an article in the agency’s time zone', async () => {
    server.clock.setTime('2027-02-01T20:00:00Z');
    await insertArticle(server);

    const { body } = await server.visitor.get('/articles');

    expect(body.items[0].publishedAt).toBe('2027-02-02T01:30:00+05:30');
  });
});

describe('GET /articles/{id}', () => {
  test('returns 404 for a draft to a visitor', async () => {
    const { id } = await insertArticle(server, { published: false });

    expect((await server.visitor.get(`/articles/${id}`)).status).toBe(404);
  });

  test('returns 404 for a draft to talent', async () => {
    const { id } = await insertArticle(server, { published: false });
    const talent = await server.signIn('talent');

    expect((await talent.get(`/articles/${id}`)).status).toBe(404);
  });

  test('gives a visitor an unsigned cover URL that loads', async () => {
    const { id, coverPath } = await insertArticle(server);

    const { body } = await server.visitor.get(`/articles/${id}`).expect(200);

    expect(body.cover.url).toBe(coverPath);
    await server.visitor.get(coverPath).expect(200);
  });
});
