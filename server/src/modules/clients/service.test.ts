import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { buildClientInput, insertClient } from '../../../test/factories/clients.js';
import { forceRace } from '../../../test/support/concurrency.js';
import { useTestServer } from '../../../test/support/test-server.js';
import { clients } from './table.js';

const server = useTestServer();
let staff;

beforeEach(async () => {
  staff = await server.signIn('staff');
});

async function listCompanies(query = {}) {
  const { body } = await staff.get('/clients').query(query).expect(200);
  return body.items.map((client) => client.company);
}

describe('POST /clients', () => {
  test('stores the client with a normalised email and phone', async () => {
    const input = buildClientInput({ email: ' Ananya@Example.com', phone: '098765 43210' });

    const created = await staff.post('/clients').send(input).expect(201);

    const { body } = await staff.get(`/clients/${created.body.id}`);
    expect(body).toMatchObject({ email: 'ananya@example.com', phone: '+919876543210' });
  });

  test('creates one client from concurrent replays', async () => {
    const input = buildClientInput({ id: randomUUID() });

    await Promise.all(
      Array.from({ length: 20 }, () => staff.post('/clients').send(input).expect(201)),
    );

    expect(await listCompanies()).toEqual(['Studio Neel']);
  });

  test('refuses a blank company', async () => {
    const { body } = await staff
      .post('/clients')
      .send(buildClientInput({ company: '  ' }))
      .expect(422);

    expect(body.errors).toEqual([{ field: 'company', message: 'Enter the company’s name' }]);
  });

  test.each([
    ['27AAPFU0939F1ZV', '27AAPFU0939F1ZV'],
    [' 27 aapfu-0939f 1zv ', '27AAPFU0939F1ZV'],
    ['29AAGCB7383J1Z4', '29AAGCB7383J1Z4'],
    ['', null],
  ])('stores the GSTIN "%s" as %s', async (gstin, expectedGstin) => {
    const { body } = await staff.post('/clients').send(buildClientInput({ gstin })).expect(201);

    expect(body.gstin).toBe(expectedGstin);
  });

  test.each([
    ['a wrong check character', '27AAPFU0939F1ZW', /typing mistake/],
    ['transposed characters', '27AAPFU9039F1ZV', /typing mistake/],
    ['14 characters', '27AAPFU0939F1Z', /15 letters and digits/],
  ])('refuses a GSTIN with %s', async (_name, gstin, message) => {
    const { body } = await staff.post('/clients').send(buildClientInput({ gstin })).expect(422);

    expect(body.errors).toEqual([{ field: 'gstin', message: expect.stringMatching(message) }]);
  });
});

describe('GET /clients', () => {
  test('pages by company name, ignoring case', async () => {
    for (const company of ['Studio Neel', 'loom Denim', 'Ambar']) {
      await insertClient(server, { company });
    }

    const { body } = await staff.get('/clients').query({ limit: 2 });

    expect(await listCompanies({ limit: 2 })).toEqual(['Ambar', 'loom Denim']);
    expect(await listCompanies({ cursor: body.nextCursor })).toEqual(['Studio Neel']);
  });

  test.each(['celeste', 'ROUX', 'camille@paris'])('finds a client by "%s"', async (search) => {
    await insertClient(server);
    await insertClient(server, {
      company: 'Maison Céleste',
      contactName: 'Camille Roux',
      email: 'camille@paris.test',
    });

    expect(await listCompanies({ search })).toEqual(['Maison Céleste']);
  });

  test('refuses talent', async () => {
    const talent = await server.signIn('talent');

    expect((await talent.get('/clients')).status).toBe(403);
  });
});

describe('PATCH /clients/{id}', () => {
  test('keeps concurrent edits to different fields searchable', async () => {
    const { id } = await insertClient(server);

    await forceRace(server, clients, () =>
      Promise.all([
        staff.patch(`/clients/${id}`).send({ company: 'Loom Denim' }).expect(200),
        staff.patch(`/clients/${id}`).send({ contactName: 'Rohan Bhatia' }).expect(200),
      ]),
    );

    expect(await listCompanies({ search: 'rohan' })).toEqual(['Loom Denim']);
    expect(await listCompanies({ search: 'loom' })).toEqual(['Loom Denim']);
  });

  test('changes nothing for an empty body', async () => {
    const client = await insertClient(server, { gstin: '27AAPFU0939F1ZV', notes: 'Pays early' });

    const { body } = await staff.patch(`/clients/${client.id}`).send({}).expect(200);

    expect(body).toEqual(client);
  });

  test('clears the GSTIN', async () => {
    const { id } = await insertClient(server, { gstin: '27AAPFU0939F1ZV' });

    const { body } = await staff.patch(`/clients/${id}`).send({ gstin: null }).expect(200);

    expect(body.gstin).toBeNull();
  });

  test('returns 404 for an unknown client', async () => {
    const response = await staff.patch(`/clients/${randomUUID()}`).send({ notes: 'Pays early' });

    expect(response.status).toBe(404);
  });
});
