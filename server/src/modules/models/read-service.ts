import { eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../../db/database.js';
import { buildJsonObject } from '../../db/json.js';
import { prepareOnce } from '../../db/prepare-once.js';
import type { Dependencies } from '../../dependencies.js';
import { canManageModel, type Caller } from '../../http/caller.js';
import { createNotFoundError } from '../../http/errors.js';
import { mediaColumns, toMedia, type MediaItemRow } from '../media/mapping.js';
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

function selectPortfolio(database: Database): SQL<MediaItemRow[]> {
  const items = database
    .select({ item: buildJsonObject(mediaColumns) })
    .from(media)
    .where(eq(media.modelId, models.id))
    .orderBy(media.order);
  return sql`array_to_json(array${items})`;
}

/** Staff and the model's own talent also get an unpublished model and unapproved media. */
export async function getModel(
  caller: Caller | null,
  dependencies: Dependencies,
  modelId: string,
): Promise<Model> {
  const { database } = dependencies;
  const canManage = canManageModel(caller, modelId);
  const [result] = await prepareOnce(database, 'get_model', () =>
    database
      .select({
        row: buildJsonObject(getTableColumns(models)),
        mediaRows: selectPortfolio(database),
      })
      .from(models)
      .where(eq(models.id, sql.placeholder('modelId'))),
  ).execute({ modelId });
  if (!result || !(result.row.published || canManage)) throw createNotFoundError('model');

  const { row, mediaRows } = result;
  const items = mediaRows
    .filter((mediaRow) => canManage || mediaRow.status === 'approved')
    .map((mediaRow) => toMedia(dependencies, mediaRow, row.published));
  return {
    ...row,
    updatedAt: new Date(row.updatedAt).toISOString(),
    cover: findCover(items, row.coverMediaId),
    media: items,
  };
}
