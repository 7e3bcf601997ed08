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
