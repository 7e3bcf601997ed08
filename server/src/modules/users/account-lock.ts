import { eq } from 'drizzle-orm';
import type { Transaction } from '../../db/database.js';
import type { Caller } from '../../http/caller.js';
import { createUnauthorizedError } from '../../http/errors.js';
import { lockPortfolio } from '../media/portfolio.js';
import { users } from './table.js';

/**
 * Serialises a talent's write with the deletion of their account, so that it cannot restore erased
 * data. Throws a 401 if the deletion committed after the request was authenticated.
 */
export async function lockTalentAccount(transaction: Transaction, caller: Caller): Promise<void> {
  if (!caller.modelId) return;
  await lockPortfolio(transaction, caller.modelId);
  const userCount = await transaction.$count(users, eq(users.id, caller.userId));
  if (userCount === 0) throw createUnauthorizedError();
}
