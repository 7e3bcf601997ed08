import type { BadgeProps } from '@/components/ui/Badge';
import type { Schemas } from '@/services/api/types';

/** Summarises one model's bookings on an enquiry's dates. */
export function getAvailabilityBadge(bookings: Pick<Schemas['Booking'], 'status'>[]): BadgeProps {
  if (bookings.length === 0) return { label: 'Free', tone: 'success' };
  return bookings.every(({ status }) => status === 'option')
    ? { label: 'Option', tone: 'info' }
    : { label: 'Booked', tone: 'accent' };
}
