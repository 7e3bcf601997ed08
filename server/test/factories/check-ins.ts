import { checkIns } from '../../src/modules/checkins/table.js';

/** Inserts an accepted check-in made on the site at call time. */
export async function insertCheckIn({ database }, booking, values = {}) {
  const [checkIn] = await database
    .insert(checkIns)
    .values({
      bookingId: booking.id,
      modelId: booking.modelId,
      at: booking.callTime,
      receivedAt: booking.callTime,
      lat: booking.lat,
      lng: booking.lng,
      accuracyM: 12,
      distanceM: 0,
      flag: 'ok',
      reviewStatus: 'accepted',
      ...values,
    })
    .returning();
  return checkIn;
}
