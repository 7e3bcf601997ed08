import { and, eq, inArray, notExists, or, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Dependencies } from '../../dependencies.js';
import { isStaff, type Caller } from '../../http/caller.js';
import {
  buildCursorCondition,
  createInstantSortKey,
  toPage,
  type Page,
} from '../../http/pagination.js';
import { loadModelSummaries } from '../models/summaries.js';
import { models } from '../models/table.js';
import { isPublicCondition } from './file-access.js';
import { toMedia } from './mapping.js';
import type { PendingMediaGroup } from './review-schemas.js';
import type { Media, MediaListQuery } from './schemas.js';
import { media, type MediaRow } from './table.js';

const SORT_KEY = createInstantSortKey(media.createdAt, media.id);

function getSortKey({ createdAt, id }: Pick<MediaRow, 'createdAt' | 'id'>): string[] {
  return [createdAt.toISOString(), id];
}

function buildAccessCondition(caller: Caller | null): SQL | undefined {
  if (isStaff(caller)) return undefined;
  return or(isPublicCondition, caller?.modelId ? eq(media.modelId, caller.modelId) : undefined);
}

export async function listMedia(
  caller: Caller | null,
  dependencies: Dependencies,
  { modelId, status, cursor, limit }: MediaListQuery,
): Promise<Page<Media>> {
  const rows = await dependencies.database
    .select({ item: media, published: models.published })
    .from(media)
    .innerJoin(models, eq(models.id, media.modelId))
    .where(
      and(
        buildAccessCondition(caller),
        modelId ? eq(media.modelId, modelId) : undefined,
        status ? eq(media.status, status) : undefined,
        buildCursorCondition(cursor, SORT_KEY, 'asc'),
      ),
    )
    .orderBy(media.createdAt, media.id)
    .limit(limit + 1);
  return toPage(
    rows,
    limit,
    ({ item }) => getSortKey(item),
    ({ item, published }) => toMedia(dependencies, item, published),
  );
}

/** Lists the models that have pending media, longest waiting first, each with all of it. */
export async function listPendingMedia(
  dependencies: Dependencies,
  { cursor, limit }: Pick<MediaListQuery, 'cursor' | 'limit'>,
): Promise<Page<PendingMediaGroup>> {
  const { database } = dependencies;
  const isPending = eq(media.status, 'pending');
  const sibling = alias(media, 'sibling');
  const olderPendingSiblings = database
    .select({ id: sibling.id })
    .from(sibling)
    .where(
      and(
        eq(sibling.modelId, media.modelId),
        eq(sibling.status, 'pending'),
        sql`(${sibling.createdAt}, ${sibling.id}) < (${media.createdAt}, ${media.id})`,
      ),
    );
  const oldestRows = await database
    .select({ id: media.id, modelId: media.modelId, createdAt: media.createdAt })
    .from(media)
    .where(
      and(
        isPending,
        notExists(olderPendingSiblings),
        buildCursorCondition(cursor, SORT_KEY, 'asc'),
      ),
    )
    .orderBy(media.createdAt, media.id)
    .limit(limit + 1);

  const modelIds = oldestRows.map((row) => row.modelId);
  const [getModelSummary, pendingRows] = await Promise.all([
    loadModelSummaries(dependencies, modelIds),
    database
      .select()
      .from(media)
      .where(and(isPending, inArray(media.modelId, modelIds)))
      .orderBy(media.order),
  ]);
  return toPage(oldestRows, limit, getSortKey, ({ modelId }) => {
    const model = getModelSummary(modelId);
    const rows = pendingRows.filter((row) => row.modelId === modelId);
    return { model, media: rows.map((row) => toMedia(dependencies, row, model.published)) };
  });
}
