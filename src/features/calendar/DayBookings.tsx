import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Skeleton, SkeletonShape } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { radii, sizes, spacing } from '@/constants/theme';
import type { Booking } from '@/features/bookings/queries';
import { formatLongDay } from '@/utils/dates';
import { BOOKING_CARD_HEIGHT, BookingCard } from './BookingCard';

interface DayBookingsProps {
  date: string;
  /** `undefined` while loading. */
  bookings: Booking[] | undefined;
  emptyMessage: string;
  /** Omitted when `date` is today. */
  onShowToday?: () => void;
}

export function DayBookings({
  date,
  bookings,
  emptyMessage,
  onShowToday,
}: DayBookingsProps): ReactNode {
  return (
    <View>
      <View style={styles.label}>
        <SectionLabel
          title={formatLongDay(date)}
          accessory={onShowToday && <Button label="Today" variant="link" onPress={onShowToday} />}
        />
      </View>
      <View style={styles.bookings}>
        {!bookings && (
          <Skeleton>
            <SkeletonShape height={BOOKING_CARD_HEIGHT} radius={radii.card} />
          </Skeleton>
        )}
        {bookings?.length === 0 && <Text color="textSecondary">{emptyMessage}</Text>}
        {bookings?.map((booking) => (
          <BookingCard key={booking.id} booking={booking} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { minHeight: sizes.touchTarget, justifyContent: 'center', marginTop: spacing.sm },
  bookings: { gap: spacing.md },
});
