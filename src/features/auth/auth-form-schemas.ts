import * as z from 'zod';
import { emailSchema } from '@/utils/field-schemas';

export const MIN_PASSWORD_LENGTH = 10;
export const MAX_PASSWORD_LENGTH = 128;

const passwordSchema = z
  .string()
  .max(MAX_PASSWORD_LENGTH, `Use ${MAX_PASSWORD_LENGTH} characters or fewer`);

export const signInFormSchema = z.object({
  email: emailSchema,
  password: passwordSchema.min(1, 'Enter your password'),
});

export const resetRequestFormSchema = signInFormSchema.pick({ email: true });

export const currentPasswordFormSchema = signInFormSchema.pick({ password: true });

export const newPasswordFormSchema = z.object({
  password: passwordSchema.min(
    MIN_PASSWORD_LENGTH,
    `Use at least ${MIN_PASSWORD_LENGTH} characters`,
  ),
});
