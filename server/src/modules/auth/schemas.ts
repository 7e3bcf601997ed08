import { z } from 'zod';
import { emailSchema } from '../../http/field-schemas.js';
import { userSchema } from '../users/schemas.js';

export const credentialsSchema = z.object({
  email: emailSchema,
  password: z.string().min(1, 'Enter your password').max(128),
});

export type Credentials = z.infer<typeof credentialsSchema>;

export const refreshTokenBodySchema = z.object({ refreshToken: z.string().max(128) });

export const sessionSchema = z
  .object({ accessToken: z.string(), refreshToken: z.string(), user: userSchema })
  .meta({ id: 'Session' });

export type Session = z.infer<typeof sessionSchema>;
