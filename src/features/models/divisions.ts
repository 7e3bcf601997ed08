import type { Option } from '@/components/ui/Chip';
import type { Schemas } from '@/services/api/types';
import { joinDetails } from '@/utils/text';

export type Division = Schemas['Division'];

export const DIVISION_LABELS: Record<Division, string> = {
  women: 'Women',
  men: 'Men',
  talent: 'Talent',
  creators: 'Creators',
  new_faces: 'New Faces',
};

export const DIVISION_OPTIONS: Option<Division>[] = Object.entries(DIVISION_LABELS).map(
  ([value, label]) => ({ value: value as Division, label }),
);

export function getBustLabel(division: Division | undefined): string {
  if (division === 'women') return 'Bust';
  return division === 'men' ? 'Chest' : 'Bust/chest';
}

/** "Women · Mumbai" */
export function formatDivisionAndCity({
  division,
  city,
}: Pick<Schemas['BookedModel'], 'division' | 'city'>): string {
  return joinDetails(division && DIVISION_LABELS[division], city);
}
