import { beforeEach, describe, expect, test } from 'vitest';
import { insertBooking } from '../../../test/factories/bookings.js';
import { insertCheckIn } from '../../../test/factories/check-ins.js';
import { insertEnquiry } from '../../../test/factories/enquiries.js';
import { insertModel } from '../../../test/factories/models.js';
import { useTestServer } from '../../../test/support/test-server.js';

const server = useTestServer();
let staff;

beforeEach(async () => {
  staff = await server.signIn('staff');
});

async function listIds(query, agent = staff) {
  const { body } = await agent.get('/bookings').query(query).expect(200);
  return body.items.map((booking) => booking.id);
}

async function getBooking({ id }, agent = staff) {
  const { body } = await agent.get(`/bookings/${id}`).expect(200);
  return body;
}

describe('GET /bookings', () => {
  test('includes both ends of the date range, midnight to midnight', async () => {
    await insertBooking(server, { callTime: '2027-02-11T23:59+05:30' });
    const first = await insertBooking(server, { callTime: '2027-02-12T00:00+05:30' });
    const last = await insertBooking(server, { callTime: '2027-02-13T23:59+05:30' });
    await insertBooking(server, { callTime: '2027-02-14T00:00+05:30' });

    expect(await listIds({ from: '2027-02-12', to: '2027-02-13' })).toEqual([first.id, last.id]);
  });

  test('lists an evening shoot in New York on its local date', async () => {
    const booking = await insertBooking(server, {
      callTime: '2027-02-12T21:00-05:00',
      timeZone: 'America/New_York',
    });

    expect(await listIds({ from: '2027-02-12', to: '2027-02-12' })).toEqual([booking.id]);
  });

  test.each(['modelId', 'clientId', 'enquiryId', 'status'])('filters by %s', async (field) => {
    const enquiry = await insertEnquiry(server, []);
    const booking = await insertBooking(server, { enquiryId: enquiry.id, status: 'option' });
    await insertBooking(server);

    expect(await listIds({ [field]: booking[field] })).toEqual([booking.id]);
  });

  test.each([
    ['oldest', ['2027-02-10', '2027-02-11', '2027-02-11', '2027-02-12']],
    ['newest', ['2027-02-12', '2027-02-11', '2027-02-11', '2027-02-10']],
  ])('pages through every booking, %s first', async (order, expectedDates) => {
    for (const date of ['2027-02-11', '2027-02-12', '2027-02-10', '2027-02-11']) {
      await insertBooking(server, { callTime: `${date}T09:00+05:30` });
    }

    const firstPage = await staff.get('/bookings').query({ order, limit: 2 });
    const cursor = firstPage.body.nextCursor;
    const lastPage = await staff.get('/bookings').query({ order, limit: 2, cursor });

    const items = [...firstPage.body.items, ...lastPage.body.items];
    expect(items.map((booking) => booking.callDate)).toEqual(expectedDates);
    expect(new Set(items.map((booking) => booking.id)).size).toBe(4);
  });
});

describe('a booking record', () => {
  test('has its model, client company, local times and rate for staff', async () => {
    const booking = await insertBooking(server, { rate: 125_000 });

    expect(await getBooking(booking)).toMatchObject({
      model: { displayName: 'Meher Sethi' },
      client: { company: 'Studio Neel' },
      callTime: '2027-02-12T06:30:00+05:30',
      wrapTime: '2027-02-12T17:00:00+05:30',
      timeZoneAbbreviation: 'IST',
      rate: 125_000,
      checkIn: null,
    });
  });

  test('embeds its check-in', async () => {
    const booking = await insertBooking(server);
    await insertCheckIn(server, booking, { distanceM: 100 });

    expect((await getBooking(booking)).checkIn).toMatchObject({ flag: 'ok', distanceM: 100 });
  });
});

describe('talent', () => {
  let ownBooking;
  let otherBooking;
  let talent;

  beforeEach(async () => {
    ownBooking = await insertBooking(server, { rate: 125_000 });
    otherBooking = await insertBooking(server);
    talent = await server.signIn('talent', { modelId: ownBooking.modelId });
  });

  test('list only their own bookings', async () => {
    expect(await listIds({}, talent)).toEqual([ownBooking.id]);
  });

  test('get nothing when filtering by another model', async () => {
    expect(await listIds({ modelId: otherBooking.modelId }, talent)).toEqual([]);
  });

  test('get a 404 for another model’s booking', async () => {
    const response = await talent.get(`/bookings/${otherBooking.id}`);

    expect(response.status).toBe(404);
  });

  test('never get a rate', async () => {
    const { body: page } = await talent.get('/bookings');

    expect(page.items[0]).not.toHaveProperty('rate');
    expect(await getBooking(ownBooking, talent)).not.toHaveProperty('rate');
  });

  test('get the client’s company without contact details', async () => {
    const { client } = await getBooking(ownBooking, talent);

    expect(client).toEqual({ id: ownBooking.clientId, company: 'Studio Neel' });
  });

  test('without a linked model get no bookings', async () => {
    expect(await listIds({}, await server.signIn('talent'))).toEqual([]);
  });
});

