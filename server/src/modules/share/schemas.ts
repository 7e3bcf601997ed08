import { z } from 'zod';
import { idSchema } from '../../http/field-schemas.js';
import { MAX_MODEL_IDS } from '../models/schemas.js';

const MAX_IDS_LENGTH = 8000;

/** Chat apps truncate long links, so a malformed id is skipped rather than refused. */
function parseIds(text: string): string[] {
  const ids = text.split(',').flatMap((item) => idSchema.safeParse(item.trim()).data ?? []);
  return [...new Set(ids)];
}

export const shortlistQuerySchema = z.object({
  ids: z
    .string()
    .max(MAX_IDS_LENGTH)
    .default('')
    .transform(parseIds)
    .refine(
      (ids) => ids.length <= MAX_MODEL_IDS,
      `A shared shortlist holds up to ${MAX_MODEL_IDS} models.`,
    )
    .meta({ description: `Up to ${MAX_MODEL_IDS} comma-separated model ids, in display order.` }),
});
