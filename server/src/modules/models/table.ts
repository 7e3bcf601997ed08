import { sql } from 'drizzle-orm';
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
    index('models_name_index').on(table.searchName, table.id),
    index('models_search_index').using('gin', table.searchName.op('gin_trgm_ops')),
  ],
);

export type ModelRow = typeof models.$inferSelect;
