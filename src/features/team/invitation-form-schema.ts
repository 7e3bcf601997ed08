import * as z from 'zod';
import type { ModelSummary } from '@/features/models/queries';
import { emailSchema } from '@/utils/field-schemas';
import { ROLES } from './roles';

/** The output is the body of `POST /auth/invite`. */
export const invitationFormSchema = z
  .object({ email: emailSchema, role: z.enum(ROLES), model: z.custom<ModelSummary | null>() })
  .refine(({ role, model }) => role !== 'talent' || model, {
    path: ['model'],
    error: 'Choose the model this account is for',
  })
  .transform(({ email, role, model }) => ({
    email,
    role,
    modelId: role === 'talent' ? model?.id : undefined,
  }));
