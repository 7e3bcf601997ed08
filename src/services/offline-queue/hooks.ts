import { useCallback } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useCurrentUser } from '@/stores/session';
import type { Method, PathWith, RequestOptions, Result } from '../api/types';
import { useServices } from '../context';
import type { QueuedWrite, QueueEntry } from './entries';
import type { WriteOutcome } from './offline-queue';

export type SubmitWrite = <M extends Method, P extends PathWith<M>>(
  method: M,
  path: P,
  options: RequestOptions<M, P> & Omit<QueuedWrite, 'request'>,
) => Promise<WriteOutcome<Result<M, P>>>;

/**
 * Returns the typed form of `OfflineQueue.submit`. It is bound to the account at render time, so an
 * action of several writes keeps its owner when the session ends between them.
 */
export function useSubmitWrite(): SubmitWrite {
  const { offlineQueue } = useServices();
  const userId = useCurrentUser()?.id;
  return useCallback<SubmitWrite>(
    async (method, path, { params, query, headers, body, ...write }) => {
      const request = { method, path, params, query, headers, body };
      const outcome = await offlineQueue.submit({ ...write, request }, userId);
      return outcome as WriteOutcome<Result<typeof method, typeof path>>;
    },
    [offlineQueue, userId],
  );
}

/** The current account's and the visitor's entries that satisfy `predicate`, oldest first. */
export function useQueueEntries(predicate: (entry: QueueEntry) => boolean): QueueEntry[] {
  const { offlineQueue } = useServices();
  const ownerIds = [null, useCurrentUser()?.id];
  return useStore(
    offlineQueue.store,
    useShallow(({ entries }) =>
      entries.filter((entry) => ownerIds.includes(entry.ownerId) && predicate(entry)),
    ),
  );
}
