import {
  and,
  asc,
  desc,
  eq,
  exists,
  gt,
  inArray,
  lt,
  ne,
  sql,
  type SQL,
  type SQLWrapper,
} from 'drizzle-orm';
import { alias, type AnyPgColumn } from 'drizzle-orm/pg-core';
import type { Dependencies } from '../../dependencies.js';
import { isStaff, type Caller } from '../../http/caller.js';
import { formatZonedTime, getZoneAbbreviation } from '../../time/time-zones.js';
import { loadBookedModels } from '../booked-models/service.js';
import { toCheckInSummary } from '../checkins/mapping.js';
import { checkIns } from '../checkins/table.js';
import { clients } from '../clients/table.js';
import type { Booking } from './schemas.js';
import { bookings } from './table.js';

interface BookingSelection {
  condition: SQL | undefined;
  limit: number;
  order?: 'oldest' | 'newest';
}

const otherBookings = alias(bookings, 'other_bookings');

/** Matches confirmed bookings that intersect `period`. Back-to-back bookings do not intersect. */
export function buildOverlapCondition(
  table: Record<'status' | 'callTime' | 'wrapTime', AnyPgColumn>,
  period: Record<'callTime' | 'wrapTime', Date | SQLWrapper>,
): SQL | undefined {
  return and(
    eq(table.status, 'confirmed'),
    lt(table.callTime, period.wrapTime),
    gt(table.wrapTime, period.callTime),
  );
}

function buildHasOverlapColumn({ database }: Dependencies): SQL<boolean> {
  const overlappingBookings = database
    .select({ id: otherBookings.id })
    .from(otherBookings)
    .where(
      and(
        eq(otherBookings.modelId, bookings.modelId),
        ne(otherBookings.id, bookings.id),
        buildOverlapCondition(otherBookings, bookings),
      ),
    );
  return sql`${and(inArray(bookings.status, ['option', 'confirmed']), exists(overlappingBookings))}`;
}

/** Loads bookings in agenda order, as `caller` may see them: talent get their own, without rates. */
export async function loadBookings(
  caller: Caller,
  dependencies: Dependencies,
  { condition, limit, order }: BookingSelection,
): Promise<Booking[]> {
  const ownModelIds = caller.modelId ? [caller.modelId] : [];
  const accessCondition = isStaff(caller) ? undefined : inArray(bookings.modelId, ownModelIds);
  const sortColumns = [bookings.callDate, bookings.callTime, bookings.id];
  const rows = await dependencies.database
    .select({
      booking: bookings,
      client: { id: clients.id, company: clients.company },
      checkIn: checkIns,
      hasOverlap: buildHasOverlapColumn(dependencies),
    })
    .from(bookings)
    .innerJoin(clients, eq(clients.id, bookings.clientId))
    .leftJoin(checkIns, eq(checkIns.bookingId, bookings.id))
    .where(and(accessCondition, condition))
    .orderBy(...sortColumns.map(order === 'newest' ? desc : asc))
    .limit(limit);
  const modelIds = rows.map(({ booking }) => booking.modelId);
  const getBookedModel = await loadBookedModels(dependencies, modelIds);

  return rows.map(({ booking, client, checkIn, hasOverlap }) => ({
    ...booking,
    model: getBookedModel(booking.modelId),
    client,
    callTime: formatZonedTime(booking.callTime, booking.timeZone),
    wrapTime: formatZonedTime(booking.wrapTime, booking.timeZone),
    timeZoneAbbreviation: getZoneAbbreviation(booking.callTime, booking.timeZone),
    wrapTimeZoneAbbreviation: getZoneAbbreviation(booking.wrapTime, booking.timeZone),
    rate: isStaff(caller) ? booking.rate : undefined,
    hasOverlap,
    checkIn: checkIn && toCheckInSummary(checkIn, booking.timeZone),
  }));
}
