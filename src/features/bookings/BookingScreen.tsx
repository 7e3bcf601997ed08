import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { StackHeader } from '@/components/ui/Header';
import { getAvailableData, QueryView } from '@/components/ui/QueryView';
import { Screen, ScrollContent } from '@/components/ui/Screen';
import { BookingActions } from './BookingActions';
import { BookingDetails } from './BookingDetails';
import { BookingStatusBadge } from './BookingStatusBadge';
import { useBooking } from './queries';

export function BookingScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useBooking(id);
  const booking = getAvailableData(query);

  return (
    <Screen
      header={<StackHeader accessory={booking && <BookingStatusBadge status={booking.status} />} />}
      footer={booking && <BookingActions booking={booking} />}
    >
      <ScrollContent query={query}>
        <QueryView query={query}>{(data) => <BookingDetails booking={data} />}</QueryView>
      </ScrollContent>
    </Screen>
  );
}
