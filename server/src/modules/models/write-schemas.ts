import { z } from 'zod';
import { createLineSchema, createTextSchema, idSchema } from '../../http/field-schemas.js';
import { divisionSchema } from './schemas.js';

const MEASUREMENT_MESSAGE = 'Enter whole centimetres from 30 to 250';
const SHOE_MESSAGE = 'Enter an EU size from 30 to 50, like 39 or 39.5';
const INSTAGRAM_MESSAGE = 'Enter a handle like @name, or paste the link to the profile';

const INSTAGRAM_URL_PATTERN =
  /^(?:https?:\/\/)?(?:www\.|m\.)?(?:instagram\.com|instagr\.am)\/(?:_u\/|stories\/)?([^/?#]+)/;
// Up to 30 characters, with periods only between others. A bare web address is not a handle.
const INSTAGRAM_HANDLE_PATTERN = /^(?=.{1,30}$)(?!www\.|instagram\.com$)\w+(\.\w+)*$/;
// First path segments of Instagram URLs that do not identify a profile.
const INSTAGRAM_RESERVED_PATHS = [
  'accounts',
  'direct',
  'explore',
  'highlights',
  'p',
  'reel',
  'reels',
  's',
  'share',
  'stories',
  'tv',
];

const measurementSchema = z
  .int(MEASUREMENT_MESSAGE)
  .min(30, MEASUREMENT_MESSAGE)
  .max(250, MEASUREMENT_MESSAGE);

const shoeSizeSchema = z
  .number(SHOE_MESSAGE)
  .min(30, SHOE_MESSAGE)
  .max(50, SHOE_MESSAGE)
  .multipleOf(0.5, SHOE_MESSAGE);

/** `@name`, `name` or a profile URL. The output is the bare handle, or null for empty input. */
const instagramSchema = createLineSchema(300).transform((text, context) => {
  if (text === '') return null;
  const input = text.toLowerCase();
  const handle = (INSTAGRAM_URL_PATTERN.exec(input)?.[1] ?? input).replace(/^@ ?/, '');
  if (INSTAGRAM_HANDLE_PATTERN.test(handle) && !INSTAGRAM_RESERVED_PATHS.includes(handle)) {
    return handle;
  }
  context.addIssue({ code: 'custom', message: INSTAGRAM_MESSAGE });
  return z.NEVER;
});

const profileFieldsSchema = z.object({
  heightCm: measurementSchema,
  bustCm: measurementSchema.nullable().optional(),
  waistCm: measurementSchema.nullable().optional(),
  hipsCm: measurementSchema.nullable().optional(),
  shoeEu: shoeSizeSchema.nullable().optional(),
  hair: createLineSchema(40).optional(),
  eyes: createLineSchema(40).optional(),
  city: createLineSchema(80).optional(),
  bio: createTextSchema(2000).optional(),
  instagram: instagramSchema.nullable().optional(),
});

/** The only fields that talent may change. */
export const talentChangesSchema = profileFieldsSchema
  .extend({ coverMediaId: idSchema.nullable() })
  .partial();

const agencyFieldsSchema = z.object({
  displayName: createLineSchema(80).min(1, 'Enter the model’s name'),
  division: divisionSchema,
  published: z.boolean().optional(),
});

export const modelInputSchema = z
  .object({ id: idSchema.optional(), ...agencyFieldsSchema.shape, ...profileFieldsSchema.shape })
  .meta({ id: 'ModelInput' });

export const modelChangesSchema = z
  .object({ ...agencyFieldsSchema.partial().shape, ...talentChangesSchema.shape })
  .meta({ id: 'ModelChanges' });

export type ModelInput = z.infer<typeof modelInputSchema>;
export type ModelChanges = z.infer<typeof modelChangesSchema>;
