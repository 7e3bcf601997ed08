import { and, eq, inArray, sql } from 'drizzle-orm';
import type { Dependencies } from '../../dependencies.js';
import { canManageModel, type Caller } from '../../http/caller.js';
import { createNotFoundError } from '../../http/errors.js';
import { enqueueJob } from '../../jobs/job.js';
import { deleteDirectoriesJob } from '../../storage/jobs.js';
import { getMediaDirectory } from './ingest.js';
import { toMedia } from './mapping.js';
import { clearCover, lockPortfolio } from './portfolio.js';
import type { Media, MediaReview } from './schemas.js';
import { media } from './table.js';

const RECORD_NAME = 'photo or video';

export function reviewMedia(
  dependencies: Dependencies,
  mediaId: string,
  { status }: MediaReview,
): Promise<Media> {
  return dependencies.database.transaction(async (transaction) => {
    const [current] = await transaction.select().from(media).where(eq(media.id, mediaId));
    if (!current) throw createNotFoundError(RECORD_NAME);
    const model = await lockPortfolio(transaction, current.modelId);
    const [row] = await transaction
      .update(media)
      .set({ status })
      .where(eq(media.id, mediaId))
      .returning();
    if (!row) throw createNotFoundError(RECORD_NAME);
    if (status === 'rejected') await clearCover(transaction, row);
    return toMedia(dependencies, row, model.published);
  });
}

/** Takes the ids that the reviewer saw, so that a later upload is never approved unseen. */
export function approvePendingMedia(
  { database }: Dependencies,
  modelId: string,
  mediaIds: string[],
): Promise<void> {
  return database.transaction(async (transaction) => {
    await lockPortfolio(transaction, modelId);
    await transaction
      .update(media)
      .set({ status: 'approved' })
      .where(
        and(eq(media.modelId, modelId), eq(media.status, 'pending'), inArray(media.id, mediaIds)),
      );
  });
}

/**
 * `mediaIds` may be stale, as it can wait in an offline queue: unknown ids are ignored, and unlisted
 * items follow the listed ones in their current order.
 */
export async function reorderMedia(
  caller: Caller,
  { database }: Dependencies,
  modelId: string,
  mediaIds: string[],
): Promise<void> {
  if (!canManageModel(caller, modelId)) throw createNotFoundError('model');
  await database.transaction(async (transaction) => {
    await lockPortfolio(transaction, modelId);
    const rows = await transaction
      .select({ id: media.id })
      .from(media)
      .where(eq(media.modelId, modelId))
      .orderBy(media.order);
    const currentIds = rows.map((row) => row.id);
    const listedIds = mediaIds.filter((id) => currentIds.includes(id));
    const orderedIds = [...new Set([...listedIds, ...currentIds])];
    await transaction
      .update(media)
      .set({ order: sql`array_position(${sql.param(orderedIds)}::uuid[], ${media.id}) - 1` })
      .where(eq(media.modelId, modelId));
  });
}

export function deleteMedia(
  caller: Caller,
  { database }: Dependencies,
  mediaId: string,
): Promise<void> {
  return database.transaction(async (transaction) => {
    const [row] = await transaction.select().from(media).where(eq(media.id, mediaId));
    if (!row) return;
    if (!canManageModel(caller, row.modelId)) throw createNotFoundError(RECORD_NAME);
    await lockPortfolio(transaction, row.modelId);
    await clearCover(transaction, row);
    await transaction.delete(media).where(eq(media.id, mediaId));
    await enqueueJob(transaction, deleteDirectoriesJob, {
      directories: [getMediaDirectory(mediaId)],
    });
  });
}
