import { and, desc, eq, isNull, not, sql } from 'drizzle-orm';
import type { Dependencies } from '../../dependencies.js';
import { isStaff, type Caller } from '../../http/caller.js';
import { createNotFoundError } from '../../http/errors.js';
import {
  buildCursorCondition,
  createInstantSortKey,
  toPage,
  type Page,
} from '../../http/pagination.js';
import { toArticleImage, toArticleSummary } from './mapping.js';
import type { Article, ArticleListQuery, ArticleSummary } from './schemas.js';
import { articleImages, articles } from './table.js';

/** Published articles are ordered by publication time and drafts by last edit, newest first. */
export async function listArticles(
  caller: Caller | null,
  dependencies: Dependencies,
  { published = true, category, cursor, limit }: ArticleListQuery,
): Promise<Page<ArticleSummary>> {
  if (!published && !isStaff(caller)) return { items: [], nextCursor: null };

  const sortColumn = published ? articles.publishedAt : articles.updatedAt;
  const rows = await dependencies.database
    .select({
      id: articles.id,
      title: articles.title,
      category: articles.category,
      published: articles.published,
      publishedAt: articles.publishedAt,
      updatedAt: articles.updatedAt,
      sortTime: sortColumn,
      cover: articleImages,
    })
    .from(articles)
    .leftJoin(articleImages, eq(articleImages.id, articles.coverImageId))
    .where(
      and(
        published ? sql`${articles.published}` : not(articles.published),
        category ? eq(articles.category, category) : undefined,
        buildCursorCondition(cursor, createInstantSortKey(sortColumn, articles.id), 'desc'),
      ),
    )
    .orderBy(desc(sortColumn), desc(articles.id))
    .limit(limit + 1);
  return toPage(
    rows,
    limit,
    (row) => [row.sortTime, row.id],
    (row) => toArticleSummary(dependencies, row, row.cover),
  );
}

export async function getArticle(
  caller: Caller | null,
  dependencies: Dependencies,
  articleId: string,
): Promise<Article> {
  const { database } = dependencies;
  const [row] = await database.select().from(articles).where(eq(articles.id, articleId));
  if (!row || (!row.published && !isStaff(caller))) throw createNotFoundError('article');

  const usageCondition = isStaff(caller) ? undefined : isNull(articleImages.unusedSince);
  const imageRows = await database
    .select()
    .from(articleImages)
    .where(and(eq(articleImages.articleId, articleId), usageCondition))
    .orderBy(articleImages.createdAt);
  const coverRow = imageRows.find((imageRow) => imageRow.id === row.coverImageId) ?? null;
  return {
    ...toArticleSummary(dependencies, row, coverRow),
    body: row.body,
    images: imageRows.map((imageRow) => toArticleImage(dependencies, imageRow, row.published)),
  };
}
