import type { StoredTokens, TokenStorage } from '@/device/device-services';
import { getCurrentUserId, useSessionStore } from '@/stores/session';
import { createSessionEndedError, hasStatus } from './api/errors';
import type { Transport } from './api/transport';
import type { Result, Schemas } from './api/types';

export interface SessionManager {
  /** Loads the stored session at launch. */
  restore(): Promise<void>;
  start(session: Schemas['Session']): Promise<void>;
  /** Stores a newer copy of the signed-in user. */
  updateUser(user: Schemas['User']): void;
  /** Forgets the session at once, and revokes it on the server if that is reachable. */
  signOut(): Promise<void>;
  /**
   * Runs `send` with the access token of `userId`; after a 401 it refreshes the token and runs it
   * once more. Throws a 401 when `userId` is not signed in, so nothing is sent as another account.
   */
  runAs<Value>(userId: string, send: (accessToken: string) => Promise<Value>): Promise<Value>;
}

interface ActiveSession extends StoredTokens {
  pendingRefresh?: Promise<void>;
}

export function createSessionManager(
  transport: Transport,
  tokenStorage: TokenStorage,
): SessionManager {
  let activeSession: ActiveSession | null = null;

  function getSession(userId: string): ActiveSession {
    if (activeSession?.userId !== userId) throw createSessionEndedError();
    return activeSession;
  }

  async function endSession(hasExpired: boolean): Promise<void> {
    activeSession = null;
    useSessionStore.setState({ user: null, hasExpired });
    await tokenStorage.clearTokens();
  }

  function revokeSession({ refreshToken }: StoredTokens): void {
    // Offline, the server's session is left to expire; its token is erased from this phone.
    transport({ method: 'post', path: '/auth/logout', body: { refreshToken } }).catch(
      () => undefined,
    );
  }

  async function refreshAccessToken(session: ActiveSession): Promise<void> {
    const { userId, refreshToken } = session;
    try {
      const result = await transport({
        method: 'post',
        path: '/auth/refresh',
        body: { refreshToken },
      });
      const { accessToken } = result as Result<'post', '/auth/refresh'>;
      session.accessToken = accessToken;
      if (session === activeSession)
        await tokenStorage.writeTokens({ userId, accessToken, refreshToken });
    } catch (error) {
      if (hasStatus(error, 401) && session === activeSession) await endSession(true);
      throw error;
    } finally {
      session.pendingRefresh = undefined;
    }
  }

  return {
    async restore() {
      await useSessionStore.persist.rehydrate();
      const userId = getCurrentUserId();
      // The iOS keychain outlives an uninstall, so tokens without a stored user are stale.
      if (!userId) return tokenStorage.clearTokens();
      const tokens = await tokenStorage.readTokens().catch(() => null);
      // The user and the tokens are stored separately, so a crash during sign-in can mismatch them.
      if (tokens?.userId !== userId) return endSession(true);
      activeSession = { ...tokens };
    },

    async start({ user, accessToken, refreshToken }) {
      const tokens = { userId: user.id, accessToken, refreshToken };
      if (activeSession) revokeSession(activeSession);
      await tokenStorage.writeTokens(tokens);
      activeSession = { ...tokens };
      useSessionStore.setState({ user, hasExpired: false });
    },

    updateUser(user) {
      if (user.id === getCurrentUserId()) useSessionStore.setState({ user });
    },

    async signOut() {
      if (activeSession) revokeSession(activeSession);
      await endSession(false);
    },

    async runAs(userId, send) {
      const session = getSession(userId);
      const { accessToken } = session;
      try {
        return await send(accessToken);
      } catch (error) {
        if (!hasStatus(error, 401)) throw error;
      }
      // Another request may have replaced the token while this one was in flight.
      if (session.accessToken === accessToken) {
        session.pendingRefresh ??= refreshAccessToken(session);
        await session.pendingRefresh;
      }
      return send(getSession(userId).accessToken);
    },
  };
}
