import { randomUUID } from 'node:crypto';
import { and, eq, inArray, isNull, notInArray } from 'drizzle-orm';
import type { Transaction } from '../../db/database.js';
import type { Dependencies } from '../../dependencies.js';
import { createFieldError, createNotFoundError } from '../../http/errors.js';
import { deleteArticleImages } from './image-service.js';
import type { ArticleChanges, ArticleInput } from './schemas.js';
import { articleImages, articles, type ArticleRow } from './table.js';

function validatePublishable({ title, coverImageId, body }: ArticleRow): void {
  if (!title) throw createFieldError('title', 'A published article needs a headline');
  if (!coverImageId) throw createFieldError('coverImageId', 'A published article needs a cover');
  if (body.length === 0) throw createFieldError('body', 'A published article needs some writing');
}

function listImageReferences({
  coverImageId,
  body,
}: ArticleRow): { imageId: string; field: string }[] {
  const bodyReferences = body.flatMap((block, index) =>
    block.type === 'image' ? [{ imageId: block.imageId, field: `body.${index}.imageId` }] : [],
  );
  return coverImageId
    ? [{ imageId: coverImageId, field: 'coverImageId' }, ...bodyReferences]
    : bodyReferences;
}

/** Sets `unusedSince` on each of the article's images, and refuses a reference to any other image. */
async function updateImageUsage(
  transaction: Transaction,
  article: ArticleRow,
  now: Date,
): Promise<void> {
  const references = listImageReferences(article);
  const usedIds = references.map(({ imageId }) => imageId);
  const ownerCondition = eq(articleImages.articleId, article.id);

  // The update locks these rows, so the clean-up job cannot delete one before the commit.
  const usedRows = await transaction
    .update(articleImages)
    .set({ unusedSince: null })
    .where(and(ownerCondition, inArray(articleImages.id, usedIds)))
    .returning({ id: articleImages.id });
  const missingReference = references.find(
    ({ imageId }) => !usedRows.some(({ id }) => id === imageId),
  );
  if (missingReference) {
    throw createFieldError(
      missingReference.field,
      'This photo is no longer available. Add it again.',
    );
  }

  await transaction
    .update(articleImages)
    .set({ unusedSince: now })
    .where(
      and(ownerCondition, notInArray(articleImages.id, usedIds), isNull(articleImages.unusedSince)),
    );
}

async function lockArticle(
  transaction: Transaction,
  articleId: string,
): Promise<ArticleRow | undefined> {
  const [row] = await transaction
    .select()
    .from(articles)
    .where(eq(articles.id, articleId))
    .for('update');
  return row;
}

/** Returns the article's id. A replay with the same `id` changes nothing. */
export async function createArticle(
  { database, clock }: Dependencies,
  { id = randomUUID(), title, category, body = [] }: ArticleInput,
): Promise<string> {
  const now = clock.now();
  await database.transaction(async (transaction) => {
    const [row] = await transaction
      .insert(articles)
      .values({ id, title, category, body, createdAt: now, updatedAt: now })
      .onConflictDoNothing({ target: articles.id })
      .returning();
    if (row) await updateImageUsage(transaction, row, now);
  });
  return id;
}

export async function updateArticle(
  { database, clock }: Dependencies,
  articleId: string,
  changes: ArticleChanges,
): Promise<void> {
  const now = clock.now();
  await database.transaction(async (transaction) => {
    const row = await lockArticle(transaction, articleId);
    if (!row) throw createNotFoundError('article');

    const article = { ...row, ...changes };
    if (article.published) validatePublishable(article);
    await updateImageUsage(transaction, article, now);
    const publishedAt = row.publishedAt ?? (article.published ? now : null);
    await transaction
      .update(articles)
      .set({ ...changes, publishedAt, updatedAt: now })
      .where(eq(articles.id, articleId));
  });
}

export async function deleteArticle({ database }: Dependencies, articleId: string): Promise<void> {
  await database.transaction(async (transaction) => {
    // The lock makes a concurrent upload either finish first or fail, so that no file is orphaned.
    if (!(await lockArticle(transaction, articleId))) return;
    await deleteArticleImages(transaction, eq(articleImages.articleId, articleId));
    await transaction.delete(articles).where(eq(articles.id, articleId));
  });
}
