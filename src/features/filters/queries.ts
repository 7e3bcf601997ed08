import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { ModelFilters } from '@/features/models/queries';
import type { Schemas } from '@/services/api/types';
import { useApi } from '@/services/context';
import { PERSISTED_QUERY } from '@/services/query-client';

export type FilterOptions = Schemas['FilterOptions'];

export function useFilterOptions(): UseQueryResult<FilterOptions> {
  const api = useApi();
  return useQuery({
    ...PERSISTED_QUERY,
    queryKey: ['models', 'filter-options'],
    queryFn: ({ signal }) => api.get('/models/filter-options', { signal }),
  });
}

/** Keeps the previous count while the next one loads. */
export function useModelCount(filters: ModelFilters): UseQueryResult<number> {
  const api = useApi();
  return useQuery({
    queryKey: ['models', 'count', filters],
    queryFn: async ({ signal }) => {
      const page = await api.get('/models', { query: { ...filters, limit: 1 }, signal });
      return page.totalCount ?? 0;
    },
    placeholderData: keepPreviousData,
  });
}
