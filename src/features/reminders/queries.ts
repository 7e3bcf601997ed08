import { useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';
import type { NotificationPermission } from '@/device/notifications';
import { useQueuedChanges } from '@/features/offline/use-queued-changes';
import { useServices } from '@/services/context';
import { useCurrentUser } from '@/stores/session';
import type { ReminderSettings } from './expected-reminders';

const PERMISSION_KEY = ['notification-permission'];

/** Keeps the session's user current, for settings changed on another phone or sent from the queue. */
export function useCurrentUserRefresh(): void {
  const { api, session } = useServices();
  useQuery({
    queryKey: ['users', 'me'],
    queryFn: async ({ signal }) => {
      const user = await api.get('/me', { signal });
      session.updateUser(user);
      return user;
    },
  });
}

/** The account's settings with its unsent changes applied, since reminders must follow them offline. */
export function useReminderSettings(): ReminderSettings {
  const { id = '', remindersOn = false, reminderLeadMin = 0 } = useCurrentUser() ?? {};
  const getQueuedChanges = useQueuedChanges('/me');
  return { remindersOn, reminderLeadMin, ...getQueuedChanges(id) };
}

interface PermissionState {
  /** `undefined` until the first check. */
  permission: NotificationPermission | undefined;
  /** Changes with every check, and so each time the app returns to the foreground. */
  checkedAt: number;
  requestPermission(): Promise<void>;
}

export function useNotificationPermission(): PermissionState {
  const { device, queryClient } = useServices();
  const { data, dataUpdatedAt } = useQuery({
    queryKey: PERMISSION_KEY,
    queryFn: () => device.notifications.getPermission(),
    refetchOnWindowFocus: 'always',
  });
  const requestPermission = useCallback(async () => {
    queryClient.setQueryData(PERMISSION_KEY, await device.notifications.requestPermission());
  }, [device, queryClient]);
  return { permission: data, checkedAt: dataUpdatedAt, requestPermission };
}
