import { and, desc, eq, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { Dependencies } from '../../dependencies.js';
import { isStaff, type Caller } from '../../http/caller.js';
import { createNotFoundError } from '../../http/errors.js';
import { idSchema } from '../../http/field-schemas.js';
import { decodeCursor, instantKeySchema, toPage, type Page } from '../../http/pagination.js';
import { formatZonedTime, getZoneAbbreviation } from '../../time/time-zones.js';
import { bookings } from '../bookings/table.js';
import { clients } from '../clients/table.js';
import { loadBookedModels } from '../booked-models/service.js';
import { toCheckInSummary } from './mapping.js';
import type { CheckIn, CheckInListQuery } from './schemas.js';
import { checkIns } from './table.js';

const sortKeySchema = z.tuple([instantKeySchema, idSchema]);

function buildVisibilityCondition(caller: Caller): SQL | undefined {
  return isStaff(caller) ? undefined : sql`${checkIns.modelId} = ${caller.modelId}`;
}

function buildCursorCondition(cursor: string | undefined): SQL | undefined {
  if (!cursor) return undefined;
  const [at, id] = decodeCursor(cursor, sortKeySchema);
  return sql`(${checkIns.at}, ${checkIns.id}) < (${at}, ${id})`;
}

/** Loads the matching check-ins that `caller` may see, newest first. */
async function loadCheckIns(
  caller: Caller,
  dependencies: Dependencies,
  condition: SQL | undefined,
  limit: number,
): Promise<CheckIn[]> {
  const rows = await dependencies.database
    .select({
      checkIn: checkIns,
      title: bookings.title,
      locationName: bookings.locationName,
      callTime: bookings.callTime,
      timeZone: bookings.timeZone,
      clientCompany: clients.company,
    })
    .from(checkIns)
    .innerJoin(bookings, eq(bookings.id, checkIns.bookingId))
    .innerJoin(clients, eq(clients.id, bookings.clientId))
    .where(and(buildVisibilityCondition(caller), condition))
    .orderBy(desc(checkIns.at), desc(checkIns.id))
    .limit(limit);
  const modelIds = rows.map(({ checkIn }) => checkIn.modelId);
  const getBookedModel = await loadBookedModels(dependencies, modelIds);

  return rows.map(({ checkIn, callTime, timeZone, ...booking }) => ({
    ...checkIn,
    ...toCheckInSummary(checkIn, timeZone),
    receivedAt: checkIn.receivedAt.toISOString(),
    model: getBookedModel(checkIn.modelId),
    booking: {
      ...booking,
      callTime: formatZonedTime(callTime, timeZone),
      timeZoneLabel: getZoneAbbreviation(callTime, timeZone),
    },
  }));
}

export async function listCheckIns(
  caller: Caller,
  dependencies: Dependencies,
  query: CheckInListQuery,
): Promise<Page<CheckIn>> {
  const condition = and(
    query.reviewStatus ? eq(checkIns.reviewStatus, query.reviewStatus) : undefined,
    query.bookingId ? eq(checkIns.bookingId, query.bookingId) : undefined,
    buildCursorCondition(query.cursor),
  );
  return toPage(
    await loadCheckIns(caller, dependencies, condition, query.limit + 1),
    query.limit,
    (checkIn) => [checkIn.at, checkIn.id],
    (checkIn) => checkIn,
  );
}

export async function getCheckIn(
  caller: Caller,
  dependencies: Dependencies,
  id: string,
): Promise<CheckIn> {
  const [checkIn] = await loadCheckIns(caller, dependencies, eq(checkIns.id, id), 1);
  if (!checkIn) throw createNotFoundError('check-in');
  return checkIn;
}
