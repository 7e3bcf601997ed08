import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { buildParagraph, insertArticle } from '../../../test/factories/articles.js';
import { useTestServer } from '../../../test/support/test-server.js';

const FIRST_PUBLICATION_TIME = '2027-02-01T10:00:00+05:30';

const server = useTestServer();
let staff;

beforeEach(async () => {
  staff = await server.signIn('staff');
});

function postDraft(values = {}) {
  return staff.post('/articles').send({ title: 'Monsoon notes', category: 'news', ...values });
}

function buildLinkBody(link) {
  return [{ type: 'paragraph', spans: [{ text: 'here', link }] }];
}

describe('POST /articles', () => {
  test('creates a draft, even without a headline', async () => {
    const { body } = await postDraft({ title: '' }).expect(201);

    expect(body).toMatchObject({ title: '', published: false, publishedAt: null, body: [] });
  });

  test('creates one draft from concurrent replays', async () => {
    const id = randomUUID();

    await Promise.all(Array.from({ length: 20 }, () => postDraft({ id }).expect(201)));

    const { body } = await staff.get('/articles').query({ published: false });
    expect(body.items).toHaveLength(1);
  });

  test('stores every text block exactly as sent', async () => {
    const spans = [{ text: '<b>5 < 6 & "छवि" 🎬 ' }, { text: ' it’s ', bold: true, italic: true }];
    const blocks = [
      { type: 'heading', spans },
      { type: 'paragraph', spans },
      { type: 'quote', spans, attribution: 'Meher' },
      { type: 'list', ordered: true, items: [spans, spans] },
    ];

    const created = await postDraft({ body: blocks }).expect(201);

    const { body } = await staff.get(`/articles/${created.body.id}`);
    expect(body.body).toEqual(blocks);
  });

  test.each(['https://example.com/a?b=1&c=2', 'http://example.com', 'mailto:desk@example.com'])(
    'accepts the link %s',
    async (link) => {
      const { body } = await postDraft({ body: buildLinkBody(link) }).expect(201);

      expect(body.body).toEqual(buildLinkBody(link));
    },
  );

  test.each([
    'javascript:alert(1)',
    'tel:+919876543210',
    'chhavi://staff',
    '//example.com',
    'https://',
  ])('refuses the link %s', async (link) => {
    const { body } = await postDraft({ body: buildLinkBody(link) }).expect(422);

    expect(body.errors[0].field).toBe('body.0.spans.0.link');
  });

  test.each([
    ['an unknown block type', [{ type: 'html', html: '<p>' }]],
    ['a NUL character', [buildParagraph('a\0b')]],
    ['an unpaired surrogate', [buildParagraph('a\ud83c')]],
    ['201 blocks', Array.from({ length: 201 }, () => buildParagraph('Again'))],
  ])('refuses a body with %s', async (_name, body) => {
    expect((await postDraft({ body })).status).toBe(422);
  });

  test('refuses talent', async () => {
    const talent = await server.signIn('talent');

    const response = await talent.post('/articles').send({ title: 'Mine', category: 'news' });

    expect(response.status).toBe(403);
  });
});

describe('PATCH /articles/{id}', () => {
  test('dates an article when it is first published', async () => {
    const { id } = await insertArticle(server, { published: false });
    server.clock.advanceBy(60_000);

    await staff.patch(`/articles/${id}`).send({ published: true }).expect(200);

    const { body } = await server.visitor.get(`/articles/${id}`).expect(200);
    expect(body.publishedAt).toBe('2027-02-01T10:01:00+05:30');
  });

  test('keeps the date when a published article is edited', async () => {
    const { id } = await insertArticle(server);
    server.clock.advanceBy(60_000);

    const { body } = await staff.patch(`/articles/${id}`).send({ title: 'Silk', published: true });

    expect(body).toMatchObject({ title: 'Silk', publishedAt: FIRST_PUBLICATION_TIME });
  });

  test('keeps the date when an article is published again', async () => {
    const { id } = await insertArticle(server);
    await staff.patch(`/articles/${id}`).send({ published: false }).expect(200);
    server.clock.advanceBy(60_000);

    const { body } = await staff.patch(`/articles/${id}`).send({ published: true });

    expect(body.publishedAt).toBe(FIRST_PUBLICATION_TIME);
  });

  test('hides an unpublished article and its cover', async () => {
    const { id, coverPath } = await insertArticle(server);

    await staff.patch(`/articles/${id}`).send({ published: false }).expect(200);

    expect((await server.visitor.get(`/articles/${id}`)).status).toBe(404);
    expect((await server.visitor.get(coverPath)).status).toBe(404);
  });

  test.each([
    ['title', ''],
    ['coverImageId', null],
    ['body', []],
  ])('refuses to publish with an empty %s', async (field, value) => {
    const { id } = await insertArticle(server, { published: false });

    const { body } = await staff
      .patch(`/articles/${id}`)
      .send({ published: true, [field]: value })
      .expect(422);

    expect(body.errors[0].field).toBe(field);
  });

  test('refuses another article’s image', async () => {
    const { id } = await insertArticle(server);
    const { coverImageId } = await insertArticle(server, { published: false });
    const blocks = [{ type: 'image', imageId: coverImageId, caption: '' }];

    const { body } = await staff.patch(`/articles/${id}`).send({ body: blocks }).expect(422);

    expect(body.errors[0].field).toBe('body.0.imageId');
  });

  test('returns 404 for an unknown article', async () => {
    expect((await staff.patch(`/articles/${randomUUID()}`).send({})).status).toBe(404);
  });
});

describe('DELETE /articles/{id}', () => {
  test('removes the article and its files', async () => {
    const { id } = await insertArticle(server);

    await staff.delete(`/articles/${id}`).expect(204);
    await server.runJobs();

    expect((await staff.get(`/articles/${id}`)).status).toBe(404);
    expect(server.mediaStorage.files.size).toBe(0);
  });

  test('succeeds when repeated', async () => {
    const { id } = await insertArticle(server);
    await staff.delete(`/articles/${id}`).expect(204);

    expect((await staff.delete(`/articles/${id}`)).status).toBe(204);
  });
});
