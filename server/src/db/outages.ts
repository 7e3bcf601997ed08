import { DrizzleQueryError } from 'drizzle-orm';

// SQLSTATE classes 08, 53 and 57P, and socket errors: PostgreSQL is unreachable or restarting.
const OUTAGE_CODE_PATTERN =
  /^(08|53|57P|ECONNRESET|EPIPE|ETIMEDOUT|ECONNREFUSED|ENOTFOUND|EAI_AGAIN)/;
// pg raises these without a code.
const OUTAGE_MESSAGE_PATTERN = /Connection terminated|timeout exceeded when trying|not queryable/;

export function isDatabaseOutage(error: unknown): boolean {
  const source = error instanceof DrizzleQueryError ? error.cause : error;
  if (!(source instanceof Error)) return false;
  // Covers an unreachable host, and a Unix socket whose file is gone during a restart.
  if ('syscall' in source && source.syscall === 'connect') return true;
  const code = 'code' in source ? String(source.code) : '';
  return OUTAGE_CODE_PATTERN.test(code) || OUTAGE_MESSAGE_PATTERN.test(source.message);
}
