import { and, eq, inArray, like, or, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { Database } from '../../db/database.js';
import { prepareOnce } from '../../db/prepare-once.js';
import type { Dependencies } from '../../dependencies.js';
import { isStaff, type Caller } from '../../http/caller.js';
import { createTextSchema, idSchema } from '../../http/field-schemas.js';
import { decodeCursor, toPage } from '../../http/pagination.js';
import { toContainsPattern } from '../../text/search.js';
import { buildCastingCondition } from './filter-service.js';
import type { ModelListQuery, ModelPage } from './schemas.js';
import { modelSummaryColumn, toModelSummary, type ModelSummaryRow } from './summaries.js';
import { models } from './table.js';

const sortKeySchema = z.tuple([createTextSchema(1000), idSchema]);

function buildAccessCondition(caller: Caller | null): SQL | undefined {
  if (isStaff(caller)) return undefined;
  return or(sql`${models.published}`, caller?.modelId ? eq(models.id, caller.modelId) : undefined);
}

function buildFilterCondition(query: ModelListQuery): SQL | undefined {
  return and(
    query.division ? eq(models.division, query.division) : undefined,
    query.search ? like(models.searchName, toContainsPattern(query.search)) : undefined,
    query.ids ? inArray(models.id, query.ids) : undefined,
    query.published === undefined ? undefined : eq(models.published, query.published),
    buildCastingCondition(query),
  );
}

const cursorCondition = sql`(${models.searchName}, ${models.id}) >
  (${sql.placeholder('searchName')}, ${sql.placeholder('id')})`;

/**
 * Takes the page from the matches that the count reads anyway. Scanning the names in order instead
 * would read almost every row when the matches sort last.
 */
function buildFirstSearchPageQuery(database: Database, condition: SQL | undefined) {
  const matches = database
    .$with('matches')
    .as(
      database
        .select({ id: models.id, searchName: models.searchName })
        .from(models)
        .where(condition),
    );
  const pageIds = database
    .select({ id: matches.id })
    .from(matches)
    .orderBy(matches.searchName, matches.id)
    .limit(sql.placeholder('rowLimit'));
  return database
    .with(matches)
    .select({ summary: modelSummaryColumn, totalCount: database.$count(matches) })
    .from(models)
    .where(inArray(models.id, pageIds))
    .orderBy(models.searchName, models.id);
}

function buildPageQuery(caller: Caller | null, database: Database, query: ModelListQuery) {
  const condition = and(buildAccessCondition(caller), buildFilterCondition(query));
  if (query.search && !query.cursor) return buildFirstSearchPageQuery(database, condition);
  const totalCount = query.cursor ? sql<null>`null` : database.$count(models, condition);
  return database
    .select({ summary: modelSummaryColumn, totalCount })
    .from(models)
    .where(and(condition, query.cursor ? cursorCondition : undefined))
    .orderBy(models.searchName, models.id)
    .limit(sql.placeholder('rowLimit'));
}

/** A visitor's unfiltered browsing is most of the traffic and has few forms, so it is prepared. */
function selectPageRows(
  caller: Caller | null,
  database: Database,
  query: ModelListQuery,
): Promise<{ summary: ModelSummaryRow; totalCount: number | null }[]> {
  const { division = 'all', cursor, limit, ...filters } = query;
  const [searchName, id] = cursor ? decodeCursor(cursor, sortKeySchema) : [];
  const buildQuery = () => buildPageQuery(caller, database, query);
  const isBrowsing = caller === null && Object.keys(filters).length === 0;
  const pageQuery = isBrowsing
    ? prepareOnce(database, `browse_${division}_${cursor ? 'next' : 'first'}_page`, buildQuery)
    : buildQuery();
  return pageQuery.execute({ searchName, id, rowLimit: limit + 1 });
}

export async function listModels(
  caller: Caller | null,
  dependencies: Dependencies,
  query: ModelListQuery,
): Promise<ModelPage> {
  const rows = await selectPageRows(caller, dependencies.database, query);
  const page = toPage(
    rows,
    query.limit,
    ({ summary }) => [summary.searchName, summary.id],
    ({ summary }) => toModelSummary(dependencies, summary),
  );
  return query.cursor ? page : { ...page, totalCount: rows[0]?.totalCount ?? 0 };
}
