import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { insertBooking } from '../../../test/factories/bookings.js';
import { insertEnquiry } from '../../../test/factories/enquiries.js';
import { insertModel } from '../../../test/factories/models.js';
import { useTestServer } from '../../../test/support/test-server.js';

const server = useTestServer();
let staff;
let model;

beforeEach(async () => {
  staff = await server.signIn('staff');
  model = await insertModel(server);
});

function addEnquiry(values) {
  return insertEnquiry(server, [model.id], values);
}

async function listNames(query = {}) {
  const { body } = await staff.get('/enquiries').query(query).expect(200);
  return body.items.map((enquiry) => enquiry.name);
}

describe('GET /enquiries', () => {
  test('lists the newest first', async () => {
    await addEnquiry({ name: 'Earlier' });
    server.clock.advanceBy(1);
    await addEnquiry({ name: 'Later' });

    expect(await listNames()).toEqual(['Later', 'Earlier']);
  });

  test('filters by status', async () => {
    await addEnquiry({ name: 'Open' });
    await addEnquiry({ name: 'Closed', status: 'closed' });

    expect(await listNames({ status: 'closed' })).toEqual(['Closed']);
  });

  test.each(['k7m4q9xd', 'zoe', ' LOOM  denim'])('finds an enquiry by "%s"', async (search) => {
    await addEnquiry({ refCode: 'K7M4Q9XD', name: 'Zoë Dias', company: 'Loom Denim' });
    await addEnquiry();

    expect(await listNames({ search })).toEqual(['Zoë Dias']);
  });

  test('treats % as text', async () => {
    await addEnquiry();

    expect(await listNames({ search: '%' })).toEqual([]);
  });

  test('returns each enquiry once when times repeat across pages', async () => {
    for (const name of ['A', 'B', 'C']) await addEnquiry({ name });

    const { body } = await staff.get('/enquiries').query({ limit: 2 });
    const lastPageNames = await listNames({ limit: 2, cursor: body.nextCursor });

    expect([...body.items.map(({ name }) => name), ...lastPageNames].sort()).toEqual([
      'A',
      'B',
      'C',
    ]);
  });

  test('embeds the models in the order chosen, unpublished ones included', async () => {
    const tara = await insertModel(server, { displayName: 'Tara Pillai', published: false });
    await insertEnquiry(server, [tara.id, model.id]);

    const { body } = await staff.get('/enquiries');

    expect(body.items[0].models.map(({ displayName }) => displayName)).toEqual([
      'Tara Pillai',
      'Meher Sethi',
    ]);
  });

  test('refuses a visitor', async () => {
    await server.visitor.get('/enquiries').expect(401);
  });

  test('refuses talent', async () => {
    const talent = await server.signIn('talent', { modelId: model.id });

    await talent.get('/enquiries').expect(403);
  });
});

describe('GET /enquiries/{id}', () => {
  test('omits the device id', async () => {
    const { id, deviceId } = await addEnquiry();

    expect((await staff.get(`/enquiries/${id}`).expect(200)).text).not.toContain(deviceId);
  });

  test('returns 404 for an unknown id', async () => {
    await staff.get(`/enquiries/${randomUUID()}`).expect(404);
  });
});

describe('the bookings of an enquiry for 12 to 14 February', () => {
  async function getDetail({ id }) {
    return (await staff.get(`/enquiries/${id}`).expect(200)).body;
  }

  test.each([
    ['on the first day', { callTime: '2027-02-12T00:00+05:30' }],
    ['on the last day', { callTime: '2027-02-14T23:00+05:30' }],
    ['that is an option', { status: 'option' }],
    ['that runs overnight into the first day', { callTime: '2027-02-11T20:00+05:30' }],
  ])('include a booking %s', async (_description, values) => {
    const { id } = await insertBooking(server, { modelId: model.id, ...values });

    expect((await getDetail(await addEnquiry())).otherBookings).toMatchObject([{ id }]);
  });

  test.each([
    ['that wraps at midnight', { callTime: '2027-02-11T13:30+05:30' }],
    ['on the day after', { callTime: '2027-02-15T00:00+05:30' }],
    ['that is cancelled', { status: 'cancelled' }],
    ['of another model', { modelId: undefined }],
  ])('exclude a booking %s', async (_description, values) => {
    await insertBooking(server, { modelId: model.id, ...values });

    expect((await getDetail(await addEnquiry())).otherBookings).toEqual([]);
  });

  test('list the converted bookings apart from the others', async () => {
    const enquiry = await addEnquiry({ status: 'converted' });
    const { id } = await insertBooking(server, { modelId: model.id, enquiryId: enquiry.id });

    expect(await getDetail(enquiry)).toMatchObject({ bookings: [{ id }], otherBookings: [] });
  });
});

describe('PATCH /enquiries/{id}', () => {
  test.each([
    ['new', 'in_progress'],
    ['in_progress', 'closed'],
    ['closed', 'new'],
    ['closed', 'closed'],
  ])('moves %s to %s', async (status, nextStatus) => {
    const { id } = await addEnquiry({ status });

    await staff.patch(`/enquiries/${id}`).send({ status: nextStatus }).expect(200);

    expect((await staff.get(`/enquiries/${id}`)).body.status).toBe(nextStatus);
  });

  test('refuses to set converted', async () => {
    const { id } = await addEnquiry();

    await staff.patch(`/enquiries/${id}`).send({ status: 'converted' }).expect(422);
  });

  test('refuses to reopen a converted enquiry', async () => {
    const { id } = await addEnquiry({ status: 'converted' });

    await staff.patch(`/enquiries/${id}`).send({ status: 'new' }).expect(409);
  });

  test('changes nothing for an empty body', async () => {
    const { id } = await addEnquiry();

    expect((await staff.patch(`/enquiries/${id}`).send({})).body.status).toBe('new');
  });

  test('returns 404 for an unknown id', async () => {
    await staff.patch(`/enquiries/${randomUUID()}`).send({ status: 'closed' }).expect(404);
  });
});
