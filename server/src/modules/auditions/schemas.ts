import { z } from 'zod';
import { createLineSchema, createTextSchema, idSchema } from '../../http/field-schemas.js';
import { createPageSchema, pageQuerySchema } from '../../http/pagination.js';
import { localTimeSchema, timeZoneSchema, zonedTimeSchema } from '../../time/time-zones.js';
import { modelSummarySchema } from '../models/schemas.js';

export const AUDITION_RESPONSES = ['pending', 'attending', 'declined'] as const;
export const MAX_ASSIGNMENT_COUNT = 50;
export const ASSIGNMENT_LIMIT_MESSAGE = `An audition can have up to ${MAX_ASSIGNMENT_COUNT} models.`;

const auditionResponseSchema = z.enum(AUDITION_RESPONSES).meta({ id: 'AuditionResponse' });

export const assignmentSchema = z
  .object({
    id: z.string(),
    auditionId: z.string(),
    modelId: z.string(),
    response: auditionResponseSchema,
    model: modelSummarySchema,
  })
  .meta({ id: 'Assignment' });

export const auditionSchema = z
  .object({
    id: z.string(),
    title: z.string(),
    brief: z.string(),
    startsAt: zonedTimeSchema,
    timeZone: z.string(),
    timeZoneAbbreviation: z.string(),
    place: z.string(),
    bring: z.string(),
    createdBy: z.string().nullable(),
    assignments: z.array(assignmentSchema).describe('Talent get only their own.'),
  })
  .meta({ id: 'Audition' });

const auditionFieldsSchema = z.object({
  title: createLineSchema(120).min(1, 'Enter a title'),
  brief: createTextSchema(4000).optional(),
  startsAt: localTimeSchema,
  timeZone: timeZoneSchema.optional(),
  place: createLineSchema(300).min(1, 'Enter the place'),
  bring: createTextSchema(1000).optional(),
});

export const auditionInputSchema = auditionFieldsSchema
  .extend({
    id: idSchema.optional(),
    modelIds: z.array(idSchema).max(MAX_ASSIGNMENT_COUNT, ASSIGNMENT_LIMIT_MESSAGE).optional(),
  })
  .meta({ id: 'AuditionInput' });

export const auditionChangesSchema = auditionFieldsSchema.partial().meta({ id: 'AuditionChanges' });

export const auditionListQuerySchema = pageQuerySchema.extend({
  period: z.enum(['upcoming', 'past']).meta({ id: 'AuditionPeriod' }).optional(),
});

export const assignmentInputSchema = z.object({
  id: idSchema.optional(),
  auditionId: idSchema,
  modelId: idSchema,
});

export const assignmentChangesSchema = z.object({ response: auditionResponseSchema });

export const assignmentListQuerySchema = pageQuerySchema.extend({
  auditionId: idSchema.optional(),
  modelId: idSchema.optional(),
});

export const auditionPageSchema = createPageSchema(auditionSchema);
export const assignmentPageSchema = createPageSchema(assignmentSchema);

export type Audition = z.infer<typeof auditionSchema>;
export type AuditionInput = z.infer<typeof auditionInputSchema>;
export type AuditionChanges = z.infer<typeof auditionChangesSchema>;
export type AuditionListQuery = z.infer<typeof auditionListQuerySchema>;
export type AuditionResponse = z.infer<typeof auditionResponseSchema>;
export type Assignment = z.infer<typeof assignmentSchema>;
export type AssignmentInput = z.infer<typeof assignmentInputSchema>;
export type AssignmentListQuery = z.infer<typeof assignmentListQuerySchema>;
