import { boolean, index, integer, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createdAtColumn, idColumn } from '../../db/columns.js';
import { ROLES } from '../../http/caller.js';
import { models } from '../models/table.js';

export const roleEnum = pgEnum('role', ROLES);

export const users = pgTable(
  'users',
  {
    ...idColumn,
    email: text().notNull().unique(),
    passwordHash: text().notNull(),
    role: roleEnum().notNull(),
    modelId: uuid()
      .unique()
      .references(() => models.id),
    reminderLeadMin: integer().notNull().default(120),
    remindersOn: boolean().notNull().default(true),
    ...createdAtColumn,
  },
  (table) => [
    index().on(table.role, table.email),
    index('users_search_index').using('gin', table.email.op('gin_trgm_ops')),
  ],
);

export type UserRow = typeof users.$inferSelect;
