import { eq, lte } from 'drizzle-orm';
import type { Job } from '../../jobs/job.js';
import { MINUTE_MS } from '../../time/durations.js';
import { users } from '../users/table.js';
import { composeResetMail, RESET_LIFETIME_MINUTES } from './mails.js';
import { generateSecretToken, hashSecretToken } from './secret-tokens.js';
import { passwordResets, sessions } from './table.js';

/** Generates the token here rather than in the request, so that no job payload stores it. */
export const sendPasswordResetJob: Job<{ email: string }> = {
  name: 'send-password-reset',
  async run({ database, mailer, clock, config }, { email }) {
    const [user] = await database.select().from(users).where(eq(users.email, email));
    if (!user) return;
    const token = generateSecretToken();
    await database.insert(passwordResets).values({
      tokenHash: hashSecretToken(token),
      userId: user.id,
      expiresAt: new Date(clock.now().getTime() + RESET_LIFETIME_MINUTES * MINUTE_MS),
    });
    await mailer.send(composeResetMail(config.publicUrl, email, token));
  },
};

export const deleteExpiredTokensJob: Job = {
  name: 'delete-expired-tokens',
  schedule: '15 * * * *',
  async run({ database, clock, eventPublisher }) {
    await database.delete(passwordResets).where(lte(passwordResets.expiresAt, clock.now()));
    const expiredSessions = await database
      .delete(sessions)
      .where(lte(sessions.expiresAt, clock.now()))
      .returning({ id: sessions.id });
    for (const { id } of expiredSessions) eventPublisher.disconnectSession(id);
  },
};

export const authJobs: Job[] = [sendPasswordResetJob, deleteExpiredTokensJob];
