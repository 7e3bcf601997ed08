import { and, eq } from 'drizzle-orm';
import type { Dependencies } from '../../dependencies.js';
import { canManageModel, type Caller } from '../../http/caller.js';
import { createNotFoundError } from '../../http/errors.js';
import { toMedia } from '../media/mapping.js';
import type { Media } from '../media/schemas.js';
import { media } from '../media/table.js';
import type { Model } from './schemas.js';
import { models } from './table.js';

function findCover(items: Media[], coverMediaId: string | null): Media | null {
  const approvedItems = items.filter((item) => item.status === 'approved');
  return (
    approvedItems.find((item) => item.id === coverMediaId) ??
    approvedItems.find((item) => item.kind === 'photo') ??
    null
  );
}

/** Staff and the model's own talent also get an unpublished model and unapproved media. */
export async function getModel(
  caller: Caller | null,
  dependencies: Dependencies,
  modelId: string,
): Promise<Model> {
  const { database } = dependencies;
  const canManage = canManageModel(caller, modelId);
  const [[row], mediaRows] = await Promise.all([
    database.select().from(models).where(eq(models.id, modelId)),
    database
      .select()
      .from(media)
      .where(and(eq(media.modelId, modelId), canManage ? undefined : eq(media.status, 'approved')))
      .orderBy(media.order),
  ]);
  if (!row || !(row.published || canManage)) throw createNotFoundError('model');

  const items = mediaRows.map((mediaRow) => toMedia(dependencies, mediaRow, row.published));
  return {
    ...row,
    updatedAt: row.updatedAt.toISOString(),
    cover: findCover(items, row.coverMediaId),
    media: items,
  };
}
