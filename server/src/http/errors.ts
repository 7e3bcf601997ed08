import { formatCount } from '../text/format.js';

export interface FieldError {
  field: string;
  message: string;
}

interface ApiErrorOptions {
  errors?: FieldError[];
  retryAfterSeconds?: number;
}

/** A refusal sent as RFC 9457 problem details. `detail` is shown to the app's users. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    detail: string,
    readonly options: ApiErrorOptions = {},
  ) {
    super(detail);
  }
}

export function createNotFoundError(recordName: string): ApiError {
  return new ApiError(404, `We couldn’t find that ${recordName}.`);
}

export function createFieldError(field: string, message: string): ApiError {
  return new ApiError(422, message, { errors: [{ field, message }] });
}

export function createUnauthorizedError(): ApiError {
  return new ApiError(401, 'Your session has ended. Please sign in again.');
}

export function createForbiddenError(): ApiError {
  return new ApiError(403, 'Your account isn’t allowed to do that.');
}

export function createRateLimitError(reason: string, retryAfterMs: number): ApiError {
  const retryAfterSeconds = Math.max(1, Math.ceil(retryAfterMs / 1000));
  const minuteCount = Math.ceil(retryAfterSeconds / 60);
  const delay = formatCount(minuteCount, 'minute');
  return new ApiError(429, `${reason} Try again in ${delay}.`, { retryAfterSeconds });
}
