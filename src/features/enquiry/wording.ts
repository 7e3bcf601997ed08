import type { Option } from '@/components/ui/Chip';
import type { Schemas } from '@/services/api/types';
import { formatDateRange } from '@/utils/dates';
import { joinDetails, joinNames } from '@/utils/text';

type Usage = Schemas['EnquiryUsage'];

const MAX_LISTED_NAMES = 3;

export const USAGE_OPTIONS: Option<Usage>[] = [
  { value: 'editorial', label: 'Editorial' },
  { value: 'commercial', label: 'Commercial' },
  { value: 'e-commerce', label: 'E-commerce' },
  { value: 'campaign', label: 'Campaign' },
  { value: 'other', label: 'Other' },
];

/** "12–14 Feb · Jaipur · Campaign" */
export function formatShoot({
  dateFrom,
  dateTo,
  city,
  usage,
}: Pick<Schemas['Enquiry'], 'dateFrom' | 'dateTo' | 'city' | 'usage'>): string {
  const usageLabel = USAGE_OPTIONS.find(({ value }) => value === usage)?.label;
  return joinDetails(formatDateRange(dateFrom, dateTo), city, usageLabel);
}

/** "Meher Sethi", "Meher, Tara and Kabir" or "Meher, Tara and 3 more". */
export function formatModelNames(models: { displayName: string }[]): string {
  const fullNames = models.map(({ displayName }) => displayName);
  const firstNames = fullNames.map((name) => name.replace(/ .*/, ''));
  const areFirstNamesUnique = new Set(firstNames).size === firstNames.length;
  const names = models.length > 1 && areFirstNamesUnique ? firstNames : fullNames;
  if (names.length <= MAX_LISTED_NAMES) return joinNames(names);
  const listedNames = names.slice(0, MAX_LISTED_NAMES - 1);
  return joinNames([...listedNames, `${names.length - listedNames.length} more`]);
}
