import type { Body, PathWith } from '@/services/api/types';
import type { QueueEntry } from '@/services/offline-queue/entries';
import { useQueueEntries } from '@/services/offline-queue/hooks';

/** Returns a lookup of a record's unsent PATCHes to `path`, oldest first. */
export function useQueuedPatches(path: PathWith<'patch'>): (recordId: string) => QueueEntry[] {
  const entries = useQueueEntries(
    ({ request, status }) =>
      request.method === 'patch' && request.path === path && status !== 'rejected',
  );
  return (recordId) => entries.filter((entry) => entry.recordIds[0] === recordId);
}

/** Returns a lookup of the fields that unsent PATCHes to `path` will set on a record. */
export function useQueuedChanges<P extends PathWith<'patch'>>(
  path: P,
): (recordId: string) => Partial<Body<'patch', P>> {
  const getPatches = useQueuedPatches(path);
  return (recordId) =>
    Object.assign({}, ...getPatches(recordId).map(({ request }) => request.body));
}
