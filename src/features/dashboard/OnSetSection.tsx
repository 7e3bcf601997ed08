import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BadgeLine } from '@/components/ui/BadgeLine';
import { Button } from '@/components/ui/Button';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { ModelRow } from '@/features/models/ModelRow';
import { formatShootTime } from '@/utils/dates';
import { getAttendanceBadge } from './attendance';
import type { Dashboard } from './queries';

interface OnSetSectionProps {
  dashboard: Dashboard;
  /** When `dashboard` was fetched. Saved data says nothing about check-ins due since then. */
  fetchedAt: Date;
}

export function OnSetSection({ dashboard, fetchedAt }: OnSetSectionProps): ReactNode {
  const { onSetBookings, todayBookingCount, today } = dashboard;
  return (
    <View style={styles.section}>
      <SectionLabel title="On set today" />
      {onSetBookings.length === 0 && (
        <View style={styles.empty}>
          <Text variant="heading">Nobody is on set today</Text>
          <Text variant="caption" color="textSecondary">
            Confirmed shoots and their check-ins appear here.
          </Text>
        </View>
      )}
      {onSetBookings.map((booking) => (
        <ModelRow
          key={booking.id}
          model={booking.model}
          overline={booking.callDate < today ? 'Since last night' : undefined}
          subtitle={formatShootTime(booking.callTime, booking.timeZoneAbbreviation)}
          onPress={() => router.push(`/staff/bookings/${booking.id}`)}
        >
          <BadgeLine text={booking.client.company} badge={getAttendanceBadge(booking, fetchedAt)} />
        </ModelRow>
      ))}
      {todayBookingCount > onSetBookings.length && (
        <Button
          label="See all of today’s bookings"
          variant="link"
          onPress={() => router.navigate(`/staff/bookings?date=${today}`)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: spacing.md },
  empty: { gap: spacing.xs, paddingVertical: spacing.md },
});
