import { createHash, randomBytes } from 'node:crypto';

export function generateSecretToken(): string {
  return randomBytes(32).toString('base64url');
}

/** A token has 256 random bits, so a fast hash is sufficient. */
export function hashSecretToken(token: string): string {
  return createHash('sha256').update(token).digest('base64url');
}
