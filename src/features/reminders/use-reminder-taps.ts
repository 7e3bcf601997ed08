import { router } from 'expo-router';
import { useEffect } from 'react';
import { useDevice } from '@/services/context';

/** Opens the booking of a tapped reminder, including the tap that launched the app. */
export function useReminderTaps(): void {
  const { notifications } = useDevice();
  useEffect(
    () =>
      notifications.subscribeToTaps((bookingId) => router.push(`/talent/bookings/${bookingId}`)),
    [notifications],
  );
}
