import { sql, type SQL } from 'drizzle-orm';
import { buildJsonObject } from '../../db/json.js';
import { prepareOnce } from '../../db/prepare-once.js';
import type { Dependencies } from '../../dependencies.js';
import { mediaImageColumns, toMediaImage, type MediaImageRow } from '../media/mapping.js';
import { media } from '../media/table.js';
import type { ModelSummary } from './schemas.js';
import { models } from './table.js';

export interface ModelSummaryRow extends Omit<ModelSummary, 'cover'> {
  searchName: string;
  cover: MediaImageRow | null;
}

const approvedImage = sql`
  select ${buildJsonObject(mediaImageColumns)} from ${media} where ${media.status} = 'approved'`;

/** The chosen cover or, without one, the first approved photo. */
const coverColumn = sql<MediaImageRow | null>`case
  when ${models.coverMediaId} is not null
    then (${approvedImage} and ${media.id} = ${models.coverMediaId})
  else (
    ${approvedImage} and ${media.modelId} = ${models.id} and ${media.kind} = 'photo'
    order by ${media.order} limit 1
  ) end`;

/** For a query from `models`. */
export const modelSummaryColumn: SQL<ModelSummaryRow> = buildJsonObject({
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
  cover: coverColumn,
});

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
  const { database } = dependencies;
  const rows = await prepareOnce(database, 'load_model_summaries', () =>
    database
      .select({ summary: modelSummaryColumn })
      .from(models)
      .where(sql`${models.id} = any(${sql.placeholder('modelIds')})`),
  ).execute({ modelIds });
  const summaries = new Map(
    rows.map(({ summary }) => [summary.id, toModelSummary(dependencies, summary)]),
  );
  return (modelId) => {
    const summary = summaries.get(modelId);
    if (!summary) throw new Error(`No summary was loaded for modelId ${modelId}`);
    return summary;
  };
}
