import type { Article, ArticleImage } from '@/features/insider/types';

export function buildArticleImage(id: string): ArticleImage {
  const url = `/files/articles/${id}/w1080.webp`;
  return {
    id,
    url,
    width: 1500,
    height: 1000,
    focalX: 0.5,
    thumbHash: null,
    variants: [{ width: 1080, url }],
  };
}

/** A published article, which also serves as a summary. */
export function buildArticle(values: Partial<Article> = {}): Article {
  const cover = buildArticleImage('cover');
  return {
    id: 'silk',
    title: 'The weight of silk',
    category: 'editorial',
    published: true,
    publishedAt: '2027-02-08T00:30:00+05:30',
    updatedAt: '2027-02-08T00:30:00+05:30',
    cover,
    images: [cover],
    body: [{ type: 'paragraph', spans: [{ text: 'We began before sunrise.' }] }],
    ...values,
  };
}
