import { and, eq } from 'drizzle-orm';
import type { Transaction } from '../../db/database.js';
import { createNotFoundError } from '../../http/errors.js';
import { models } from '../models/table.js';
import type { MediaRow } from './table.js';

/** Locks the model's row, which serialises changes to its media and cover until the commit. */
export async function lockPortfolio(
  transaction: Transaction,
  modelId: string,
): Promise<{ published: boolean }> {
  const [model] = await transaction
    .select({ published: models.published })
    .from(models)
    .where(eq(models.id, modelId))
    .for('no key update');
  if (!model) throw createNotFoundError('model');
  return model;
}

/** Clears the model's cover if it is `row`. */
export async function clearCover(transaction: Transaction, row: MediaRow): Promise<void> {
  await transaction
    .update(models)
    .set({ coverMediaId: null })
    .where(and(eq(models.id, row.modelId), eq(models.coverMediaId, row.id)));
}
