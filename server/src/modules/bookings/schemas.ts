import { z } from 'zod';
import {
  createArrayQuerySchema,
  createLineSchema,
  createTextSchema,
  idSchema,
} from '../../http/field-schemas.js';
import { createPageSchema, pageQuerySchema } from '../../http/pagination.js';
import {
  dateSchema,
  localTimeSchema,
  timeZoneSchema,
  zonedTimeSchema,
} from '../../time/time-zones.js';
import { bookedModelSchema } from '../booked-models/schemas.js';
import { checkInSummarySchema } from '../checkins/schemas.js';
import { rateSchema } from './rate.js';

export const BOOKING_STATUSES = ['option', 'confirmed', 'completed', 'cancelled'] as const;

const MAX_SHOOT_MODELS = 50;
const MAX_SHOOT_DAYS = 31;
const COORDINATES_MESSAGE = 'Enter coordinates like 26.9124, 75.7873';

const bookingStatusSchema = z.enum(BOOKING_STATUSES).meta({ id: 'BookingStatus' });

export const initialStatusSchema = z.enum(['option', 'confirmed']);

const localPeriodSchema = z.object({ callTime: localTimeSchema, wrapTime: localTimeSchema });

/** What the bookings of one shoot have in common. */
export const shootDetailsSchema = z.object({
  title: createLineSchema(120).min(1, 'Enter a title'),
  timeZone: timeZoneSchema.optional(),
  locationName: createLineSchema(120).min(1, 'Enter the location’s name'),
  address: createTextSchema(300).min(1, 'Enter the address'),
  lat: z.number().min(-90, COORDINATES_MESSAGE).max(90, COORDINATES_MESSAGE),
  lng: z.number().min(-180, COORDINATES_MESSAGE).max(180, COORDINATES_MESSAGE),
  rate: rateSchema.nullable().optional(),
  currency: z.literal('INR').optional(),
  contactRole: createLineSchema(120).optional(),
  wardrobe: createTextSchema(1000).optional(),
  notes: createTextSchema(2000).optional(),
});

/** Describes one booking for each of `modelIds` on each of `days`. */
export const shootPlanSchema = z.object({
  modelIds: z
    .array(idSchema)
    .min(1, 'Choose at least one model')
    .max(MAX_SHOOT_MODELS, `Choose ${MAX_SHOOT_MODELS} models or fewer`)
    .overwrite((ids) => [...new Set(ids)]),
  days: z
    .array(localPeriodSchema)
    .min(1, 'Choose at least one day')
    .max(MAX_SHOOT_DAYS, `Choose ${MAX_SHOOT_DAYS} days or fewer`),
});

const bookingFieldsSchema = shootDetailsSchema.extend({
  modelId: idSchema,
  clientId: idSchema,
  ...localPeriodSchema.shape,
});

export const bookingInputSchema = bookingFieldsSchema
  .extend({ id: idSchema.optional(), status: initialStatusSchema.optional() })
  .meta({ id: 'BookingInput' });

export const bookingChangesSchema = bookingFieldsSchema
  .extend({ status: bookingStatusSchema })
  .partial()
  .meta({ id: 'BookingChanges' });

const locationSchema = z.object({
  locationName: z.string(),
  address: z.string(),
  lat: z.number(),
  lng: z.number(),
  timeZone: z.string(),
});

export const bookingSchema = locationSchema
  .extend({
    id: z.string(),
    modelId: z.string(),
    model: bookedModelSchema,
    clientId: z.string(),
    client: z.object({ id: z.string(), company: z.string() }),
    enquiryId: z.string().nullable(),
    title: z.string(),
    status: bookingStatusSchema,
    callDate: z.string().meta({ format: 'date' }),
    callTime: zonedTimeSchema,
    wrapTime: zonedTimeSchema,
    timeZoneAbbreviation: z.string().meta({ description: 'At call time.' }),
    wrapTimeZoneAbbreviation: z.string().meta({ description: 'Differs across a clock change.' }),
    rate: z.number().nullable().optional().meta({ description: 'Sent to staff only.' }),
    currency: z.literal('INR'),
    contactRole: z.string(),
    wardrobe: z.string(),
    notes: z.string(),
    hasOverlap: z.boolean(),
    checkIn: checkInSummarySchema.nullable(),
  })
  .meta({ id: 'Booking' });

export const bookingPageSchema = createPageSchema(bookingSchema).meta({ id: 'BookingPage' });
export const bookingListSchema = z.object({ items: z.array(bookingSchema) });

/** `from` and `to` are inclusive and compare with `callDate`. */
const bookingFiltersSchema = z.object({
  from: dateSchema.optional(),
  to: dateSchema.optional(),
  modelId: idSchema.optional(),
  clientId: idSchema.optional(),
  enquiryId: idSchema.optional(),
  status: createArrayQuerySchema(bookingStatusSchema, BOOKING_STATUSES.length).optional(),
});

export const bookingListQuerySchema = pageQuerySchema.extend({
  ...bookingFiltersSchema.shape,
  order: z.enum(['oldest', 'newest']).optional(),
});

export const bookingDayQuerySchema = bookingFiltersSchema.required({ from: true, to: true });

export const bookingDayListSchema = z.object({
  items: z.array(z.object({ date: z.string(), bookingCount: z.int() }).meta({ id: 'BookingDay' })),
});

export const bookingLocationListSchema = z.object({
  items: z.array(locationSchema.meta({ id: 'BookingLocation' })),
});

export const overlapSearchSchema = shootPlanSchema
  .extend({ timeZone: timeZoneSchema, excludedBookingId: idSchema.optional() })
  .meta({ id: 'OverlapSearch' });

export type Booking = z.infer<typeof bookingSchema>;
export type BookingStatus = z.infer<typeof bookingStatusSchema>;
export type BookingInput = z.infer<typeof bookingInputSchema>;
export type BookingChanges = z.infer<typeof bookingChangesSchema>;
export type BookingFilters = z.infer<typeof bookingFiltersSchema>;
export type BookingListQuery = z.infer<typeof bookingListQuerySchema>;
export type BookingDayList = z.infer<typeof bookingDayListSchema>;
export type BookingLocationList = z.infer<typeof bookingLocationListSchema>;
export type LocalPeriod = z.infer<typeof localPeriodSchema>;
export type OverlapSearch = z.infer<typeof overlapSearchSchema>;
