import { hash, verify } from '@node-rs/argon2';

/** Uses Argon2id, the library's default. NFKC makes every keyboard's spelling of a letter equal. */
export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize('NFKC'));
}

export function verifyPassword(passwordHash: string, password: string): Promise<boolean> {
  return verify(passwordHash, password.normalize('NFKC'));
}
