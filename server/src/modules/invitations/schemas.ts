import { z } from 'zod';
import { emailSchema, idSchema, instantSchema } from '../../http/field-schemas.js';
import { modelSummarySchema } from '../models/schemas.js';
import { roleSchema, userSchema } from '../users/schemas.js';

export const invitationSchema = z
  .object({
    id: z.string(),
    email: z.string(),
    role: roleSchema,
    modelId: z.string().nullable(),
    model: modelSummarySchema.nullable(),
    expiresAt: instantSchema,
    expired: z.boolean(),
    createdAt: instantSchema,
  })
  .meta({ id: 'Invitation' });

export const invitationInputSchema = z
  .object({ email: emailSchema, role: roleSchema, modelId: idSchema.nullish() })
  .refine(({ role, modelId }) => role !== 'talent' || modelId, {
    path: ['modelId'],
    error: 'Choose the model this account is for',
  })
  .refine(({ role, modelId }) => role === 'talent' || !modelId, {
    path: ['modelId'],
    error: 'Only a talent account is linked to a model',
  })
  .meta({ id: 'InvitationInput' });

export const modelAccountSchema = z
  .object({
    user: userSchema.pick({ id: true, email: true, createdAt: true }).nullable(),
    invitation: invitationSchema.nullable(),
  })
  .meta({ id: 'ModelAccount' });

export type Invitation = z.infer<typeof invitationSchema>;
export type InvitationInput = z.infer<typeof invitationInputSchema>;
export type ModelAccount = z.infer<typeof modelAccountSchema>;
