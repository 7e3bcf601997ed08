import { and, eq, isNull } from 'drizzle-orm';
import type { Database } from '../../db/database.js';
import { articleImages, articles } from './table.js';

export async function isArticleImagePublic(database: Database, imageId: string): Promise<boolean> {
  const rows = await database
    .select({ id: articleImages.id })
    .from(articleImages)
    .innerJoin(articles, eq(articles.id, articleImages.articleId))
    .where(
      and(
        eq(articleImages.id, imageId),
        isNull(articleImages.unusedSince),
        eq(articles.published, true),
      ),
    );
  return rows.length > 0;
}
