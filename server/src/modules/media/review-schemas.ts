import { z } from 'zod';
import { createPageSchema } from '../../http/pagination.js';
import { modelSummarySchema } from '../models/schemas.js';
import { mediaSchema } from './schemas.js';

export const pendingMediaGroupSchema = z
  .object({ model: modelSummarySchema, media: z.array(mediaSchema) })
  .meta({ id: 'PendingMediaGroup' });

export const pendingMediaPageSchema = createPageSchema(pendingMediaGroupSchema);

export type PendingMediaGroup = z.infer<typeof pendingMediaGroupSchema>;
