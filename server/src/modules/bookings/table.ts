import { sql } from 'drizzle-orm';
import {
  check,
  doublePrecision,
  index,
  numeric,
  pgEnum,
  pgTable,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';
import { createdAtColumn, idColumn, INSTANT } from '../../db/columns.js';
import { clients } from '../clients/table.js';
import { enquiries } from '../enquiries/table.js';
import { models } from '../models/table.js';

export const bookingStatusEnum = pgEnum('booking_status', [
  'option',
  'confirmed',
  'completed',
  'cancelled',
]);

export const bookings = pgTable(
  'bookings',
  {
    ...idColumn,
    modelId: uuid()
      .notNull()
      .references(() => models.id),
    clientId: uuid()
      .notNull()
      .references(() => clients.id),
    enquiryId: uuid().references(() => enquiries.id),
    title: text().notNull(),
    callTime: timestamp(INSTANT).notNull(),
    wrapTime: timestamp(INSTANT).notNull(),
    timeZone: text().notNull(),
    locationName: text().notNull(),
    address: text().notNull(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    rate: numeric({ precision: 12, scale: 2 }),
    currency: text().notNull().default('INR'),
    contactRole: text().notNull().default(''),
    wardrobe: text().notNull().default(''),
    notes: text().notNull().default(''),
    status: bookingStatusEnum().notNull(),
    ...createdAtColumn,
  },
  (table) => [
    check('bookings_wrap_after_call', sql`${table.wrapTime} > ${table.callTime}`),
    index().on(table.callTime, table.id),
    index().on(table.modelId, table.callTime),
    index().on(table.clientId, table.callTime),
  ],
);

export type BookingRow = typeof bookings.$inferSelect;
