import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { StackHeader } from '@/components/ui/Header';
import { QueryView } from '@/components/ui/QueryView';
import { Screen, ScrollContent } from '@/components/ui/Screen';
import { useBooking, type Booking } from './queries';

interface BookingLoaderProps {
  title: string;
  children: (booking: Booking) => ReactNode;
}

/** Shows the loading and error states of the route's booking until a form can start from it. */
export function BookingLoader({ title, children }: BookingLoaderProps): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useBooking(id);
  if (query.data) return children(query.data);
  return (
    <Screen header={<StackHeader title={title} />}>
      <ScrollContent>
        <QueryView query={query}>{() => null}</QueryView>
      </ScrollContent>
    </Screen>
  );
}
