import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import type { Position } from '@/device/location';
import type { Booking } from '@/features/bookings/queries';
import { storeCheckIn } from '@/features/calendar/queries';
import { useWriteFeedback } from '@/features/offline/use-write-feedback';
import type { Schemas } from '@/services/api/types';
import { useServices } from '@/services/context';
import { useSubmitWrite } from '@/services/offline-queue/hooks';
import type { CheckIn } from './queries';

type ReviewDecision = Schemas['CheckInReview']['reviewStatus'];

interface Arrival {
  at: number;
  position?: Position;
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
