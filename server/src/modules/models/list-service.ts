import { and, eq, inArray, like, or, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { Dependencies } from '../../dependencies.js';
import { isStaff, type Caller } from '../../http/caller.js';
import { createTextSchema, idSchema } from '../../http/field-schemas.js';
import { decodeCursor, toPage } from '../../http/pagination.js';
import { toContainsPattern } from '../../text/search.js';
import { buildCastingCondition } from './filter-service.js';
import type { ModelListQuery, ModelPage } from './schemas.js';
import { selectModelSummaries, toModelSummary } from './summaries.js';
import { models } from './table.js';

const sortKeySchema = z.tuple([createTextSchema(1000), idSchema]);

function buildVisibilityCondition(caller: Caller | null): SQL | undefined {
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

function buildCursorCondition(cursor: string | undefined): SQL | undefined {
  if (!cursor) return undefined;
  const [searchName, id] = decodeCursor(cursor, sortKeySchema);
  return sql`(${models.searchName}, ${models.id}) > (${searchName}, ${id})`;
}

export async function listModels(
  caller: Caller | null,
  dependencies: Dependencies,
  query: ModelListQuery,
): Promise<ModelPage> {
  const condition = and(buildVisibilityCondition(caller), buildFilterCondition(query));
  const pageCondition = and(condition, buildCursorCondition(query.cursor));
  const [rows, totalCount] = await Promise.all([
    selectModelSummaries(dependencies, pageCondition, query.limit + 1),
    dependencies.database.$count(models, condition),
  ]);
  const page = toPage(
    rows,
    query.limit,
    (row) => [row.searchName, row.id],
    (row) => toModelSummary(dependencies, row),
  );
  return { ...page, totalCount };
}
