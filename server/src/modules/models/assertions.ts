import { inArray } from 'drizzle-orm';
import type { Transaction } from '../../db/database.js';
import { createFieldError } from '../../http/errors.js';
import { models } from './table.js';

/** Throws a 422 for `field` unless each of the distinct `modelIds` exists. */
export async function assertModelsExist(
  transaction: Transaction,
  field: string,
  modelIds: string[],
): Promise<void> {
  const modelCount = await transaction.$count(models, inArray(models.id, modelIds));
  if (modelCount < modelIds.length) throw createFieldError(field, 'Choose a model from the roster');
}
