import { z } from 'zod';
import { instantSchema } from '../../http/field-schemas.js';
import { imageSchema } from '../../storage/file-urls.js';

export const MEDIA_KINDS = ['photo', 'video'] as const;
export const MEDIA_STATUSES = ['pending', 'approved', 'rejected'] as const;

export const mediaSchema = imageSchema
  .extend({
    id: z.string(),
    modelId: z.string(),
    kind: z.enum(MEDIA_KINDS),
    durationSec: z.number().nullable(),
    order: z.int(),
    status: z.enum(MEDIA_STATUSES),
    createdAt: instantSchema,
  })
  .meta({ id: 'Media', description: 'For a video, `url` is the video and `variants` its poster.' });

export type Media = z.infer<typeof mediaSchema>;
