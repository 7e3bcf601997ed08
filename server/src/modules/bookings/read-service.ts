import { and, count, desc, eq, gte, inArray, lte, max, ne, or, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { Dependencies } from '../../dependencies.js';
import type { Caller } from '../../http/caller.js';
import { createNotFoundError } from '../../http/errors.js';
import { idSchema } from '../../http/field-schemas.js';
import {
  buildCursorCondition,
  instantKeySchema,
  toPage,
  type Page,
  type SortKey,
} from '../../http/pagination.js';
import { dateSchema } from '../../time/time-zones.js';
import { buildOverlapCondition, loadBookings } from './load-bookings.js';
import { resolveDaySchedules } from './schedule.js';
import type {
  Booking,
  BookingDayList,
  BookingFilters,
  BookingListQuery,
  BookingLocationList,
  OverlapSearch,
} from './schemas.js';
import { bookings } from './table.js';

const MAX_OVERLAP_COUNT = 100;
const MAX_LOCATION_COUNT = 200;
/** Locations come from the latest bookings only, so the query's cost does not grow with history. */
const LOCATION_SOURCE_BOOKING_COUNT = 2000;

const SORT_KEY: SortKey = {
  columns: [bookings.callDate, bookings.callTime, bookings.id],
  schema: z.tuple([dateSchema, instantKeySchema, idSchema]),
};

function buildFilterCondition(filters: BookingFilters): SQL | undefined {
  const { from, to, modelId, clientId, enquiryId, status } = filters;
  return and(
    from ? gte(bookings.callDate, from) : undefined,
    to ? lte(bookings.callDate, to) : undefined,
    modelId ? eq(bookings.modelId, modelId) : undefined,
    clientId ? eq(bookings.clientId, clientId) : undefined,
    enquiryId ? eq(bookings.enquiryId, enquiryId) : undefined,
    status ? inArray(bookings.status, status) : undefined,
  );
}

export async function listBookings(
  caller: Caller,
  dependencies: Dependencies,
  query: BookingListQuery,
): Promise<Page<Booking>> {
  const items = await loadBookings(caller, dependencies, {
    condition: and(
      buildFilterCondition(query),
      buildCursorCondition(query.cursor, SORT_KEY, query.order === 'newest' ? 'desc' : 'asc'),
    ),
    limit: query.limit + 1,
    order: query.order,
  });
  return toPage(
    items,
    query.limit,
    ({ callDate, callTime, id }) => [callDate, new Date(callTime).toISOString(), id],
    (booking) => booking,
  );
}

export async function getBooking(
  caller: Caller,
  dependencies: Dependencies,
  bookingId: string,
): Promise<Booking> {
  const condition = eq(bookings.id, bookingId);
  const [booking] = await loadBookings(caller, dependencies, { condition, limit: 1 });
  if (!booking) throw createNotFoundError('booking');
  return booking;
}

export async function searchOverlaps(
  caller: Caller,
  dependencies: Dependencies,
  { modelIds, days, timeZone, excludedBookingId }: OverlapSearch,
): Promise<{ items: Booking[] }> {
  const schedules = resolveDaySchedules(days, timeZone);
  const condition = and(
    inArray(bookings.modelId, modelIds),
    excludedBookingId ? ne(bookings.id, excludedBookingId) : undefined,
    or(...schedules.map((schedule) => buildOverlapCondition(bookings, schedule))),
  );
  return {
    items: await loadBookings(caller, dependencies, { condition, limit: MAX_OVERLAP_COUNT }),
  };
}

export async function listBookingDays(
  { database }: Dependencies,
  filters: BookingFilters,
): Promise<BookingDayList> {
  const items = await database
    .select({ date: bookings.callDate, bookingCount: count() })
    .from(bookings)
    .where(buildFilterCondition(filters))
    .groupBy(bookings.callDate)
    .orderBy(bookings.callDate);
  return { items };
}

export async function listBookingLocations({
  database,
}: Dependencies): Promise<BookingLocationList> {
  const latestBookings = database
    .select()
    .from(bookings)
    .orderBy(desc(bookings.callDate))
    .limit(LOCATION_SOURCE_BOOKING_COUNT)
    .as('latest_bookings');
  const { locationName, address, lat, lng, timeZone, callTime } = latestBookings;
  const items = await database
    .select({ locationName, address, lat, lng, timeZone })
    .from(latestBookings)
    .groupBy(locationName, address, lat, lng, timeZone)
    .orderBy(desc(max(callTime)))
    .limit(MAX_LOCATION_COUNT);
  return { items };
}
