import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactNode } from 'react';
import { Notice } from '@/components/ui/Notice';
import type { Booking } from '@/features/bookings/queries';
import { CheckInSummaryCard } from './CheckInSummaryCard';
import { useUnsentCheckIn } from './queries';

/** The booking's saved, queued or refused check-in. Renders nothing without one. */
export function CheckInStatus({ booking }: { booking: Booking }): ReactNode {
  const entry = useUnsentCheckIn(booking.id);
  if (booking.checkIn) return <CheckInSummaryCard checkIn={booking.checkIn} />;
  if (!entry) return null;
  if (entry.status === 'rejected') {
    return (
      <Notice
        tone="danger"
        message={`Your check-in wasn’t saved. ${entry.problem?.detail ?? ''}`}
      />
    );
  }
  return (
    <Notice
      tone="info"
      icon={CloudUpload}
      message="Waiting to send. Your check-in keeps its original time and goes out when you’re online."
    />
  );
}
