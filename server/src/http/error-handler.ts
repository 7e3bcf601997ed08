import { STATUS_CODES } from 'node:http';
import { DrizzleQueryError } from 'drizzle-orm';
import type { NextFunction, Request, Response } from 'express';
import { sendErrorPage } from './error-page.js';
import { ApiError } from './errors.js';

const RETRY_AFTER_OUTAGE_SECONDS = 5;
// SQLSTATE classes 08, 53 and 57P, and socket errors: PostgreSQL is unreachable or restarting.
const OUTAGE_CODE_PATTERN = /^(08|53|57P|ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|ENOTFOUND)/;
// pg raises these without a code.
const OUTAGE_MESSAGE_PATTERN = /Connection terminated|timeout exceeded when trying|not queryable/;

function isDatabaseOutage(error: unknown): boolean {
  const source = error instanceof DrizzleQueryError ? error.cause : error;
  if (!(source instanceof Error)) return false;
  const code = 'code' in source ? String(source.code) : '';
  return OUTAGE_CODE_PATTERN.test(code) || OUTAGE_MESSAGE_PATTERN.test(source.message);
}

/** Express, its body parsers and `sendFile` report a bad request through `error.status`. */
function getClientErrorStatus(error: unknown): number | undefined {
  const status = error instanceof Error && 'status' in error ? Number(error.status) : NaN;
  return status >= 400 && status < 500 ? status : undefined;
}

function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  const status = getClientErrorStatus(error);
  if (status === 404) return new ApiError(404, 'We couldn’t find that.');
  if (status === 413) return new ApiError(413, 'That is too large to send.');
  if (status) return new ApiError(status, 'We couldn’t read that request.');
  if (isDatabaseOutage(error)) {
    return new ApiError(503, 'Chhavi is briefly unavailable. Please try again.', {
      retryAfterSeconds: RETRY_AFTER_OUTAGE_SECONDS,
    });
  }
  return new ApiError(500, 'Something went wrong on our side. Please try again.');
}

export function handleError(
  error: unknown,
  request: Request,
  response: Response,
  next: NextFunction,
): void {
  if (response.headersSent) {
    next(error);
    return;
  }
  const { status, message, options } = toApiError(error);
  if (status >= 500) request.log.error({ error }, 'Request failed');
  if (options.retryAfterSeconds) response.set('Retry-After', String(options.retryAfterSeconds));
  if (request.accepts(['json', 'html']) === 'html') {
    sendErrorPage(response, status, message);
    return;
  }
  response
    .status(status)
    .set('Cache-Control', 'no-store')
    .type('application/problem+json')
    .json({ title: STATUS_CODES[status], status, detail: message, ...options });
}
