import * as z from 'zod';
import { addDays, formatLongDay, parseWallClock } from '@/utils/dates';
import { joinDetails } from '@/utils/text';
import type { Booking } from './queries';

export const DAYS_PER_WEEK = 7;

export type AgendaRow =
  | { kind: 'day'; key: string; date: string; isEmpty: boolean }
  | { kind: 'booking'; key: string; booking: Booking };

/** Returns a route parameter if it is a calendar date. */
export function parseDateParam(value: string | undefined): string | undefined {
  return z.iso.date().safeParse(value).data;
}

/** Returns the Monday on or before `date`. */
export function getWeekStart(date: string): string {
  const daysSinceMonday = (parseWallClock(date).day() + DAYS_PER_WEEK - 1) % DAYS_PER_WEEK;
  return addDays(date, -daysSinceMonday);
}

export function formatDayHeading(date: string, today: string): string {
  return joinDetails(
    date === today && 'Today',
    date === addDays(today, 1) && 'Tomorrow',
    formatLongDay(date),
  );
}

/** Inserts a heading before each day. Unless `bookings` is empty, `firstDate` always has one. */
export function toAgendaRows(bookings: Booking[], firstDate: string): AgendaRow[] {
  const rows: AgendaRow[] = [];
  if (bookings[0] && bookings[0].callDate !== firstDate) {
    rows.push({ kind: 'day', key: firstDate, date: firstDate, isEmpty: true });
  }
  bookings.forEach((booking, index) => {
    if (booking.callDate !== bookings[index - 1]?.callDate) {
      rows.push({ kind: 'day', key: booking.callDate, date: booking.callDate, isEmpty: false });
    }
    rows.push({ kind: 'booking', key: booking.id, booking });
  });
  return rows;
}
