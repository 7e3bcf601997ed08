import {
  boolean,
  doublePrecision,
  index,
  integer,
  pgEnum,
  pgTable,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';
import { idColumn, INSTANT } from '../../db/columns.js';
import { bookings } from '../bookings/table.js';
import { models } from '../models/table.js';
import { CHECK_IN_FLAGS, REVIEW_STATUSES } from './schemas.js';

export const checkInFlagEnum = pgEnum('check_in_flag', CHECK_IN_FLAGS);
export const reviewStatusEnum = pgEnum('check_in_review_status', REVIEW_STATUSES);

export const checkIns = pgTable(
  'check_ins',
  {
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
    accuracyM: doublePrecision(),
    distanceM: integer(),
    mocked: boolean().notNull().default(false),
    flag: checkInFlagEnum().notNull(),
    reviewStatus: reviewStatusEnum().notNull(),
  },
  (table) => [
    index().on(table.at, table.id),
    index().on(table.reviewStatus, table.at, table.id),
    index().on(table.modelId, table.at),
  ],
);

export type CheckInRow = typeof checkIns.$inferSelect;
