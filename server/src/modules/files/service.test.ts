import { describe, expect, test } from 'vitest';
import { insertMedia, insertModel } from '../../../test/factories/models.js';
import { createTestDirectory } from '../../../test/support/temporary-directory.js';
import { useTestServer } from '../../../test/support/test-server.js';
import { createDiskMediaStorage } from '../../storage/disk-media-storage.js';
import { HOUR_MS } from '../../time/durations.js';

const CONTENT = '0123456789';

const server = useTestServer({
  createOverrides: async () => ({
    mediaStorage: createDiskMediaStorage(await createTestDirectory()),
  }),
});

async function insertFile({ status = 'approved', published = true } = {}) {
  const model = await insertModel(server, { published });
  const row = await insertMedia(server, model.id, { status });
  await server.mediaStorage.writeFile(row.storagePath, Buffer.from(CONTENT));
  return { ...row, url: `/files/${row.storagePath}` };
}

async function getSignedUrl({ modelId }) {
  const staff = await server.signIn('staff');
  const { body } = await staff.get(`/models/${modelId}`).expect(200);
  return body.media[0].url;
}

describe('a public file', () => {
  test('is served to a visitor with its content type', async () => {
    const { url } = await insertFile();

    const response = await server.visitor.get(url).expect(200);

    expect([response.type, response.body.toString()]).toEqual(['image/jpeg', CONTENT]);
  });

  test('may be cached by the device for a year, but not by a shared cache', async () => {
    const { url } = await insertFile();

    const { headers } = await server.visitor.get(url);

    expect(headers['cache-control']).toBe('private, max-age=31536000, immutable');
  });

  test('is served in part for a range request', async () => {
    const { url } = await insertFile();

    const response = await server.visitor.get(url).set('Range', 'bytes=2-5').expect(206);

    expect(response.headers['content-range']).toBe('bytes 2-5/10');
    expect(response.body.toString()).toBe('2345');
  });

  test('answers a range beyond its end with 416', async () => {
    const { url } = await insertFile();

    const { status } = await server.visitor.get(url).set('Range', 'bytes=50-');

    expect(status).toBe(416);
  });

  test('answers a conditional request with 304', async () => {
    const { url } = await insertFile();
    const { headers } = await server.visitor.get(url);

    const { status } = await server.visitor
      .get(url)
      .set('If-Modified-Since', headers['last-modified']);

    expect(status).toBe(304);
  });

  test('has an uncached 404 for a variant that does not exist', async () => {
    const { id } = await insertFile();

    const { headers } = await server.visitor.get(`/files/media/${id}/w7.webp`).expect(404);

    expect(headers['cache-control']).toBe('no-store');
  });

  test('gives no access to a path outside its directory', async () => {
    const [{ id }, pending] = [await insertFile(), await insertFile({ status: 'pending' })];

    const { status } = await server.visitor.get(`/files/media/${id}/..%2F${pending.id}%2Ffull.jpg`);

    expect(status).toBe(404);
  });
});

describe('a file that is not public', () => {
  test.each([{ status: 'pending' }, { status: 'rejected' }, { published: false }])(
    'is a 404 by its path when %o',
    async (values) => {
      const { url } = await insertFile(values);

      expect((await server.visitor.get(url)).status).toBe(404);
    },
  );

  test('is served through its signed URL', async () => {
    const signedUrl = await getSignedUrl(await insertFile({ status: 'pending' }));

    const response = await server.visitor.get(signedUrl).expect(200);

    expect(response.body.toString()).toBe(CONTENT);
  });

  test('is a 404 once the signature has expired', async () => {
    const signedUrl = await getSignedUrl(await insertFile({ status: 'pending' }));

    server.clock.advanceBy(2 * HOUR_MS);

    expect((await server.visitor.get(signedUrl)).status).toBe(404);
  });

  test('is a 404 when the expiry was changed', async () => {
    const signedUrl = await getSignedUrl(await insertFile({ status: 'pending' }));

    const { status } = await server.visitor.get(signedUrl.replace('expires=', 'expires=1'));

    expect(status).toBe(404);
  });

  test('is a 404 with the signature of another file', async () => {
    const signedUrl = await getSignedUrl(await insertFile({ status: 'pending' }));
    const other = await insertFile({ status: 'pending' });

    const { status } = await server.visitor.get(`${other.url}?${signedUrl.split('?')[1]}`);

    expect(status).toBe(404);
  });
});
