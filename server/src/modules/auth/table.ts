import { index, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import { createdAtColumn, idColumn, INSTANT } from '../../db/columns.js';
import { users } from '../users/table.js';

export const sessions = pgTable(
  'sessions',
  {
    ...idColumn,
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    refreshTokenHash: text().notNull().unique(),
    expiresAt: timestamp(INSTANT).notNull(),
    ...createdAtColumn,
  },
  (table) => [index().on(table.userId)],
);

export const passwordResets = pgTable(
  'password_resets',
  {
    tokenHash: text().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    expiresAt: timestamp(INSTANT).notNull(),
  },
  (table) => [index().on(table.userId)],
);
