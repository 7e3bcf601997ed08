import { useQueryClient } from '@tanstack/react-query';
import { formatHeadline } from '@/features/insider/labels';
import { articleKeys } from '@/features/insider/queries';
import type { Article } from '@/features/insider/types';
import { useWriteFeedback } from '@/features/offline/use-write-feedback';
import type { QueuedWrite } from '@/services/offline-queue/entries';
import { useSubmitWrite } from '@/services/offline-queue/hooks';
import type { WriteOutcome } from '@/services/offline-queue/offline-queue';
import type { ArticleContent } from './article-content';

const SAVE_ACTIONS = {
  save: { published: undefined, verb: 'Save', sentMessage: 'Article saved' },
  publish: { published: true, verb: 'Publish', sentMessage: 'Article published' },
  unpublish: { published: false, verb: 'Unpublish', sentMessage: 'Moved to drafts' },
};

export type SaveAction = keyof typeof SAVE_ACTIONS;

interface ArticleSave {
  action: SaveAction;
  content: ArticleContent;
  /** The fields of `content` to send. */
  changes: Partial<ArticleContent>;
  /** Creates the article first. The request is idempotent, so a queued creation may be repeated. */
  isNew: boolean;
}

function describeWrite(
  articleId: string,
  verb: string,
  title: string,
): Omit<QueuedWrite, 'request'> {
  const label = `${verb} “${formatHeadline(title)}”`;
  return { label, recordIds: [articleId], invalidates: ['articles'] };
}

export function useSaveArticle(id: string): (save: ArticleSave) => Promise<WriteOutcome<Article>> {
  const queryClient = useQueryClient();
  const submitWrite = useSubmitWrite();
  const showFeedback = useWriteFeedback();
  return async ({ action, content: { title, category }, changes, isNew }) => {
    const { published, verb, sentMessage } = SAVE_ACTIONS[action];
    if (isNew) {
      await submitWrite('post', '/articles', {
        body: { id, title, category },
        ...describeWrite(id, 'Start', title),
      });
    }
    const outcome = await submitWrite('patch', '/articles/{id}', {
      params: { id },
      body: published === undefined ? changes : { ...changes, published },
      ...describeWrite(id, verb, title),
    });
    if (outcome.status === 'sent') queryClient.setQueryData(articleKeys.detail(id), outcome.data);
    showFeedback(outcome, sentMessage);
    return outcome;
  };
}

export function useDeleteArticle(id: string): (title: string) => Promise<void> {
  const submitWrite = useSubmitWrite();
  const showFeedback = useWriteFeedback();
  return async (title) => {
    const outcome = await submitWrite('delete', '/articles/{id}', {
      params: { id },
      ...describeWrite(id, 'Delete', title),
    });
    showFeedback(outcome, 'Article deleted');
  };
}
