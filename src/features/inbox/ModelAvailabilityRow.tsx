import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { sizes } from '@/constants/theme';
import { formatTimeSpan } from '@/features/bookings/booking-times';
import { BOOKING_STATUS_BADGES } from '@/features/bookings/BookingStatusBadge';
import type { Booking } from '@/features/bookings/queries';
import { ModelRow } from '@/features/models/ModelRow';
import type { ModelSummary } from '@/features/models/queries';
import { formatDay } from '@/utils/dates';
import { preventWrapping } from '@/utils/text';
import { getAvailabilityBadge } from './availability';

function BookingLink({ booking }: { booking: Booking }): ReactNode {
  return (
    <Touchable onPress={() => router.push(`/staff/bookings/${booking.id}`)} style={styles.link}>
      <Text variant="caption" color="textSecondary">
        {`${BOOKING_STATUS_BADGES[booking.status].label} for ${preventWrapping(formatDay(booking.callDate))}`}
      </Text>
      <Text variant="caption" color="textMuted">
        {`${formatTimeSpan(booking)}\n${booking.client.company}`}
      </Text>
    </Touchable>
  );
}

interface ModelAvailabilityRowProps {
  model: ModelSummary;
  /** The model's bookings on the enquiry's dates. */
  bookings: Booking[];
}

export function ModelAvailabilityRow({ model, bookings }: ModelAvailabilityRowProps): ReactNode {
  return (
    <ModelRow
      model={model}
      overline={model.published ? undefined : 'Unpublished'}
      subtitle={bookings.length === 0 ? 'No bookings on these dates' : undefined}
      accessory={<Badge {...getAvailabilityBadge(bookings)} />}
    >
      {bookings.map((booking) => (
        <BookingLink key={booking.id} booking={booking} />
      ))}
    </ModelRow>
  );
}

const styles = StyleSheet.create({ link: { minHeight: sizes.touchTarget } });
