export type MeasurementUnit = 'cm' | 'in';

export const CM_PER_INCH = 2.54;
export const INCHES_PER_FOOT = 12;

export function toWholeInches(lengthCm: number): number {
  return Math.round(lengthCm / CM_PER_INCH);
}

/** 72 is "6′0″". */
export function formatFeetAndInches(totalInches: number): string {
  return `${Math.floor(totalInches / INCHES_PER_FOOT)}′${totalInches % INCHES_PER_FOOT}″`;
}

/** "177 cm" or "5′10″" */
export function formatHeight(heightCm: number, unit: MeasurementUnit): string {
  return unit === 'cm' ? `${heightCm} cm` : formatFeetAndInches(toWholeInches(heightCm));
}

/** A bust, waist or hip measurement in `unit`, as a whole number. */
export function convertLength(lengthCm: number, unit: MeasurementUnit): number {
  return unit === 'cm' ? lengthCm : toWholeInches(lengthCm);
}
