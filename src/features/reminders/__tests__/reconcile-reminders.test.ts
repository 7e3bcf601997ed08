import { FakeNotifications } from '@test/fakes/notifications';
import { reconcileReminders } from '../reconcile-reminders';

function buildReminder(id, triggerAt = 1000) {
  return { id, title: 'Call time', body: 'Studio Neel', triggerAt };
}

test('a reminder that is no longer expected is cancelled', async () => {
  const notifications = new FakeNotifications();
  await reconcileReminders(notifications, [buildReminder('a'), buildReminder('b')]);

  await reconcileReminders(notifications, [buildReminder('b')]);

  expect(await notifications.getScheduledIds()).toEqual(['b']);
});

test('a rescheduled reminder replaces the one with its id', async () => {
  const notifications = new FakeNotifications();
  await reconcileReminders(notifications, [buildReminder('a', 1000)]);

  await reconcileReminders(notifications, [buildReminder('a', 2000)]);

  expect([...notifications.scheduled.values()]).toEqual([buildReminder('a', 2000)]);
});

test('of two overlapping calls, the later one wins', async () => {
  const notifications = new FakeNotifications();

  await Promise.all([
    reconcileReminders(notifications, [buildReminder('a')]),
    reconcileReminders(notifications, []),
  ]);

  expect(await notifications.getScheduledIds()).toEqual([]);
});

test('a reminder that the system refuses does not stop the others', async () => {
  const notifications = new FakeNotifications();
  jest.spyOn(notifications, 'schedule').mockRejectedValueOnce(new Error('Trigger is in the past'));

  await reconcileReminders(notifications, [buildReminder('a'), buildReminder('b')]);

  expect(await notifications.getScheduledIds()).toEqual(['b']);
});

test('a failed call does not stop the next', async () => {
  const notifications = new FakeNotifications();
  jest.spyOn(notifications, 'getScheduledIds').mockRejectedValueOnce(new Error('Unavailable'));
  await reconcileReminders(notifications, [buildReminder('a')]);

  await reconcileReminders(notifications, [buildReminder('a')]);

  expect(await notifications.getScheduledIds()).toEqual(['a']);
});
