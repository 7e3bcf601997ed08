import type { Schemas } from './types';

/** Our server answered with problem details. `message` is worded for users. */
export class ApiError extends Error {
  readonly status: number;

  constructor(readonly problem: Schemas['Problem']) {
    super(problem.detail);
    this.status = problem.status;
  }
}

/** Our server did not answer: no connection, a timeout, or a reply from a proxy or captive portal. */
export class NetworkError extends Error {
  constructor(readonly isTimeout = false) {
    super(
      isTimeout
        ? 'This is taking too long. Check your connection and try again.'
        : 'This needs a connection. Check your signal and try again.',
    );
  }
}

/** A proxy or captive portal answered in place of our server, possibly for this request alone. */
export class ForeignResponseError extends NetworkError {}

export function createSessionEndedError(): ApiError {
  return new ApiError({
    title: 'Unauthorized',
    status: 401,
    detail: 'Your session has ended. Please sign in again.',
  });
}

export function hasStatus(error: unknown, status: number): error is ApiError {
  return error instanceof ApiError && error.status === status;
}

/** Returns text that is fit to show to users. */
export function getErrorMessage(error: unknown): string {
  return error instanceof ApiError || error instanceof NetworkError
    ? error.message
    : 'Something went wrong. Please try again.';
}
