import { and, count, desc, gte, inArray, lte, ne, sql, sum, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { getOnlyRow, type Database } from '../../db/database.js';
import type { Dependencies } from '../../dependencies.js';
import type { Bounds, FilterOptions, ModelListQuery } from './schemas.js';
import { models, toComparisonKey } from './table.js';

const MAX_OPTIONS_PER_FIELD = 200;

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
  return sql`case when min(${column}) is not null
    then json_build_object('min', min(${column}), 'max', max(${column})) end`;
}

/** Returns each distinct value in its most common spelling; a tie goes to the capitalised one. */
async function listDistinctValues(database: Database, column: PgColumn): Promise<string[]> {
  // Grouping by the stored text first means that only its few distinct values are normalised.
  const spellings = database
    .select({ text: sql<string>`${column}`.as('text'), modelCount: count().as('model_count') })
    .from(models)
    .where(sql`${models.published}`)
    .groupBy(column)
    .as('spellings');
  const key = toComparisonKey(spellings.text);
  const spelling = sql`btrim(${spellings.text}) collate "C"`;
  const rows = await database
    .select({
      value: sql<string>`(array_agg(${spelling} order by ${spellings.modelCount} desc, ${spelling}))[1]`,
    })
    .from(spellings)
    .where(ne(key, ''))
    .groupBy(key)
    .orderBy(desc(sum(spellings.modelCount)), key)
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
