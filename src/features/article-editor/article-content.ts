import type { Article, ArticleBlock } from '@/features/insider/types';
import {
  createBlock,
  isBlockEmpty,
  splitListItems,
  type ArticleFormValues,
  type BlockValues,
} from './article-form-schema';
import { formatMarkup, parseMarkup } from './markup';

/** The part of an article that the form edits, as the API takes it. */
export interface ArticleContent extends Pick<Article, 'title' | 'category' | 'body'> {
  coverImageId: string | null;
}

export const EMPTY_CONTENT: ArticleContent = {
  title: '',
  category: 'news',
  coverImageId: null,
  body: [],
};

export function getArticleContent({ title, category, cover, body }: Article): ArticleContent {
  return { title, category, coverImageId: cover?.id ?? null, body };
}

function toBlockValues(block: ArticleBlock): BlockValues {
  switch (block.type) {
    case 'paragraph':
    case 'heading':
      return createBlock(block.type, { text: formatMarkup(block.spans) });
    case 'quote':
      return createBlock('quote', {
        text: formatMarkup(block.spans),
        attribution: block.attribution,
      });
    case 'list':
      return createBlock(block.ordered ? 'numberedList' : 'bulletList', {
        // A blank line shows where an item that wraps ends.
        text: block.items.map(formatMarkup).join('\n\n'),
      });
    case 'image':
      return createBlock('image', { text: block.caption, imageId: block.imageId });
  }
}

function toArticleBlock({ type, text, attribution, imageId }: BlockValues): ArticleBlock {
  switch (type) {
    case 'paragraph':
    case 'heading':
      return { type, spans: parseMarkup(text.trim()) };
    case 'quote':
      return { type, spans: parseMarkup(text.trim()), attribution };
    case 'bulletList':
    case 'numberedList':
      return {
        type: 'list',
        ordered: type === 'numberedList',
        items: splitListItems(text).map(parseMarkup),
      };
    case 'image':
      return { type, imageId, caption: text };
  }
}

export function toFormValues({
  title,
  category,
  coverImageId,
  body,
}: ArticleContent): ArticleFormValues {
  const blocks = body.length > 0 ? body.map(toBlockValues) : [createBlock('paragraph')];
  return { title, category, coverImageId: coverImageId ?? '', blocks };
}

function getBlockKey({ type, text, attribution, imageId }: BlockValues): string {
  return JSON.stringify([type, text.trim(), attribution, imageId]);
}

/**
 * Drops empty blocks. An untouched block is taken from `savedBody` as it is, because Markdown cannot
 * express every arrangement of spans.
 */
export function toArticleContent(
  { title, category, coverImageId, blocks }: ArticleFormValues,
  savedBody: ArticleBlock[] = [],
): ArticleContent {
  const savedBlocks = new Map(savedBody.map((block) => [getBlockKey(toBlockValues(block)), block]));
  const body = blocks
    .filter((block) => !isBlockEmpty(block))
    .map((block) => savedBlocks.get(getBlockKey(block)) ?? toArticleBlock(block));
  return { title, category, coverImageId: coverImageId || null, body };
}
