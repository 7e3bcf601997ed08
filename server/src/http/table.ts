import { bigint, integer, pgTable, varchar } from 'drizzle-orm/pg-core';

/** Counters in the layout that rate-limiter-flexible requires, including its column order. */
export const rateLimits = pgTable('rate_limits', {
  key: varchar({ length: 255 }).primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({ mode: 'number' }),
});
