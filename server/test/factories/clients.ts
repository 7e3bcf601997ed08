import type { Dependencies } from '../../src/dependencies.js';
import type { Client, NewClient } from '../../src/modules/clients/schemas.js';
import { createClient } from '../../src/modules/clients/service.js';

export function buildClient(values: Partial<NewClient> = {}): NewClient {
  return {
    company: 'Studio Neel',
    contactName: 'Ananya Kapoor',
    email: 'ananya@example.com',
    phone: '+919876543210',
    ...values,
  };
}

export function insertClient(
  { database }: Pick<Dependencies, 'database'>,
  values: Partial<NewClient> = {},
): Promise<Client> {
  return createClient(database, buildClient(values));
}
