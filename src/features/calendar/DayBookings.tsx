import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { LoadErrorState } from '@/components/ui/QueryStates';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { radii } from '@/constants/theme';
import { BOOKING_CARD_HEIGHT, BookingCard } from './BookingCard';
import type { Booking } from './queries';

interface DayBookingsProps {
  query: UseQueryResult<Booking[]>;
  bookings: Booking[];
}

export function DayBookings({ query, bookings }: DayBookingsProps): ReactNode {
  if (!query.data && query.error) return <LoadErrorState query={query} />;
  if (!query.data) {
    return (
      <Skeleton>
        <SkeletonBlock height={BOOKING_CARD_HEIGHT} radius={radii.card} />
      </Skeleton>
    );
  }
  if (bookings.length === 0) {
    return (
      <Text color="textSecondary">
        {query.data.length > 0
          ? 'Nothing booked on this day.'
          : 'Nothing booked yet. Options and confirmed shoots appear here as soon as the agency adds them.'}
      </Text>
    );
  }
  return bookings.map((booking) => <BookingCard key={booking.id} booking={booking} />);
}
