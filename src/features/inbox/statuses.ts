import type { BadgeProps } from '@/components/ui/Badge';
import type { Schemas } from '@/services/api/types';

export type EnquiryStatus = Schemas['EnquiryStatus'];

export const ENQUIRY_STATUS_BADGES: Record<EnquiryStatus, BadgeProps> = {
  new: { label: 'New', tone: 'accent' },
  in_progress: { label: 'In progress', tone: 'info' },
  converted: { label: 'Converted', tone: 'success' },
  closed: { label: 'Closed', tone: 'neutral' },
};

export const ENQUIRY_STATUSES = Object.keys(ENQUIRY_STATUS_BADGES) as EnquiryStatus[];
