import { parseWallClock } from '@/utils/dates';
import { joinDetails } from '@/utils/text';
import type { ArticleBlock, ArticleCategory, ArticleSpan, ArticleSummary } from './types';

const WORDS_PER_MINUTE = 200;

export const CATEGORY_LABELS: Record<ArticleCategory, string> = {
  news: 'News',
  editorial: 'Editorial',
  feature: 'Feature',
};

/** A draft may be saved without a headline. */
export function formatHeadline(title: string): string {
  return title.trim() || 'Untitled';
}

/** "Editorial · 8 Feb 2027" */
export function formatDateline({
  category,
  publishedAt,
}: Pick<ArticleSummary, 'category' | 'publishedAt'>): string {
  return joinDetails(
    CATEGORY_LABELS[category],
    publishedAt && parseWallClock(publishedAt).format('D MMM YYYY'),
  );
}

function listPassages(block: ArticleBlock): ArticleSpan[][] {
  if (block.type === 'image') return [];
  return block.type === 'list' ? block.items : [block.spans];
}

/** "3 min read" */
export function formatReadingTime(body: ArticleBlock[]): string {
  const passages = body
    .flatMap(listPassages)
    .map((spans) => spans.map((span) => span.text).join(''));
  const wordCount = passages.join(' ').split(/\s+/).length;
  return `${Math.ceil(wordCount / WORDS_PER_MINUTE)} min read`;
}
