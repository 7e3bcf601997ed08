import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useDevice } from '@/services/context';
import { useCurrentUser } from '@/stores/session';
import { getImageFileName, type Draft } from './drafts';
import { useUploadQueue } from './UploadQueueProvider';

/** The current account's drafts for a model, oldest first. */
export function useUploadDrafts(modelId: string): Draft[] {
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
