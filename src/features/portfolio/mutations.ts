import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import type { ModelSummary } from '@/features/models/queries';
import { useWriteFeedback } from '@/features/offline/use-write-feedback';
import { MEDIA_RESOURCES } from '@/features/uploads/UploadQueueProvider';
import { getErrorMessage } from '@/services/api/errors';
import { useSubmitWrite } from '@/services/offline-queue/hooks';
import type { WriteOutcome } from '@/services/offline-queue/offline-queue';
import { playHaptic } from '@/utils/haptics';
import { formatCount } from '@/utils/text';
import type { Media } from './queries';

export const MEDIA_ORDER_PATH = '/models/{id}/media-order';

type ReviewStatus = Exclude<Media['status'], 'pending'>;

/** Each write resolves once its result is on screen, or it is queued or refused. */
export interface MediaWrites {
  isSaving: boolean;
  /** The server's reason for refusing the last write. */
  errorMessage: string | null;
  reviewMedia(item: Media, status: ReviewStatus): Promise<void>;
  approveAll(items: Media[]): Promise<void>;
  setCover(item: Media): Promise<void>;
  saveOrder(mediaIds: string[]): Promise<void>;
  deleteMedia(item: Media): Promise<void>;
}

export function useMediaWrites(model: Pick<ModelSummary, 'id' | 'displayName'>): MediaWrites {
  const submitWrite = useSubmitWrite();
  const showFeedback = useWriteFeedback();
  const queryClient = useQueryClient();
  const [isSaving, setIsSaving] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  /** Joins the refetches that the offline queue started. */
  async function waitForRefetch(): Promise<void> {
    await Promise.all(
      MEDIA_RESOURCES.map((resource) =>
        queryClient.refetchQueries(
          { queryKey: [resource], fetchStatus: 'fetching' },
          { cancelRefetch: false },
        ),
      ),
    );
  }

  async function trackWrite(write: Promise<WriteOutcome>, sentMessage?: string): Promise<void> {
    setIsSaving(true);
    setErrorMessage(null);
    try {
      const outcome = await write;
      if (outcome.status === 'sent') await waitForRefetch();
      if (sentMessage) showFeedback(outcome, sentMessage);
    } catch (error) {
      playHaptic('error');
      setErrorMessage(getErrorMessage(error));
    }
    setIsSaving(false);
  }

  function describeWrite(
    action: string,
    items: Media[],
  ): { label: string; recordIds: string[]; invalidates: string[] } {
    return {
      label: `${action} · ${model.displayName}`,
      recordIds: [...items.map(({ id }) => id), model.id],
      invalidates: MEDIA_RESOURCES,
    };
  }

  return {
    isSaving,
    errorMessage,
    reviewMedia: (item, status) =>
      trackWrite(
        submitWrite('patch', '/media/{id}', {
          ...describeWrite(`${status === 'approved' ? 'Approve' : 'Reject'} ${item.kind}`, [item]),
          params: { id: item.id },
          body: { status },
        }),
        status === 'approved' ? 'Approved' : 'Rejected',
      ),
    approveAll: (items) =>
      trackWrite(
        submitWrite('post', '/models/{id}/media-approvals', {
          ...describeWrite(`Approve ${formatCount(items.length, 'upload')}`, items),
          params: { id: model.id },
          body: { mediaIds: items.map(({ id }) => id) },
        }),
        `${formatCount(items.length, 'upload')} approved`,
      ),
    setCover: (item) =>
      trackWrite(
        submitWrite('patch', '/models/{id}', {
          ...describeWrite('Change cover', [item]),
          params: { id: model.id },
          body: { coverMediaId: item.id },
        }),
        'Cover changed',
      ),
    saveOrder: (mediaIds) =>
      trackWrite(
        submitWrite('put', MEDIA_ORDER_PATH, {
          ...describeWrite('Reorder portfolio', []),
          params: { id: model.id },
          body: { mediaIds },
        }),
      ),
    deleteMedia: (item) =>
      trackWrite(
        submitWrite('delete', '/media/{id}', {
          ...describeWrite(`Delete ${item.kind}`, [item]),
          params: { id: item.id },
        }),
        'Deleted',
      ),
  };
}
