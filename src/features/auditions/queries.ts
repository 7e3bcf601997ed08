import {
  useInfiniteQuery,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { usePagedItems, type PagedQuery } from '@/components/ui/QueryList';
import { useQueuedChanges } from '@/features/offline/use-queued-changes';
import type { Schemas } from '@/services/api/types';
import { useApi } from '@/services/context';
import { CURSOR_PAGING, findListedItem, PERSISTED_QUERY } from '@/services/query-client';
import { useCurrentUser } from '@/stores/session';
import { useNow } from '@/utils/use-now';
import { hasStarted } from './responses';

export type Audition = Schemas['Audition'];
export type AuditionPeriod = Schemas['AuditionPeriod'];
export type Assignment = Schemas['Assignment'];

// One page holds every upcoming audition, so each opens offline and counts towards the tab's badge.
const UPCOMING_PAGE_SIZE = 100;

export const auditionKeys = {
  lists: ['auditions', 'list'],
  list: (period: AuditionPeriod): unknown[] => ['auditions', 'list', period],
  detail: (auditionId: string): unknown[] => ['auditions', 'detail', auditionId],
};

export function useAuditions(period: AuditionPeriod): PagedQuery<Audition> {
  const api = useApi();
  const limit = period === 'upcoming' ? UPCOMING_PAGE_SIZE : undefined;
  const isEssential = useCurrentUser()?.role === 'talent' && period === 'upcoming';
  return useInfiniteQuery({
    ...CURSOR_PAGING,
    ...PERSISTED_QUERY,
    meta: { ...PERSISTED_QUERY.meta, isEssential },
    queryKey: auditionKeys.list(period),
    queryFn: ({ pageParam, signal }) =>
      api.get('/auditions', { query: { period, limit, cursor: pageParam }, signal }),
  });
}

/** Starts from the saved lists on every visit, so it is never older than they are. */
export function useAudition(auditionId: string): UseQueryResult<Audition> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: auditionKeys.detail(auditionId),
    queryFn: ({ signal }) => api.get('/auditions/{id}', { params: { id: auditionId }, signal }),
    initialData: () => findListedItem<Audition>(queryClient, auditionKeys.lists, auditionId),
    initialDataUpdatedAt: 0,
    gcTime: 0,
  });
}

/** Returns a lookup of an assignment's response, in which an unsent answer takes precedence. */
export function useResponseLookup(): (assignment: Assignment) => Assignment['response'] {
  const getQueuedChanges = useQueuedChanges('/assignments/{id}');
  return (assignment) => getQueuedChanges(assignment.id).response ?? assignment.response;
}

/** The auditions that the signed-in talent can still answer and has not. */
export function useUnansweredAuditionCount(): number {
  const auditions = usePagedItems(useAuditions('upcoming'));
  const getResponse = useResponseLookup();
  const now = useNow();
  return auditions
    .filter((audition) => !hasStarted(audition, now))
    .flatMap((audition) => audition.assignments)
    .filter((assignment) => getResponse(assignment) === 'pending').length;
}
