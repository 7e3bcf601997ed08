import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import type { Schemas } from '@/services/api/types';
import { createPersistOptions } from './persistence';

interface SessionState {
  user: Schemas['User'] | null;
  /** The server refused the last session; Sign in explains why the user is there. */
  hasExpired: boolean;
}

/** Only the session manager writes this store. Tokens are in `TokenStorage`. */
export const useSessionStore = create<SessionState>()(
  persist((): SessionState => ({ user: null, hasExpired: false }), createPersistOptions('session')),
);

export function useCurrentUser(): Schemas['User'] | null {
  return useSessionStore((state) => state.user);
}

export function getCurrentUserId(): string | null {
  return useSessionStore.getState().user?.id ?? null;
}

export function getHomePath(user: Schemas['User'] | null): string {
  if (!user) return '/';
  return user.role === 'talent' ? '/talent' : '/staff';
}
