import accounts from '../../../dev/accounts.json' with { type: 'json' };
import type { Dependencies } from '../../src/dependencies.js';
import type { Role } from '../../src/http/caller.js';
import { hashPassword } from '../../src/modules/auth/passwords.js';
import { users } from '../../src/modules/users/table.js';

/** Creates the login that dev/accounts.json lists for `role`. */
export async function seedAccount(
  { database }: Dependencies,
  role: Role,
  modelId: string | null = null,
): Promise<void> {
  const { email, password } = accounts[role];
  await database
    .insert(users)
    .values({ email, role, modelId, passwordHash: await hashPassword(password) });
}
