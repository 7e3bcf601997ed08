import { createHash } from 'node:crypto';
import { getTableName } from 'drizzle-orm';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { Database } from '../db/database.js';
import { createRateLimitError } from './errors.js';
import { rateLimits } from './table.js';

export interface RateLimit {
  name: string;
  maxRequests: number;
  windowSeconds: number;
  /** The first sentence of the 429's `detail`. */
  reason: string;
}

function createLimiter(database: Database, rateLimit: RateLimit): RateLimiterPostgres {
  return new RateLimiterPostgres({
    storeClient: database.$client,
    storeType: 'pool',
    tableName: getTableName(rateLimits),
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: rateLimit.name,
    points: rateLimit.maxRequests,
    duration: rateLimit.windowSeconds,
  });
}

/** Keys are emails and client networks; only their hashes are stored. */
function hashKey(key: string): string {
  return createHash('sha256').update(key).digest('base64url');
}

/** Counts one request against `key` and throws a 429 once the limit is exceeded. */
export async function consumeRateLimit(
  database: Database,
  rateLimit: RateLimit,
  key: string,
): Promise<void> {
  try {
    await createLimiter(database, rateLimit).consume(hashKey(key));
  } catch (error) {
    throw error instanceof RateLimiterRes
      ? createRateLimitError(rateLimit.reason, error.msBeforeNext)
      : error;
  }
}

/** Reverses one `consumeRateLimit`, for a limit that counts only failures. */
export async function refundRateLimit(
  database: Database,
  rateLimit: RateLimit,
  key: string,
): Promise<void> {
  await createLimiter(database, rateLimit).reward(hashKey(key));
}
