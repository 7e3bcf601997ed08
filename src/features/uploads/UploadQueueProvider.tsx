import { focusManager, onlineManager, type QueryClient } from '@tanstack/react-query';
import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { modelKeys, type Model } from '@/features/models/queries';
import type { Schemas } from '@/services/api/types';
import { useServices } from '@/services/context';
import { invalidateResources } from '@/services/query-client';
import { useCurrentUser } from '@/stores/session';
import { createUploadQueue, type UploadQueue } from './upload-queue';

/** The first element of each query key that a change to media makes stale. */
export const MEDIA_RESOURCES = ['media', 'models', 'dashboard'];

const UploadQueueContext = createContext<UploadQueue | null>(null);

export function useUploadQueue(): UploadQueue {
  const queue = use(UploadQueueContext);
  if (!queue) throw new Error('useUploadQueue was called outside UploadQueueProvider');
  return queue;
}

/** Caches the server's record at once, so that it replaces its draft without a gap. */
function cacheUploadedMedia(queryClient: QueryClient, media: Schemas['Media']): void {
  queryClient.setQueryData<Model>(
    modelKeys.detail(media.modelId),
    (model) =>
      model && { ...model, media: [...model.media.filter(({ id }) => id !== media.id), media] },
  );
  invalidateResources(queryClient, MEDIA_RESOURCES);
}

/** Resumes the account's drafts at launch and sign-in, on reconnect and in the foreground. */
export function UploadQueueProvider({ children }: { children: ReactNode }): ReactNode {
  const services = useServices();
  const userId = useCurrentUser()?.id;
  const [queue] = useState(() =>
    createUploadQueue(services, (media) => cacheUploadedMedia(services.queryClient, media)),
  );

  useEffect(() => {
    if (!userId) return undefined;
    const resumeIfReady = (isReady: boolean): void => {
      if (isReady) void queue.resume();
    };
    const unsubscribeNetwork = onlineManager.subscribe(resumeIfReady);
    const unsubscribeFocus = focusManager.subscribe(resumeIfReady);
    void queue.resume();
    return () => {
      unsubscribeNetwork();
      unsubscribeFocus();
      queue.interrupt();
    };
  }, [queue, userId]);

  return <UploadQueueContext value={queue}>{children}</UploadQueueContext>;
}
