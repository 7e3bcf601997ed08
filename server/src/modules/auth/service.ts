import { eq } from 'drizzle-orm';
import type { Dependencies } from '../../dependencies.js';
import { ApiError } from '../../http/errors.js';
import { toUser } from '../users/service.js';
import { users } from '../users/table.js';
import { verifyPassword } from './passwords.js';
import type { Credentials, Session } from './schemas.js';
import { hashSecretToken } from './secret-tokens.js';
import { createSession } from './sessions.js';
import { sessions } from './table.js';

export async function logIn(
  dependencies: Dependencies,
  credentials: Credentials,
): Promise<Session> {
  const [user] = await dependencies.database
    .select()
    .from(users)
    .where(eq(users.email, credentials.email));
  if (!user || !(await verifyPassword(user.passwordHash, credentials.password))) {
    throw new ApiError(401, 'That email and password don’t match.');
  }
  return { ...(await createSession(dependencies, user.id)), user: toUser(user) };
}

export async function logOut(
  { database, eventPublisher }: Dependencies,
  refreshToken: string,
): Promise<void> {
  const [session] = await database
    .delete(sessions)
    .where(eq(sessions.refreshTokenHash, hashSecretToken(refreshToken)))
    .returning();
  if (session) eventPublisher.disconnectSession(session.id);
}
