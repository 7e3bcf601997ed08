import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { PickedMedia } from '@/device/media-picker';
import { useDevice } from '@/services/context';
import { useCurrentUser } from '@/stores/session';
import { playHaptic } from '@/utils/haptics';
import { formatCount } from '@/utils/text';
import { getImageFileName, type Draft } from './drafts';
import { getUploadErrorMessage, pickMedia, prepareMedia, UPLOAD_LIMITS } from './prepare-media';
import { useUploadQueue } from './UploadQueueProvider';

/** The current account's drafts for a model, oldest first. */
export function useDrafts(modelId: string): Draft[] {
  const userId = useCurrentUser()?.id;
  return useStore(
    useUploadQueue().draftStore,
    useShallow(({ drafts }) =>
      drafts.filter((draft) => draft.ownerId === userId && draft.modelId === modelId),
    ),
  );
}

/** A whole percentage, or `null` unless the draft is uploading now. */
export function useUploadPercentage(draftId: string): number | null {
  return useStore(useUploadQueue().progressStore, (progress) =>
    progress.draftId === draftId ? Math.floor(progress.fraction * 100) : null,
  );
}

export function useDraftImageUri(draft: Draft): string | null {
  const { draftFiles } = useDevice();
  const { data } = useQuery({
    queryKey: ['drafts', draft.id],
    queryFn: () => draftFiles.findUri(getImageFileName(draft)),
    staleTime: 'static',
  });
  return data ?? null;
}

interface MediaAdder {
  /** Opens the picker and queues up to `freeSlotCount` of the chosen files. */
  addMedia(freeSlotCount: number): Promise<void>;
  isPreparing: boolean;
  /** Why chosen files were left out. */
  refusals: string[];
  dismissRefusals(): void;
}

export function useMediaAdder(modelId: string): MediaAdder {
  const device = useDevice();
  const queue = useUploadQueue();
  const ownerId = useCurrentUser()?.id;
  const [isPreparing, setIsPreparing] = useState(false);
  const [refusals, setRefusals] = useState<string[]>([]);

  function reportRefusal(message: string): void {
    playHaptic('error');
    setRefusals((messages) => [...messages, message]);
  }

  async function queueSelection(selection: PickedMedia[], userId: string): Promise<void> {
    for (const [index, picked] of selection.entries()) {
      try {
        await queue.add({ ownerId: userId, modelId }, await prepareMedia(device, picked));
      } catch (error) {
        const prefix = selection.length > 1 ? `File ${index + 1} of ${selection.length}: ` : '';
        reportRefusal(prefix + getUploadErrorMessage(error));
      }
    }
  }

  async function addMedia(freeSlotCount: number): Promise<void> {
    if (!ownerId) return;
    setRefusals([]);
    setIsPreparing(true);
    try {
      const selection = await pickMedia(device, {
        allowsVideos: true,
        selectionLimit: freeSlotCount,
      });
      await queueSelection(selection.slice(0, freeSlotCount), ownerId);
      // Some Android pickers ignore `selectionLimit`.
      const excessCount = selection.length - freeSlotCount;
      if (excessCount > 0) {
        reportRefusal(
          `A portfolio holds ${UPLOAD_LIMITS.maxMediaCount} photos and videos, so we left out ${formatCount(excessCount, 'file')}.`,
        );
      }
    } catch (error) {
      reportRefusal(getUploadErrorMessage(error));
    }
    setIsPreparing(false);
  }

  return { addMedia, isPreparing, refusals, dismissRefusals: () => setRefusals([]) };
}
