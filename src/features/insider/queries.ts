import { useInfiniteQuery, useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { PagedQuery } from '@/components/ui/QueryList';
import type { Query } from '@/services/api/types';
import { useApi } from '@/services/context';
import { CURSOR_PAGING, PERSISTED_QUERY } from '@/services/query-client';
import type { Article, ArticleSummary } from './types';

type ArticleFilters = Pick<NonNullable<Query<'get', '/articles'>>, 'category' | 'published'>;

export const articleKeys = {
  list: (filters: ArticleFilters): unknown[] => ['articles', 'list', filters],
  detail: (articleId: string): unknown[] => ['articles', 'detail', articleId],
};

export function useArticles(filters: ArticleFilters = {}): PagedQuery<ArticleSummary> {
  const api = useApi();
  return useInfiniteQuery({
    ...CURSOR_PAGING,
    ...PERSISTED_QUERY,
    queryKey: articleKeys.list(filters),
    queryFn: ({ pageParam, signal }) =>
      api.get('/articles', { query: { ...filters, cursor: pageParam }, signal }),
  });
}

export function useArticle(
  articleId: string,
  options: { refetchOnMount?: 'always' } = {},
): UseQueryResult<Article> {
  const api = useApi();
  return useQuery({
    ...PERSISTED_QUERY,
    ...options,
    queryKey: articleKeys.detail(articleId),
    queryFn: ({ signal }) => api.get('/articles/{id}', { params: { id: articleId }, signal }),
  });
}
