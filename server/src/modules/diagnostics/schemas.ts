import { z } from 'zod';

const identifierSchema = z.string().regex(/^[\w$.<>]{1,100}$/);
const positionSchema = z.int().min(0).max(1e9);

/** Has no free-text field: an error's message or a route's parameters could hold personal data. */
export const errorReportSchema = z
  .object({
    errorName: identifierSchema,
    frames: z
      .array(
        z.object({ functionName: identifierSchema, line: positionSchema, column: positionSchema }),
      )
      .max(30),
    platform: z.string().regex(/^[a-z]{1,16}$/),
    appVersion: z.string().regex(/^[\w.+-]{1,32}$/),
  })
  .meta({ id: 'ErrorReport' });
