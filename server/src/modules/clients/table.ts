import { index, pgTable, text } from 'drizzle-orm/pg-core';
import { createdAtColumn, idColumn } from '../../db/columns.js';

export const clients = pgTable(
  'clients',
  {
    ...idColumn,
    company: text().notNull(),
    contactName: text().notNull(),
    email: text().notNull(),
    phone: text().notNull(),
    gstin: text(),
    notes: text().notNull().default(''),
    /** `normalizeSearchText` of company, contact name and email; the search and sort key. */
    searchText: text().notNull(),
    ...createdAtColumn,
  },
  (table) => [
    index().on(table.searchText, table.id),
    index('clients_search_index').using('gin', table.searchText.op('gin_trgm_ops')),
  ],
);

export type ClientRow = typeof clients.$inferSelect;
