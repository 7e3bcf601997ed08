import type { Schemas } from '@/services/api/types';

export type Article = Schemas['Article'];
export type ArticleSummary = Schemas['ArticleSummary'];
export type ArticleCategory = Schemas['ArticleCategory'];
export type ArticleBlock = Schemas['ArticleBlock'];
export type ArticleSpan = Schemas['ArticleSpan'];
export type ArticleImage = Schemas['ArticleImage'];
