import { randomUUID } from 'node:crypto';

/** Creates a published model with `photos` uploaded and approved. */
export async function createModelWithPhotos(backend, modelValues, photos = []) {
  const data = {
    division: 'women',
    heightCm: 175,
    hair: 'Black',
    eyes: 'Brown',
    city: 'Pune',
    published: true,
    ...modelValues,
  };
  const model = await backend.callApi('staff', 'POST', '/models', { data });
  const { accessToken } = await backend.logIn('staff');
  const headers = { Authorization: `Bearer ${accessToken}` };
  for (const buffer of photos) {
    const media = await backend.callApi(null, 'POST', '/media', {
      headers: { ...headers, 'Idempotency-Key': randomUUID() },
      multipart: {
        modelId: model.id,
        kind: 'photo',
        file: { name: 'photo.webp', mimeType: 'image/webp', buffer },
      },
    });
    await backend.callApi(null, 'PATCH', `/media/${media.id}`, {
      headers,
      data: { status: 'approved' },
    });
  }
  return model;
}

/** Downloads `photoCount` seeded covers, repeating them as needed, for use as uploads. */
export async function downloadSeedPhotos(backend, photoCount) {
  const { items } = await backend.callApi(null, 'GET', '/models?division=men');
  const photos = await Promise.all(
    items.map(async ({ cover }) =>
      Buffer.from(await (await fetch(backend.apiUrl + cover.variants[1].url)).arrayBuffer()),
    ),
  );
  return Array.from({ length: photoCount }, (_, index) => photos[index % photos.length]);
}
