import { z } from 'zod';
import { ROLES } from '../../http/caller.js';
import { instantSchema } from '../../http/field-schemas.js';

export const userSchema = z
  .object({
    id: z.string(),
    email: z.string(),
    role: z.enum(ROLES),
    modelId: z.string().nullable(),
    reminderLeadMin: z.int(),
    remindersOn: z.boolean(),
    createdAt: instantSchema,
  })
  .meta({ id: 'User' });

export type User = z.infer<typeof userSchema>;

export const userSettingsUpdateSchema = z
  .object({
    reminderLeadMin: z.literal([30, 60, 120, 720]),
    remindersOn: z.boolean(),
  })
  .partial()
  .meta({ id: 'UserSettingsUpdate' });

export type UserSettingsUpdate = z.infer<typeof userSettingsUpdateSchema>;
