import { useState } from 'react';
import type { PickedMedia } from '@/device/media-picker';
import { useDevice } from '@/services/context';
import { getCurrentUserId } from '@/stores/session';
import { playHaptic } from '@/utils/haptics';
import { formatCount } from '@/utils/text';
import { getUploadErrorMessage, pickMedia, prepareMedia, UPLOAD_LIMITS } from './prepare-media';
import { useUploadQueue } from './UploadQueueProvider';

const MAX_LISTED_REFUSALS = 3;

interface MediaAdder {
  /** Opens the picker and queues up to `freeSlotCount` of the chosen files. */
  addMedia(freeSlotCount: number): Promise<void>;
  isPreparing: boolean;
  /** Why picked files were not queued. */
  refusalMessage: string | null;
  dismissRefusals(): void;
}

function formatRefusals(refusals: string[]): string | null {
  const lines = refusals.slice(0, MAX_LISTED_REFUSALS);
  const unlistedCount = refusals.length - lines.length;
  if (unlistedCount > 0) lines.push(`We left out ${unlistedCount} more.`);
  return lines.join('\n') || null;
}

/** `onQueued` is called as each file becomes a draft. */
export function useMediaAdder(modelId: string, onQueued: () => void): MediaAdder {
  const device = useDevice();
  const queue = useUploadQueue();
  const [isPreparing, setIsPreparing] = useState(false);
  const [refusals, setRefusals] = useState<string[]>([]);

  function reportRefusal(message: string): void {
    playHaptic('error');
    setRefusals((messages) => [...messages, message]);
  }

  async function queueSelection(selection: PickedMedia[], ownerId: string): Promise<void> {
    for (const [index, picked] of selection.entries()) {
      try {
        await queue.add({ ownerId, modelId }, await prepareMedia(device, picked));
        onQueued();
      } catch (error) {
        const prefix = selection.length > 1 ? `File ${index + 1} of ${selection.length}: ` : '';
        reportRefusal(prefix + getUploadErrorMessage(error));
      }
    }
  }

  async function addMedia(freeSlotCount: number): Promise<void> {
    const ownerId = getCurrentUserId();
    if (!ownerId) return;
    setRefusals([]);
    setIsPreparing(true);
    try {
      const selection = await pickMedia(device, {
        allowsVideos: true,
        selectionLimit: freeSlotCount,
      });
      // Some Android pickers ignore `selectionLimit`.
      const excessCount = selection.length - freeSlotCount;
      if (excessCount > 0) {
        reportRefusal(
          `A portfolio holds ${UPLOAD_LIMITS.maxMediaCount} photos and videos, so we left out ${formatCount(excessCount, 'file')}.`,
        );
      }
      await queueSelection(selection.slice(0, freeSlotCount), ownerId);
    } catch (error) {
      reportRefusal(getUploadErrorMessage(error));
    }
    setIsPreparing(false);
  }

  return {
    addMedia,
    isPreparing,
    refusalMessage: formatRefusals(refusals),
    dismissRefusals: () => setRefusals([]),
  };
}
