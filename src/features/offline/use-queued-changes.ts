import type { Body, PathWith } from '@/services/api/types';
import { useQueueEntries } from '@/services/offline-queue/hooks';

/** Returns a lookup of the fields that unsent PATCHes to `path` will set on a record. */
export function useQueuedChanges<P extends PathWith<'patch'>>(
  path: P,
): (recordId: string) => Partial<Body<'patch', P>> {
  const entries = useQueueEntries(
    ({ request, status }) =>
      request.method === 'patch' && request.path === path && status !== 'rejected',
  );
  return (recordId) => {
    const recordEntries = entries.filter((entry) => entry.recordIds[0] === recordId);
    return Object.assign({}, ...recordEntries.map((entry) => entry.request.body));
  };
}
