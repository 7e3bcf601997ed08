import type { Dependencies } from '../../src/dependencies.js';
import type { ArticleBlock } from '../../src/modules/articles/body-schema.js';
import { addArticleImage } from '../../src/modules/articles/image-service.js';
import type { ArticleChanges } from '../../src/modules/articles/schemas.js';
import { createArticle, updateArticle } from '../../src/modules/articles/write-service.js';
import { createJpeg } from './media-files.js';

export function buildParagraph(text: string): ArticleBlock {
  return { type: 'paragraph', spans: [{ text }] };
}

export function createArticlePhoto(): Promise<Buffer> {
  return createJpeg({ width: 120, height: 80, background: 'teal' });
}

/** Inserts a published article with a stored cover. */
export async function insertArticle(
  dependencies: Dependencies,
  values: ArticleChanges = {},
): Promise<{ id: string; coverImageId: string; coverPath: string }> {
  const id = await createArticle(dependencies, {
    title: 'The weight of silk',
    category: 'editorial',
    body: [buildParagraph('We began before sunrise.')],
  });
  const cover = await addArticleImage(dependencies, id, await createArticlePhoto());
  await updateArticle(dependencies, id, { coverImageId: cover.id, published: true, ...values });
  return { id, coverImageId: cover.id, coverPath: `/files/articles/${cover.id}/full.jpg` };
}
