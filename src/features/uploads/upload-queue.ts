import { createStore, type StoreApi } from 'zustand';
import { persist } from 'zustand/middleware';
import { ApiError } from '@/services/api/errors';
import type { Schemas } from '@/services/api/types';
import type { AppServices } from '@/services/app-services';
import { createPersistOptions } from '@/stores/persistence';
import { getCurrentUserId } from '@/stores/session';
import {
  createDraft,
  deleteDraftFiles,
  getFileParts,
  listDraftFileNames,
  type Draft,
} from './drafts';
import { getUploadErrorMessage, MediaFileError, type PreparedMedia } from './prepare-media';
import { sendUpload } from './send-upload';

// A truncated request, an expired session and a rate limit: the file itself may be valid.
const TRANSIENT_CLIENT_STATUSES = [400, 401, 429];

interface DraftsState {
  /** Oldest first. */
  drafts: Draft[];
}

interface ProgressState {
  draftId: string | null;
  fraction: number;
}

export interface UploadQueue {
  draftStore: StoreApi<DraftsState>;
  /** The upload in progress. It is separate because it changes too often to persist. */
  progressStore: StoreApi<ProgressState>;
  add(target: Pick<Draft, 'ownerId' | 'modelId'>, media: PreparedMedia): Promise<void>;
  /** Sends the current account's drafts, except those that were refused. */
  resume(): Promise<void>;
  /** Aborts the upload in progress and keeps its draft. */
  interrupt(): void;
  retry(draftId: string): void;
  discard(draft: Draft): Promise<void>;
  discardAccountDrafts(userId: string): Promise<void>;
}

function isRefusal(error: unknown): boolean {
  if (error instanceof MediaFileError) return true;
  return (
    error instanceof ApiError &&
    error.status < 500 &&
    !TRANSIENT_CLIENT_STATUSES.includes(error.status)
  );
}

/** Uploads portfolio media one file at a time, keeping each as a draft until the server has it. */
export function createUploadQueue(
  services: AppServices,
  onUploaded: (media: Schemas['Media']) => void,
): UploadQueue {
  const { draftFiles, toast } = services.device;
  const draftStore = createStore<DraftsState>()(
    persist((): DraftsState => ({ drafts: [] }), {
      ...createPersistOptions<DraftsState>('upload-drafts'),
      skipHydration: true,
    }),
  );
  const progressStore = createStore<ProgressState>(() => ({ draftId: null, fraction: 0 }));
  const getDrafts = (): Draft[] => draftStore.getState().drafts;
  let activeUpload: AbortController | undefined;
  let draftsLoad: Promise<void> | undefined;

  /** Loads the drafts and deletes files that a crash left without one. */
  async function loadDrafts(): Promise<void> {
    await draftStore.persist.rehydrate();
    if (!draftStore.persist.hasHydrated()) return;
    const expectedNames = getDrafts().flatMap(listDraftFileNames);
    for (const fileName of await draftFiles.listFileNames()) {
      if (!expectedNames.includes(fileName)) await draftFiles.deleteFile(fileName);
    }
  }

  function loadDraftsOnce(): Promise<void> {
    // A failed clean-up must not block uploads; the next launch repeats it.
    draftsLoad ??= loadDrafts().catch(() => undefined);
    return draftsLoad;
  }

  function setFailure(draftId: string, failure: Draft['failure']): void {
    draftStore.setState({
      drafts: getDrafts().map((draft) => (draft.id === draftId ? { ...draft, failure } : draft)),
    });
  }

  async function discardDraft(draft: Draft): Promise<void> {
    draftStore.setState({ drafts: getDrafts().filter(({ id }) => id !== draft.id) });
    if (progressStore.getState().draftId === draft.id) activeUpload?.abort();
    await deleteDraftFiles(draftFiles, draft);
  }

  async function sendDraft(draft: Draft, signal: AbortSignal): Promise<void> {
    try {
      const media = await sendUpload(services, '/media', {
        userId: draft.ownerId,
        idempotencyKey: draft.id,
        fields: { modelId: draft.modelId, kind: draft.kind },
        files: await getFileParts(draftFiles, draft),
        signal,
        onProgress: (fraction) => progressStore.setState({ fraction }),
      });
      if (draft.ownerId === getCurrentUserId()) onUploaded(media);
      await discardDraft(draft);
    } catch (error) {
      const failure = { message: getUploadErrorMessage(error), isRefusal: isRefusal(error) };
      setFailure(draft.id, failure);
      if (failure.isRefusal) toast.show(`A ${draft.kind} wasn’t uploaded.`);
    }
  }

  function findNextDraft(): Draft | undefined {
    return getDrafts().find(({ ownerId, failure }) => ownerId === getCurrentUserId() && !failure);
  }

  async function sendWaitingDrafts(): Promise<void> {
    if (activeUpload) return;
    for (let draft = findNextDraft(); draft; draft = findNextDraft()) {
      activeUpload = new AbortController();
      progressStore.setState({ draftId: draft.id, fraction: 0 });
      await sendDraft(draft, activeUpload.signal);
    }
    activeUpload = undefined;
    progressStore.setState({ draftId: null });
  }

  return {
    draftStore,
    progressStore,
    discard: discardDraft,
    interrupt: () => activeUpload?.abort(),

    async add(target, media) {
      await loadDraftsOnce();
      const draft = await createDraft(draftFiles, target, media);
      draftStore.setState({ drafts: [...getDrafts(), draft] });
      void sendWaitingDrafts();
    },

    async resume() {
      await loadDraftsOnce();
      for (const { id, failure } of getDrafts()) {
        if (failure && !failure.isRefusal) setFailure(id, undefined);
      }
      void sendWaitingDrafts();
    },

    retry(draftId) {
      setFailure(draftId, undefined);
      void sendWaitingDrafts();
    },

    async discardAccountDrafts(userId) {
      await loadDraftsOnce();
      const drafts = getDrafts().filter(({ ownerId }) => ownerId === userId);
      await Promise.all(drafts.map(discardDraft));
    },
  };
}
