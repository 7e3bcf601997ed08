import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Notice } from '@/components/ui/Notice';
import { spacing } from '@/constants/theme';
import { useDevice } from '@/services/context';
import { useNotificationPermission, useReminderSettings } from './queries';

/** Warns that reminders are on but cannot be delivered. Renders nothing otherwise. */
export function ReminderPermissionNotice(): ReactNode {
  const { notifications } = useDevice();
  const { remindersOn } = useReminderSettings();
  const { permission, requestPermission } = useNotificationPermission();
  if (!remindersOn || !permission || permission === 'granted') return null;
  return (
    <Notice
      tone="accent"
      icon={BellOff}
      message="Notifications are off, so reminders can’t reach you."
      action={
        permission === 'askable'
          ? { label: 'Allow', onPress: requestPermission }
          : { label: 'Turn on', onPress: () => notifications.openSettings() }
      }
      style={styles.notice}
    />
  );
}

const styles = StyleSheet.create({ notice: { marginBottom: spacing.sm } });
