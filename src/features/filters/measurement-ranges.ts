import {
  CM_PER_INCH,
  formatFeetAndInches,
  toWholeInches,
  type MeasurementUnit,
} from '@/utils/measurements';

export const MEASUREMENT_FIELDS = ['heightCm', 'bustCm', 'waistCm', 'hipsCm', 'shoeEu'] as const;

export type MeasurementField = (typeof MEASUREMENT_FIELDS)[number];

/** Inclusive, in the field's own unit (cm or EU size). An absent end is open. */
export interface Range {
  min?: number;
  max?: number;
}

/** How a field's stored values are displayed in one unit. */
export interface Scale {
  step: number;
  toDisplayValue(storedValue: number): number;
  toStoredValue(displayValue: number): number;
  formatValue(displayValue: number): string;
  suffix: string;
}

const CENTIMETRE_SCALE: Scale = {
  step: 1,
  toDisplayValue: (value) => value,
  toStoredValue: (value) => value,
  formatValue: String,
  suffix: ' cm',
};

const SHOE_SCALE: Scale = { ...CENTIMETRE_SCALE, step: 0.5, suffix: ' EU' };

const INCH_SCALE: Scale = {
  step: 1,
  toDisplayValue: toWholeInches,
  toStoredValue: (inches) => Math.round(inches * CM_PER_INCH),
  formatValue: String,
  suffix: ' in',
};

const FEET_AND_INCHES_SCALE: Scale = {
  ...INCH_SCALE,
  formatValue: formatFeetAndInches,
  suffix: '',
};

export function getScale(field: MeasurementField, unit: MeasurementUnit): Scale {
  if (field === 'shoeEu') return SHOE_SCALE;
  if (unit === 'cm') return CENTIMETRE_SCALE;
  return field === 'heightCm' ? FEET_AND_INCHES_SCALE : INCH_SCALE;
}

/** Stops `value` at the other end, which it can pass by a centimetre when both are the same inch. */
export function setRangeEnd(range: Range, end: keyof Range, value: number | undefined): Range {
  if (value === undefined) return { ...range, [end]: undefined };
  return end === 'min'
    ? { ...range, min: Math.min(value, range.max ?? value) }
    : { ...range, max: Math.max(value, range.min ?? value) };
}

/** Extends each end over every centimetre value that is displayed the same: 5′9″ is 174–176 cm. */
export function widenToDisplayedRange({ min, max }: Range, scale: Scale): Range {
  function extendEnd(end: number | undefined, direction: 1 | -1): number | undefined {
    if (end === undefined) return undefined;
    let value = end;
    while (scale.toDisplayValue(value + direction) === scale.toDisplayValue(end)) {
      value += direction;
    }
    return value;
  }
  return { min: extendEnd(min, -1), max: extendEnd(max, 1) };
}

/** "175 cm and up", "up to 5′9″" or "60–64 cm"; undefined when both ends are open. */
export function formatRange({ min, max }: Range, scale: Scale): string | undefined {
  const [minText, maxText] = [min, max].map((value) =>
    value === undefined ? undefined : scale.formatValue(scale.toDisplayValue(value)),
  );
  if (!maxText) return minText && `${minText}${scale.suffix} and up`;
  if (!minText) return `up to ${maxText}${scale.suffix}`;
  return `${minText === maxText ? minText : `${minText}–${maxText}`}${scale.suffix}`;
}
