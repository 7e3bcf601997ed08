import { z } from 'zod';
import {
  createLineSchema,
  createTextSchema,
  emailSchema,
  idempotencyKeySchema,
  idSchema,
  instantSchema,
  phoneSchema,
  searchSchema,
} from '../../http/field-schemas.js';
import { createPageSchema, pageQuerySchema } from '../../http/pagination.js';
import { dateSchema } from '../../time/time-zones.js';
import { bookingSchema } from '../bookings/schemas.js';
import { modelSummarySchema } from '../models/schemas.js';

export const ENQUIRY_USAGES = [
  'editorial',
  'commercial',
  'e-commerce',
  'campaign',
  'other',
] as const;
export const ENQUIRY_STATUSES = ['new', 'in_progress', 'converted', 'closed'] as const;

const MAX_MODEL_COUNT = 100;
const MIN_MESSAGE_LENGTH = 10;

const usageSchema = z.enum(ENQUIRY_USAGES).meta({ id: 'EnquiryUsage' });
const statusSchema = z.enum(ENQUIRY_STATUSES).meta({ id: 'EnquiryStatus' });

export const enquiryHeadersSchema = z.object({
  'x-device-id': z.string().regex(/^[\w-]{1,64}$/),
  'idempotency-key': idempotencyKeySchema.optional(),
});

/** Dates in the past are valid, because a queued enquiry can arrive after them. */
export const enquiryInputSchema = z
  .object({
    name: createLineSchema(100).min(1, 'Enter your name'),
    company: createLineSchema(120).nullish(),
    email: emailSchema,
    phone: phoneSchema,
    dateFrom: dateSchema,
    dateTo: dateSchema,
    city: createLineSchema(100).min(1, 'Enter the city'),
    usage: usageSchema,
    budgetNote: createLineSchema(200).nullish(),
    message: createTextSchema(2000).min(
      MIN_MESSAGE_LENGTH,
      `Tell us a little more, in at least ${MIN_MESSAGE_LENGTH} characters`,
    ),
    modelIds: z
      .array(idSchema)
      .min(1, 'Add at least one model')
      .max(MAX_MODEL_COUNT, `Choose ${MAX_MODEL_COUNT} models or fewer`)
      .overwrite((modelIds) => [...new Set(modelIds)]),
  })
  .refine(({ dateFrom, dateTo }) => dateTo >= dateFrom, {
    path: ['dateTo'],
    error: 'The last day can’t be before the first',
  })
  .meta({ id: 'EnquiryInput' });

export const enquirySchema = z
  .object({
    id: z.string(),
    refCode: z.string(),
    name: z.string(),
    company: z.string().nullable(),
    email: z.string(),
    phone: z.string(),
    dateFrom: z.string().meta({ format: 'date' }),
    dateTo: z.string().meta({ format: 'date' }),
    city: z.string(),
    usage: usageSchema,
    budgetNote: z.string().nullable(),
    message: z.string(),
    modelIds: z.array(z.string()),
    status: statusSchema,
    createdAt: instantSchema,
  })
  .meta({ id: 'Enquiry' });

export const inboxEnquirySchema = enquirySchema
  .extend({ models: z.array(modelSummarySchema) })
  .meta({ id: 'InboxEnquiry' });

export const enquiryDetailSchema = inboxEnquirySchema
  .extend({
    bookings: z.array(bookingSchema).meta({ description: 'Created by converting this enquiry.' }),
    otherBookings: z
      .array(bookingSchema)
      .meta({ description: 'What else the models have on the shoot dates, unless cancelled.' }),
  })
  .meta({ id: 'EnquiryDetail' });

export const enquiryListQuerySchema = pageQuerySchema.extend({
  status: statusSchema.optional(),
  search: searchSchema.optional(),
});

export const enquiryPageSchema = createPageSchema(inboxEnquirySchema);

/** Only a conversion sets `converted`. */
export const enquiryChangesSchema = z
  .object({ status: z.enum(ENQUIRY_STATUSES).exclude(['converted']).optional() })
  .meta({ id: 'EnquiryChanges' });

export type EnquiryInput = z.infer<typeof enquiryInputSchema>;
export type Enquiry = z.infer<typeof enquirySchema>;
export type InboxEnquiry = z.infer<typeof inboxEnquirySchema>;
export type EnquiryDetail = z.infer<typeof enquiryDetailSchema>;
export type EnquiryListQuery = z.infer<typeof enquiryListQuerySchema>;
export type EnquiryChanges = z.infer<typeof enquiryChangesSchema>;
