import { useInfiniteQuery } from '@tanstack/react-query';
import type { PagedQuery } from '@/components/ui/QueryList';
import type { Schemas } from '@/services/api/types';
import { useApi } from '@/services/context';
import type { QueueEntry } from '@/services/offline-queue/entries';
import { useQueueEntries } from '@/services/offline-queue/hooks';
import { CURSOR_PAGING } from '@/services/query-client';

export type CheckIn = Schemas['CheckIn'];
export type CheckInSummary = Schemas['CheckInSummary'];
export type ReviewStatus = Schemas['CheckInReviewStatus'];

export function useCheckIns(reviewStatus: ReviewStatus): PagedQuery<CheckIn> {
  const api = useApi();
  return useInfiniteQuery({
    ...CURSOR_PAGING,
    queryKey: ['checkins', 'list', reviewStatus],
    queryFn: ({ pageParam, signal }) =>
      api.get('/checkins', { query: { reviewStatus, cursor: pageParam }, signal }),
  });
}

/** The latest check-in for the booking that is still in the offline queue, rejected or not. */
export function useUnsentCheckIn(bookingId: string): QueueEntry | undefined {
  return useQueueEntries(
    ({ request, recordIds }) => request.path === '/checkins' && recordIds[0] === bookingId,
  ).at(-1);
}
