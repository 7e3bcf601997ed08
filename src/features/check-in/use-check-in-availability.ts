import type { Booking } from '@/features/bookings/queries';
import { useNow } from '@/utils/use-now';
import { getCheckInAvailability, type CheckInAvailability } from './availability';
import { useUnsentCheckIn } from './queries';

/** Follows the clock and the offline queue. */
export function useCheckInAvailability(booking: Booking): CheckInAvailability {
  const entry = useUnsentCheckIn(booking.id);
  const isQueued = entry !== undefined && entry.status !== 'rejected';
  return getCheckInAvailability(booking, isQueued, useNow());
}
