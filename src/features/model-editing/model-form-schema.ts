import * as z from 'zod';
import { DIVISION_OPTIONS, type Division } from '@/features/models/divisions';
import type { Schemas } from '@/services/api/types';
import { createTextSchema } from '@/utils/field-schemas';
import { isInstagramProfile } from './instagram';
import { parseDecimal } from './length-input';

export const MIN_LENGTH_CM = 30;
export const MAX_LENGTH_CM = 250;

const LENGTH_MESSAGE = `Enter whole centimetres from ${MIN_LENGTH_CM} to ${MAX_LENGTH_CM}`;
const SHOE_MESSAGE = 'Enter an EU size from 30 to 50, like 39 or 39.5';
const INSTAGRAM_MESSAGE = 'Enter a handle like @name, or paste the link to the profile';

const lengthSchema = z
  .int(LENGTH_MESSAGE)
  .min(MIN_LENGTH_CM, LENGTH_MESSAGE)
  .max(MAX_LENGTH_CM, LENGTH_MESSAGE);

const shoeSizeSchema = z
  .number(SHOE_MESSAGE)
  .min(30, SHOE_MESSAGE)
  .max(50, SHOE_MESSAGE)
  .multipleOf(0.5, SHOE_MESSAGE);

const instagramSchema = createTextSchema(300).refine(
  (text) => text === '' || isInstagramProfile(text),
  INSTAGRAM_MESSAGE,
);

const numberTextSchema = z.string().transform(parseDecimal);
const optionalLengthSchema = numberTextSchema.pipe(lengthSchema.nullable());

/** The fields that talent may edit. */
const profileFormSchema = z.object({
  heightCm: numberTextSchema.pipe(lengthSchema),
  bustCm: optionalLengthSchema,
  waistCm: optionalLengthSchema,
  hipsCm: optionalLengthSchema,
  shoeEu: numberTextSchema.pipe(shoeSizeSchema.nullable()),
  hair: createTextSchema(40),
  eyes: createTextSchema(40),
  city: createTextSchema(80),
  instagram: instagramSchema,
  bio: createTextSchema(2000),
});

export const modelFormSchema = z.object({
  displayName: createTextSchema(80).min(1, 'Enter the model’s name'),
  division: z.custom<Division | null>().pipe(
    z.enum(
      DIVISION_OPTIONS.map((option) => option.value),
      'Choose a division',
    ),
  ),
  ...profileFormSchema.shape,
  published: z.boolean(),
});

export type ModelFormValues = z.input<typeof modelFormSchema>;

/** Returns the form's initial values; without `model`, those of an empty form. */
export function toModelFormValues(model: Schemas['ModelChanges'] = {}): ModelFormValues {
  return {
    displayName: model.displayName ?? '',
    division: model.division ?? null,
    heightCm: String(model.heightCm ?? ''),
    bustCm: String(model.bustCm ?? ''),
    waistCm: String(model.waistCm ?? ''),
    hipsCm: String(model.hipsCm ?? ''),
    shoeEu: String(model.shoeEu ?? ''),
    hair: model.hair ?? '',
    eyes: model.eyes ?? '',
    city: model.city ?? '',
    instagram: model.instagram ?? '',
    bio: model.bio ?? '',
    published: model.published ?? false,
  };
}
