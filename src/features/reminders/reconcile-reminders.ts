import type { LocalNotification, Notifications } from '@/device/notifications';

let lastReconciliation = Promise.resolve();

async function applyReminders(
  notifications: Notifications,
  expectedReminders: LocalNotification[],
): Promise<void> {
  const expectedIds = new Set(expectedReminders.map(({ id }) => id));
  const obsoleteIds = (await notifications.getScheduledIds()).filter((id) => !expectedIds.has(id));
  await Promise.allSettled(obsoleteIds.map((id) => notifications.cancel(id)));
  // Unchanged reminders are replaced too: Android still lists one whose alarm a force stop removed,
  // and keeps an alarm inexact after the exact-alarm permission is granted.
  await Promise.allSettled(expectedReminders.map((reminder) => notifications.schedule(reminder)));
}

/**
 * Makes the scheduled notifications equal `expectedReminders`. Calls run in order, so the last one
 * wins. It never rejects: the next call repeats whatever failed.
 */
export function reconcileReminders(
  notifications: Notifications,
  expectedReminders: LocalNotification[],
): Promise<void> {
  lastReconciliation = lastReconciliation
    .then(() => applyReminders(notifications, expectedReminders))
    .catch(() => undefined);
  return lastReconciliation;
}
