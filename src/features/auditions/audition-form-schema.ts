import * as z from 'zod';
import type { ModelSummary } from '@/features/models/queries';
import { DEFAULT_TIME_ZONE } from '@/features/time-zones/queries';
import type { Schemas } from '@/services/api/types';
import { createTextSchema } from '@/utils/field-schemas';

export const MAX_MODEL_COUNT = 50;

export const auditionFormSchema = z.object({
  title: createTextSchema(120).min(1, 'Enter a title'),
  date: z.string().min(1, 'Choose a date'),
  time: z.string().min(1, 'Choose a time'),
  timeZone: z.string(),
  place: createTextSchema(300).min(1, 'Enter the place'),
  brief: createTextSchema(4000),
  bring: createTextSchema(1000),
  models: z.array(z.custom<ModelSummary>()),
});

export type AuditionFormValues = z.infer<typeof auditionFormSchema>;

/** Maps API fields to the form fields that show their errors. */
export const AUDITION_FIELD_NAMES = { startsAt: 'date' } as const;

export function toAuditionFormValues(audition: Schemas['AuditionChanges']): AuditionFormValues {
  return {
    title: audition.title ?? '',
    date: audition.startsAt?.slice(0, 10) ?? '',
    time: audition.startsAt?.slice(11, 16) ?? '',
    timeZone: audition.timeZone ?? DEFAULT_TIME_ZONE,
    place: audition.place ?? '',
    brief: audition.brief ?? '',
    bring: audition.bring ?? '',
    models: [],
  };
}

export function toAuditionFields(values: AuditionFormValues): Required<Schemas['AuditionChanges']> {
  const { title, date, time, timeZone, place, brief, bring } = values;
  return { title, startsAt: `${date}T${time}`, timeZone, place, brief, bring };
}
