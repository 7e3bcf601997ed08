import { useEffect, type ReactNode } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { TimeField } from '@/components/forms/TimeField';
import { EqualColumns } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Toggle } from '@/components/ui/Toggle';
import { spacing } from '@/constants/theme';
import { TimeZoneField } from '@/features/time-zones/TimeZoneField';
import type { ShootFormValues } from './shoot-form-schema';

export function ShootTimeFields(): ReactNode {
  const { control, trigger } = useFormContext<ShootFormValues>();
  const [callTime, wrapTime] = useWatch({ control, name: ['callTime', 'wrapTime'] });
  const {
    field: { value: wrapsNextDay, onChange: setWrapsNextDay },
  } = useController({ control, name: 'wrapsNextDay' });
  const isOverOneDay = wrapsNextDay && callTime !== '' && wrapTime > callTime;

  // The wrap's error depends on three fields, and the form revalidates only the one that changed.
  useEffect(() => {
    if (callTime && wrapTime) void trigger('wrapTime');
  }, [callTime, wrapTime, wrapsNextDay, trigger]);

  return (
    <>
      <EqualColumns>
        <TimeField name="callTime" label="Call time" />
        <TimeField name="wrapTime" label="Wrap time" />
      </EqualColumns>
      <View style={styles.toggleRow}>
        <View style={styles.toggleText}>
          <Text variant="label">Wraps the next day</Text>
          <Text variant="caption" color={isOverOneDay ? 'accent' : 'textMuted'}>
            {isOverOneDay
              ? 'That is more than 24 hours on set'
              : 'For a shoot that runs past midnight'}
          </Text>
        </View>
        <Toggle label="Wraps the next day" value={wrapsNextDay} onChange={setWrapsNextDay} />
      </View>
      <TimeZoneField name="timeZone" />
    </>
  );
}

const styles = StyleSheet.create({
  toggleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  toggleText: { flex: 1 },
});
