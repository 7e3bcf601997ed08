import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BadgeLine } from '@/components/ui/BadgeLine';
import { ListRow } from '@/components/ui/ListRow';
import { usePagedItems } from '@/components/ui/QueryList';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { spacing } from '@/constants/theme';
import { formatDay, getToday } from '@/utils/dates';
import { formatTimeSpan } from './booking-times';
import { BOOKING_STATUS_BADGES } from './BookingStatusBadge';
import { useBookings } from './queries';

const MAX_BOOKING_COUNT = 5;

/** A model's next options and confirmed bookings. Renders nothing when there are none. */
export function ModelBookingsSection({ modelId }: { modelId: string }): ReactNode {
  const bookings = usePagedItems(
    useBookings({
      modelId,
      from: getToday(),
      status: ['option', 'confirmed'],
      limit: MAX_BOOKING_COUNT,
    }),
  );
  if (bookings.length === 0) return null;
  return (
    <View style={styles.section}>
      <SectionLabel title="Next bookings" />
      {bookings.map((booking) => (
        <ListRow
          key={booking.id}
          overline={formatDay(booking.callDate)}
          title={booking.title}
          subtitle={formatTimeSpan(booking)}
          onPress={() => router.push(`/staff/bookings/${booking.id}`)}
        >
          <BadgeLine text={booking.client.company} badge={BOOKING_STATUS_BADGES[booking.status]} />
        </ListRow>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ section: { marginTop: spacing.md } });
