import { useServices } from '@/services/context';

/** Returns a function that sends a queue entry now, and says so when it is still unsent. */
export function useRetryWrite(): (entryId: string) => Promise<void> {
  const { offlineQueue, device } = useServices();
  return async (entryId) => {
    await offlineQueue.retry(entryId);
    const entry = offlineQueue.store.getState().entries.find(({ id }) => id === entryId);
    if (entry?.status === 'queued') device.toast.show('Still waiting. We’ll keep trying.');
  };
}
