import type { z } from 'zod';
import { ApiError } from './errors.js';

const MAX_REPORTED_ERRORS = 20;

/** Returns the message for an issue whose schema defines none. */
function describeIssue(issue: z.core.$ZodRawIssue): string {
  if (issue.input === undefined) return 'This is required';
  if (issue.code === 'too_big') return `This is over the limit of ${issue.maximum}`;
  if (issue.code === 'too_small') return `This is under the minimum of ${issue.minimum}`;
  if (issue.code === 'invalid_value') return 'Choose one of the options';
  return 'This isn’t a valid value';
}

/** Parses request input, or throws a 422 that lists each field's error. */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const result = schema.safeParse(input, { error: describeIssue });
  if (result.success) return result.data;
  const errors = result.error.issues
    .slice(0, MAX_REPORTED_ERRORS)
    .map((issue) => ({ field: issue.path.join('.'), message: issue.message }));
  const detail = errors.length === 1 ? errors[0]?.message : undefined;
  throw new ApiError(422, detail ?? 'Some details need another look.', { errors });
}
