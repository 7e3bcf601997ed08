import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import type { Booking } from '@/features/bookings/queries';
import { useCheckInAvailability } from './use-check-in-availability';

export function CheckInButton({ booking }: { booking: Booking }): ReactNode {
  const { state, message } = useCheckInAvailability(booking);
  return (
    <>
      <Text variant="caption" color="textSecondary" align="center" aria-live="polite">
        {message}
      </Text>
      <Button
        label={state === 'done' ? 'Checked in' : 'Check in'}
        icon={state === 'done' ? Check : MapPinCheck}
        isDisabled={state !== 'open'}
        onPress={() => router.push(`/talent/bookings/${booking.id}/check-in`)}
      />
    </>
  );
}
