import { lt } from 'drizzle-orm';
import type { Job } from '../jobs/job.js';
import { rateLimits } from './table.js';

export const deleteExpiredRateLimitsJob: Job = {
  name: 'delete-expired-rate-limits',
  schedule: '5 * * * *',
  async run({ database }) {
    // rate-limiter-flexible writes `expire` from the system time, not the injected clock.
    await database.delete(rateLimits).where(lt(rateLimits.expire, Date.now()));
  },
};
