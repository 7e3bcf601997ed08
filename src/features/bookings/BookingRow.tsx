import { router } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BadgeLine } from '@/components/ui/BadgeLine';
import { Text } from '@/components/ui/Text';
import { colors } from '@/constants/theme';
import { ModelRow } from '@/features/models/ModelRow';
import { PendingMark } from '@/features/offline/PendingMark';
import { formatDay } from '@/utils/dates';
import { formatTimeSpan } from './booking-times';
import { BOOKING_STATUS_BADGES } from './BookingStatusBadge';
import type { Booking } from './queries';

interface BookingRowProps {
  booking: Booking;
  /** Adds the day, for a list that is not grouped by day. */
  showsDate?: boolean;
  /** Replaces the client's company. */
  detail?: string;
}

/** A booking in a staff list. It opens the booking. */
export function BookingRow({ booking, showsDate, detail }: BookingRowProps): ReactNode {
  return (
    <ModelRow
      model={booking.model}
      overline={showsDate ? formatDay(booking.callDate) : undefined}
      subtitle={formatTimeSpan(booking)}
      onPress={() => router.push(`/staff/bookings/${booking.id}`)}
    >
      <BadgeLine
        text={detail ?? booking.client.company}
        badge={BOOKING_STATUS_BADGES[booking.status]}
      />
      {booking.hasOverlap && (
        <View style={styles.overlap}>
          <TriangleAlert size={14} color={colors.accent} />
          <Text variant="badge" color="accent">
            Overlap
          </Text>
        </View>
      )}
      <PendingMark recordId={booking.id} />
    </ModelRow>
  );
}

const styles = StyleSheet.create({
  overlap: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
