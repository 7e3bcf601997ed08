import type { BadgeProps } from '@/components/ui/Badge';
import { formatTime, toDeviceTime } from '@/utils/dates';
import type { DeliveryStatus, VisitorEnquiry } from './visitor-enquiries';

export const DELIVERY_TITLES: Record<DeliveryStatus, string> = {
  waiting: 'Waiting to send',
  sent: 'Enquiry sent',
  refused: 'Not sent',
};

export const DELIVERY_BADGES: Record<DeliveryStatus, BadgeProps> = {
  waiting: { label: 'Waiting to send', tone: 'info' },
  sent: { label: 'Sent', tone: 'success' },
  refused: { label: 'Not sent', tone: 'danger' },
};

export function describeDelivery({ status, problem, retryAt }: VisitorEnquiry): string {
  if (status === 'sent') {
    return 'A booker will reply by email or phone. Your reference goes to your inbox too.';
  }
  if (status === 'refused') return 'We couldn’t accept this enquiry. Everything you typed is kept.';
  if (problem?.status === 429 && retryAt) {
    return `We can’t take another enquiry from you this hour. It’s saved, and will send when Chhavi is open after ${formatTime(toDeviceTime(retryAt))}.`;
  }
  if (problem) return 'We can’t take it just now. It’s saved on this phone, and we’ll keep trying.';
  return 'It’s saved on this phone, and will send when you’re online with Chhavi open.';
}

/** The server's reasons, one for each refused field. */
export function describeRefusal({ problem }: VisitorEnquiry): string {
  return problem?.errors?.map(({ message }) => message).join('\n') || (problem?.detail ?? '');
}
