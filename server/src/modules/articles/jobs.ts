import { lt } from 'drizzle-orm';
import { DateTime } from 'luxon';
import type { Job } from '../../jobs/job.js';
import { deleteArticleImages, deleteOrphanedImageJob } from './image-service.js';
import { articleImages } from './table.js';

// A local draft on a phone can reference an upload that no saved article uses yet.
const UNUSED_IMAGE_RETENTION_DAYS = 30;

export const deleteUnusedImagesJob: Job = {
  name: 'delete-unused-article-images',
  schedule: '20 21 * * *',
  async run({ database, clock }) {
    const cutoff = DateTime.fromJSDate(clock.now()).minus({ days: UNUSED_IMAGE_RETENTION_DAYS });
    await database.transaction((transaction) =>
      deleteArticleImages(transaction, lt(articleImages.unusedSince, cutoff.toJSDate())),
    );
  },
};

export const articleJobs: Job[] = [deleteUnusedImagesJob, deleteOrphanedImageJob];
