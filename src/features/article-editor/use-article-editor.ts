import { zodResolver } from '@hookform/resolvers/zod';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { getAvailableData } from '@/components/ui/QueryView';
import { formatHeadline } from '@/features/insider/labels';
import { articleKeys, useArticle } from '@/features/insider/queries';
import type { Article } from '@/features/insider/types';
import { useWriteFeedback } from '@/features/offline/use-write-feedback';
import type { QueuedWrite } from '@/services/offline-queue/entries';
import { useSubmitWrite } from '@/services/offline-queue/hooks';
import { getCurrentUserId } from '@/stores/session';
import { getChangedFields } from '@/utils/changes';
import { playHaptic } from '@/utils/haptics';
import { toArticleContent } from './article-content';
import {
  articleFormSchema,
  listPublishErrors,
  type ArticleFormValues,
} from './article-form-schema';
import { deleteLocalDraft, storeLocalDraft, type Baseline } from './local-drafts';

const SAVE_ACTIONS = {
  save: { changes: {}, verb: 'Save', message: 'Article saved' },
  publish: { changes: { published: true }, verb: 'Publish', message: 'Article published' },
  unpublish: { changes: { published: false }, verb: 'Unpublish', message: 'Moved to drafts' },
};

export type SaveAction = keyof typeof SAVE_ACTIONS;

/** What was last handed to the server or the offline queue. */
interface LastSave {
  /** The form's values at that time; `null` when they are not known. */
  values: ArticleFormValues | null;
  baseline: Baseline | null;
  isQueued: boolean;
}

export interface EditorSession {
  articleId: string;
  values: ArticleFormValues;
  lastSave: LastSave;
}

export interface ArticleEditor {
  form: UseFormReturn<ArticleFormValues>;
  /** The server's current version; absent until a new article is first saved. */
  article: Article | undefined;
  hasNewerVersion: boolean;
  saveArticle(action: SaveAction): Promise<void>;
  deleteArticle(): Promise<void>;
  discardChanges(): void;
}

/** Holds the form, copies every change to a local draft, and makes the editor's writes. */
export function useArticleEditor({ articleId, ...session }: EditorSession): ArticleEditor {
  const form = useForm({ resolver: zodResolver(articleFormSchema), defaultValues: session.values });
  const [ownerId] = useState(() => getCurrentUserId() ?? '');
  const [lastSave, setLastSave] = useState(session.lastSave);
  const article = getAvailableData(useArticle(articleId));
  const queryClient = useQueryClient();
  const submitWrite = useSubmitWrite();
  const showFeedback = useWriteFeedback();
  const { baseline } = lastSave;

  useEffect(() => {
    function updateLocalDraft(): void {
      const values = copyValues(form.getValues());
      const isUnchanged = JSON.stringify(values) === JSON.stringify(lastSave.values);
      if (isUnchanged && !lastSave.isQueued) deleteLocalDraft({ ownerId, articleId });
      else
        storeLocalDraft({
          ownerId,
          articleId,
          values,
          baseline: lastSave.baseline,
          isQueued: isUnchanged,
        });
    }
    updateLocalDraft();
    return form.subscribe({ formState: { values: true }, callback: updateLocalDraft });
  }, [form, ownerId, articleId, lastSave]);

  function describeWrite(verb: string): Omit<QueuedWrite, 'request'> {
    const label = `${verb} “${formatHeadline(form.getValues('title'))}”`;
    return { label, recordIds: [articleId], invalidates: ['articles'] };
  }

  function validatePublishable(values: ArticleFormValues): boolean {
    const errors = listPublishErrors(values);
    errors.forEach(({ name, message }, index) =>
      form.setError(name, { message }, { shouldFocus: index === 0 }),
    );
    if (errors.length > 0) playHaptic('error');
    return errors.length === 0;
  }

  async function saveArticle(action: SaveAction): Promise<void> {
    const { changes, verb, message } = SAVE_ACTIONS[action];
    const values = copyValues(form.getValues());
    const isPublic = action === 'publish' || (action === 'save' && article?.published);
    if (isPublic && !validatePublishable(values)) return;

    const content = toArticleContent(values, baseline?.content.body);
    if (!article) {
      const body = { id: articleId, title: content.title, category: content.category };
      await submitWrite('post', '/articles', { body, ...describeWrite('Start') });
    }
    const changedContent =
      baseline && article ? getChangedFields(baseline.content, content) : content;
    const outcome = await submitWrite('patch', '/articles/{id}', {
      params: { id: articleId },
      body: { ...changedContent, ...changes },
      ...describeWrite(verb),
    });

    if (outcome.status === 'sent') {
      queryClient.setQueryData(articleKeys.detail(articleId), outcome.data);
      setLastSave({
        values,
        baseline: { content, updatedAt: outcome.data.updatedAt },
        isQueued: false,
      });
    } else {
      setLastSave({ values, baseline: null, isQueued: true });
    }
    showFeedback(outcome, message);
  }

  function discardChanges(): void {
    deleteLocalDraft({ ownerId, articleId });
  }

  async function deleteArticle(): Promise<void> {
    const outcome = await submitWrite('delete', '/articles/{id}', {
      params: { id: articleId },
      ...describeWrite('Delete'),
    });
    discardChanges();
    showFeedback(outcome, 'Article deleted');
  }

  const hasNewerVersion = Boolean(article && baseline && article.updatedAt > baseline.updatedAt);
  return { form, article, hasNewerVersion, saveArticle, deleteArticle, discardChanges };
}

/** react-hook-form mutates its values in place. */
function copyValues(values: ArticleFormValues): ArticleFormValues {
  return { ...values, blocks: values.blocks.map((block) => ({ ...block })) };
}
