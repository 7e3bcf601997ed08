import type { Dependencies } from '../../dependencies.js';
import { createSignedQuery, toImage } from '../../storage/file-urls.js';
import { formatZonedTime } from '../../time/time-zones.js';
import type { ArticleImage, ArticleSummary } from './schemas.js';
import type { ArticleImageRow, ArticleRow } from './table.js';

export function getImageDirectory(imageId: string): string {
  return `articles/${imageId}`;
}

/** URLs of an image that is not public are signed, so check the caller's access first. */
export function toArticleImage(
  dependencies: Dependencies,
  row: ArticleImageRow,
  isArticlePublished: boolean,
): ArticleImage {
  const directory = getImageDirectory(row.id);
  const isPublic = isArticlePublished && row.unusedSince === null;
  const signedQuery = isPublic ? '' : createSignedQuery(dependencies, directory);
  return {
    ...toImage(directory, row, signedQuery),
    id: row.id,
    focalX: row.focalX,
  };
}

export function toArticleSummary(
  dependencies: Dependencies,
  row: Pick<ArticleRow, 'id' | 'title' | 'category' | 'published' | 'publishedAt' | 'updatedAt'>,
  coverRow: ArticleImageRow | null,
): ArticleSummary {
  const { agencyTimeZone } = dependencies.config;
  return {
    id: row.id,
    title: row.title,
    category: row.category,
    cover: coverRow && toArticleImage(dependencies, coverRow, row.published),
    published: row.published,
    publishedAt: row.publishedAt && formatZonedTime(row.publishedAt, agencyTimeZone),
    updatedAt: formatZonedTime(row.updatedAt, agencyTimeZone),
  };
}
