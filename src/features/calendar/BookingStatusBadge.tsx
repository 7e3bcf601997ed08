import type { ReactNode } from 'react';
import { Badge, type BadgeProps } from '@/components/ui/Badge';
import type { Booking } from './queries';

export const STATUS_BADGES: Record<Booking['status'], BadgeProps> = {
  option: { label: 'Option', tone: 'info' },
  confirmed: { label: 'Confirmed', tone: 'success' },
  completed: { label: 'Completed', tone: 'neutral' },
  cancelled: { label: 'Cancelled', tone: 'danger' },
};

export function BookingStatusBadge({ status }: Pick<Booking, 'status'>): ReactNode {
  return <Badge {...STATUS_BADGES[status]} />;
}
