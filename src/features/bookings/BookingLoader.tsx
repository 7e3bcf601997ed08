import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { QueryFallbackScreen } from '@/components/ui/QueryFallbackScreen';
import { getAvailableData } from '@/components/ui/QueryView';
import { useBooking, type Booking } from './queries';

interface BookingLoaderProps {
  title: string;
  children: (booking: Booking) => ReactNode;
}

/** Shows the loading and error states of the route's booking until a form can start from it. */
export function BookingLoader({ title, children }: BookingLoaderProps): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useBooking(id);
  const booking = getAvailableData(query);
  if (booking) return children(booking);
  return <QueryFallbackScreen query={query} title={title} />;
}
