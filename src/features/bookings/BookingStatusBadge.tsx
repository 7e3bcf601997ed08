import type { ReactNode } from 'react';
import { Badge, type BadgeProps } from '@/components/ui/Badge';
import type { BookingStatus } from './queries';

export const BOOKING_STATUS_BADGES: Record<BookingStatus, BadgeProps> = {
  option: { label: 'Option', tone: 'info' },
  confirmed: { label: 'Confirmed', tone: 'success' },
  completed: { label: 'Completed', tone: 'neutral' },
  cancelled: { label: 'Cancelled', tone: 'danger' },
};

export const BOOKING_STATUSES = Object.keys(BOOKING_STATUS_BADGES) as BookingStatus[];

export function BookingStatusBadge({ status }: { status: BookingStatus }): ReactNode {
  return <Badge {...BOOKING_STATUS_BADGES[status]} />;
}
