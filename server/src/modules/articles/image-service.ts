import { randomUUID } from 'node:crypto';
import { eq, type SQL } from 'drizzle-orm';
import { getOnlyRow, type Transaction } from '../../db/database.js';
import type { Dependencies } from '../../dependencies.js';
import { createNotFoundError } from '../../http/errors.js';
import { enqueueJob } from '../../jobs/job.js';
import { processImage, storeImage } from '../../storage/image-processing.js';
import { deleteDirectoriesJob } from '../../storage/jobs.js';
import { createOrphanCleanupJob, withOrphanCleanup } from '../../storage/orphan-cleanup.js';
import { findFocalX } from './focal-point.js';
import { getImageDirectory, toArticleImage } from './mapping.js';
import type { ArticleImage } from './schemas.js';
import { articleImages, articles } from './table.js';

export const deleteOrphanedImageJob = createOrphanCleanupJob(
  'delete-orphaned-article-image',
  articleImages,
  getImageDirectory,
);

/** Stores an image that stays private until a published article uses it. `source` is a buffer or a file path. */
export async function addArticleImage(
  dependencies: Dependencies,
  articleId: string,
  source: Buffer | string,
): Promise<ArticleImage> {
  const { database, mediaStorage, clock } = dependencies;
  const image = await processImage(source, 'file');
  const focalX = await findFocalX(source);
  const id = randomUUID();

  const rows = await withOrphanCleanup(dependencies, deleteOrphanedImageJob, id, async () => {
    await storeImage(mediaStorage, getImageDirectory(id), image);
    return database.transaction(async (transaction) => {
      const [article] = await transaction
        .select({ id: articles.id })
        .from(articles)
        .where(eq(articles.id, articleId))
        .for('key share');
      if (!article) throw createNotFoundError('article');
      return transaction
        .insert(articleImages)
        .values({
          id,
          articleId,
          width: image.width,
          height: image.height,
          variantWidths: image.variantWidths,
          thumbHash: image.thumbHash,
          focalX,
          unusedSince: clock.now(),
        })
        .returning();
    });
  });
  return toArticleImage(dependencies, getOnlyRow(rows), false);
}

/** Deletes the image rows that match `condition`, and their files after the commit. */
export async function deleteArticleImages(transaction: Transaction, condition: SQL): Promise<void> {
  const rows = await transaction
    .delete(articleImages)
    .where(condition)
    .returning({ id: articleImages.id });
  if (rows.length === 0) return;
  const directories = rows.map(({ id }) => getImageDirectory(id));
  await enqueueJob(transaction, deleteDirectoriesJob, { directories });
}
