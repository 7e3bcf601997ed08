import { and, eq, gt } from 'drizzle-orm';
import { acquireLock, type Executor } from '../../db/database.js';
import type { Dependencies } from '../../dependencies.js';
import { ApiError } from '../../http/errors.js';
import { consumeRateLimit, type RateLimit } from '../../http/rate-limit.js';
import { enqueueJob } from '../../jobs/job.js';
import { users, type UserRow } from '../users/table.js';
import { sendPasswordResetJob } from './jobs.js';
import { hashPassword } from './passwords.js';
import type { PasswordChoice } from './schemas.js';
import { hashSecretToken } from './secret-tokens.js';
import { passwordResets, sessions } from './table.js';

const REQUESTS_PER_EMAIL: RateLimit = {
  name: 'reset-email',
  maxRequests: 5,
  windowSeconds: 60 * 60,
  reason: 'Too many reset links were requested.',
};
const REQUESTS_PER_IP: RateLimit = { ...REQUESTS_PER_EMAIL, name: 'reset-ip', maxRequests: 50 };

function createInvalidLinkError(): ApiError {
  return new ApiError(
    410,
    'The link has expired or was already used. Chhavi can send you a new one.',
  );
}

/** Does the same work for every email; only the job looks the account up. */
export async function requestPasswordReset(
  { database }: Dependencies,
  email: string,
  clientNetwork: string,
): Promise<void> {
  await consumeRateLimit(database, REQUESTS_PER_IP, clientNetwork);
  await consumeRateLimit(database, REQUESTS_PER_EMAIL, email);
  await enqueueJob(database, sendPasswordResetJob, { email });
}

export async function getPasswordReset(
  { database, clock }: Pick<Dependencies, 'clock'> & { database: Executor },
  token: string,
): Promise<{ userId: string; email: string }> {
  const [reset] = await database
    .select({ userId: users.id, email: users.email })
    .from(passwordResets)
    .innerJoin(users, eq(users.id, passwordResets.userId))
    .where(
      and(
        eq(passwordResets.tokenHash, hashSecretToken(token)),
        gt(passwordResets.expiresAt, clock.now()),
      ),
    );
  if (!reset) throw createInvalidLinkError();
  return reset;
}

/** Sets the password, and ends the user's sessions and other reset links. */
export async function confirmPasswordReset(
  dependencies: Dependencies,
  { token, password }: PasswordChoice,
): Promise<UserRow> {
  const { userId } = await getPasswordReset(dependencies, token);
  const passwordHash = await hashPassword(password);
  const user = await dependencies.database.transaction(async (transaction) => {
    await acquireLock(transaction, `password-reset:${userId}`);
    // Another request may have used the token while the password was being hashed.
    await getPasswordReset({ ...dependencies, database: transaction }, token);
    const [updatedUser] = await transaction
      .update(users)
      .set({ passwordHash })
      .where(eq(users.id, userId))
      .returning();
    if (!updatedUser) throw createInvalidLinkError();
    await transaction.delete(passwordResets).where(eq(passwordResets.userId, userId));
    await transaction.delete(sessions).where(eq(sessions.userId, userId));
    return updatedUser;
  });
  dependencies.eventPublisher.disconnectUser(userId);
  return user;
}
