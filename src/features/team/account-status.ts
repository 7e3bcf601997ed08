import type { BadgeProps } from '@/components/ui/Badge';
import { formatDay, toDeviceTime } from '@/utils/dates';
import type { Invitation } from './queries';

export function getInvitationBadge({ expired }: Invitation): BadgeProps {
  return expired ? { label: 'Expired', tone: 'danger' } : { label: 'Invited', tone: 'info' };
}

export function describeInvitationExpiry({ expired, expiresAt }: Invitation): string {
  return `${expired ? 'Expired' : 'Expires'} ${formatDay(toDeviceTime(expiresAt))}`;
}

export function describeJoinDate({ createdAt }: { createdAt: string }): string {
  return `Joined ${formatDay(toDeviceTime(createdAt))}`;
}
