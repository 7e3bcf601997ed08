import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { insertMedia, insertModel } from '../../../test/factories/models.js';
import { useTestServer } from '../../../test/support/test-server.js';

const server = useTestServer();
const MODEL_INPUT = { displayName: 'Zoya Mirza', division: 'new_faces', heightCm: 174 };

let staff;

beforeEach(async () => {
  staff = await server.signIn('staff');
});

async function readModel(modelId) {
  const { body } = await staff.get(`/models/${modelId}`).expect(200);
  return body;
}

describe('POST /models', () => {
  test('stores every field', async () => {
    const input = {
      ...MODEL_INPUT,
      bustCm: 82,
      waistCm: 61,
      hipsCm: 88,
      shoeEu: 38.5,
      hair: 'Black',
      eyes: 'Hazel',
      city: 'Lucknow',
      bio: 'First line.\nSecond line.',
      instagram: 'zoya.mirza',
      published: true,
    };

    const { body } = await staff.post('/models').send(input).expect(201);

    expect(await readModel(body.id)).toMatchObject(input);
  });

  test('leaves a model unpublished by default', async () => {
    const { body } = await staff.post('/models').send(MODEL_INPUT).expect(201);

    await server.visitor.get(`/models/${body.id}`).expect(404);
  });

  test('creates one model for concurrent replays of an id', async () => {
    const input = { ...MODEL_INPUT, id: randomUUID() };

    await Promise.all(
      Array.from({ length: 20 }, () => staff.post('/models').send(input).expect(201)),
    );

    expect((await staff.get('/models')).body.totalCount).toBe(1);
  });

  test('refuses talent', async () => {
    const talent = await server.signIn('talent', { modelId: (await insertModel(server)).id });

    await talent.post('/models').send(MODEL_INPUT).expect(403);
  });

  test.each([
    ['heightCm', 30],
    ['heightCm', 250],
    ['shoeEu', 30],
    ['shoeEu', 50],
  ])('accepts the boundary %s = %s', async (field, value) => {
    await staff
      .post('/models')
      .send({ ...MODEL_INPUT, [field]: value })
      .expect(201);
  });

  test.each([
    ['displayName', '   '],
    ['division', 'kids'],
    ['heightCm', 251],
    ['heightCm', null],
    ['waistCm', 29],
    ['hipsCm', 88.5],
    ['shoeEu', 29.5],
    ['shoeEu', 50.5],
    ['shoeEu', 38.2],
    ['bio', 'a\0b'],
    ['instagram', 'two words'],
    ['instagram', 'https://example.com/zoya'],
    ['instagram', 'https://www.instagram.com/p/C4xyz/'],
    ['instagram', 'https://www.instagram.com/stories/highlights/1790/'],
    ['instagram', 'instagram.com'],
    ['instagram', 'www.zoyamirza.com'],
    ['instagram', '@zoya.'],
  ])('names the field when %s is %j', async (field, value) => {
    const { body } = await staff
      .post('/models')
      .send({ ...MODEL_INPUT, [field]: value })
      .expect(422);

    expect(body.errors[0].field).toBe(field);
  });
});

describe('PATCH /models/{id}', () => {
  let model;

  beforeEach(async () => {
    model = await insertModel(server, { waistCm: 62, instagram: 'meher' });
  });

  function patchModel(changes, agent = staff) {
    return agent.patch(`/models/${model.id}`).send(changes);
  }

  test('keeps concurrent edits to different fields', async () => {
    await Promise.all([patchModel({ city: 'Pune' }), patchModel({ hair: 'Auburn' })]);

    expect(await readModel(model.id)).toMatchObject({ city: 'Pune', hair: 'Auburn', waistCm: 62 });
  });

  test('accepts an empty body', async () => {
    const { body } = await patchModel({}).expect(200);

    expect(body).toMatchObject({ published: true, instagram: 'meher' });
  });

  test('clears an optional measurement with null', async () => {
    await patchModel({ waistCm: null }).expect(200);

    expect((await readModel(model.id)).waistCm).toBeNull();
  });

  test('makes a renamed model searchable by the new name', async () => {
    await patchModel({ displayName: 'Zoë Fernandes' }).expect(200);

    expect((await server.visitor.get('/models').query({ search: 'zoe' })).body.totalCount).toBe(1);
  });

  test('returns 404 for an unknown model', async () => {
    await staff.patch(`/models/${randomUUID()}`).send({ city: 'Pune' }).expect(404);
  });

  test.each([
    'meher.sethi',
    ' @Meher.Sethi ',
    'instagram.com/meher.sethi',
    'https://www.instagram.com/meher.sethi/?igsh=MWx4&utm_source=qr',
    'https://instagram.com/_u/meher.sethi',
  ])('reads the Instagram handle from %j', async (instagram) => {
    const { body } = await patchModel({ instagram }).expect(200);

    expect(body.instagram).toBe('meher.sethi');
  });

  test('clears the Instagram handle with empty text', async () => {
    const { body } = await patchModel({ instagram: '' }).expect(200);

    expect(body.instagram).toBeNull();
  });

  describe('coverMediaId', () => {
    test('sets the cover that visitors see', async () => {
      await insertMedia(server, model.id);
      const photo = await insertMedia(server, model.id, { order: 1 });

      await patchModel({ coverMediaId: photo.id }).expect(200);

      expect((await server.visitor.get('/models')).body.items[0].cover.url).toContain(photo.id);
    });

    test.each([
      ['pending media', { status: 'pending' }],
      ['rejected media', { status: 'rejected' }],
      ['a video without a poster', { kind: 'video', thumbHash: null, variantWidths: [] }],
    ])('refuses %s', async (_description, values) => {
      const item = await insertMedia(server, model.id, values);

      await patchModel({ coverMediaId: item.id }).expect(422);

      expect((await readModel(model.id)).coverMediaId).toBeNull();
    });

    test('refuses another model’s media', async () => {
      const photo = await insertMedia(server, (await insertModel(server)).id);

      await patchModel({ coverMediaId: photo.id }).expect(422);
    });
  });

  describe('as talent', () => {
    let talent;

    beforeEach(async () => {
      talent = await server.signIn('talent', { modelId: model.id });
    });

    test('changes their own profile', async () => {
      const changes = { bio: 'Kathak dancer', city: 'Goa', waistCm: 63, eyes: 'Hazel' };

      await patchModel(changes, talent).expect(200);

      expect(await readModel(model.id)).toMatchObject(changes);
    });

    test.each([{ displayName: 'Someone Else' }, { division: 'men' }, { published: false }])(
      'changes nothing when the request includes %j',
      async (changes) => {
        const original = await readModel(model.id);

        await patchModel({ ...changes, city: 'Goa' }, talent).expect(403);

        expect(await readModel(model.id)).toEqual(original);
      },
    );

    test('returns 404 for another model', async () => {
      const otherModel = await insertModel(server);

      await talent.patch(`/models/${otherModel.id}`).send({ city: 'Goa' }).expect(404);
    });
  });
});
