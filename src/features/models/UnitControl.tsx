import type { ReactNode } from 'react';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { setMeasurementUnit, useMeasurementUnit } from '@/stores/preferences';

const UNIT_OPTIONS = [
  { value: 'cm', label: 'cm' },
  { value: 'in', label: 'ft / in' },
] as const;

/** Switches the unit for the whole app. */
export function UnitControl(): ReactNode {
  return (
    <SegmentedControl
      isInline
      options={UNIT_OPTIONS}
      value={useMeasurementUnit()}
      onChange={setMeasurementUnit}
    />
  );
}
