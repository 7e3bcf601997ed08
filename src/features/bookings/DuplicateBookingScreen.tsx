import type { ReactNode } from 'react';
import { toBookingFormValues } from './booking-form-schema';
import { BookingForm } from './BookingForm';
import { BookingLoader } from './BookingLoader';
import { useCreateBooking } from './mutations';

const TITLE = 'Duplicate booking';

/** Starts a new booking from an existing one, for another model or another day of its shoot. */
export function DuplicateBookingScreen(): ReactNode {
  const createBooking = useCreateBooking();
  return (
    <BookingLoader title={TITLE}>
      {(booking) => (
        <BookingForm
          title={TITLE}
          initialValues={toBookingFormValues(booking)}
          onSubmit={createBooking}
        />
      )}
    </BookingLoader>
  );
}
