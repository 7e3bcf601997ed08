import { and, eq, inArray, lt } from 'drizzle-orm';
import type { Job } from '../../jobs/job.js';
import { bookings } from '../bookings/table.js';
import { checkIns } from './table.js';

/** Selects by state, not by the minute of the run, so it covers bookings missed during downtime. */
export const completeBookingsJob: Job = {
  name: 'complete-bookings',
  schedule: '* * * * *',
  async run({ database, clock, eventPublisher }) {
    const completedBookings = await database
      .update(bookings)
      .set({ status: 'completed' })
      .where(
        and(
          eq(bookings.status, 'confirmed'),
          lt(bookings.wrapTime, clock.now()),
          inArray(bookings.id, database.select({ id: checkIns.bookingId }).from(checkIns)),
        ),
      )
      .returning({ bookingId: bookings.id, modelId: bookings.modelId });
    for (const booking of completedBookings) {
      eventPublisher.publish({ name: 'booking:changed', ...booking });
    }
  },
};

export const checkInJobs: Job[] = [completeBookingsJob];
