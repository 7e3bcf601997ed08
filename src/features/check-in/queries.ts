import { useInfiniteQuery, useMutation, type UseMutationResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import type { PagedQuery } from '@/components/ui/QueryList';
import type { Position } from '@/device/location';
import type { Booking } from '@/features/bookings/queries';
import { storeCheckIn } from '@/features/calendar/queries';
import { useWriteFeedback } from '@/features/offline/use-write-feedback';
import type { Schemas } from '@/services/api/types';
import { useApi, useServices } from '@/services/context';
import type { QueueEntry } from '@/services/offline-queue/entries';
import { useQueueEntries, useSubmitWrite } from '@/services/offline-queue/hooks';
import { CURSOR_PAGING } from '@/services/query-client';

export type CheckIn = Schemas['CheckIn'];
export type CheckInSummary = Schemas['CheckInSummary'];
export type ReviewStatus = Schemas['CheckInReviewStatus'];
type ReviewDecision = Schemas['CheckInReview']['reviewStatus'];

interface Arrival {
  at: number;
  position?: Position;
}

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

export function useSubmitCheckIn(booking: Booking): UseMutationResult<void, Error, Arrival> {
  const { queryClient } = useServices();
  const submitWrite = useSubmitWrite();
  const showFeedback = useWriteFeedback();
  return useMutation({
    mutationFn: async ({ at, position }: Arrival) => {
      const outcome = await submitWrite('post', '/checkins', {
        body: {
          id: randomUUID(),
          bookingId: booking.id,
          at: new Date(at).toISOString(),
          ...position,
        },
        label: `Check in for ${booking.title}`,
        recordIds: [booking.id],
        invalidates: ['bookings'],
      });
      if (outcome.status === 'sent') storeCheckIn(queryClient, outcome.data);
      showFeedback(outcome, 'You’re checked in');
    },
  });
}

export function useReviewCheckIn(checkIn: CheckIn): UseMutationResult<void, Error, ReviewDecision> {
  const submitWrite = useSubmitWrite();
  const showFeedback = useWriteFeedback();
  return useMutation({
    mutationFn: async (reviewStatus: ReviewDecision) => {
      const verb = reviewStatus === 'accepted' ? 'Accept' : 'Dispute';
      const outcome = await submitWrite('patch', '/checkins/{id}', {
        params: { id: checkIn.id },
        body: { reviewStatus },
        label: `${verb} ${checkIn.model.displayName}’s check-in`,
        recordIds: [checkIn.id],
        invalidates: ['checkins', 'bookings', 'dashboard'],
      });
      showFeedback(outcome, `Check-in ${reviewStatus}`);
    },
  });
}
