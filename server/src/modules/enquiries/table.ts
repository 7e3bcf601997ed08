import { date, index, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createdAtColumn, idColumn } from '../../db/columns.js';

export const enquiryUsageEnum = pgEnum('enquiry_usage', [
  'editorial',
  'commercial',
  'e-commerce',
  'campaign',
  'other',
]);
export const enquiryStatusEnum = pgEnum('enquiry_status', [
  'new',
  'in_progress',
  'converted',
  'closed',
]);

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
    ...createdAtColumn,
  },
  (table) => [index().on(table.status, table.createdAt, table.id)],
);
