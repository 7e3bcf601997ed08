import { date, index, integer, pgEnum, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { createdAtColumn, idColumn } from '../../db/columns.js';
import { ENQUIRY_STATUSES, ENQUIRY_USAGES } from './schemas.js';

export const enquiryUsageEnum = pgEnum('enquiry_usage', ENQUIRY_USAGES);
export const enquiryStatusEnum = pgEnum('enquiry_status', ENQUIRY_STATUSES);

export const enquiries = pgTable(
  'enquiries',
  {
    ...idColumn,
    refCode: text().notNull().unique(),
    name: text().notNull(),
    company: text(),
    email: text().notNull(),
    phone: text().notNull(),
    dateFrom: date().notNull(),
    dateTo: date().notNull(),
    city: text().notNull(),
    usage: enquiryUsageEnum().notNull(),
    budgetNote: text(),
    message: text().notNull(),
    modelIds: uuid().array().notNull(),
    status: enquiryStatusEnum().notNull().default('new'),
    /** `normalizeSearchText` of the reference, name and company. */
    searchText: text().notNull(),
    deviceId: text().notNull(),
    /** 1 for a device's first enquiry, 2 for its second. Being unique, it serialises the device's inserts. */
    deviceSequence: integer().notNull(),
    idempotencyKey: text(),
    ...createdAtColumn,
  },
  (table) => [
    index().on(table.status, table.createdAt, table.id),
    index().on(table.createdAt, table.id),
    index('enquiries_search_index').using('gin', table.searchText.op('gin_trgm_ops')),
    unique('enquiries_device_sequence_unique').on(table.deviceId, table.deviceSequence),
    unique('enquiries_idempotency_key_unique').on(table.deviceId, table.idempotencyKey),
  ],
);

export type EnquiryRow = typeof enquiries.$inferSelect;
