import { DrizzleQueryError } from 'drizzle-orm';
import { pino, type DestinationStream, type Logger } from 'pino';

/** Drizzle's message holds the query parameters and pg's `detail` holds row values; both are dropped. */
function serializeError(error: unknown): object {
  const source = error instanceof DrizzleQueryError ? error.cause : error;
  if (!(source instanceof Error)) return { type: typeof source };
  return {
    type: source.name,
    message: source.message,
    code: 'code' in source ? source.code : undefined,
    stack: source.stack,
    query: error instanceof DrizzleQueryError ? error.query : undefined,
  };
}

export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { error: serializeError } }, destination);
}
