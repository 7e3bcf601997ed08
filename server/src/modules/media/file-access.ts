import { and, eq } from 'drizzle-orm';
import type { Database } from '../../db/database.js';
import { models } from '../models/table.js';
import { media } from './table.js';

/** For a query that joins `media` to `models`. */
export const isPublicCondition = and(eq(media.status, 'approved'), eq(models.published, true));

export async function isMediaPublic(database: Database, mediaId: string): Promise<boolean> {
  const rows = await database
    .select({ id: media.id })
    .from(media)
    .innerJoin(models, eq(models.id, media.modelId))
    .where(and(eq(media.id, mediaId), isPublicCondition));
  return rows.length > 0;
}