describe('hasOverlap', () => {
  test.each([
    { status: 'confirmed', otherStatus: 'confirmed', otherCallTime: '16:59', expectedValue: true },
    { status: 'confirmed', otherStatus: 'confirmed', otherCallTime: '17:00', expectedValue: false },
    { status: 'option', otherStatus: 'confirmed', otherCallTime: '12:00', expectedValue: true },
    { status: 'confirmed', otherStatus: 'option', otherCallTime: '12:00', expectedValue: false },
    { status: 'cancelled', otherStatus: 'confirmed', otherCallTime: '12:00', expectedValue: false },
  ])(
    'is $expectedValue for $status until 17:00 beside $otherStatus from $otherCallTime',
    async ({ status, otherStatus, otherCallTime, expectedValue }) => {
      const booking = await insertBooking(server, { status });
      await insertBooking(server, {
        modelId: booking.modelId,
        status: otherStatus,
        callTime: `2027-02-12T${otherCallTime}+05:30`,
      });

      expect((await getBooking(booking)).hasOverlap).toBe(expectedValue);
    },
  );

  test('ignores other models', async () => {
    const booking = await insertBooking(server);
    await insertBooking(server);

    expect((await getBooking(booking)).hasOverlap).toBe(false);
  });
});

describe('POST /bookings/overlap-search', () => {
  async function searchOverlapIds(modelId, callTime, wrapTime, options = {}) {
    const { body } = await staff
      .post('/bookings/overlap-search')
      .send({
        modelIds: [modelId],
        days: [{ callTime, wrapTime }],
        timeZone: 'Asia/Kolkata',
        ...options,
      })
      .expect(200);
    return body.items.map((booking) => booking.id);
  }

  test('finds a night shoot that began the day before', async () => {
    const { id, modelId } = await insertBooking(server, { callTime: '2027-02-11T22:00+05:30' });

    expect(await searchOverlapIds(modelId, '2027-02-12T08:00', '2027-02-12T12:00')).toEqual([id]);
  });

  test('compares instants across time zones', async () => {
    const { id, modelId } = await insertBooking(server);
    const options = { timeZone: 'America/New_York' };

    expect(
      await searchOverlapIds(modelId, '2027-02-11T19:00', '2027-02-11T21:00', options),
    ).toEqual([id]);
  });

  test('does not count back-to-back bookings', async () => {
    const { modelId } = await insertBooking(server);

    expect(await searchOverlapIds(modelId, '2027-02-12T04:00', '2027-02-12T06:30')).toEqual([]);
  });

  test('ignores the booking being edited', async () => {
    const { id, modelId } = await insertBooking(server);
    const options = { excludedBookingId: id };

    expect(
      await searchOverlapIds(modelId, '2027-02-12T08:00', '2027-02-12T12:00', options),
    ).toEqual([]);
  });

  test('ignores other models', async () => {
    await insertBooking(server);
    const model = await insertModel(server);

    expect(await searchOverlapIds(model.id, '2027-02-12T08:00', '2027-02-12T12:00')).toEqual([]);
  });
});

test('GET /booking-days counts the matching bookings on each day', async () => {
  await insertBooking(server);
  await insertBooking(server);
  await insertBooking(server, { status: 'cancelled' });

  const { body } = await staff
    .get('/booking-days')
    .query({ from: '2027-02-08', to: '2027-02-14', status: 'confirmed' });

  expect(body.items).toEqual([{ date: '2027-02-12', bookingCount: 2 }]);
});

test('GET /booking-locations lists each location once, latest first', async () => {
  await insertBooking(server);
  await insertBooking(server);
  await insertBooking(server, { locationName: 'Mill Studio', callTime: '2027-03-01T09:00+05:30' });

  const { body } = await staff.get('/booking-locations');

  expect(body.items.map((item) => item.locationName)).toEqual(['Mill Studio', 'Haveli courtyard']);
});
