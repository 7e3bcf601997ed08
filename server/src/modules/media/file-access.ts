import { and, eq, sql } from 'drizzle-orm';
import type { Database } from '../../db/database.js';
import { prepareOnce } from '../../db/prepare-once.js';
import { models } from '../models/table.js';
import { media } from './table.js';

/** For a query that joins `media` to `models`. */
export const isPublicCondition = and(eq(media.status, 'approved'), eq(models.published, true));

export async function isMediaPublic(database: Database, mediaId: string): Promise<boolean> {
  const rows = await prepareOnce(database, 'find_public_media', () =>
    database
      .select({ id: media.id })
      .from(media)
      .innerJoin(models, eq(models.id, media.modelId))
      .where(and(eq(media.id, sql.placeholder('mediaId')), isPublicCondition)),
  ).execute({ mediaId });
  return rows.length > 0;
}
