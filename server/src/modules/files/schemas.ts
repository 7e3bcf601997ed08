import { z } from 'zod';
import { idSchema } from '../../http/field-schemas.js';

export const fileParamsSchema = z.object({
  collection: z.enum(['media', 'articles']),
  id: idSchema,
  fileName: z.string().regex(/^[a-z0-9]{1,16}\.[a-z0-9]{3,4}$/),
});

export const fileSignatureSchema = z.object({
  expires: z.coerce.number().int().optional(),
  signature: z.string().max(64).optional(),
});

export type FileParams = z.infer<typeof fileParamsSchema>;
export type FileSignature = z.infer<typeof fileSignatureSchema>;
