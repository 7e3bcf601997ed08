import { eq } from 'drizzle-orm';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { insertMedia, insertModel } from '../../../test/factories/models.js';
import {
  getCenterColor,
  insertStoredPhoto,
  processSolidPhoto,
} from '../../../test/factories/stored-photos.js';
import { useTestServer } from '../../../test/support/test-server.js';
import { models } from '../models/table.js';
import { PREVIEW_RATE_LIMIT } from './routes.js';

const MARKUP = '"><script>alert(1)</script>';

const server = useTestServer({ environment: { PUBLIC_URL: 'https://chhavi.example.com' } });

const redPhoto = await processSolidPhoto('red');
const bluePhoto = await processSolidPhoto('blue');

async function getPage(path, agent = server.visitor) {
  const { text } = await agent.get(path).expect(200).expect('Content-Type', /html/);
  return text;
}

async function getJpeg(path) {
  const { body } = await server.visitor.get(path).expect(200).expect('Content-Type', 'image/jpeg');
  return body;
}

function getOpenGraphValue(page, property) {
  return page.match(new RegExp(`property="og:${property}"\\s+content="([^"]*)"`))[1];
}

function listLinks(page) {
  return [...page.matchAll(/href="([^"]*)"/g)].map(([, href]) => href);
}

describe('GET /share/models/{id}', () => {
  test('shows measurements in both units', async () => {
    const model = await insertModel(server, { heightCm: 177 });

    expect(await getPage(`/share/models/${model.id}`)).toMatch(/177 cm<\/dd>\s*<dd>5 ft 10 in/);
  });

  test('links to the app and the comp card', async () => {
    const { id } = await insertModel(server);

    expect(listLinks(await getPage(`/share/models/${id}`))).toEqual(
      expect.arrayContaining([`chhavi://models/${id}`, `/models/${id}/comp-card.pdf`]),
    );
  });

  test('gives an absolute address for the Open Graph image', async () => {
    const { id } = await insertModel(server);

    expect(getOpenGraphValue(await getPage(`/share/models/${id}`), 'image')).toBe(
      `https://chhavi.example.com/share/models/${id}/preview.jpg`,
    );
  });

  test('shows only approved media, even to staff', async () => {
    const model = await insertModel(server);
    const approvedPhoto = await insertMedia(server, model.id);
    const pendingPhoto = await insertMedia(server, model.id, { status: 'pending' });

    const page = await getPage(`/share/models/${model.id}`, await server.signIn('staff'));

    expect(page).toContain(approvedPhoto.id);
    expect(page).not.toContain(pendingPhoto.id);
  });

  test.each([
    ['picture landscape', { width: 1500, height: 1000 }],
    ['picture', { width: 1000, height: 1500 }],
  ])('gives the class "%s" to a photo of %o', async (expectedClass, size) => {
    const model = await insertModel(server);
    await insertMedia(server, model.id, size);

    expect(await getPage(`/share/models/${model.id}`)).toContain(`class="${expectedClass}"`);
  });

  test.each(['displayName', 'city', 'hair', 'eyes', 'bio'])('escapes %s', async (field) => {
    const model = await insertModel(server, { [field]: MARKUP });
    await insertMedia(server, model.id);

    const page = await getPage(`/share/models/${model.id}`);

    expect(page).toContain('&quot;&gt;&lt;script&gt;');
    expect(page).not.toContain('<script');
  });
});

