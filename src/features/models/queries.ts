import {
  useInfiniteQuery,
  useQuery,
  useQueryClient,
  type InfiniteData,
  type QueryClient,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { Query, Result, Schemas } from '@/services/api/types';
import { useApi } from '@/services/context';
import { CURSOR_PAGING, findListedItem, PERSISTED_QUERY } from '@/services/query-client';
import { useShortlistStore } from '@/stores/shortlist';

export type Model = Schemas['Model'];
export type ModelSummary = Schemas['ModelSummary'];
export type ModelFilters = Omit<Query<'get', '/models'>, 'cursor'>;
type ModelPages = InfiniteData<Result<'get', '/models'>>;

/** The most `ids` that `GET /models` takes. */
export const MAX_IDS_PER_REQUEST = 100;

export const modelKeys = {
  lists: ['models', 'list'],
  list: (filters: ModelFilters): unknown[] => ['models', 'list', filters],
  detail: (modelId: string): unknown[] => ['models', 'detail', modelId],
};

export function useModels(filters: ModelFilters): UseInfiniteQueryResult<ModelPages> {
  const api = useApi();
  return useInfiniteQuery({
    ...CURSOR_PAGING,
    ...(filters.search ? {} : PERSISTED_QUERY),
    queryKey: modelKeys.list(filters),
    queryFn: ({ pageParam, signal }) =>
      api.get('/models', { query: { ...filters, cursor: pageParam }, signal }),
  });
}

export function useModel(modelId: string): UseQueryResult<Model> {
  const api = useApi();
  return useQuery({
    ...PERSISTED_QUERY,
    queryKey: modelKeys.detail(modelId),
    queryFn: ({ signal }) => api.get('/models/{id}', { params: { id: modelId }, signal }),
  });
}

/** Finds a model in a loaded profile, a loaded list or the shortlist, without a request. */
export function findKnownModel(
  queryClient: QueryClient,
  modelId: string,
): ModelSummary | undefined {
  return (
    queryClient.getQueryData<Model>(modelKeys.detail(modelId)) ??
    findListedItem<ModelSummary>(queryClient, modelKeys.lists, modelId) ??
    useShortlistStore.getState().items.find((item) => item.modelId === modelId)?.model
  );
}

export function useKnownModel(modelId: string): ModelSummary | undefined {
  return findKnownModel(useQueryClient(), modelId);
}
