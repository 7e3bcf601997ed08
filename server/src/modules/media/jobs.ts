import type { Job } from '../../jobs/job.js';
import { createOrphanCleanupJob } from '../../storage/orphan-cleanup.js';
import { getMediaDirectory } from './ingest.js';
import { media } from './table.js';

export const deleteOrphanedMediaJob = createOrphanCleanupJob(
  'delete-orphaned-media',
  media,
  getMediaDirectory,
);

export const mediaJobs: Job[] = [deleteOrphanedMediaJob];
