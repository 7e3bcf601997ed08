import { describe, expect, test } from 'vitest';
import { insertModel } from '../../../test/factories/models.js';
import { useTestServer } from '../../../test/support/test-server.js';

const server = useTestServer();

async function listNames(query) {
  const { body } = await server.visitor.get('/models').query(query).expect(200);
  return body.items.map((model) => model.displayName);
}

async function getOptions(agent = server.visitor) {
  const { body } = await agent.get('/models/filter-options').expect(200);
  return body;
}

describe('GET /models with filters', () => {
  test.each([
    ['heightCm', 'HeightCm', [174, 175, 180, 181]],
    ['bustCm', 'BustCm', [79, 80, 86, 87]],
    ['waistCm', 'WaistCm', [59, 60, 64, 65]],
    ['hipsCm', 'HipsCm', [87, 88, 92, 93]],
    ['shoeEu', 'ShoeEu', [38, 38.5, 40, 40.5]],
  ])('includes both ends of a %s range', async (field, suffix, [below, min, max, above]) => {
    await insertModel(server, { displayName: 'Below', [field]: below });
    await insertModel(server, { displayName: 'At min', [field]: min });
    await insertModel(server, { displayName: 'At max', [field]: max });
    await insertModel(server, { displayName: 'Above', [field]: above });

    const names = await listNames({ [`min${suffix}`]: min, [`max${suffix}`]: max });

    expect(names).toEqual(['At max', 'At min']);
  });

  test('excludes a model without the filtered measurement', async () => {
    await insertModel(server, { waistCm: null });

    expect(await listNames({ maxWaistCm: 70 })).toEqual([]);
  });

  test.each(['city', 'hair', 'eyes'])('ignores case and outer spaces in %s', async (field) => {
    await insertModel(server, { displayName: 'Ira Menon', [field]: 'amber ' });
    await insertModel(server, { displayName: 'Tara Pillai', [field]: 'Amber Fort' });

    expect(await listNames({ [field]: ' AMBER' })).toEqual(['Ira Menon']);
  });

  test('matches any of several cities', async () => {
    await insertModel(server, { displayName: 'Ira Menon', city: 'Delhi' });
    await insertModel(server, { displayName: 'Meher Sethi', city: 'Mumbai' });
    await insertModel(server, { displayName: 'Tara Pillai', city: 'Kochi' });

    expect(await listNames({ city: ['Delhi', 'Kochi'] })).toEqual(['Ira Menon', 'Tara Pillai']);
  });

  test('combines filters with division and search', async () => {
    await insertModel(server, { displayName: 'Ira Rao' });
    await insertModel(server, { displayName: 'Tara Rao', heightCm: 170 });
    await insertModel(server, { displayName: 'Noor Rao', city: 'Delhi' });
    await insertModel(server, { displayName: 'Kabir Rao', division: 'men' });
    await insertModel(server, { displayName: 'Meher Sethi' });

    const query = { division: 'women', search: 'rao', minHeightCm: 175, city: 'Mumbai' };

    expect(await listNames(query)).toEqual(['Ira Rao']);
  });

  test('counts every match beyond the page', async () => {
    for (const heightCm of [170, 176, 178]) await insertModel(server, { heightCm });

    const { body } = await server.visitor.get('/models').query({ minHeightCm: 175, limit: 1 });

    expect(body.totalCount).toBe(2);
  });

  test.each([
    ['minHeightCm', 'tall'],
    ['maxHipsCm', '1e12'],
    ['minShoeEu', '0.3'],
    ['city', 'Mum\0bai'],
  ])('refuses %s=%j and names the field', async (field, value) => {
    const response = await server.visitor.get('/models').query({ [field]: value });

    expect(response.status).toBe(422);
    expect(response.body.errors[0].field).toContain(field);
  });
});

describe('GET /models/filter-options', () => {
  test('merges spellings of one city', async () => {
    await insertModel(server, { city: 'mumbai ' });
    await insertModel(server, { city: 'Mumbai' });

    expect((await getOptions()).city).toEqual(['Mumbai']);
  });

  test('lists the most common value first', async () => {
    for (const hair of ['Auburn', 'Brown', 'Brown']) await insertModel(server, { hair });

    expect((await getOptions()).hair).toEqual(['Brown', 'Auburn']);
  });

  test('omits blank values', async () => {
    await insertModel(server, { eyes: '' });

    expect((await getOptions()).eyes).toEqual([]);
  });

  test('returns the smallest and largest measurement', async () => {
    await insertModel(server, { shoeEu: 37.5 });
    await insertModel(server, { shoeEu: 44 });

    expect((await getOptions()).shoeEu).toEqual({ min: 37.5, max: 44 });
  });

  test('omits unpublished models, even for staff', async () => {
    await insertModel(server, { published: false });

    const options = await getOptions(await server.signIn('staff'));

    expect(options).toMatchObject({ heightCm: null, city: [], hair: [], eyes: [] });
  });
});
