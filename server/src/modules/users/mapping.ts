import type { Dependencies } from '../../dependencies.js';
import type { ModelSummary } from '../models/schemas.js';
import { loadModelSummaries } from '../models/summaries.js';
import type { User } from './schemas.js';
import type { UserRow } from './table.js';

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

type LinkedRow = Pick<UserRow, 'modelId'>;

/** Loads the models that `rows` are linked to, and returns a lookup by row. */
export async function loadLinkedModels(
  dependencies: Dependencies,
  rows: LinkedRow[],
): Promise<(row: LinkedRow) => ModelSummary | null> {
  const modelIds = rows.flatMap((row) => row.modelId ?? []);
  const getModelSummary = await loadModelSummaries(dependencies, modelIds);
  return ({ modelId }) => (modelId ? getModelSummary(modelId) : null);
}
