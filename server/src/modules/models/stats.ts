import type { Model, ModelSummary } from './schemas.js';

const CM_PER_INCH = 2.54;
const INCHES_PER_FOOT = 12;

const DIVISION_LABELS: Record<Model['division'], string> = {
  women: 'Women',
  men: 'Men',
  talent: 'Talent',
  creators: 'Creators',
  new_faces: 'New Faces',
};

/** A stat as pages and comp cards print it. */
export interface Stat {
  label: string;
  value: string;
  imperialValue?: string;
}

function toInches(lengthCm: number): number {
  return Math.round(lengthCm / CM_PER_INCH);
}

function formatFeetAndInches(lengthCm: number): string {
  const inches = toInches(lengthCm);
  return `${Math.floor(inches / INCHES_PER_FOOT)} ft ${inches % INCHES_PER_FOOT} in`;
}

function createGirthStat(label: string, girthCm: number | null): Stat | null {
  if (girthCm === null) return null;
  return { label, value: `${girthCm} cm`, imperialValue: `${toInches(girthCm)} in` };
}

function getBustLabel(division: Model['division']): string {
  if (division === 'women') return 'Bust';
  return division === 'men' ? 'Chest' : 'Bust / chest';
}

/** Height, bust or chest, waist and hips, omitting any that is not recorded. */
export function listMeasurements(model: ModelSummary): Stat[] {
  const { heightCm } = model;
  return [
    { label: 'Height', value: `${heightCm} cm`, imperialValue: formatFeetAndInches(heightCm) },
    createGirthStat(getBustLabel(model.division), model.bustCm),
    createGirthStat('Waist', model.waistCm),
    createGirthStat('Hips', model.hipsCm),
  ].filter((stat) => stat !== null);
}

/** The measurements followed by shoe, hair and eyes. */
export function listStats(model: Model): Stat[] {
  return [
    ...listMeasurements(model),
    { label: 'Shoe', value: model.shoeEu === null ? '' : `${model.shoeEu} EU` },
    { label: 'Hair', value: model.hair },
    { label: 'Eyes', value: model.eyes },
  ].filter((stat) => stat.value !== '');
}

/** "Women · Mumbai" */
export function formatDivisionAndCity(model: ModelSummary): string {
  return [DIVISION_LABELS[model.division], model.city].filter(Boolean).join(' · ');
}
