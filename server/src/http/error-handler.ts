import { STATUS_CODES } from 'node:http';
import type { NextFunction, Request, Response } from 'express';
import { isDatabaseOutage } from '../db/outages.js';
import { sendErrorPage } from './error-page.js';
import { ApiError } from './errors.js';

const RETRY_AFTER_OUTAGE_SECONDS = 5;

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
