import { randomUUID } from 'node:crypto';
import { and, eq } from 'drizzle-orm';
import type { Transaction } from '../../db/database.js';
import type { Dependencies } from '../../dependencies.js';
import { canManageModel, isStaff, type Caller } from '../../http/caller.js';
import { ApiError, createFieldError, createNotFoundError } from '../../http/errors.js';
import { normalizeSearchText } from '../../text/search.js';
import { media } from '../media/table.js';
import { lockTalentAccount } from '../users/account-lock.js';
import { getModel } from './read-service.js';
import type { Model } from './schemas.js';
import { models } from './table.js';
import { talentChangesSchema, type ModelChanges, type ModelInput } from './write-schemas.js';

function assertTalentMayChange(changes: ModelChanges): void {
  if (Object.keys(changes).every((field) => field in talentChangesSchema.shape)) return;
  throw new ApiError(403, 'Only the agency can change your name, division or visibility.');
}

async function assertUsableAsCover(
  transaction: Transaction,
  modelId: string,
  mediaId: string,
): Promise<void> {
  const [item] = await transaction
    .select({ status: media.status, thumbHash: media.thumbHash })
    .from(media)
    .where(and(eq(media.id, mediaId), eq(media.modelId, modelId)));
  if (!item) throw createFieldError('coverMediaId', 'That item is no longer in the portfolio.');
  if (item.status !== 'approved') {
    throw createFieldError('coverMediaId', 'Only an approved photo or video can be the cover.');
  }
  if (!item.thumbHash) {
    throw createFieldError('coverMediaId', 'This video has no picture to use as the cover.');
  }
}

export async function createModel(
  caller: Caller,
  dependencies: Dependencies,
  { id = randomUUID(), ...values }: ModelInput,
): Promise<Model> {
  await dependencies.database
    .insert(models)
    .values({
      ...values,
      id,
      searchName: normalizeSearchText(values.displayName),
      updatedAt: dependencies.clock.now(),
    })
    .onConflictDoNothing({ target: models.id });
  return getModel(caller, dependencies, id);
}

export async function updateModel(
  caller: Caller,
  dependencies: Dependencies,
  modelId: string,
  changes: ModelChanges,
): Promise<Model> {
  if (!canManageModel(caller, modelId)) throw createNotFoundError('model');
  if (!isStaff(caller)) assertTalentMayChange(changes);

  await dependencies.database.transaction(async (transaction) => {
    await lockTalentAccount(transaction, caller);
    const [row] = await transaction
      .update(models)
      .set({
        ...changes,
        searchName: changes.displayName && normalizeSearchText(changes.displayName),
        updatedAt: dependencies.clock.now(),
      })
      .where(eq(models.id, modelId))
      .returning({ id: models.id });
    if (!row) throw createNotFoundError('model');
    // Checked after the update, whose row lock serialises this with changes to the model's media.
    if (changes.coverMediaId) await assertUsableAsCover(transaction, modelId, changes.coverMediaId);
  });
  return getModel(caller, dependencies, modelId);
}
