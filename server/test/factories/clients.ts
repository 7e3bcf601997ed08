import type { Dependencies } from '../../src/dependencies.js';
import type { Client, ClientInput } from '../../src/modules/clients/schemas.js';
import { createClient } from '../../src/modules/clients/service.js';

/** Returns a valid body for `POST /clients`. */
export function buildClientInput(values: Partial<ClientInput> = {}): ClientInput {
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
  values: Partial<ClientInput> = {},
): Promise<Client> {
  return createClient(database, buildClientInput(values));
}
