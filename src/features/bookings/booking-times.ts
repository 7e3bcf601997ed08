import { formatTime, isInOtherTimeZone } from '@/utils/dates';
import type { Booking } from './queries';

export function wrapsNextDay({ callDate, wrapTime }: Booking): boolean {
  return !wrapTime.startsWith(callDate);
}

/** "6:30 am – 5:00 pm", with the zone when the phone is elsewhere and "next day" after midnight. */
export function formatTimeSpan(booking: Booking): string {
  const parts = [
    `${formatTime(booking.callTime)} – ${formatTime(booking.wrapTime)}`,
    isInOtherTimeZone(booking.wrapTime) && booking.wrapTimeZoneAbbreviation,
    wrapsNextDay(booking) && 'next day',
  ];
  return parts.filter(Boolean).join(' ');
}
