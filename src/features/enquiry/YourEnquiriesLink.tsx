import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Badge } from '@/components/ui/Badge';
import { MenuGroup, MenuRow } from '@/components/ui/MenuRow';
import { DELIVERY_BADGES } from './delivery-wording';
import { useVisitorEnquiries } from './visitor-enquiries';

const STATUSES_BY_URGENCY = ['refused', 'waiting', 'sent'] as const;
const COUNT_SUFFIXES = { refused: 'not sent', waiting: 'to send', sent: 'sent' };

/** Leads to the visitor's enquiries and counts the most urgent kind. Renders nothing without any. */
export function YourEnquiriesLink(): ReactNode {
  const statuses = useVisitorEnquiries().map((enquiry) => enquiry.status);
  const urgentStatus = STATUSES_BY_URGENCY.find((status) => statuses.includes(status));
  if (!urgentStatus) return null;

  const count = statuses.filter((status) => status === urgentStatus).length;
  const { tone } = DELIVERY_BADGES[urgentStatus];
  return (
    <MenuGroup>
      <MenuRow
        title="Your enquiries"
        accessory={<Badge label={`${count} ${COUNT_SUFFIXES[urgentStatus]}`} tone={tone} />}
        onPress={() => router.push('/enquiries')}
      />
    </MenuGroup>
  );
}
