import { useState, type ReactNode } from 'react';
import { navigateBack } from '@/components/ui/Header';
import { getChangedFields } from '@/utils/changes';
import {
  bookingFormSchema,
  toBookingFormValues,
  toBookingInput,
  type BookingFormOutput,
} from './booking-form-schema';
import { BookingForm } from './BookingForm';
import { BookingLoader } from './BookingLoader';
import type { Booking } from './queries';
import { useUpdateBooking } from './mutations';

const TITLE = 'Edit booking';

function EditBookingForm({ booking }: { booking: Booking }): ReactNode {
  const updateBooking = useUpdateBooking(booking);
  // Changes are measured from what the form opened with, so another booker's edits are not reverted.
  const [initialValues] = useState(() => toBookingFormValues(booking));

  async function saveChanges(output: BookingFormOutput): Promise<void> {
    const original = toBookingInput(bookingFormSchema.parse(initialValues));
    const changes = getChangedFields(original, toBookingInput(output));
    if (Object.keys(changes).length > 0) {
      await updateBooking({ changes, verb: 'Edit', sentMessage: 'Booking saved' });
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
