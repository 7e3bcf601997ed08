import type { InfiniteData, QueryClient } from '@tanstack/react-query';

/** The pages of a list that are saved on disk, and that survive a pull to refresh. */
export const MAX_RETAINED_PAGES = 8;

function isPagedData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pages' in data && 'pageParams' in data;
}

/** Returns the number of requests that a refetch of `data` sends, one after another. */
export function getPageCount(data: unknown): number {
  return isPagedData(data) ? data.pages.length : 1;
}

export function truncatePages(data: unknown): unknown {
  if (!isPagedData(data)) return data;
  return {
    pages: data.pages.slice(0, MAX_RETAINED_PAGES),
    pageParams: data.pageParams.slice(0, MAX_RETAINED_PAGES),
  };
}

/** Truncates the cached list that holds `data` to `MAX_RETAINED_PAGES`. */
export function truncateCachedPages(queryClient: QueryClient, data: unknown): void {
  if (getPageCount(data) <= MAX_RETAINED_PAGES) return;
  queryClient.setQueriesData({ predicate: ({ state }) => state.data === data }, truncatePages);
}
