import type { MediaRow } from '../../../src/modules/media/table.js';
import type { models } from '../../../src/modules/models/table.js';

interface AdditionalPhoto {
  /** The model's own directory by default. */
  directoryName?: string;
  index: number;
  status: MediaRow['status'];
  ageHours: number;
}

export interface SeedModel {
  /** Every picture in this directory becomes an approved photo. */
  directoryName: string;
  hasVideo?: boolean;
  additionalPhotos?: AdditionalPhoto[];
  profile: Omit<typeof models.$inferInsert, 'searchName'>;
}
