import { z } from 'zod';
import {
  booleanQuerySchema,
  createArrayQuerySchema,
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

export const modelListQuerySchema = pageQuerySchema.extend({
  division: divisionSchema.optional(),
  search: searchSchema.optional(),
  ids: createArrayQuerySchema(idSchema, 100).optional(),
  published: booleanQuerySchema.optional(),
});

export const modelPageSchema = createPageSchema(modelSummarySchema).extend({ totalCount: z.int() });

export type ModelSummary = z.infer<typeof modelSummarySchema>;
export type Model = z.infer<typeof modelSchema>;
export type ModelListQuery = z.infer<typeof modelListQuerySchema>;
export type ModelPage = z.infer<typeof modelPageSchema>;
