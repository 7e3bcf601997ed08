import dayjs from 'dayjs';
import type { Schemas } from '@/services/api/types';
import { formatShootTime } from '@/utils/dates';
import { formatCount } from '@/utils/text';
import { formatDistance } from './distance';
import type { CheckIn } from './queries';

const MINUTES_PER_HOUR = 60;
const HOURS_PER_DAY = 24;

/** "18 min", "3 h 10 min" or "2 days" */
function formatMinutes(minuteCount: number): string {
  const hourCount = Math.floor(minuteCount / MINUTES_PER_HOUR);
  if (hourCount === 0) return `${minuteCount} min`;
  if (hourCount >= HOURS_PER_DAY) return formatCount(Math.round(hourCount / HOURS_PER_DAY), 'day');
  const remainingMinuteCount = minuteCount % MINUTES_PER_HOUR;
  return remainingMinuteCount ? `${hourCount} hr ${remainingMinuteCount} min` : `${hourCount} hr`;
}

/** "6:12 am, 18 min before call" */
export function describeArrival({ at, localTime, booking }: CheckIn): string {
  const time = formatShootTime(localTime, booking.timeZoneAbbreviation);
  const minutesAfterCall = dayjs(at).startOf('minute').diff(booking.callTime, 'minute');
  if (minutesAfterCall === 0) return `${time}, at call time`;
  const relation = minutesAfterCall < 0 ? 'before' : 'after';
  return `${time}, ${formatMinutes(Math.abs(minutesAfterCall))} ${relation} call`;
}

/** "1.4 km from Haveli courtyard (±14 m)" */
export function describePosition({ distanceM, accuracyM, booking }: CheckIn): string {
  if (distanceM === null) return `Expected at ${booking.locationName}`;
  const accuracy = accuracyM === null ? '' : ` (±${formatDistance(accuracyM)})`;
  return `${formatDistance(distanceM)} from ${booking.locationName}${accuracy}`;
}

export function describeReviewReason(
  reason: Schemas['CheckInReviewReason'],
  { at, receivedAt }: CheckIn,
): string {
  switch (reason) {
    case 'far':
      return 'Far from the set';
    case 'no_location':
      return 'No location';
    case 'mocked':
      return 'Position set by another app';
    case 'delayed':
      return `Sent ${formatMinutes(dayjs(receivedAt).diff(at, 'minute'))} after check-in`;
  }
}
