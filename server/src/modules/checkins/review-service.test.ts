import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { insertBooking } from '../../../test/factories/bookings.js';
import { insertCheckIn } from '../../../test/factories/check-ins.js';
import { useTestServer } from '../../../test/support/test-server.js';

const server = useTestServer();

describe('PATCH /checkins/{id}', () => {
  async function insertFarCheckIn(booking) {
    return insertCheckIn(server, booking, { flag: 'far', reviewStatus: 'pending' });
  }

  test.each(['accepted', 'disputed'])('lets staff mark a check-in %s', async (reviewStatus) => {
    const { id } = await insertFarCheckIn(await insertBooking(server));
    const staff = await server.signIn('staff');

    await staff.patch(`/checkins/${id}`).send({ reviewStatus }).expect(200);

    const { body } = await staff.get(`/checkins/${id}`).expect(200);
    expect(body.reviewStatus).toBe(reviewStatus);
  });

  test('does not let talent accept their own check-in', async () => {
    const booking = await insertBooking(server);
    const talent = await server.signIn('talent', { modelId: booking.modelId });
    const { id } = await insertFarCheckIn(booking);

    const response = await talent.patch(`/checkins/${id}`).send({ reviewStatus: 'accepted' });

    expect(response.status).toBe(403);
  });

  test('returns 404 for an unknown check-in', async () => {
    const staff = await server.signIn('staff');

    const response = await staff
      .patch(`/checkins/${randomUUID()}`)
      .send({ reviewStatus: 'accepted' });

    expect(response.status).toBe(404);
  });
});
