import dayjs from 'dayjs';
import type { Booking } from '@/features/bookings/queries';
import { addDays, DATE_FORMAT, formatDay, formatShootTime, isInOtherTimeZone } from '@/utils/dates';
import { getMonth } from '@/utils/months';

/** Groups by the date at the shoot, which can differ from the phone's date. */
export function groupByCallDate(bookings: Booking[]): Record<string, Booking[]> {
  const groups: Record<string, Booking[]> = {};
  for (const booking of bookings) (groups[booking.callDate] ??= []).push(booking);
  return groups;
}

/** The options and confirmed bookings that have not wrapped, soonest first. */
export function getUpcomingBookings(bookings: Booking[], now: number): Booking[] {
  return bookings
    .filter(({ status }) => status === 'confirmed' || status === 'option')
    .filter(({ wrapTime }) => Date.parse(wrapTime) >= now)
    .sort((first, second) => Date.parse(first.callTime) - Date.parse(second.callTime));
}

/** The confirmed booking that is in progress or, without one, the next to start. */
export function findNextCall(bookings: Booking[], now: number): Booking | undefined {
  return getUpcomingBookings(bookings, now).find(({ status }) => status === 'confirmed');
}

/** Today in the current month; in any other, the first day with a booking. */
export function getDefaultDate(month: string, today: string, bookings: Booking[]): string {
  if (getMonth(today) === month) return today;
  const firstBooking = bookings.find(({ callDate }) => getMonth(callDate) === month);
  return firstBooking?.callDate ?? `${month}-01`;
}

function formatCallDay({ callTime, callDate }: Booking, now: number): string {
  // "Tomorrow" is ambiguous between two time zones.
  if (isInOtherTimeZone(callTime)) return formatDay(callDate);
  const today = dayjs(now).format(DATE_FORMAT);
  if (callDate === today) return 'Today';
  return callDate === addDays(today, 1) ? 'Tomorrow' : formatDay(callDate);
}

/** "Next call · Tomorrow, 6:30 am" */
export function describeNextCall(booking: Booking | undefined, now: number): string {
  if (!booking) return 'No confirmed calls ahead';
  if (Date.parse(booking.callTime) <= now) {
    return `Shooting now · Wrap ${formatShootTime(booking.wrapTime, booking.wrapTimeZoneAbbreviation)}`;
  }
  const time = formatShootTime(booking.callTime, booking.timeZoneAbbreviation);
  return `Next call · ${formatCallDay(booking, now)}, ${time}`;
}
