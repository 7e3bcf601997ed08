import { useState, type ReactNode } from 'react';
import { navigateBack } from '@/components/ui/Header';
import { useQueuedPatches } from '@/features/offline/use-queued-changes';
import { getChangedFields } from '@/utils/changes';
import {
  bookingFormSchema,
  toBookingFormValues,
  toBookingInput,
  type BookingFormOutput,
  type BookingFormValues,
} from './booking-form-schema';
import { BookingForm } from './BookingForm';
import { BookingLoader } from './BookingLoader';
import type { Booking } from './queries';
import { useUpdateBooking } from './mutations';

const TITLE = 'Edit booking';

function EditBookingForm({ booking }: { booking: Booking }): ReactNode {
  const updateBooking = useUpdateBooking(booking);
  const queuedPatches = useQueuedPatches('/bookings/{id}')(booking.id);
  // Changes are measured from what the form opened with, so another booker's edits are not reverted.
  const [initialValues] = useState<BookingFormValues>(() =>
    Object.assign(toBookingFormValues(booking), ...queuedPatches.map(({ context }) => context)),
  );

  async function saveChanges(output: BookingFormOutput, values: BookingFormValues): Promise<void> {
    const original = toBookingInput(bookingFormSchema.parse(initialValues));
    const changes = getChangedFields(original, toBookingInput(output));
    if (Object.keys(changes).length > 0) {
      const formChanges = getChangedFields(initialValues, values);
      await updateBooking({ changes, formChanges, verb: 'Edit', sentMessage: 'Booking saved' });
    }
    navigateBack();
  }

  return (
    <BookingForm
      title={TITLE}
      bookingId={booking.id}
      initialValues={initialValues}
      onSubmit={saveChanges}
    />
  );
}

export function EditBookingScreen(): ReactNode {
  return (
    <BookingLoader title={TITLE}>
      {(booking) => <EditBookingForm booking={booking} />}
    </BookingLoader>
  );
}
