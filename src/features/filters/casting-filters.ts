import { getBustLabel, type Division } from '@/features/models/divisions';
import type { ModelFilters } from '@/features/models/queries';
import type { MeasurementUnit } from '@/utils/measurements';
import {
  formatRange,
  getScale,
  MEASUREMENT_FIELDS,
  widenToDisplayedRange,
  type MeasurementField,
  type Range,
} from './measurement-ranges';

export const CHOICE_FIELDS = ['city', 'hair', 'eyes'] as const;

export type ChoiceField = (typeof CHOICE_FIELDS)[number];

export type CastingFilters = Partial<
  Record<MeasurementField, Range> & Record<ChoiceField, string[]>
>;

export interface ActiveFilter {
  label: string;
  /** The filters without this one. */
  remainingFilters: CastingFilters;
}

const QUERY_PARAMETERS = {
  heightCm: ['minHeightCm', 'maxHeightCm'],
  bustCm: ['minBustCm', 'maxBustCm'],
  waistCm: ['minWaistCm', 'maxWaistCm'],
  hipsCm: ['minHipsCm', 'maxHipsCm'],
  shoeEu: ['minShoeEu', 'maxShoeEu'],
} as const;

const MEASUREMENT_LABELS = { heightCm: 'Height', waistCm: 'Waist', hipsCm: 'Hips', shoeEu: 'Shoe' };

export function getMeasurementLabel(
  field: MeasurementField,
  division: Division | undefined,
): string {
  return field === 'bustCm' ? getBustLabel(division) : MEASUREMENT_LABELS[field];
}

export function toggleChoice(
  filters: CastingFilters,
  field: ChoiceField,
  value: string,
): CastingFilters {
  const values = filters[field] ?? [];
  return {
    ...filters,
    [field]: values.includes(value) ? values.filter((item) => item !== value) : [...values, value],
  };
}

/** Returns the query that matches every model whose value, as displayed in `unit`, is in range. */
export function toModelFilters(filters: CastingFilters, unit: MeasurementUnit): ModelFilters {
  const query: ModelFilters = {};
  for (const field of MEASUREMENT_FIELDS) {
    const [minParameter, maxParameter] = QUERY_PARAMETERS[field];
    const { min, max } = widenToDisplayedRange(filters[field] ?? {}, getScale(field, unit));
    query[minParameter] = min;
    query[maxParameter] = max;
  }
  for (const field of CHOICE_FIELDS) {
    if (filters[field]?.length) query[field] = filters[field];
  }
  return query;
}

/** Lists each range and each chosen value. */
export function listActiveFilters(
  filters: CastingFilters,
  unit: MeasurementUnit,
  division: Division | undefined,
): ActiveFilter[] {
  const ranges = MEASUREMENT_FIELDS.flatMap((field) => {
    const rangeText = formatRange(filters[field] ?? {}, getScale(field, unit));
    if (!rangeText) return [];
    const label = `${getMeasurementLabel(field, division)} ${rangeText}`;
    return { label, remainingFilters: { ...filters, [field]: undefined } };
  });
  const choices = CHOICE_FIELDS.flatMap((field) =>
    (filters[field] ?? []).map((value) => ({
      label: field === 'city' ? value : `${value} ${field}`,
      remainingFilters: toggleChoice(filters, field, value),
    })),
  );
  return [...ranges, ...choices];
}

export function hasActiveFilters(filters: CastingFilters): boolean {
  return Object.values(toModelFilters(filters, 'cm')).some((value) => value !== undefined);
}
