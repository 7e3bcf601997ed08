import { create } from 'zustand';
import type { Client } from './queries';

/** Hands a client added from a booking form back to that form. */
export const useAddedClientStore = create<{ client: Pick<Client, 'id' | 'company'> | null }>(
  () => ({ client: null }),
);
