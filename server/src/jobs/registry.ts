import { deleteExpiredRateLimitsJob } from '../http/jobs.js';
import { sendMailJob } from '../mail/jobs.js';
import { articleJobs } from '../modules/articles/jobs.js';
import { authJobs } from '../modules/auth/jobs.js';
import { checkInJobs } from '../modules/checkins/jobs.js';
import { enquiryJobs } from '../modules/enquiries/jobs.js';
import { deleteDirectoriesJob } from '../storage/jobs.js';
import type { Job } from './job.js';

export const jobs: Job[] = [
  sendMailJob,
  deleteDirectoriesJob,
  deleteExpiredRateLimitsJob,
  ...articleJobs,
  ...authJobs,
  ...checkInJobs,
  ...enquiryJobs,
];
