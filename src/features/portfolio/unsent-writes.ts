import { useQueuedChanges } from '@/features/offline/use-queued-changes';
import { useQueueEntries } from '@/services/offline-queue/hooks';
import type { Media } from './queries';

/** Returns those of `items` that no queued write involves. */
export function useItemsWithoutUnsentWrite(items: Media[]): Media[] {
  const entries = useQueueEntries(
    ({ status, recordIds }) =>
      status === 'queued' && items.some(({ id }) => recordIds.includes(id)),
  );
  return items.filter(({ id }) => !entries.some(({ recordIds }) => recordIds.includes(id)));
}

export function useHasUnsentWrite(item: Media): boolean {
  return useItemsWithoutUnsentWrite([item]).length === 0;
}

/** The decision that an unsent write, for this item alone or for several, will apply to `item`. */
export function useQueuedStatus(item: Media): Media['status'] | undefined {
  const queuedChanges = useQueuedChanges('/media/{id}')(item.id);
  const bulkApprovals = useQueueEntries(
    ({ request, status, recordIds }) =>
      request.path === '/models/{id}/media-approvals' &&
      status === 'queued' &&
      recordIds.includes(item.id),
  );
  return bulkApprovals.length > 0 ? 'approved' : queuedChanges.status;
}
