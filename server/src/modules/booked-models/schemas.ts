import { z } from 'zod';
import { imageSchema } from '../../storage/file-urls.js';
import { divisionSchema } from '../models/schemas.js';

export const bookedModelSchema = z
  .object({
    id: z.string(),
    displayName: z.string(),
    division: divisionSchema.nullable(),
    city: z.string().nullable(),
    cover: imageSchema.nullable(),
  })
  .meta({
    id: 'BookedModel',
    description:
      'A model in booking history. After they delete their account, only the name is set.',
  });

export type BookedModel = z.infer<typeof bookedModelSchema>;
