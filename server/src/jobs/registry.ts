import { deleteExpiredRateLimitsJob } from '../http/jobs.js';
import { sendMailJob } from '../mail/jobs.js';
import { articleJobs } from '../modules/articles/jobs.js';
import { authJobs } from '../modules/auth/jobs.js';
import { checkInJobs } from '../modules/checkins/jobs.js';
import { enquiryJobs } from '../modules/enquiries/jobs.js';
import { invitationJobs } from '../modules/invitations/jobs.js';
import { mediaJobs } from '../modules/media/jobs.js';
import { deleteAbandonedUploadsJob, deleteDirectoriesJob } from '../storage/jobs.js';
import type { Job } from './job.js';
import { deleteFailedJobsJob, unlockAbandonedJobsJob } from './maintenance-jobs.js';

export const jobs: Job[] = [
  sendMailJob,
  unlockAbandonedJobsJob,
  deleteFailedJobsJob,
  deleteDirectoriesJob,
  deleteAbandonedUploadsJob,
  deleteExpiredRateLimitsJob,
  ...articleJobs,
  ...authJobs,
  ...checkInJobs,
  ...enquiryJobs,
  ...invitationJobs,
  ...mediaJobs,
];
