import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';
import { pino, type DestinationStream, type Logger } from 'pino';

// PostgreSQL quotes the offending value in the messages of this SQLSTATE class.
const DATA_EXCEPTION_CLASS = '22';

/** Drizzle's message holds the query parameters and pg's `detail` holds row values; both are dropped. */
function serializeError(error: unknown): object {
  const source = error instanceof DrizzleQueryError ? error.cause : error;
  if (!(source instanceof Error)) return { type: typeof source };
  const quotesValue =
    source instanceof pg.DatabaseError && source.code?.startsWith(DATA_EXCEPTION_CLASS);
  return {
    type: source.name,
    message: quotesValue ? undefined : source.message,
    code: 'code' in source ? source.code : undefined,
    stack: quotesValue ? undefined : source.stack,
    query: error instanceof DrizzleQueryError ? error.query : undefined,
  };
}

export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { error: serializeError } }, destination);
}
