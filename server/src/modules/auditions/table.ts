import { index, pgEnum, pgTable, text, timestamp, unique, uuid } from 'drizzle-orm/pg-core';
import { createdAtColumn, idColumn, INSTANT } from '../../db/columns.js';
import { models } from '../models/table.js';
import { users } from '../users/table.js';
import { AUDITION_RESPONSES } from './schemas.js';

export const auditionResponseEnum = pgEnum('audition_response', AUDITION_RESPONSES);

export const auditions = pgTable(
  'auditions',
  {
    ...idColumn,
    title: text().notNull(),
    brief: text().notNull().default(''),
    startsAt: timestamp(INSTANT).notNull(),
    timeZone: text().notNull(),
    place: text().notNull(),
    bring: text().notNull().default(''),
    createdBy: uuid().references(() => users.id, { onDelete: 'set null' }),
    ...createdAtColumn,
  },
  (table) => [index().on(table.startsAt, table.id)],
);

export const assignments = pgTable(
  'assignments',
  {
    ...idColumn,
    auditionId: uuid()
      .notNull()
      .references(() => auditions.id, { onDelete: 'cascade' }),
    modelId: uuid()
      .notNull()
      .references(() => models.id),
    response: auditionResponseEnum().notNull().default('pending'),
  },
  (table) => [
    unique('assignments_audition_model_unique').on(table.auditionId, table.modelId),
    index().on(table.modelId),
  ],
);

export type AuditionRow = typeof auditions.$inferSelect;
export type AssignmentRow = typeof assignments.$inferSelect;
