import { eq } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { insertBooking } from '../../../test/factories/bookings.js';
import { insertCheckIn } from '../../../test/factories/check-ins.js';
import { useTestServer } from '../../../test/support/test-server.js';
import { DAY_MS } from '../../time/durations.js';
import { bookings } from '../bookings/table.js';
import { completeBookingsJob } from './jobs.js';

const server = useTestServer();

async function insertCheckedInBooking(status = 'confirmed') {
  const booking = await insertBooking(server, { status });
  await insertCheckIn(server, booking);
  return booking;
}

async function runJobAfterWrap(booking, delayMs) {
  server.clock.setTime(new Date(booking.wrapTime.getTime() + delayMs));
  await completeBookingsJob.run(server, undefined);
}

async function getStatus(booking) {
  const [row] = await server.database.select().from(bookings).where(eq(bookings.id, booking.id));
  return row.status;
}

describe('completeBookingsJob', () => {
  test('completes a confirmed booking with a check-in after wrap', async () => {
    const booking = await insertCheckedInBooking();

    await runJobAfterWrap(booking, 1);

    expect(await getStatus(booking)).toBe('completed');
  });

  test('leaves the booking confirmed at wrap time itself', async () => {
    const booking = await insertCheckedInBooking();

    await runJobAfterWrap(booking, 0);

    expect(await getStatus(booking)).toBe('confirmed');
  });

  test('completes a booking when its first run is days after wrap', async () => {
    const booking = await insertCheckedInBooking();

    await runJobAfterWrap(booking, 3 * DAY_MS);

    expect(await getStatus(booking)).toBe('completed');
  });

  test('leaves a booking without a check-in confirmed', async () => {
    const booking = await insertBooking(server, { status: 'confirmed' });

    await runJobAfterWrap(booking, DAY_MS);

    expect(await getStatus(booking)).toBe('confirmed');
  });

  test('leaves a booking that was cancelled after its check-in cancelled', async () => {
    const booking = await insertCheckedInBooking('cancelled');

    await runJobAfterWrap(booking, DAY_MS);

    expect(await getStatus(booking)).toBe('cancelled');
  });

  test('publishes booking:changed once across repeated runs', async () => {
    const booking = await insertCheckedInBooking();

    await runJobAfterWrap(booking, 1);
    await runJobAfterWrap(booking, DAY_MS);

    expect(server.eventPublisher.events).toEqual([
      { name: 'booking:changed', bookingId: booking.id, modelId: booking.modelId },
    ]);
  });
});
