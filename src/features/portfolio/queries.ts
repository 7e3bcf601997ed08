import { useInfiniteQuery } from '@tanstack/react-query';
import type { PagedQuery } from '@/components/ui/QueryList';
import type { Schemas } from '@/services/api/types';
import { useApi } from '@/services/context';
import { CURSOR_PAGING } from '@/services/query-client';

export type Media = Schemas['Media'];
export type PendingMediaGroup = Schemas['PendingMediaGroup'];

// Each group carries up to a whole portfolio.
const GROUPS_PER_PAGE = 8;

export function usePendingMedia(): PagedQuery<PendingMediaGroup> {
  const api = useApi();
  return useInfiniteQuery({
    ...CURSOR_PAGING,
    queryKey: ['media', 'pending'],
    queryFn: ({ pageParam, signal }) =>
      api.get('/media/pending', { query: { cursor: pageParam, limit: GROUPS_PER_PAGE }, signal }),
  });
}
