import { sql } from 'drizzle-orm';
import { check, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import { createdAtColumn, idColumn, INSTANT } from '../../db/columns.js';
import { models } from '../models/table.js';
import { roleEnum } from '../users/table.js';

/** Accepting or revoking an invitation deletes its row. */
export const invitations = pgTable(
  'invitations',
  {
    ...idColumn,
    email: text().notNull().unique(),
    role: roleEnum().notNull(),
    modelId: uuid()
      .unique()
      .references(() => models.id, { onDelete: 'cascade' }),
    /** Null until the mail job issues a link. */
    tokenHash: text().unique(),
    expiresAt: timestamp(INSTANT).notNull(),
    ...createdAtColumn,
  },
  (table) => [
    check(
      'invitations_talent_has_model',
      sql`(${table.role} = 'talent') = (${table.modelId} is not null)`,
    ),
  ],
);

export type InvitationRow = typeof invitations.$inferSelect;
