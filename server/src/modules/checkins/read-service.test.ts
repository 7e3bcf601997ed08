import { describe, expect, test } from 'vitest';
import { insertBooking } from '../../../test/factories/bookings.js';
import { insertCheckIn } from '../../../test/factories/check-ins.js';
import { useTestServer } from '../../../test/support/test-server.js';

const server = useTestServer();

async function insertBookedCheckIn(values = {}) {
  return insertCheckIn(server, await insertBooking(server), values);
}

async function listIds(agent, query = {}) {
  const { body } = await agent.get('/checkins').query(query).expect(200);
  return body.items.map((checkIn) => checkIn.id);
}

describe('GET /checkins', () => {
  test('filters by review status', async () => {
    await insertBookedCheckIn();
    const pending = await insertBookedCheckIn({ flag: 'far', reviewStatus: 'pending' });

    const ids = await listIds(await server.signIn('staff'), { reviewStatus: 'pending' });

    expect(ids).toEqual([pending.id]);
  });

  test('filters by booking', async () => {
    await insertBookedCheckIn();
    const { id, bookingId } = await insertBookedCheckIn();

    expect(await listIds(await server.signIn('staff'), { bookingId })).toEqual([id]);
  });

  test('gives talent only their own check-ins', async () => {
    await insertBookedCheckIn();
    const { id, modelId } = await insertBookedCheckIn();

    expect(await listIds(await server.signIn('talent', { modelId }))).toEqual([id]);
  });

  test('gives nothing to talent who have no linked model', async () => {
    await insertBookedCheckIn();

    expect(await listIds(await server.signIn('talent'))).toEqual([]);
  });

  test('pages from newest to oldest', async () => {
    const older = await insertBookedCheckIn({ at: new Date('2027-01-10T01:00:00Z') });
    const newer = await insertBookedCheckIn({ at: new Date('2027-01-11T01:00:00Z') });
    const staff = await server.signIn('staff');

    const { body: firstPage } = await staff.get('/checkins').query({ limit: 1 }).expect(200);
    const remainingIds = await listIds(staff, { cursor: firstPage.nextCursor });

    expect([firstPage.items[0].id, ...remainingIds]).toEqual([newer.id, older.id]);
  });
});

describe('GET /checkins/{id}', () => {
  test('returns 404 for another model’s check-in', async () => {
    const { id } = await insertBookedCheckIn();
    const { modelId } = await insertBookedCheckIn();
    const talent = await server.signIn('talent', { modelId });

    expect((await talent.get(`/checkins/${id}`)).status).toBe(404);
  });

  test('keeps the flag and distance of a check-in whose coordinates were erased', async () => {
    const { id } = await insertBookedCheckIn({ lat: null, lng: null, flag: 'far', distanceM: 900 });
    const staff = await server.signIn('staff');

    const { body } = await staff.get(`/checkins/${id}`).expect(200);

    expect(body).toMatchObject({ lat: null, distanceM: 900, reviewReasons: ['far'] });
  });
});
