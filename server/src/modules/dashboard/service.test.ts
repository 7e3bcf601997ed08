import { describe, expect, test } from 'vitest';
import { insertBooking } from '../../../test/factories/bookings.js';
import { insertCheckIn } from '../../../test/factories/check-ins.js';
import { insertEnquiry } from '../../../test/factories/enquiries.js';
import { insertMedia, insertModel } from '../../../test/factories/models.js';
import { useTestServer } from '../../../test/support/test-server.js';

const server = useTestServer();

async function getDashboard(time = '2027-02-12T10:00+05:30') {
  server.clock.setTime(time);
  const staff = await server.signIn('staff');
  return (await staff.get('/dashboard').expect(200)).body;
}

describe('GET /dashboard', () => {
  test('counts only new enquiries', async () => {
    const { id } = await insertModel(server);
    for (const status of ['new', 'in_progress']) await insertEnquiry(server, [id], { status });

    expect((await getDashboard()).newEnquiryCount).toBe(1);
  });

  test('counts today’s bookings unless cancelled', async () => {
    for (const status of ['option', 'confirmed', 'cancelled']) {
      await insertBooking(server, { status });
    }
    await insertBooking(server, { callTime: '2027-02-13T06:30+05:30' });

    expect((await getDashboard()).todayBookingCount).toBe(2);
  });

  test('counts only check-ins that await review', async () => {
    for (const reviewStatus of ['pending', 'accepted']) {
      await insertCheckIn(server, await insertBooking(server), { reviewStatus });
    }

    expect((await getDashboard()).pendingCheckInCount).toBe(1);
  });

  test('counts only pending media', async () => {
    const { id } = await insertModel(server);
    for (const status of ['pending', 'approved']) await insertMedia(server, id, { status });

    expect((await getDashboard()).pendingMediaCount).toBe(1);
  });

  test('starts the day at midnight in the agency’s time zone', async () => {
    expect((await getDashboard('2027-02-11T18:30Z')).today).toBe('2027-02-12');
  });

  test('lists who is on set by call time, with their check-in', async () => {
    const later = await insertBooking(server, { callTime: '2027-02-12T14:00+05:30' });
    const earlier = await insertBooking(server);
    await insertCheckIn(server, earlier);

    expect((await getDashboard()).onSetBookings).toMatchObject([
      { id: earlier.id, checkIn: { flag: 'ok' } },
      { id: later.id, checkIn: null },
    ]);
  });

  test('does not list an option as on set', async () => {
    await insertBooking(server, { status: 'option' });

    expect((await getDashboard()).onSetBookings).toEqual([]);
  });

  test.each([
    ['2027-02-12T02:00+05:30', 1],
    ['2027-02-12T07:00+05:30', 0],
  ])('lists last night’s shoot until its wrap (at %s: %i)', async (time, expectedCount) => {
    await insertBooking(server, { callTime: '2027-02-11T20:00+05:30' });

    expect((await getDashboard(time)).onSetBookings).toHaveLength(expectedCount);
  });

  test('refuses talent', async () => {
    const talent = await server.signIn('talent', { modelId: (await insertModel(server)).id });

    await talent.get('/dashboard').expect(403);
  });
});
