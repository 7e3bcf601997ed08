import { and, desc, eq, inArray, lt, ne } from 'drizzle-orm';
import type { Dependencies } from '../../src/dependencies.js';
import { bookings } from '../../src/modules/bookings/table.js';
import { checkIns } from '../../src/modules/checkins/table.js';
import { buildCheckInRow } from '../../src/modules/checkins/write-service.js';
import { models } from '../../src/modules/models/table.js';
import { MINUTE_MS } from '../../src/time/durations.js';
import { TALENT_MODEL_NAME } from './roster/index.js';

const METRES_PER_DEGREE_OF_LATITUDE = 111_195;

interface Arrival {
  /** `null` when the phone gave no position. */
  distanceM: number | null;
  minutesBeforeCall: number;
  deliveryDelayMin: number;
}

const ON_SITE_ARRIVAL: Arrival = { distanceM: 40, minutesBeforeCall: 18, deliveryDelayMin: 0 };

const FLAGGED_ARRIVALS: Arrival[] = [
  { distanceM: 1400, minutesBeforeCall: 6, deliveryDelayMin: 0 },
  { distanceM: null, minutesBeforeCall: 22, deliveryDelayMin: 0 },
  { distanceM: 85, minutesBeforeCall: 35, deliveryDelayMin: 190 },
];

/** Checks in the bookings that have wrapped. The latest await review, except the talent login's. */
export async function seedCheckIns({ database, clock }: Dependencies): Promise<void> {
  const rows = await database
    .select({ booking: bookings, isOtherModel: ne(models.displayName, TALENT_MODEL_NAME) })
    .from(bookings)
    .innerJoin(models, eq(models.id, bookings.modelId))
    .where(
      and(inArray(bookings.status, ['confirmed', 'completed']), lt(bookings.wrapTime, clock.now())),
    )
    .orderBy(desc(bookings.callTime), models.displayName);

  const remainingFlaggedArrivals = [...FLAGGED_ARRIVALS];
  for (const { booking, isOtherModel } of rows) {
    const flaggedArrival = isOtherModel ? remainingFlaggedArrivals.shift() : undefined;
    const { distanceM, minutesBeforeCall, deliveryDelayMin } = flaggedArrival ?? ON_SITE_ARRIVAL;
    const at = new Date(booking.callTime.getTime() - minutesBeforeCall * MINUTE_MS);
    const receivedAt = new Date(at.getTime() + deliveryDelayMin * MINUTE_MS);
    const position =
      distanceM === null
        ? {}
        : {
            lat: booking.lat + distanceM / METRES_PER_DEGREE_OF_LATITUDE,
            lng: booking.lng,
            accuracyM: 14,
          };
    await database.insert(checkIns).values(buildCheckInRow(booking, position, { at, receivedAt }));
  }
}
