import { z } from 'zod';
import { idSchema, instantSchema } from '../../http/field-schemas.js';
import { createPageSchema, pageQuerySchema } from '../../http/pagination.js';
import { zonedTimeSchema } from '../../time/time-zones.js';
import { bookedModelSchema } from '../booked-models/schemas.js';

const MAX_ACCURACY_M = 20_000_000;

export const CHECK_IN_FLAGS = ['ok', 'far', 'no_location'] as const;
export const REVIEW_STATUSES = ['pending', 'accepted', 'disputed'] as const;

const flagSchema = z.enum(CHECK_IN_FLAGS).meta({ id: 'CheckInFlag' });
const reviewStatusSchema = z.enum(REVIEW_STATUSES).meta({ id: 'CheckInReviewStatus' });
const reviewReasonSchema = z
  .enum(['far', 'no_location', 'mocked', 'delayed'])
  .meta({ id: 'CheckInReviewReason' });

/** A check-in as its booking embeds it. */
export const checkInSummarySchema = z
  .object({
    id: z.string(),
    at: instantSchema,
    /** `at` in the booking's time zone. */
    localTime: zonedTimeSchema,
    distanceM: z.int().nullable(),
    flag: flagSchema,
    reviewStatus: reviewStatusSchema,
    reviewReasons: z.array(reviewReasonSchema),
  })
  .meta({ id: 'CheckInSummary' });

export const checkInSchema = checkInSummarySchema
  .extend({
    bookingId: z.string(),
    modelId: z.string(),
    receivedAt: instantSchema,
    lat: z.number().nullable(),
    lng: z.number().nullable(),
    accuracyM: z.number().nullable(),
    mocked: z.boolean(),
    model: bookedModelSchema,
    booking: z.object({
      title: z.string(),
      clientCompany: z.string(),
      locationName: z.string(),
      callTime: zonedTimeSchema,
      timeZoneAbbreviation: z.string(),
    }),
  })
  .meta({ id: 'CheckIn' });

export const checkInInputSchema = z
  .object({
    id: idSchema.optional(),
    bookingId: idSchema,
    at: z.iso.datetime({ offset: true }).max(40).optional(),
    lat: z.number().min(-90).max(90).nullish(),
    lng: z.number().min(-180).max(180).nullish(),
    accuracyM: z.number().min(0).max(MAX_ACCURACY_M).nullish(),
    mocked: z.boolean().optional(),
  })
  .refine(({ lat, lng }) => (typeof lat === 'number') === (typeof lng === 'number'), {
    path: ['lng'],
    error: 'A position needs both a latitude and a longitude',
  })
  .meta({ id: 'CheckInInput' });

export const checkInReviewSchema = z
  .object({ reviewStatus: z.enum(['accepted', 'disputed']) })
  .meta({ id: 'CheckInReview' });

export const checkInListQuerySchema = pageQuerySchema.extend({
  reviewStatus: reviewStatusSchema.optional(),
  bookingId: idSchema.optional(),
});

export const checkInPageSchema = createPageSchema(checkInSchema);

export type CheckInFlag = z.infer<typeof flagSchema>;
export type ReviewReason = z.infer<typeof reviewReasonSchema>;
export type CheckInSummary = z.infer<typeof checkInSummarySchema>;
export type CheckIn = z.infer<typeof checkInSchema>;
export type CheckInInput = z.infer<typeof checkInInputSchema>;
export type CheckInReview = z.infer<typeof checkInReviewSchema>;
export type CheckInListQuery = z.infer<typeof checkInListQuerySchema>;
