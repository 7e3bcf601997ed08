import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { PendingMark } from '@/features/offline/PendingMark';
import { isInOtherTimeZone, parseWallClock } from '@/utils/dates';
import { BookingStatusBadge } from './BookingStatusBadge';
import type { Booking } from './queries';

export const BOOKING_CARD_HEIGHT = 78;

export function BookingCard({ booking }: { booking: Booking }): ReactNode {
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
      <View style={styles.details}>
        <Text variant="bodyStrong" color={color} numberOfLines={2}>
          {booking.client.company}
        </Text>
        <Text variant="caption" color="textSecondary" numberOfLines={2}>
          {booking.locationName}
        </Text>
        <PendingMark recordId={booking.id} />
      </View>
      <BookingStatusBadge status={booking.status} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: BOOKING_CARD_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  time: { minWidth: 52 },
  details: { flex: 1, gap: 2 },
  cancelled: { textDecorationLine: 'line-through' },
});
