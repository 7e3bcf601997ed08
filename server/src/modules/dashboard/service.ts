import { and, between, eq, gt, inArray, ne, or, sql } from 'drizzle-orm';
import type { Dependencies } from '../../dependencies.js';
import type { Caller } from '../../http/caller.js';
import { getLocalDate } from '../../time/time-zones.js';
import { loadBookings } from '../bookings/load-bookings.js';
import { bookings } from '../bookings/table.js';
import { checkIns } from '../checkins/table.js';
import { enquiries } from '../enquiries/table.js';
import { media } from '../media/table.js';
import type { Dashboard } from './schemas.js';

/** The agenda lists the rest of a busier day. */
const MAX_ON_SET_COUNT = 30;

export async function getDashboard(caller: Caller, dependencies: Dependencies): Promise<Dashboard> {
  const { database, clock, config } = dependencies;
  const now = clock.now();
  const today = getLocalDate(now, config.agencyTimeZone);
  const isToday = eq(bookings.callDate, today);
  // Yesterday's bookings count while they run overnight. The range lets the index bound the scan.
  const isOnSet = and(
    inArray(bookings.status, ['confirmed', 'completed']),
    between(bookings.callDate, sql`${today}::date - 1`, today),
    or(isToday, gt(bookings.wrapTime, now)),
  );

  const [
    newEnquiryCount,
    todayBookingCount,
    pendingCheckInCount,
    pendingMediaCount,
    onSetBookings,
  ] = await Promise.all([
    database.$count(enquiries, eq(enquiries.status, 'new')),
    database.$count(bookings, and(isToday, ne(bookings.status, 'cancelled'))),
    database.$count(checkIns, eq(checkIns.reviewStatus, 'pending')),
    database.$count(media, eq(media.status, 'pending')),
    loadBookings(caller, dependencies, { condition: isOnSet, limit: MAX_ON_SET_COUNT }),
  ]);
  return {
    today,
    newEnquiryCount,
    todayBookingCount,
    pendingCheckInCount,
    pendingMediaCount,
    onSetBookings,
  };
}
