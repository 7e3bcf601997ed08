import { eq, inArray } from 'drizzle-orm';
import type { Transaction } from '../../db/database.js';
import type { Dependencies } from '../../dependencies.js';
import { loadModelSummaries } from '../models/summaries.js';
import type { BookedModel } from './schemas.js';
import { nameOnlyModels } from './table.js';

export async function hideBookedModelDetails(
  transaction: Transaction,
  modelId: string,
): Promise<void> {
  await transaction.insert(nameOnlyModels).values({ modelId }).onConflictDoNothing();
}

export async function showBookedModelDetails(
  transaction: Transaction,
  modelId: string,
): Promise<void> {
  await transaction.delete(nameOnlyModels).where(eq(nameOnlyModels.modelId, modelId));
}

/** Loads the models that bookings and check-ins embed, and returns a lookup by id. */
export async function loadBookedModels(
  dependencies: Dependencies,
  modelIds: string[],
): Promise<(modelId: string) => BookedModel> {
  const [getModelSummary, nameOnlyRows] = await Promise.all([
    loadModelSummaries(dependencies, modelIds),
    dependencies.database
      .select()
      .from(nameOnlyModels)
      .where(inArray(nameOnlyModels.modelId, modelIds)),
  ]);
  return (modelId) => {
    const { id, displayName, division, city, cover } = getModelSummary(modelId);
    return nameOnlyRows.some((row) => row.modelId === id)
      ? { id, displayName, division: null, city: null, cover: null }
      : { id, displayName, division, city, cover };
  };
}
