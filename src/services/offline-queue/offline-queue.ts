import { randomUUID } from 'expo-crypto';
import { createStore, type StoreApi } from 'zustand';
import { getCurrentUserId } from '@/stores/session';
import type { ApiClient } from '../api/client';
import { ApiError, createSessionEndedError, ForeignResponseError } from '../api/errors';
import { deleteEntry, readEntries, writeEntry, type QueuedWrite, type QueueEntry } from './entries';

const RETRY_INTERVAL_MS = 20_000;

export type WriteOutcome<Data = unknown> =
  { status: 'sent'; entryId: string; data: Data } | { status: 'queued'; entryId: string };

export interface OfflineQueue {
  store: StoreApi<{ entries: QueueEntry[] }>;
  /** Loads the stored entries at launch. */
  restore(): Promise<void>;
  /**
   * Stores a write for `userId`, by default the current account, and tries to send it. A refusal is
   * thrown and the entry is dropped.
   */
  submit(write: QueuedWrite, userId?: string): Promise<WriteOutcome>;
  /** Sends the due entries of the current account and of the visitor, one at a time. */
  flush(): Promise<void>;
  retry(entryId: string): Promise<void>;
  discard(entryId: string): Promise<void>;
  discardAccountEntries(userId: string): Promise<void>;
  /** Cancels the scheduled retry. */
  stop(): void;
}

/** Called by the flush with the server's answer to a write whose caller is still waiting. */
type AnswerListener = (answer: { data: unknown } | { error: ApiError }) => void;

/** `intercepted`: a proxy answered. `unavailable`: there is no connection or no session. */
type AttemptResult = 'answered' | 'intercepted' | 'unavailable';

