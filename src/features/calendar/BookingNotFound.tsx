import { router } from 'expo-router';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import type { ReactNode } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';

export function BookingNotFound(): ReactNode {
  return (
    <EmptyState
      icon={CalendarX}
      title="Not in your calendar"
      message="The agency may have changed this booking. Your calendar has the latest."
      action={{ label: 'Open calendar', onPress: () => router.dismissTo('/talent') }}
    />
  );
}
