import { formatTime, isInOtherTimeZone, parseWallClock } from '@/utils/dates';
import type { Booking, OverlapSearch } from './queries';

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

function toLocalTime(zonedTime: string): string {
  return parseWallClock(zonedTime).format('YYYY-MM-DDTHH:mm');
}

export function toOverlapSearch(booking: Booking): OverlapSearch {
  return {
    modelIds: [booking.modelId],
    days: [{ callTime: toLocalTime(booking.callTime), wrapTime: toLocalTime(booking.wrapTime) }],
    timeZone: booking.timeZone,
    excludedBookingId: booking.id,
  };
}
