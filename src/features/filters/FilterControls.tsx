import type { ReactNode } from 'react';
import { View } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';
import { Section } from '@/components/ui/SectionLabel';
import type { Division } from '@/features/models/divisions';
import { UnitControl } from '@/features/models/UnitControl';
import { useMeasurementUnit } from '@/stores/preferences';
import {
  CHOICE_FIELDS,
  getMeasurementLabel,
  toggleChoice,
  type CastingFilters,
} from './casting-filters';
import { ChoiceFilter } from './ChoiceFilter';
import { getScale, MEASUREMENT_FIELDS } from './measurement-ranges';
import type { FilterOptions } from './queries';
import { RangeFilter } from './RangeFilter';

const CHOICE_TITLES = { city: 'City', hair: 'Hair', eyes: 'Eyes' };

interface FilterControlsProps {
  options: FilterOptions;
  division: Division | undefined;
  filters: CastingFilters;
  onChange: (filters: CastingFilters) => void;
}

export function FilterControls({
  options,
  division,
  filters,
  onChange,
}: FilterControlsProps): ReactNode {
  const unit = useMeasurementUnit();
  // Every model has a height, so without its bounds the roster is empty.
  if (!options.heightCm) {
    return (
      <EmptyState
        title="Nothing to filter yet"
        message="Filters appear once the roster has models."
      />
    );
  }
  return (
    <View>
      <Section title="Measurements" accessory={<UnitControl />}>
        {MEASUREMENT_FIELDS.map(
          (field) =>
            options[field] && (
              <RangeFilter
                key={field}
                label={getMeasurementLabel(field, division)}
                rosterBounds={options[field]}
                scale={getScale(field, unit)}
                range={filters[field] ?? {}}
                onChange={(range) => onChange({ ...filters, [field]: range })}
              />
            ),
        )}
      </Section>
      {CHOICE_FIELDS.map((field) => (
        <ChoiceFilter
          key={field}
          title={CHOICE_TITLES[field]}
          options={options[field]}
          selectedValues={filters[field] ?? []}
          onToggle={(value) => onChange(toggleChoice(filters, field, value))}
        />
      ))}
    </View>
  );
}
