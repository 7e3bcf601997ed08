import { z } from 'zod';
import { emailSchema } from '../../http/field-schemas.js';
import { userSchema } from '../users/schemas.js';

export const MIN_PASSWORD_LENGTH = 10;
export const MAX_PASSWORD_LENGTH = 128;

const tokenSchema = z.string().max(128);
const passwordSchema = z
  .string()
  .max(MAX_PASSWORD_LENGTH, `Use ${MAX_PASSWORD_LENGTH} characters or fewer`);

export const credentialsSchema = z.object({
  email: emailSchema,
  password: passwordSchema.min(1, 'Enter your password'),
});

export type Credentials = z.infer<typeof credentialsSchema>;

export const refreshTokenBodySchema = z.object({ refreshToken: tokenSchema });

/** A link that a mail client damaged is answered like an expired one. */
export const linkQuerySchema = z.object({ token: tokenSchema.catch('') });

export const passwordChoiceSchema = z
  .object({
    token: tokenSchema,
    password: passwordSchema.min(
      MIN_PASSWORD_LENGTH,
      `Use at least ${MIN_PASSWORD_LENGTH} characters`,
    ),
  })
  .meta({ id: 'PasswordChoice' });

export type PasswordChoice = z.infer<typeof passwordChoiceSchema>;

export const sessionSchema = z
  .object({ accessToken: z.string(), refreshToken: z.string(), user: userSchema })
  .meta({ id: 'Session' });

export type Session = z.infer<typeof sessionSchema>;