describe('GET /share/shortlist', () => {
  test('keeps the order of the link', async () => {
    const ira = await insertModel(server, { displayName: 'Ira Menon' });
    const tara = await insertModel(server, { displayName: 'Tara Pillai' });

    const page = await getPage(`/share/shortlist?ids=${tara.id},${ira.id}`);

    expect(getOpenGraphValue(page, 'description')).toBe('Tara Pillai and Ira Menon');
  });

  test('describes a long shortlist by four names and a count', async () => {
    const ids = [];
    for (const displayName of ['Ira', 'Tara', 'Noor', 'Kabir', 'Meher', 'Arjun']) {
      ids.push((await insertModel(server, { displayName })).id);
    }

    const page = await getPage(`/share/shortlist?ids=${ids}`);

    expect(getOpenGraphValue(page, 'description')).toBe('Ira, Tara, Noor, Kabir and 2 more');
  });

  test('links to the app and each comp card', async () => {
    const ids = [(await insertModel(server)).id, (await insertModel(server)).id];

    expect(listLinks(await getPage(`/share/shortlist?ids=${ids}`))).toEqual(
      expect.arrayContaining([
        `chhavi://shared-shortlist?ids=${ids}`,
        ...ids.map((id) => `/models/${id}/comp-card.pdf`),
      ]),
    );
  });

  test('omits an unpublished model, even for staff', async () => {
    const published = await insertModel(server);
    const unpublished = await insertModel(server, { published: false });

    const page = await getPage(
      `/share/shortlist?ids=${published.id},${unpublished.id}`,
      await server.signIn('staff'),
    );

    expect(page).toContain(published.id);
    expect(page).not.toContain(unpublished.id);
  });

  test('skips repeated and truncated ids', async () => {
    const { id } = await insertModel(server);

    const page = await getPage(`/share/shortlist?ids=${id},${id},${id.slice(0, 9)}`);

    expect(getOpenGraphValue(page, 'title')).toBe('A shortlist of 1 model');
  });

  test('escapes names', async () => {
    const { id } = await insertModel(server, { displayName: MARKUP });

    expect(await getPage(`/share/shortlist?ids=${id}`)).not.toContain('<script');
  });

  test('is a 404 without ids', async () => {
    expect((await server.visitor.get('/share/shortlist')).status).toBe(404);
  });

  test('refuses more than 100 ids', async () => {
    const ids = Array.from({ length: 101 }, () => crypto.randomUUID());

    const { body } = await server.visitor.get(`/share/shortlist?ids=${ids}`).expect(422);

    expect(body.detail).toBe('A shared shortlist holds up to 100 models.');
  });
});

describe('preview.jpg', () => {
  test('is a 1200 × 630 JPEG for a model without photos', async () => {
    const { id } = await insertModel(server);

    const metadata = await sharp(await getJpeg(`/share/models/${id}/preview.jpg`)).metadata();

    expect(metadata).toMatchObject({ format: 'jpeg', width: 1200, height: 630 });
  });

  test('centres the cover among a model’s photos', async () => {
    const { id } = await insertModel(server);
    for (const [order, image] of [bluePhoto, redPhoto, redPhoto].entries()) {
      await insertStoredPhoto(server, id, image, { order });
    }

    expect(await getCenterColor(await getJpeg(`/share/models/${id}/preview.jpg`))).toBe('blue');
  });

  test('shows only published covers for a shortlist', async () => {
    const unpublished = await insertModel(server, { published: false });
    const published = await insertModel(server);
    await insertStoredPhoto(server, unpublished.id, bluePhoto);
    await insertStoredPhoto(server, published.id, redPhoto);

    const jpeg = await getJpeg(
      `/share/shortlist/preview.jpg?ids=${unpublished.id},${published.id}`,
    );

    expect(await getCenterColor(jpeg)).toBe('red');
  });

  test('refuses requests over the rate limit', async () => {
    const requestPreview = () => server.visitor.get('/share/shortlist/preview.jpg');
    await Promise.all(Array.from({ length: PREVIEW_RATE_LIMIT.maxRequests }, requestPreview));

    expect((await requestPreview()).status).toBe(429);
  });
});

test.each([
  '/share/models/{id}',
  '/share/models/{id}/preview.jpg',
  '/share/shortlist?ids={id}',
  '/share/shortlist/preview.jpg?ids={id}',
  '/models/{id}/comp-card.pdf',
])('%s is uncached and gone as soon as the model is unpublished', async (template) => {
  const { id } = await insertModel(server);
  const path = template.replace('{id}', id);
  await server.visitor.get(path).expect(200).expect('Cache-Control', 'no-store');

  await server.database.update(models).set({ published: false }).where(eq(models.id, id));

  expect((await server.visitor.get(path)).status).toBe(404);
});
