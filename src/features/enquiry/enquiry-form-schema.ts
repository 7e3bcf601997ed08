import * as z from 'zod';
import type { Schemas } from '@/services/api/types';
import { createTextSchema, emailSchema, phoneSchema } from '@/utils/field-schemas';

/** What the enquiry screens need to show a model offline. */
export type EnquiryModel = Pick<Schemas['ModelSummary'], 'id' | 'displayName' | 'cover'>;

export const MAX_MODEL_COUNT = 100;
const MIN_MESSAGE_LENGTH = 10;

export const enquiryFormSchema = z.object({
  models: z
    .array(z.custom<EnquiryModel>())
    .min(1, 'Add at least one model')
    .max(MAX_MODEL_COUNT, `Choose ${MAX_MODEL_COUNT} models or fewer`),
  dates: z
    .object({ dateFrom: z.string(), dateTo: z.string() })
    .refine(({ dateFrom }) => dateFrom !== '', 'Choose the dates')
    .refine(({ dateFrom, dateTo }) => dateTo >= dateFrom, 'The last day can’t be before the first'),
  city: createTextSchema(100).min(1, 'Enter the city'),
  usage: z
    .custom<Schemas['EnquiryUsage'] | null>()
    .refine((usage) => usage !== null, 'Choose how the pictures will be used'),
  message: createTextSchema(2000).min(
    MIN_MESSAGE_LENGTH,
    `Tell us a little more, in at least ${MIN_MESSAGE_LENGTH} characters`,
  ),
  budgetNote: createTextSchema(200),
  name: createTextSchema(100).min(1, 'Enter your name'),
  company: createTextSchema(120),
  email: emailSchema,
  phone: phoneSchema,
});

export type EnquiryFormValues = z.input<typeof enquiryFormSchema>;
export type ValidEnquiry = z.output<typeof enquiryFormSchema>;

export function toEnquiryModel({ id, displayName, cover }: EnquiryModel): EnquiryModel {
  return { id, displayName, cover };
}

export function toEnquiryInput({
  models,
  dates,
  ...fields
}: ValidEnquiry): Schemas['EnquiryInput'] {
  return { ...fields, ...dates, modelIds: models.map((model) => model.id) };
}
