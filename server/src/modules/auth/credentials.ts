import { eq } from 'drizzle-orm';
import type { Dependencies } from '../../dependencies.js';
import { consumeRateLimit, refundRateLimit, type RateLimit } from '../../http/rate-limit.js';
import { users, type UserRow } from '../users/table.js';
import { hashPassword, verifyPassword } from './passwords.js';
import type { Credentials } from './schemas.js';

export const CREDENTIALS_MISMATCH_MESSAGE = 'That email and password don’t match.';

const FAILURES_PER_EMAIL: RateLimit = {
  name: 'password-email',
  maxRequests: 10,
  windowSeconds: 15 * 60,
  reason: 'Too many wrong passwords.',
};

// Mobile carriers put many phones behind one address, so this limit is the looser one.
const FAILURES_PER_IP: RateLimit = { ...FAILURES_PER_EMAIL, name: 'password-ip', maxRequests: 100 };

/** Returns the user that `credentials` match, if any. Throws a 429 after repeated failures. */
export async function verifyCredentials(
  { database }: Dependencies,
  { email, password }: Credentials,
  clientNetwork: string,
): Promise<UserRow | undefined> {
  // Counting before verifying keeps simultaneous guesses within the limits.
  await consumeRateLimit(database, FAILURES_PER_IP, clientNetwork);
  await consumeRateLimit(database, FAILURES_PER_EMAIL, email);

  const [user] = await database.select().from(users).where(eq(users.email, email));
  if (!user) {
    // Hashing costs the same as verifying, so the response time does not reveal an unknown email.
    await hashPassword(password);
    return undefined;
  }
  if (!(await verifyPassword(user.passwordHash, password))) return undefined;

  await refundRateLimit(database, FAILURES_PER_IP, clientNetwork);
  await refundRateLimit(database, FAILURES_PER_EMAIL, email);
  return user;
}
