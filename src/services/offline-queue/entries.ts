import AsyncStorage from '@react-native-async-storage/async-storage';
import type { ApiRequest, Schemas } from '../api/types';

// One key for each entry: a write to one never risks another, and none nears Android's 2 MB limit.
const KEY_PREFIX = 'chhavi.queue.v1.';

export interface QueuedWrite {
  request: ApiRequest;
  /** Names the write for its user: "Edit Meher Sethi". */
  label: string;
  /** The records that it creates, changes or depends on. Writes that share one keep their order. */
  recordIds: string[];
  /** The first element of each query key to invalidate once it is sent. */
  invalidates: string[];
  /** Sent without an account, whoever is signed in, and kept with its result once sent. */
  isVisitorWrite?: boolean;
  /** JSON that the feature needs to display the entry. It is not sent. */
  context?: unknown;
}

export interface QueueEntry extends QueuedWrite {
  id: string;
  /** The account that made the write; `null` for a visitor write. */
  ownerId: string | null;
  /** Unique and increasing, so it also orders the queue. */
  createdAt: number;
  status: 'queued' | 'sending' | 'rejected' | 'sent';
  /** Why the server rejected or deferred the last attempt. */
  problem?: Schemas['Problem'];
  /** The earliest time for the next attempt, after a 429 or a 5xx. */
  retryAt?: number;
  result?: unknown;
}

function parseEntry(json: string | null): QueueEntry[] {
  try {
    const entry = JSON.parse(json ?? '') as QueueEntry;
    return entry.request && entry.recordIds ? [entry] : [];
  } catch {
    return [];
  }
}

/** Returns the readable entries, oldest first. */
export async function readEntries(): Promise<QueueEntry[]> {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
  const pairs = await AsyncStorage.multiGet(keys);
  return pairs
    .flatMap(([, json]) => parseEntry(json))
    .sort((first, second) => first.createdAt - second.createdAt);
}

export function writeEntry(entry: QueueEntry): Promise<void> {
  return AsyncStorage.setItem(KEY_PREFIX + entry.id, JSON.stringify(entry));
}

export function deleteEntry(entryId: string): Promise<void> {
  return AsyncStorage.removeItem(KEY_PREFIX + entryId);
}
