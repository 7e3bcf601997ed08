import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';
import { DetailRow } from '@/components/ui/DetailRow';
import type { Booking } from '@/features/bookings/queries';
import { useNow } from '@/utils/use-now';
import { getExpectedReminders } from './expected-reminders';
import { describeLeadTime } from './lead-times';
import { useNotificationPermission, useReminderSettings } from './queries';

/** States whether `booking` will be announced. Renders nothing when no reminder could be due. */
export function ReminderRow({ booking }: { booking: Booking }): ReactNode {
  const { remindersOn, reminderLeadMin } = useReminderSettings();
  const { permission } = useNotificationPermission();
  const [reminder] = getExpectedReminders(
    [booking],
    { remindersOn: true, reminderLeadMin },
    useNow(),
  );
  if (!reminder || !permission) return null;

  const isActive = remindersOn && permission === 'granted';
  const inactiveText = remindersOn ? 'Notifications are off' : 'Off';
  return (
    <DetailRow
      icon={isActive ? Bell : BellOff}
      label="Reminder"
      value={isActive ? describeLeadTime(reminderLeadMin) : inactiveText}
      action={{
        label: 'Change',
        accessibilityLabel: 'Change reminder',
        onPress: () => router.push('/account/settings'),
      }}
    />
  );
}
