import type { BadgeProps } from '@/components/ui/Badge';
import type { Booking } from '@/features/bookings/queries';
import { formatDistance } from '@/features/check-in/distance';

export function getAttendanceBadge(
  { checkIn, callTime }: Pick<Booking, 'checkIn' | 'callTime'>,
  now: Date,
): BadgeProps {
  if (!checkIn) {
    return now > new Date(callTime)
      ? { label: 'No check-in', tone: 'danger' }
      : { label: 'Not yet', tone: 'neutral' };
  }
  if (checkIn.reviewStatus === 'accepted') return { label: 'Checked in', tone: 'success' };
  if (checkIn.reviewStatus === 'disputed') return { label: 'Disputed', tone: 'danger' };
  if (checkIn.distanceM === null) return { label: 'No location', tone: 'accent' };
  const label = checkIn.flag === 'far' ? `${formatDistance(checkIn.distanceM)} away` : 'To review';
  return { label, tone: 'accent' };
}
