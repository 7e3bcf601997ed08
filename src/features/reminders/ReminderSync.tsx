import { useEffect, useRef, type ReactNode } from 'react';
import { useSchedule } from '@/features/calendar/queries';
import { useDevice } from '@/services/context';
import { useCurrentUser } from '@/stores/session';
import { getExpectedReminders } from './expected-reminders';
import { useCurrentUserRefresh, useNotificationPermission, useReminderSettings } from './queries';
import { reconcileReminders } from './reconcile-reminders';

function ReminderScheduler(): null {
  const { notifications } = useDevice();
  const { data: bookings, dataUpdatedAt: syncedAt } = useSchedule();
  const { remindersOn, reminderLeadMin } = useReminderSettings();
  const { permission, checkedAt, requestPermission } = useNotificationPermission();
  const hasRequestedPermission = useRef(false);
  useCurrentUserRefresh();

  useEffect(() => {
    // With no schedule to compare, the reminders from the last sync stay.
    if (!permission || (remindersOn && !bookings)) return;
    const settings = { remindersOn, reminderLeadMin };
    const reminders = getExpectedReminders(bookings ?? [], settings, Date.now());
    void reconcileReminders(notifications, permission === 'granted' ? reminders : []);

    // The system prompt appears when it first has a purpose, and at most once for each launch.
    if (permission === 'askable' && reminders.length > 0 && !hasRequestedPermission.current) {
      hasRequestedPermission.current = true;
      void requestPermission();
    }
  }, [
    notifications,
    bookings,
    syncedAt,
    remindersOn,
    reminderLeadMin,
    permission,
    checkedAt,
    requestPermission,
  ]);
  return null;
}

function ReminderCanceller(): null {
  const { notifications } = useDevice();
  useEffect(() => {
    void reconcileReminders(notifications, []).then(() => notifications.dismissDelivered());
  }, [notifications]);
  return null;
}

/** Keeps the phone's reminders in step with the signed-in talent, and removes them without one. */
export function ReminderSync(): ReactNode {
  const user = useCurrentUser();
  return user?.role === 'talent' ? <ReminderScheduler key={user.id} /> : <ReminderCanceller />;
}
