import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { BookingStatusBadge } from '@/features/bookings/BookingStatusBadge';
import type { Booking } from '@/features/bookings/queries';
import { useCheckInAvailability } from '@/features/check-in/use-check-in-availability';
import { PendingMark } from '@/features/offline/PendingMark';
import { formatDay, isInOtherTimeZone, parseWallClock } from '@/utils/dates';

export const BOOKING_CARD_HEIGHT = 76;

interface BookingCardProps {
  booking: Booking;
  showsDate?: boolean;
}

export function BookingCard({ booking, showsDate }: BookingCardProps): ReactNode {
  const isCheckInOpen = useCheckInAvailability(booking).state === 'open';
  const callTime = parseWallClock(booking.callTime);
  const isCancelled = booking.status === 'cancelled';
  const color = isCancelled ? 'textMuted' : 'textPrimary';
  return (
    <Card onPress={() => router.push(`/talent/bookings/${booking.id}`)} style={styles.card}>
      <View style={styles.time}>
        <Text variant="heading" color={color} style={isCancelled && styles.cancelled}>
          {callTime.format('h:mm')}
        </Text>
        <Text variant="overline" color="textMuted">
          {callTime.format('a')}
          {isInOtherTimeZone(booking.callTime) && ` ${booking.timeZoneAbbreviation}`}
        </Text>
      </View>
      <View style={styles.body}>
        <View style={styles.details}>
          {showsDate && (
            <Text variant="overline" color="textMuted">
              {formatDay(booking.callDate)}
            </Text>
          )}
          <Text variant="bodyStrong" color={color} numberOfLines={2}>
            {booking.client.company}
          </Text>
          <Text variant="caption" color="textSecondary" numberOfLines={2}>
            {booking.locationName}
          </Text>
          {isCheckInOpen && (
            <Text variant="label" color="accent">
              Check-in is open
            </Text>
          )}
          <PendingMark recordId={booking.id} />
        </View>
        <BookingStatusBadge status={booking.status} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: BOOKING_CARD_HEIGHT,
    flexDirection: 'row',
    gap: spacing.md,
    paddingVertical: 14,
  },
  time: { minWidth: 56 },
  // On a narrow screen the badge wraps under the details.
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    gap: spacing.sm,
  },
  details: { flexGrow: 1, flexBasis: 116, gap: 2 },
  cancelled: { textDecorationLine: 'line-through' },
});
