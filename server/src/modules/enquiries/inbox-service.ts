import { and, desc, eq, like, ne, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { Dependencies } from '../../dependencies.js';
import { ApiError, createNotFoundError } from '../../http/errors.js';
import { idSchema } from '../../http/field-schemas.js';
import { decodeCursor, instantKeySchema, toPage, type Page } from '../../http/pagination.js';
import { toContainsPattern } from '../../text/search.js';
import { loadModelSummaries } from '../models/summaries.js';
import { toEnquiry } from './mapping.js';
import type { EnquiryListQuery, EnquiryUpdate, InboxEnquiry } from './schemas.js';
import { enquiries } from './table.js';

const sortKeySchema = z.tuple([instantKeySchema, idSchema]);

function buildCursorCondition(cursor: string | undefined): SQL | undefined {
  if (!cursor) return undefined;
  const [createdAt, id] = decodeCursor(cursor, sortKeySchema);
  return sql`(${enquiries.createdAt}, ${enquiries.id}) < (${createdAt}, ${id})`;
}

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
        buildCursorCondition(query.cursor),
      ),
    )
    .orderBy(desc(enquiries.createdAt), desc(enquiries.id))
    .limit(query.limit + 1);
  const getModel = await loadModelSummaries(
    dependencies,
    rows.flatMap((row) => row.modelIds),
  );
  return toPage(
    rows,
    query.limit,
    (row) => [row.createdAt, row.id],
    (row) => ({ ...toEnquiry(row), models: row.modelIds.map(getModel) }),
  );
}

export async function getEnquiry(dependencies: Dependencies, id: string): Promise<InboxEnquiry> {
  const [row] = await dependencies.database.select().from(enquiries).where(eq(enquiries.id, id));
  if (!row) throw createNotFoundError('enquiry');
  const getModel = await loadModelSummaries(dependencies, row.modelIds);
  return { ...toEnquiry(row), models: row.modelIds.map(getModel) };
}

/** `converted` is final: leaving it would allow a second conversion. */
export async function updateEnquiry(
  dependencies: Dependencies,
  id: string,
  { status }: EnquiryUpdate,
): Promise<InboxEnquiry> {
  if (!status) return getEnquiry(dependencies, id);
  const { rowCount } = await dependencies.database
    .update(enquiries)
    .set({ status })
    .where(and(eq(enquiries.id, id), ne(enquiries.status, 'converted')));
  const enquiry = await getEnquiry(dependencies, id);
  if (rowCount === 0)
    throw new ApiError(409, 'This enquiry has already been converted to a booking.');
  return enquiry;
}
