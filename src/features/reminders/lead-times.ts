import type { Option } from '@/components/ui/Chip';
import type { Schemas } from '@/services/api/types';

type LeadTime = NonNullable<Schemas['UserSettingsUpdate']['reminderLeadMin']>;

export const LEAD_TIME_OPTIONS: Option<LeadTime>[] = [
  { value: 30, label: '30 min' },
  { value: 60, label: '1 hour' },
  { value: 120, label: '2 hours' },
  { value: 720, label: '12 hours' },
];

/** "2 hours before call" */
export function describeLeadTime(reminderLeadMin: number): string {
  const option = LEAD_TIME_OPTIONS.find(({ value }) => value === reminderLeadMin);
  return `${option?.label ?? `${reminderLeadMin} min`} before call`;
}
