import { router } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { colors } from '@/constants/theme';
import { ModelRow } from '@/features/models/ModelRow';
import { PendingMark } from '@/features/offline/PendingMark';
import { formatDay } from '@/utils/dates';
import { formatTimeSpan } from './booking-times';
import { BookingStatusBadge } from './BookingStatusBadge';
import type { Booking } from './queries';

interface BookingRowProps {
  booking: Booking;
  /** Adds the day, for a list that is not grouped by day. */
  showsDate?: boolean;
  /** Replaces the client's company. */
  detail?: string;
  /** Replaces the status badge. */
  accessory?: ReactNode;
}

/** A booking in a staff list. It opens the booking. */
export function BookingRow({ booking, showsDate, detail, accessory }: BookingRowProps): ReactNode {
  return (
    <ModelRow
      model={booking.model}
      overline={showsDate ? formatDay(booking.callDate) : undefined}
      subtitle={formatTimeSpan(booking)}
      accessory={accessory ?? <BookingStatusBadge status={booking.status} />}
      onPress={() => router.push(`/staff/bookings/${booking.id}`)}
    >
      <Text variant="caption" color="textMuted" numberOfLines={1}>
        {detail ?? booking.client.company}
      </Text>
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
