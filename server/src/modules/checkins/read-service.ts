import { and, desc, eq, sql, type SQL } from 'drizzle-orm';
import type { Dependencies } from '../../dependencies.js';
import { isStaff, type Caller } from '../../http/caller.js';
import { createNotFoundError } from '../../http/errors.js';
import {
  buildCursorCondition,
  createInstantSortKey,
  toPage,
  type Page,
} from '../../http/pagination.js';
import { formatZonedTime, getZoneAbbreviation } from '../../time/time-zones.js';
import { loadBookedModels } from '../booked-models/service.js';
import { bookings } from '../bookings/table.js';
import { clients } from '../clients/table.js';
import { toCheckInSummary } from './mapping.js';
import type { CheckIn, CheckInListQuery } from './schemas.js';
import { checkIns } from './table.js';

const SORT_KEY = createInstantSortKey(checkIns.at, checkIns.id);

function buildAccessCondition(caller: Caller): SQL | undefined {
  return isStaff(caller) ? undefined : sql`${checkIns.modelId} = ${caller.modelId}`;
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
    .where(and(buildAccessCondition(caller), condition))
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
      timeZoneAbbreviation: getZoneAbbreviation(callTime, timeZone),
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
    buildCursorCondition(query.cursor, SORT_KEY, 'desc'),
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
