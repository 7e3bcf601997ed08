import { z } from 'zod';
import { ROLES } from '../../http/caller.js';
import { createArrayQuerySchema, instantSchema, searchSchema } from '../../http/field-schemas.js';
import { pageQuerySchema } from '../../http/pagination.js';
import { modelSummarySchema } from '../models/schemas.js';

export const roleSchema = z.enum(ROLES, 'Choose a role').meta({ id: 'Role' });

export const userSchema = z
  .object({
    id: z.string(),
    email: z.string(),
    role: roleSchema,
    modelId: z.string().nullable(),
    reminderLeadMin: z.int(),
    remindersOn: z.boolean(),
    createdAt: instantSchema,
  })
  .meta({ id: 'User' });

export type User = z.infer<typeof userSchema>;

export const userSettingsChangesSchema = z
  .object({
    reminderLeadMin: z.literal([30, 60, 120, 720]),
    remindersOn: z.boolean(),
  })
  .partial()
  .meta({ id: 'UserSettingsChanges' });

export type UserSettingsChanges = z.infer<typeof userSettingsChangesSchema>;

export const teamMemberSchema = userSchema
  .pick({ id: true, email: true, role: true, modelId: true, createdAt: true })
  .extend({ model: modelSummarySchema.nullable() })
  .meta({ id: 'TeamMember' });

export type TeamMember = z.infer<typeof teamMemberSchema>;

export const userListQuerySchema = pageQuerySchema.extend({
  roles: createArrayQuerySchema(roleSchema, ROLES.length).optional(),
  search: searchSchema.optional(),
});

export type UserListQuery = z.infer<typeof userListQuerySchema>;
