import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { MenuGroup, MenuRow } from '@/components/ui/MenuRow';
import { Section } from '@/components/ui/SectionLabel';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { Toggle } from '@/components/ui/Toggle';
import { spacing } from '@/constants/theme';
import { useDevice } from '@/services/context';
import { LEAD_TIME_OPTIONS } from './lead-times';
import { useUpdateReminderSettings } from './mutations';
import { useReminderSettings } from './queries';
import { ReminderPermissionNotice } from './ReminderPermissionNotice';

export function ReminderSettingsSection(): ReactNode {
  const { openExactAlarmSettings } = useDevice().notifications;
  const update = useUpdateReminderSettings();
  const { remindersOn, reminderLeadMin } = {
    ...useReminderSettings(),
    ...(update.isPending && update.variables),
  };

  return (
    <Section title="Reminders">
      <View>
        <ReminderPermissionNotice />
        <MenuGroup>
          <MenuRow
            icon={Bell}
            title="Call-time reminders"
            subtitle="For confirmed bookings"
            accessory={
              <Toggle
                label="Call-time reminders"
                value={remindersOn}
                onChange={(isOn) => update.mutate({ remindersOn: isOn })}
              />
            }
          />
          {remindersOn && (
            <View style={styles.leadTime}>
              <Text variant="label" color="textSecondary">
                How long before call
              </Text>
              <SegmentedControl
                options={LEAD_TIME_OPTIONS}
                value={reminderLeadMin}
                onChange={(value) => update.mutate({ reminderLeadMin: value })}
              />
            </View>
          )}
          {remindersOn && openExactAlarmSettings && (
            <MenuRow
              icon={AlarmClock}
              title="Alarms and reminders"
              subtitle="Allow this for Chhavi, or Android may deliver reminders late"
              onPress={openExactAlarmSettings}
            />
          )}
        </MenuGroup>
      </View>
      <ErrorNotice error={update.error} />
    </Section>
  );
}

const styles = StyleSheet.create({ leadTime: { gap: spacing.xs, paddingVertical: spacing.md } });
