import * as z from 'zod';
import { createTextSchema, emailSchema, formatPhone, phoneSchema } from '@/utils/field-schemas';
import { gstinSchema } from './gstin';
import type { Client } from './queries';

/** The output is the body of `POST /clients`. */
export const clientFormSchema = z.object({
  company: createTextSchema(120).min(1, 'Enter the company’s name'),
  contactName: createTextSchema(120).min(1, 'Enter the contact’s name'),
  email: emailSchema,
  phone: phoneSchema,
  gstin: gstinSchema,
  notes: createTextSchema(2000),
});

export type ClientFormValues = z.input<typeof clientFormSchema>;
export type ClientFormOutput = z.output<typeof clientFormSchema>;

export function toClientFormValues(client: Partial<Client> = {}): ClientFormValues {
  return {
    company: client.company ?? '',
    contactName: client.contactName ?? '',
    email: client.email ?? '',
    phone: formatPhone(client.phone ?? ''),
    gstin: client.gstin ?? '',
    notes: client.notes ?? '',
  };
}
