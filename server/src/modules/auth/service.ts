import { eq } from 'drizzle-orm';
import type { Dependencies } from '../../dependencies.js';
import { ApiError } from '../../http/errors.js';
import { CREDENTIALS_MISMATCH_MESSAGE, verifyCredentials } from './credentials.js';
import type { Credentials, Session } from './schemas.js';
import { hashSecretToken } from './secret-tokens.js';
import { startUserSession } from './sessions.js';
import { sessions } from './table.js';

export async function logIn(
  dependencies: Dependencies,
  credentials: Credentials,
  clientNetwork: string,
): Promise<Session> {
  const user = await verifyCredentials(dependencies, credentials, clientNetwork);
  if (!user) throw new ApiError(401, CREDENTIALS_MISMATCH_MESSAGE);
  return startUserSession(dependencies, user);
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
