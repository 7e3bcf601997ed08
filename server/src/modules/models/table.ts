import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import {
  boolean,
  index,
  integer,
  pgEnum,
  pgTable,
  real,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';
import { idColumn, INSTANT } from '../../db/columns.js';
import { DIVISIONS } from './schemas.js';

export const divisionEnum = pgEnum('division', DIVISIONS);

/** Makes "Mumbai" and "mumbai " equal. */
export function toComparisonKey(value: SQLWrapper | string): SQL {
  return sql`lower(btrim(${value}))`;
}

export const models = pgTable(
  'models',
  {
    ...idColumn,
    displayName: text().notNull(),
    /** `normalizeSearchText(displayName)`; the roster's search and sort key. */
    searchName: text().notNull(),
    division: divisionEnum().notNull(),
    heightCm: integer().notNull(),
    bustCm: integer(),
    waistCm: integer(),
    hipsCm: integer(),
    shoeEu: real(),
    hair: text().notNull().default(''),
    eyes: text().notNull().default(''),
    city: text().notNull().default(''),
    bio: text().notNull().default(''),
    instagram: text(),
    /** Has no foreign key, as media references models; cleared when its media stops being approved. */
    coverMediaId: uuid(),
    published: boolean().notNull().default(false),
    updatedAt: timestamp(INSTANT).notNull().defaultNow(),
  },
  (table) => [
    index('models_roster_index')
      .on(table.division, table.searchName, table.id)
      .where(sql`${table.published}`),
    // These three let counts and filter options read an index instead of the table.
    index('models_division_index')
      .on(table.division)
      .where(sql`${table.published}`),
    index('models_measurements_index')
      .on(table.heightCm, table.waistCm, table.bustCm, table.hipsCm, table.shoeEu, table.division)
      .where(sql`${table.published}`),
    // Not partial, because the planner ignores a partial index's expression statistics.
    index('models_attributes_index').on(
      table.published,
      toComparisonKey(table.city),
      toComparisonKey(table.hair),
      toComparisonKey(table.eyes),
      table.city,
      table.hair,
      table.eyes,
      table.division,
    ),
    index('models_name_index').on(table.searchName, table.id),
    index('models_search_index').using('gin', table.searchName.op('gin_trgm_ops')),
  ],
);

export type ModelRow = typeof models.$inferSelect;
