import { and, count, desc, gte, inArray, lte, ne, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { getOnlyRow, type Database } from '../../db/database.js';
import type { Dependencies } from '../../dependencies.js';
import type { Bounds, FilterOptions, ModelListQuery } from './schemas.js';
import { models } from './table.js';

const MAX_OPTIONS_PER_FIELD = 200;

/** Makes "Mumbai" and "mumbai " equal. */
function toComparisonKey(value: PgColumn | string): SQL {
  return sql`lower(btrim(${value}))`;
}

function buildRangeCondition(column: PgColumn, min?: number, max?: number): SQL | undefined {
  return and(
    min === undefined ? undefined : gte(column, min),
    max === undefined ? undefined : lte(column, max),
  );
}

function buildValueCondition(column: PgColumn, values?: string[]): SQL | undefined {
  return values && inArray(toComparisonKey(column), values.map(toComparisonKey));
}

/** Bounds are inclusive. A model without a measurement matches no range on it. */
export function buildCastingCondition(query: ModelListQuery): SQL | undefined {
  return and(
    buildRangeCondition(models.heightCm, query.minHeightCm, query.maxHeightCm),
    buildRangeCondition(models.bustCm, query.minBustCm, query.maxBustCm),
    buildRangeCondition(models.waistCm, query.minWaistCm, query.maxWaistCm),
    buildRangeCondition(models.hipsCm, query.minHipsCm, query.maxHipsCm),
    buildRangeCondition(models.shoeEu, query.minShoeEu, query.maxShoeEu),
    buildValueCondition(models.city, query.city),
    buildValueCondition(models.hair, query.hair),
    buildValueCondition(models.eyes, query.eyes),
  );
}

function selectBounds(column: PgColumn): SQL<Bounds | null> {
  return sql`case when count(${column}) > 0
    then json_build_object('min', min(${column}), 'max', max(${column})) end`;
}

/** Returns each distinct value in its most common spelling; a tie goes to the capitalised one. */
async function listDistinctValues(database: Database, column: PgColumn): Promise<string[]> {
  const key = toComparisonKey(column);
  const rows = await database
    .select({ value: sql<string>`mode() within group (order by btrim(${column}) collate "C")` })
    .from(models)
    .where(and(sql`${models.published}`, ne(key, '')))
    .groupBy(key)
    .orderBy(desc(count()), key)
    .limit(MAX_OPTIONS_PER_FIELD);
  return rows.map((row) => row.value);
}

export async function getFilterOptions({ database }: Dependencies): Promise<FilterOptions> {
  const [boundsRows, city, hair, eyes] = await Promise.all([
    database
      .select({
        heightCm: selectBounds(models.heightCm),
        bustCm: selectBounds(models.bustCm),
        waistCm: selectBounds(models.waistCm),
        hipsCm: selectBounds(models.hipsCm),
        shoeEu: selectBounds(models.shoeEu),
      })
      .from(models)
      .where(sql`${models.published}`),
    listDistinctValues(database, models.city),
    listDistinctValues(database, models.hair),
    listDistinctValues(database, models.eyes),
  ]);
  return { ...getOnlyRow(boundsRows), city, hair, eyes };
}
