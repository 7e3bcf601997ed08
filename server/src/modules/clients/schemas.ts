import { z } from 'zod';
import {
  createLineSchema,
  createTextSchema,
  emailSchema,
  idSchema,
  phoneSchema,
  searchSchema,
} from '../../http/field-schemas.js';
import { createPageSchema, pageQuerySchema } from '../../http/pagination.js';
import { gstinSchema } from './gstin.js';

const clientFieldsSchema = z.object({
  company: createLineSchema(120).min(1, 'Enter the company’s name'),
  contactName: createLineSchema(120).min(1, 'Enter the contact’s name'),
  email: emailSchema,
  phone: phoneSchema,
  gstin: gstinSchema.nullable().optional(),
  notes: createTextSchema(2000).optional(),
});

export const clientInputSchema = clientFieldsSchema
  .extend({ id: idSchema.optional() })
  .meta({ id: 'ClientInput' });

export const clientChangesSchema = clientFieldsSchema.partial().meta({ id: 'ClientChanges' });

export const clientSchema = z
  .object({
    id: z.string(),
    company: z.string(),
    contactName: z.string(),
    email: z.string(),
    phone: z.string(),
    gstin: z.string().nullable(),
    notes: z.string(),
  })
  .meta({ id: 'Client' });

export const clientListQuerySchema = pageQuerySchema.extend({ search: searchSchema.optional() });
export const clientPageSchema = createPageSchema(clientSchema).meta({ id: 'ClientPage' });

export type Client = z.infer<typeof clientSchema>;
export type ClientInput = z.infer<typeof clientInputSchema>;
export type ClientChanges = z.infer<typeof clientChangesSchema>;
export type ClientListQuery = z.infer<typeof clientListQuerySchema>;
