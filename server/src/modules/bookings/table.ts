import { sql } from 'drizzle-orm';
import {
  check,
  date,
  doublePrecision,
  index,
  integer,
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
import { BOOKING_STATUSES } from './schemas.js';

export const bookingStatusEnum = pgEnum('booking_status', BOOKING_STATUSES);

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
    /** The date of `callTime` in `timeZone`: the day that calendars show the booking on. */
    callDate: date().notNull(),
    callTime: timestamp(INSTANT).notNull(),
    wrapTime: timestamp(INSTANT).notNull(),
    timeZone: text().notNull(),
    locationName: text().notNull(),
    address: text().notNull(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    rate: numeric({ precision: 12, scale: 2, mode: 'number' }),
    currency: text({ enum: ['INR'] })
      .notNull()
      .default('INR'),
    contactRole: text().notNull().default(''),
    wardrobe: text().notNull().default(''),
    notes: text().notNull().default(''),
    status: bookingStatusEnum().notNull(),
    /** Counts the edits; calendar apps apply the attachment with the highest iCalendar SEQUENCE. */
    revision: integer().notNull().default(0),
    ...createdAtColumn,
  },
  (table) => [
    check('bookings_wrap_after_call', sql`${table.wrapTime} > ${table.callTime}`),
    index().on(table.callDate, table.callTime, table.id),
    index().on(table.status, table.callDate, table.callTime, table.id),
    index().on(table.modelId, table.callDate, table.callTime, table.id),
    index().on(table.clientId, table.callDate, table.callTime, table.id),
    index().on(table.enquiryId),
    index('bookings_confirmed_wrap_index')
      .on(table.wrapTime)
      .where(sql`${table.status} = 'confirmed'`),
  ],
);

export type BookingRow = typeof bookings.$inferSelect;
export type NewBookingRow = typeof bookings.$inferInsert;
