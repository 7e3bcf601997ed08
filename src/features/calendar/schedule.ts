import dayjs from 'dayjs';
import { addDays, DATE_FORMAT, formatDay, formatTime, isInOtherTimeZone } from '@/utils/dates';
import { getMonth } from './months';
import type { Booking } from './queries';

/** Groups by the date at the shoot, which can differ from the phone's date. */
export function groupByCallDate(bookings: Booking[]): Record<string, Booking[]> {
  const groups: Record<string, Booking[]> = {};
  for (const booking of bookings) (groups[booking.callDate] ??= []).push(booking);
  return groups;
}

/** The confirmed booking that is in progress or, without one, the next to start. */
export function findNextCall(bookings: Booking[], now: number): Booking | undefined {
  return bookings
    .filter((booking) => booking.status === 'confirmed' && Date.parse(booking.wrapTime) >= now)
    .sort((first, second) => Date.parse(first.callTime) - Date.parse(second.callTime))[0];
}

export function hasStarted(booking: Booking, now: number): boolean {
  return Date.parse(booking.callTime) <= now;
}

/** Today in the current month; in any other, the first day with a booking. */
export function getDefaultDate(month: string, today: string, bookings: Booking[]): string {
  if (getMonth(today) === month) return today;
  const firstBooking = bookings.find(({ callDate }) => getMonth(callDate) === month);
  return firstBooking?.callDate ?? `${month}-01`;
}

/** "6:30 am", followed by the zone when the phone's clock reads differently. */
export function formatShootTime(zonedTime: string, zoneAbbreviation: string): string {
  const time = formatTime(zonedTime);
  return isInOtherTimeZone(zonedTime) ? `${time} ${zoneAbbreviation}` : time;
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
  if (hasStarted(booking, now)) {
    return `Shooting now · Wrap ${formatShootTime(booking.wrapTime, booking.wrapTimeZoneAbbreviation)}`;
  }
  const time = formatShootTime(booking.callTime, booking.timeZoneAbbreviation);
  return `Next call · ${formatCallDay(booking, now)}, ${time}`;
}
