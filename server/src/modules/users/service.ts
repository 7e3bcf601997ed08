import { eq } from 'drizzle-orm';
import type { Dependencies } from '../../dependencies.js';
import type { Caller } from '../../http/caller.js';
import { createUnauthorizedError } from '../../http/errors.js';
import type { User, UserSettingsUpdate } from './schemas.js';
import { users, type UserRow } from './table.js';

export function toUser(row: UserRow): User {
  return {
    id: row.id,
    email: row.email,
    role: row.role,
    modelId: row.modelId,
    reminderLeadMin: row.reminderLeadMin,
    remindersOn: row.remindersOn,
    createdAt: row.createdAt.toISOString(),
  };
}

export async function getCurrentUser(caller: Caller, { database }: Dependencies): Promise<User> {
  const [row] = await database.select().from(users).where(eq(users.id, caller.userId));
  if (!row) throw createUnauthorizedError();
  return toUser(row);
}

export async function updateCurrentUser(
  caller: Caller,
  dependencies: Dependencies,
  changes: UserSettingsUpdate,
): Promise<User> {
  if (Object.keys(changes).length > 0) {
    await dependencies.database.update(users).set(changes).where(eq(users.id, caller.userId));
  }
  return getCurrentUser(caller, dependencies);
}
