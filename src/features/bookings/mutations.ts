import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { navigateBack } from '@/components/ui/Header';
import { useWriteFeedback } from '@/features/offline/use-write-feedback';
import type { Schemas } from '@/services/api/types';
import { useSubmitWrite } from '@/services/offline-queue/hooks';
import { formatDay } from '@/utils/dates';
import { preventWrapping } from '@/utils/text';
import {
  toBookingInput,
  type BookingFormOutput,
  type BookingFormValues,
} from './booking-form-schema';
import type { Booking } from './queries';

/** The resources that a write to a booking makes stale. */
export const BOOKING_WRITE_RESOURCES = ['bookings', 'enquiries', 'dashboard'];

interface BookingUpdate {
  changes: Schemas['BookingChanges'];
  /** Starts the write's label in the list of pending changes: "Cancel". */
  verb: string;
  sentMessage: string;
  /** The edited form values, from which the form reopens while the write is unsent. */
  formChanges?: Partial<BookingFormValues>;
}

function describeBooking(modelName: string, date: string): string {
  // No-break spaces keep the date on one line.
  return `${modelName}’s booking on ${preventWrapping(formatDay(date))}`;
}

/** Saves a new booking and opens it. A queued one has no screen yet, so the form just closes. */
export function useCreateBooking(): (output: BookingFormOutput) => Promise<void> {
  const submitWrite = useSubmitWrite();
  const showFeedback = useWriteFeedback();
  return async (output) => {
    const id = randomUUID();
    const outcome = await submitWrite('post', '/bookings', {
      body: { ...toBookingInput(output), id },
      label: `Add ${describeBooking(output.model.displayName, output.date)}`,
      recordIds: [id, output.model.id, output.client.id],
      invalidates: BOOKING_WRITE_RESOURCES,
    });
    showFeedback(outcome, 'Booking saved');
    if (outcome.status === 'sent') router.replace(`/staff/bookings/${id}`);
    else navigateBack();
  };
}

export function useUpdateBooking(booking: Booking): (update: BookingUpdate) => Promise<void> {
  const submitWrite = useSubmitWrite();
  const showFeedback = useWriteFeedback();
  return async ({ changes, verb, sentMessage, formChanges }) => {
    const outcome = await submitWrite('patch', '/bookings/{id}', {
      params: { id: booking.id },
      body: changes,
      label: `${verb} ${describeBooking(booking.model.displayName, booking.callDate)}`,
      recordIds: changes.clientId ? [booking.id, changes.clientId] : [booking.id],
      context: formChanges,
      invalidates: BOOKING_WRITE_RESOURCES,
    });
    showFeedback(outcome, sentMessage);
  };
}
