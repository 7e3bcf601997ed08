import type { Option } from '@/components/ui/Chip';
import type { Schemas } from '@/services/api/types';

type LeadTime = NonNullable<Schemas['UserSettingsChanges']['reminderLeadMin']>;

export const LEAD_TIME_OPTIONS: (Option<LeadTime> & { shortLabel: string })[] = [
  { value: 30, label: '30 min', shortLabel: '30 min' },
  { value: 60, label: '1 hour', shortLabel: '1 hr' },
  { value: 120, label: '2 hours', shortLabel: '2 hr' },
  { value: 720, label: '12 hours', shortLabel: '12 hr' },
];

/** "2 hours before call" */
export function describeLeadTime(reminderLeadMin: number): string {
  const option = LEAD_TIME_OPTIONS.find(({ value }) => value === reminderLeadMin);
  return `${option?.label ?? `${reminderLeadMin} min`} before call`;
}
