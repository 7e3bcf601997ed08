import { and, eq, gt } from 'drizzle-orm';
import { jwtVerify, SignJWT } from 'jose';
import { getOnlyRow, type Executor } from '../../db/database.js';
import type { Dependencies } from '../../dependencies.js';
import type { Caller } from '../../http/caller.js';
import { createUnauthorizedError } from '../../http/errors.js';
import { DAY_MS, MINUTE_MS } from '../../time/durations.js';
import { toUser } from '../users/mapping.js';
import { users, type UserRow } from '../users/table.js';
import type { Session } from './schemas.js';
import { generateSecretToken, hashSecretToken } from './secret-tokens.js';
import { sessions } from './table.js';

const ACCESS_TOKEN_LIFETIME_MS = 15 * MINUTE_MS;
const SESSION_IDLE_LIFETIME_MS = 60 * DAY_MS;

type SessionDependencies = Pick<Dependencies, 'clock' | 'config'> & { database: Executor };

function getSessionExpiry({ clock }: SessionDependencies): Date {
  return new Date(clock.now().getTime() + SESSION_IDLE_LIFETIME_MS);
}

function signAccessToken(
  { clock, config }: SessionDependencies,
  session: { id: string; userId: string },
): Promise<string> {
  return new SignJWT({ sid: session.id })
    .setProtectedHeader({ alg: 'HS256' })
    .setSubject(session.userId)
    .setExpirationTime(new Date(clock.now().getTime() + ACCESS_TOKEN_LIFETIME_MS))
    .sign(Buffer.from(config.jwtSecret));
}

export async function createSession(
  dependencies: SessionDependencies,
  userId: string,
): Promise<{ accessToken: string; refreshToken: string }> {
  const refreshToken = generateSecretToken();
  const session = await dependencies.database
    .insert(sessions)
    .values({
      userId,
      refreshTokenHash: hashSecretToken(refreshToken),
      expiresAt: getSessionExpiry(dependencies),
    })
    .returning()
    .then(getOnlyRow);
  return { accessToken: await signAccessToken(dependencies, session), refreshToken };
}

/** Starts a session, unless the user was removed or its password changed since `user` was read. */
export function startUserSession(dependencies: Dependencies, user: UserRow): Promise<Session> {
  return dependencies.database.transaction(async (transaction) => {
    const [unchangedUser] = await transaction
      .select()
      .from(users)
      .where(and(eq(users.id, user.id), eq(users.passwordHash, user.passwordHash)))
      .for('share');
    if (!unchangedUser) throw createUnauthorizedError();
    const tokens = await createSession({ ...dependencies, database: transaction }, user.id);
    return { ...tokens, user: toUser(unchangedUser) };
  });
}

/** Extends the session. The refresh token does not rotate, so a lost response signs nobody out. */
export async function refreshSession(
  dependencies: SessionDependencies,
  refreshToken: string,
): Promise<{ accessToken: string }> {
  const [session] = await dependencies.database
    .update(sessions)
    .set({ expiresAt: getSessionExpiry(dependencies) })
    .where(
      and(
        eq(sessions.refreshTokenHash, hashSecretToken(refreshToken)),
        gt(sessions.expiresAt, dependencies.clock.now()),
      ),
    )
    .returning();
  if (!session) throw createUnauthorizedError();
  return { accessToken: await signAccessToken(dependencies, session) };
}

/** Returns the caller, or throws a 401 unless both the token and its session are valid. */
export async function authenticate(
  { database, clock, config }: SessionDependencies,
  accessToken: string,
): Promise<Caller> {
  const { payload } = await jwtVerify<{ sid: string }>(accessToken, Buffer.from(config.jwtSecret), {
    algorithms: ['HS256'],
    currentDate: clock.now(),
  }).catch(() => {
    throw createUnauthorizedError();
  });
  const [caller] = await database
    .select({ userId: users.id, sessionId: sessions.id, role: users.role, modelId: users.modelId })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(and(eq(sessions.id, payload.sid), gt(sessions.expiresAt, clock.now())));
  if (!caller) throw createUnauthorizedError();
  return caller;
}
