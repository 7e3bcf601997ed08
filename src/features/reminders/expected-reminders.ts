import type { LocalNotification } from '@/device/notifications';
import type { Booking } from '@/features/bookings/queries';
import type { Schemas } from '@/services/api/types';
import { formatTime, parseWallClock } from '@/utils/dates';
import { joinDetails } from '@/utils/text';
import { MINUTE_MS } from '@/utils/use-now';

// iOS keeps only the 64 soonest.
const MAX_REMINDER_COUNT = 60;

export type ReminderSettings = Pick<Schemas['User'], 'remindersOn' | 'reminderLeadMin'>;

/** A reminder's id is its booking's, so a booking never has two and a tap identifies it. */
function toReminder(booking: Booking, reminderLeadMin: number): LocalNotification {
  return {
    id: booking.id,
    // The zone is always named, because the phone may travel before delivery.
    title: `Call time ${formatTime(booking.callTime)} ${booking.timeZoneAbbreviation}`,
    body: joinDetails(
      parseWallClock(booking.callDate).format('ddd D MMM'),
      booking.client.company,
      booking.locationName,
    ),
    triggerAt: Date.parse(booking.callTime) - reminderLeadMin * MINUTE_MS,
  };
}

/** The reminders that should be scheduled at `now`, soonest first. */
export function getExpectedReminders(
  bookings: Booking[],
  { remindersOn, reminderLeadMin }: ReminderSettings,
  now: number,
): LocalNotification[] {
  if (!remindersOn) return [];
  // A booking that moves while its pages load can appear twice; the later copy is the newer.
  const distinctBookings = new Map(bookings.map((booking) => [booking.id, booking]));
  return [...distinctBookings.values()]
    .filter((booking) => booking.status === 'confirmed')
    .map((booking) => toReminder(booking, reminderLeadMin))
    .filter((reminder) => reminder.triggerAt > now)
    .sort((first, second) => first.triggerAt - second.triggerAt)
    .slice(0, MAX_REMINDER_COUNT);
}
