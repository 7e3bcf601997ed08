import { useQueueEntries } from '@/services/offline-queue/hooks';

/** Whether a write that involves `mediaId` is waiting for a connection. */
export function useHasUnsentWrite(mediaId: string): boolean {
  return (
    useQueueEntries(({ status, recordIds }) => status === 'queued' && recordIds.includes(mediaId))
      .length > 0
  );
}
