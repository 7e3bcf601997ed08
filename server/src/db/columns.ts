import { timestamp, uuid } from 'drizzle-orm/pg-core';

/* Column builders have no nameable types, so these are objects to spread rather than functions. */

export const idColumn = { id: uuid().primaryKey().defaultRandom() };

/** Millisecond precision matches `Date`, which keeps keyset cursors exact. */
export const INSTANT = { withTimezone: true, precision: 3 } as const;

export const createdAtColumn = { createdAt: timestamp(INSTANT).notNull().defaultNow() };
