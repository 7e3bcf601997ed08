import { getBustLabel } from '@/features/models/divisions';
import type { Model } from '@/features/models/queries';
import { convertLength, formatHeight, type MeasurementUnit } from '@/utils/measurements';

export interface Stat {
  label: string;
  value: string;
  suffix?: string;
}

/** Returns the body measurements and the other attributes, each without the missing values. */
export function getStatRows(model: Model, unit: MeasurementUnit): Stat[][] {
  const toLengthStat = (label: string, lengthCm: number | null): Stat | null =>
    lengthCm === null
      ? null
      : { label, value: String(convertLength(lengthCm, unit)), suffix: unit };
  const toTextStat = (label: string, value: string): Stat | null =>
    value ? { label, value } : null;

  const measurements = [
    unit === 'cm'
      ? toLengthStat('Height', model.heightCm)
      : toTextStat('Height', formatHeight(model.heightCm, unit)),
    toLengthStat(getBustLabel(model.division), model.bustCm),
    toLengthStat('Waist', model.waistCm),
    toLengthStat('Hips', model.hipsCm),
  ].filter((stat) => stat !== null);
  const attributes = [
    model.shoeEu === null ? null : { label: 'Shoe', value: String(model.shoeEu), suffix: 'EU' },
    toTextStat('Hair', model.hair),
    toTextStat('Eyes', model.eyes),
  ].filter((stat) => stat !== null);

  const fitsOneRow = measurements.length + attributes.length <= 3;
  return (fitsOneRow ? [[...measurements, ...attributes]] : [measurements, attributes]).filter(
    (row) => row.length > 0,
  );
}
