import { z } from 'zod';
import {
  booleanQuerySchema,
  createArrayQuerySchema,
  createLineSchema,
  idSchema,
  instantSchema,
  searchSchema,
} from '../../http/field-schemas.js';
import { createPageSchema, pageQuerySchema } from '../../http/pagination.js';
import { imageSchema } from '../../storage/file-urls.js';
import { mediaSchema } from '../media/schemas.js';

export const DIVISIONS = ['women', 'men', 'talent', 'creators', 'new_faces'] as const;

export const divisionSchema = z.enum(DIVISIONS).meta({ id: 'Division' });

/** A model as a card or a row shows it. Other resources embed this. */
export const modelSummarySchema = z
  .object({
    id: z.string(),
    displayName: z.string(),
    division: divisionSchema,
    heightCm: z.int(),
    bustCm: z.int().nullable(),
    waistCm: z.int().nullable(),
    hipsCm: z.int().nullable(),
    city: z.string(),
    published: z.boolean(),
    cover: imageSchema.nullable(),
  })
  .meta({ id: 'ModelSummary' });

export const modelSchema = modelSummarySchema
  .extend({
    shoeEu: z.number().nullable(),
    hair: z.string(),
    eyes: z.string(),
    bio: z.string(),
    instagram: z.string().nullable(),
    coverMediaId: z.string().nullable(),
    updatedAt: instantSchema,
    media: z.array(mediaSchema),
  })
  .meta({ id: 'Model' });

export const MAX_MODEL_IDS = 100;
const MAX_FILTER_VALUES = 50;

const centimetreBoundSchema = z.coerce.number().int().min(0).max(300).optional();
// `multipleOf` has a tolerance that admits 1e-50, which is out of range for PostgreSQL's `real`.
const shoeBoundSchema = z.coerce.number().min(1).max(100).multipleOf(0.5).optional();
const filterValuesSchema = createArrayQuerySchema(createLineSchema(100), MAX_FILTER_VALUES)
  .optional()
  .meta({
    description: 'Repeat to match any of several values. Case and outer spaces are ignored.',
  });

export const modelListQuerySchema = pageQuerySchema.extend({
  division: divisionSchema.optional(),
  search: searchSchema.optional(),
  ids: createArrayQuerySchema(idSchema, MAX_MODEL_IDS).optional(),
  published: booleanQuerySchema.optional(),
  minHeightCm: centimetreBoundSchema,
  maxHeightCm: centimetreBoundSchema,
  minBustCm: centimetreBoundSchema,
  maxBustCm: centimetreBoundSchema,
  minWaistCm: centimetreBoundSchema,
  maxWaistCm: centimetreBoundSchema,
  minHipsCm: centimetreBoundSchema,
  maxHipsCm: centimetreBoundSchema,
  minShoeEu: shoeBoundSchema,
  maxShoeEu: shoeBoundSchema,
  city: filterValuesSchema,
  hair: filterValuesSchema,
  eyes: filterValuesSchema,
});

export const modelPageSchema = createPageSchema(modelSummarySchema).extend({
  totalCount: z.int().optional().meta({ description: 'Sent with the first page only.' }),
});

const boundsSchema = z.object({ min: z.number(), max: z.number() }).meta({ id: 'Bounds' });

export const filterOptionsSchema = z
  .object({
    heightCm: boundsSchema.nullable(),
    bustCm: boundsSchema.nullable(),
    waistCm: boundsSchema.nullable(),
    hipsCm: boundsSchema.nullable(),
    shoeEu: boundsSchema.nullable(),
    city: z.array(z.string()),
    hair: z.array(z.string()),
    eyes: z.array(z.string()),
  })
  .meta({
    id: 'FilterOptions',
    description: 'Bounds are null when no model has the measurement. Values are most common first.',
  });

export type Bounds = z.infer<typeof boundsSchema>;
export type FilterOptions = z.infer<typeof filterOptionsSchema>;
export type ModelSummary = z.infer<typeof modelSummarySchema>;
export type Model = z.infer<typeof modelSchema>;
export type ModelListQuery = z.infer<typeof modelListQuerySchema>;
export type ModelPage = z.infer<typeof modelPageSchema>;
