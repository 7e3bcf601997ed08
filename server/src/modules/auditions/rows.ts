import { eq, sql, type SQL } from 'drizzle-orm';
import type { Transaction } from '../../db/database.js';
import { isStaff, type Caller } from '../../http/caller.js';
import { assignments, auditions, type AuditionRow } from './table.js';

/** Staff read every assignment; talent read their own. */
export function buildAssignmentAccessCondition(caller: Caller): SQL | undefined {
  return isStaff(caller) ? undefined : sql`${assignments.modelId} = ${caller.modelId}`;
}

/** Serialises changes to an audition and its assignments until `transaction` ends. */
export async function lockAudition(
  transaction: Transaction,
  auditionId: string,
): Promise<AuditionRow | undefined> {
  const [audition] = await transaction
    .select()
    .from(auditions)
    .where(eq(auditions.id, auditionId))
    .for('update');
  return audition;
}
