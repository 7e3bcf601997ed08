import { and, between, desc, eq, inArray, like, ne, sql } from 'drizzle-orm';
import type { Dependencies } from '../../dependencies.js';
import type { Caller } from '../../http/caller.js';
import { ApiError, createNotFoundError } from '../../http/errors.js';
import {
  buildCursorCondition,
  createInstantSortKey,
  toPage,
  type Page,
} from '../../http/pagination.js';
import { toContainsPattern } from '../../text/search.js';
import { loadBookings } from '../bookings/load-bookings.js';
import type { Booking } from '../bookings/schemas.js';
import { bookings } from '../bookings/table.js';
import { loadModelSummaries } from '../models/summaries.js';
import { toEnquiry } from './mapping.js';
import type { EnquiryDetail, EnquiryListQuery, EnquiryChanges, InboxEnquiry } from './schemas.js';
import { enquiries, type EnquiryRow } from './table.js';

const MAX_BOOKING_COUNT = 2000;

const SORT_KEY = createInstantSortKey(enquiries.createdAt, enquiries.id);

export async function listEnquiries(
  dependencies: Dependencies,
  query: EnquiryListQuery,
): Promise<Page<InboxEnquiry>> {
  const rows = await dependencies.database
    .select()
    .from(enquiries)
    .where(
      and(
        query.status ? eq(enquiries.status, query.status) : undefined,
        query.search ? like(enquiries.searchText, toContainsPattern(query.search)) : undefined,
        buildCursorCondition(query.cursor, SORT_KEY, 'desc'),
      ),
    )
    .orderBy(desc(enquiries.createdAt), desc(enquiries.id))
    .limit(query.limit + 1);
  const getModelSummary = await loadModelSummaries(
    dependencies,
    rows.flatMap((row) => row.modelIds),
  );
  return toPage(
    rows,
    query.limit,
    (row) => [row.createdAt, row.id],
    (row) => ({ ...toEnquiry(row), models: row.modelIds.map(getModelSummary) }),
  );
}

async function loadOtherBookings(
  caller: Caller,
  dependencies: Dependencies,
  { id, modelIds, dateFrom, dateTo }: EnquiryRow,
): Promise<Booking[]> {
  const condition = and(
    inArray(bookings.modelId, modelIds),
    // A night shoot called the day before can run into `dateFrom`.
    between(bookings.callDate, sql`${dateFrom}::date - 1`, dateTo),
    ne(bookings.status, 'cancelled'),
    sql`${bookings.enquiryId} is distinct from ${id}`,
  );
  const candidates = await loadBookings(caller, dependencies, {
    condition,
    limit: MAX_BOOKING_COUNT,
  });
  const localStartTime = `${dateFrom}T00:00`;
  return candidates.filter(
    ({ wrapTime }) => wrapTime.slice(0, localStartTime.length) > localStartTime,
  );
}

export async function getEnquiry(
  caller: Caller,
  dependencies: Dependencies,
  id: string,
): Promise<EnquiryDetail> {
  const [row] = await dependencies.database.select().from(enquiries).where(eq(enquiries.id, id));
  if (!row) throw createNotFoundError('enquiry');
  const [getModelSummary, ownBookings, otherBookings] = await Promise.all([
    loadModelSummaries(dependencies, row.modelIds),
    loadBookings(caller, dependencies, {
      condition: eq(bookings.enquiryId, id),
      limit: MAX_BOOKING_COUNT,
    }),
    loadOtherBookings(caller, dependencies, row),
  ]);
  return {
    ...toEnquiry(row),
    models: row.modelIds.map(getModelSummary),
    bookings: ownBookings,
    otherBookings,
  };
}

/** `converted` is final: leaving it would allow a second conversion. */
export async function updateEnquiry(
  caller: Caller,
  dependencies: Dependencies,
  id: string,
  { status }: EnquiryChanges,
): Promise<EnquiryDetail> {
  if (!status) return getEnquiry(caller, dependencies, id);
  const { rowCount } = await dependencies.database
    .update(enquiries)
    .set({ status })
    .where(and(eq(enquiries.id, id), ne(enquiries.status, 'converted')));
  const enquiry = await getEnquiry(caller, dependencies, id);
  if (rowCount === 0) {
    throw new ApiError(409, 'This enquiry has already been converted to a booking.');
  }
  return enquiry;
}
