import { and, eq, inArray, sql, type SQL } from 'drizzle-orm';
import type { Dependencies } from '../../dependencies.js';
import { toMediaImage, type MediaImageRow } from '../media/mapping.js';
import { media } from '../media/table.js';
import type { ModelSummary } from './schemas.js';
import { models } from './table.js';

export interface ModelSummaryRow extends Omit<ModelSummary, 'cover'> {
  searchName: string;
  cover: MediaImageRow | null;
}

const summaryColumns = {
  id: models.id,
  displayName: models.displayName,
  searchName: models.searchName,
  division: models.division,
  heightCm: models.heightCm,
  bustCm: models.bustCm,
  waistCm: models.waistCm,
  hipsCm: models.hipsCm,
  city: models.city,
  published: models.published,
  cover: {
    storagePath: media.storagePath,
    width: media.width,
    height: media.height,
    variantWidths: media.variantWidths,
    thumbHash: media.thumbHash,
  },
};

/** The chosen cover or, without one, the first approved photo. */
const coverId = sql`coalesce(${models.coverMediaId}, (
  select photo.id from ${media} photo
  where photo.model_id = ${models.id} and photo.status = 'approved' and photo.kind = 'photo'
  order by photo."order" limit 1
))`;

/** Selects models in roster order, each with its cover. */
export function selectModelSummaries(
  { database }: Dependencies,
  condition: SQL | undefined,
  limit: number,
): Promise<ModelSummaryRow[]> {
  return database
    .select(summaryColumns)
    .from(models)
    .leftJoin(media, and(eq(media.id, coverId), eq(media.status, 'approved')))
    .where(condition)
    .orderBy(models.searchName, models.id)
    .limit(limit);
}

export function toModelSummary(dependencies: Dependencies, row: ModelSummaryRow): ModelSummary {
  return { ...row, cover: row.cover && toMediaImage(dependencies, row.cover, row.published) };
}

/**
 * Loads the summaries that another resource embeds and returns a lookup by id. It includes
 * unpublished models, so check the caller's access first.
 */
export async function loadModelSummaries(
  dependencies: Dependencies,
  modelIds: string[],
): Promise<(modelId: string) => ModelSummary> {
  const ids = [...new Set(modelIds)];
  const rows = await selectModelSummaries(dependencies, inArray(models.id, ids), ids.length);
  const summaries = new Map(rows.map((row) => [row.id, toModelSummary(dependencies, row)]));
  return (modelId) => {
    const summary = summaries.get(modelId);
    if (!summary) throw new Error(`No summary was loaded for modelId ${modelId}`);
    return summary;
  };
}