export function createOfflineQueue(
  api: ApiClient,
  onSent: (entry: QueueEntry) => void,
): OfflineQueue {
  const store = createStore(() => ({ entries: [] as QueueEntry[] }));
  const answerListeners = new Map<string, AnswerListener>();
  let lastFlush = Promise.resolve();
  let scheduledFlush: Promise<void> | undefined;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let lastCreatedAt = 0;

  function replaceEntry(entry: QueueEntry): void {
    store.setState(({ entries }) => ({
      entries: entries.map((current) => (current.id === entry.id ? entry : current)),
    }));
  }

  async function saveEntry(entry: QueueEntry): Promise<void> {
    // The entry may have been discarded while its request was in flight.
    if (!store.getState().entries.some(({ id }) => id === entry.id)) return;
    await writeEntry(entry);
    replaceEntry(entry);
  }

  async function discard(entryId: string): Promise<void> {
    store.setState(({ entries }) => ({ entries: entries.filter(({ id }) => id !== entryId) }));
    await deleteEntry(entryId);
  }

  function getQueuedEntries(): QueueEntry[] {
    const ownerIds = [null, getCurrentUserId()];
    const { entries } = store.getState();
    return entries.filter((entry) => entry.status === 'queued' && ownerIds.includes(entry.ownerId));
  }

  /** The oldest entry that is due and does not follow a deferred write to the same record. */
  function findNextEntry(skippedEntryIds: Set<string>): QueueEntry | undefined {
    const deferredRecordIds: string[] = [];
    for (const entry of getQueuedEntries()) {
      const isDue = (entry.retryAt ?? 0) <= Date.now() && !skippedEntryIds.has(entry.id);
      if (isDue && !entry.recordIds.some((id) => deferredRecordIds.includes(id))) return entry;
      deferredRecordIds.push(...entry.recordIds);
    }
    return undefined;
  }

  async function recordSuccess(entry: QueueEntry, data: unknown): Promise<void> {
    if (entry.isVisitorWrite) {
      await saveEntry({ ...entry, status: 'sent', result: data, problem: undefined });
    } else {
      await discard(entry.id);
    }
    onSent(entry);
    answerListeners.get(entry.id)?.({ data });
  }

  async function recordProblem(entry: QueueEntry, error: ApiError): Promise<void> {
    const { problem, status } = error;
    const answerListener = answerListeners.get(entry.id);
    if (status < 500 && answerListener) {
      await discard(entry.id);
      answerListener({ error });
    } else if (status >= 500 || status === 429) {
      const delayMs = problem.retryAfterSeconds
        ? problem.retryAfterSeconds * 1000
        : RETRY_INTERVAL_MS;
      await saveEntry({ ...entry, problem, retryAt: Date.now() + delayMs });
    } else {
      await saveEntry({ ...entry, problem, status: 'rejected' });
    }
  }

  async function sendEntry(entry: QueueEntry): Promise<AttemptResult> {
    // `sending` is never stored, so an entry interrupted by a crash restarts as `queued`.
    replaceEntry({ ...entry, status: 'sending' });
    try {
      await recordSuccess(entry, await api.sendAs(entry.ownerId, entry.request));
      return 'answered';
    } catch (error) {
      replaceEntry(entry);
      if (error instanceof ForeignResponseError) return 'intercepted';
      if (!(error instanceof ApiError) || error.status === 401) return 'unavailable';
      await recordProblem(entry, error);
      return 'answered';
    }
  }

  async function sendDueEntries(): Promise<void> {
    scheduledFlush = undefined;
    clearTimeout(retryTimer);
    const skippedEntryIds = new Set<string>();
    try {
      let entry = findNextEntry(skippedEntryIds);
      while (entry) {
        const result = await sendEntry(entry);
        if (result === 'unavailable') return;
        // A proxy can block one request for good, such as a large one, and still pass the others.
        if (result === 'intercepted') skippedEntryIds.add(entry.id);
        entry = findNextEntry(skippedEntryIds);
      }
    } finally {
      if (getQueuedEntries().length > 0) retryTimer = setTimeout(flush, RETRY_INTERVAL_MS);
    }
  }

  /** Runs after the flush in progress. Calls that arrive before it starts share it. */
  function flush(): Promise<void> {
    if (!scheduledFlush) {
      scheduledFlush = lastFlush.then(sendDueEntries, sendDueEntries);
      lastFlush = scheduledFlush;
    }
    return scheduledFlush;
  }

  async function submit(write: QueuedWrite, userId = getCurrentUserId()): Promise<WriteOutcome> {
    if (!write.isVisitorWrite && !userId) throw createSessionEndedError();
    lastCreatedAt = Math.max(Date.now(), lastCreatedAt + 1);
    const ownerId = write.isVisitorWrite ? null : userId;
    const entryId = randomUUID();
    const entry: QueueEntry = {
      ...write,
      id: entryId,
      ownerId,
      createdAt: lastCreatedAt,
      status: 'queued',
    };
    await writeEntry(entry);

    const outcome = new Promise<WriteOutcome>((resolve, reject) => {
      answerListeners.set(entryId, (answer) =>
        'error' in answer ? reject(answer.error) : resolve({ status: 'sent', entryId, ...answer }),
      );
      store.setState(({ entries }) => ({ entries: [...entries, entry] }));
      const resolveAsQueued = (): void => resolve({ status: 'queued', entryId });
      flush().then(resolveAsQueued, resolveAsQueued);
    });
    return outcome.finally(() => answerListeners.delete(entryId));
  }

  return {
    store,
    submit,
    flush,
    discard,
    async restore() {
      const entries = await readEntries();
      lastCreatedAt = entries.at(-1)?.createdAt ?? 0;
      store.setState({ entries });
    },
    async retry(entryId) {
      const entry = store.getState().entries.find(({ id }) => id === entryId);
      if (entry?.status !== 'queued' && entry?.status !== 'rejected') return;
      await saveEntry({ ...entry, status: 'queued', retryAt: undefined, problem: undefined });
      await flush();
    },
    async discardAccountEntries(userId) {
      const entries = store.getState().entries.filter(({ ownerId }) => ownerId === userId);
      await Promise.all(entries.map(({ id }) => discard(id)));
    },
    stop: () => clearTimeout(retryTimer),
  };
}
