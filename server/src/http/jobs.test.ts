import { expect, test } from 'vitest';
import { useTestDatabase } from '../../test/support/test-server.js';
import { HOUR_MS } from '../time/durations.js';
import { deleteExpiredRateLimitsJob } from './jobs.js';
import { rateLimits } from './table.js';

const { database } = useTestDatabase();

test('the cleanup job deletes only expired rate limit counters', async () => {
  await database.insert(rateLimits).values([
    { key: 'expired', expire: Date.now() - 1 },
    { key: 'current', expire: Date.now() + HOUR_MS },
  ]);

  await deleteExpiredRateLimitsJob.run({ database }, undefined);

  expect(await database.select().from(rateLimits)).toMatchObject([{ key: 'current' }]);
});
