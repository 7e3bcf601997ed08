import type { Booking } from '@/features/bookings/queries';
import { formatShootTime } from '@/utils/dates';
import { MINUTE_MS } from '@/utils/use-now';

const WINDOW_LEAD_MS = 60 * MINUTE_MS;

const STATUS_MESSAGES = {
  option: 'Check-in opens if this option is confirmed',
  completed: 'This booking is completed',
  cancelled: 'This booking was cancelled',
};

export interface CheckInAvailability {
  state: 'open' | 'closed' | 'done';
  /** Says until when it is open, or why it is not. */
  message: string;
}

/** `isQueued`: a check-in for the booking is waiting on this phone. */
export function getCheckInAvailability(
  booking: Booking,
  isQueued: boolean,
  now: number,
): CheckInAvailability {
  if (booking.checkIn?.reviewStatus === 'disputed') {
    return { state: 'done', message: 'Please talk to your booker about this check-in' };
  }
  if (booking.checkIn) return { state: 'done', message: 'The agency has your check-in' };
  if (isQueued) return { state: 'done', message: 'Your check-in is saved on this phone' };
  if (booking.status !== 'confirmed') {
    return { state: 'closed', message: STATUS_MESSAGES[booking.status] };
  }
  if (now < Date.parse(booking.callTime) - WINDOW_LEAD_MS) {
    return { state: 'closed', message: 'Check-in opens 60 minutes before call' };
  }
  const wrapTime = formatShootTime(booking.wrapTime, booking.wrapTimeZoneAbbreviation);
  return now <= Date.parse(booking.wrapTime)
    ? { state: 'open', message: `Check-in is open until ${wrapTime}` }
    : { state: 'closed', message: `Check-in closed at wrap, ${wrapTime}` };
}
