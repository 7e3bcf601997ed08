import {
  boolean,
  doublePrecision,
  integer,
  pgEnum,
  pgTable,
  real,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';
import { idColumn, INSTANT } from '../../db/columns.js';
import { bookings } from '../bookings/table.js';
import { models } from '../models/table.js';

export const checkInFlagEnum = pgEnum('check_in_flag', ['ok', 'far', 'no_location']);
export const reviewStatusEnum = pgEnum('check_in_review_status', [
  'pending',
  'accepted',
  'disputed',
]);

export const checkIns = pgTable('check_ins', {
  ...idColumn,
  bookingId: uuid()
    .notNull()
    .unique()
    .references(() => bookings.id),
  modelId: uuid()
    .notNull()
    .references(() => models.id),
  at: timestamp(INSTANT).notNull(),
  receivedAt: timestamp(INSTANT).notNull(),
  lat: doublePrecision(),
  lng: doublePrecision(),
  accuracyM: real(),
  distanceM: integer(),
  mocked: boolean().notNull().default(false),
  flag: checkInFlagEnum().notNull(),
  reviewStatus: reviewStatusEnum().notNull(),
});

export type CheckInRow = typeof checkIns.$inferSelect;
