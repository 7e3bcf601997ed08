import { useState } from 'react';
import type { Model } from '@/features/models/queries';
import type { Schemas } from '@/services/api/types';
import { useQueueEntries } from '@/services/offline-queue/hooks';
import { moveItem, sortByIds } from './media-order';
import type { Media } from './queries';
import { MEDIA_ORDER_PATH, type MediaWrites } from './mutations';

interface OrderedMedia {
  items: Media[];
  moveMedia(fromIndex: number, toIndex: number): Promise<void>;
}

/** The portfolio in the order that the user last chose, even while that order is unsent. */
export function useOrderedMedia(model: Model, { saveOrder }: MediaWrites): OrderedMedia {
  const [savingIds, setSavingIds] = useState<string[] | null>(null);
  const unsentEntries = useQueueEntries(
    ({ request, recordIds, status }) =>
      request.path === MEDIA_ORDER_PATH && recordIds.includes(model.id) && status !== 'rejected',
  );
  const unsentOrder = unsentEntries.at(-1)?.request.body as Schemas['MediaIds'] | undefined;
  const items = sortByIds(model.media, savingIds ?? unsentOrder?.mediaIds ?? []);

  async function moveMedia(fromIndex: number, toIndex: number): Promise<void> {
    const mediaIds = moveItem(items, fromIndex, toIndex).map(({ id }) => id);
    if (mediaIds[fromIndex] === items[fromIndex]?.id) return;
    setSavingIds(mediaIds);
    await saveOrder(mediaIds);
    // A later move may have replaced this one meanwhile.
    setSavingIds((currentIds) => (currentIds === mediaIds ? null : currentIds));
  }

  return { items, moveMedia };
}
