import { router, useLocalSearchParams } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { StackHeader } from '@/components/ui/Header';
import { QueryFallbackScreen } from '@/components/ui/QueryFallbackScreen';
import { getAvailableData } from '@/components/ui/QueryView';
import { Screen, ScrollContent } from '@/components/ui/Screen';
import type { Booking } from '@/features/bookings/queries';
import { BookingNotFound } from '@/features/calendar/BookingNotFound';
import { useTalentBooking } from '@/features/calendar/queries';
import { playHaptic } from '@/utils/haptics';
import { LocationReading } from './LocationReading';
import { useSubmitCheckIn } from './mutations';
import { SiteRadar } from './SiteRadar';
import { useCheckInAvailability } from './use-check-in-availability';
import { useLocationReading } from './use-location-reading';

const TITLE = 'Check in';

function CheckInFlow({ booking }: { booking: Booking }): ReactNode {
  const { state, message } = useCheckInAvailability(booking);
  const submission = useSubmitCheckIn(booking);
  // This screen's own submission makes the state `done` before the screen closes.
  const isSubmitted = submission.isPending || submission.isSuccess;
  const isOpen = state === 'open' || isSubmitted;
  const { reading, retry } = useLocationReading(isOpen);
  const position = reading?.result.status === 'located' ? reading.result.position : undefined;

  function returnToBooking(): void {
    router.dismissTo(`/talent/bookings/${booking.id}`);
  }

  function submitCheckIn(): void {
    // A position is evidence only for the time at which it was read.
    const at = reading && position ? reading.takenAt : Date.now();
    submission.mutate(
      { at, position },
      { onSuccess: returnToBooking, onError: () => playHaptic('error') },
    );
  }

  if (!isOpen) {
    return (
      <Screen header={<StackHeader title={TITLE} />}>
        <ScrollContent>
          <EmptyState
            icon={state === 'done' ? MapPinCheck : Clock}
            title={state === 'done' ? 'You’re checked in' : 'Check-in isn’t open'}
            message={`${message}.`}
            action={{ label: 'View booking', onPress: returnToBooking }}
          />
        </ScrollContent>
      </Screen>
    );
  }
  return (
    <Screen
      header={<StackHeader title={TITLE} />}
      footer={
        <>
          <ErrorNotice error={submission.error} />
          <Button
            label={reading && !position ? 'Check in with no location' : 'Confirm check-in'}
            isDisabled={!reading}
            isLoading={isSubmitted}
            onPress={submitCheckIn}
          />
        </>
      }
    >
      <ScrollContent>
        <SiteRadar site={booking} position={position} isSearching={!reading} />
        <LocationReading result={reading?.result} booking={booking} onRetry={retry} />
      </ScrollContent>
    </Screen>
  );
}

export function CheckInScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useTalentBooking(id);
  const booking = getAvailableData(query);
  if (booking) return <CheckInFlow booking={booking} />;
  return <QueryFallbackScreen query={query} title={TITLE} notFound={<BookingNotFound />} />;
}
