import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { useShallow } from 'zustand/react/shallow';
import { useQueueEntries } from '@/services/offline-queue/hooks';
import { createPersistOptions } from '@/stores/persistence';
import { useCurrentUser } from '@/stores/session';
import type { ArticleContent } from './article-content';
import type { ArticleFormValues } from './article-form-schema';

/** The server's version that the edits started from. Only differences from it are sent. */
export interface Baseline {
  content: ArticleContent;
  updatedAt: string;
}

/** Form values that the server does not have yet. */
export interface LocalDraft {
  ownerId: string;
  articleId: string;
  values: ArticleFormValues;
  /** `null` for a new article, and after a save that is still queued. */
  baseline: Baseline | null;
  /** `values` are all in a queued save, so the draft expires when that leaves the queue. */
  isQueued: boolean;
}

type DraftKey = Pick<LocalDraft, 'ownerId' | 'articleId'>;

interface LocalDraftState {
  /** Most recently edited first. */
  drafts: LocalDraft[];
}

export const useLocalDraftStore = create<LocalDraftState>()(
  persist((): LocalDraftState => ({ drafts: [] }), createPersistOptions('article-drafts')),
);

function listOtherDrafts({ ownerId, articleId }: DraftKey): LocalDraft[] {
  const { drafts } = useLocalDraftStore.getState();
  return drafts.filter((draft) => draft.ownerId !== ownerId || draft.articleId !== articleId);
}

export function storeLocalDraft(draft: LocalDraft): void {
  useLocalDraftStore.setState({ drafts: [draft, ...listOtherDrafts(draft)] });
}

export function deleteLocalDraft(key: DraftKey): void {
  useLocalDraftStore.setState({ drafts: listOtherDrafts(key) });
}

export async function deleteAccountLocalDrafts(userId: string): Promise<void> {
  await useLocalDraftStore.persist.rehydrate();
  useLocalDraftStore.setState(({ drafts }) => ({
    drafts: drafts.filter((draft) => draft.ownerId !== userId),
  }));
}

/** Applies `select` to the current user's unexpired drafts. Re-renders when its result changes. */
export function useLocalDrafts<Result>(select: (drafts: LocalDraft[]) => Result): Result {
  const userId = useCurrentUser()?.id;
  const queuedIds = useQueueEntries((entry) => entry.invalidates.includes('articles')).map(
    (entry) => entry.recordIds[0],
  );
  const isCurrent = (draft: LocalDraft): boolean =>
    draft.ownerId === userId && (!draft.isQueued || queuedIds.includes(draft.articleId));
  return useLocalDraftStore(useShallow(({ drafts }) => select(drafts.filter(isCurrent))));
}

export function useLocalDraft(articleId: string): LocalDraft | undefined {
  return useLocalDrafts((drafts) => drafts.find((draft) => draft.articleId === articleId));
}
