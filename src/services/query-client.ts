import { QueryClient, type InfiniteData, type QueryKey } from '@tanstack/react-query';
import type { Page } from './api/types';
import { getPageCount } from './query-pages';

const STALE_TIME_PER_PAGE_MS = 30_000;

/** Spread into a query's options to keep its data on disk for offline use. */
export const PERSISTED_QUERY = { meta: { isPersisted: true }, gcTime: Infinity };

/** Spread into the options of an infinite query over a cursor-paged list. */
export const CURSOR_PAGING = {
  initialPageParam: undefined as string | undefined,
  getNextPageParam: (page: Pick<Page<unknown>, 'nextCursor'>): string | null => page.nextCursor,
};

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // NetInfo is only a hint, so a request is attempted even when it reports no connection.
      queries: {
        networkMode: 'always',
        refetchOnReconnect: true,
        retry: false,
        // A refetch requests every loaded page, so a long list goes stale less often.
        staleTime: ({ state }) => STALE_TIME_PER_PAGE_MS * getPageCount(state.data),
      },
      mutations: { networkMode: 'always' },
      hydrate: { queries: { gcTime: Infinity } },
    },
  });
}

/** Finds an item in the cached paged lists under `queryKey`, preferring the most recently fetched. */
export function findListedItem<Item extends { id: string }>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  itemId: string,
): Item | undefined {
  return queryClient
    .getQueryCache()
    .findAll({ queryKey })
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .flatMap(({ state }) => (state.data as InfiniteData<Page<Item>> | undefined)?.pages ?? [])
    .flatMap((page) => page.items)
    .find((item) => item.id === itemId);
}

/** Marks stale every query whose key starts with one of `resources`. */
export function invalidateResources(queryClient: QueryClient, resources: string[]): void {
  for (const resource of resources) void queryClient.invalidateQueries({ queryKey: [resource] });
}
