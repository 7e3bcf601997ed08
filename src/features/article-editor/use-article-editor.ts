import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { getAvailableData } from '@/components/ui/QueryView';
import { useArticle } from '@/features/insider/queries';
import type { Article } from '@/features/insider/types';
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
import { useDeleteArticle, useSaveArticle, type SaveAction } from './mutations';

/** What was last submitted to the server or the offline queue. */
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

/** react-hook-form mutates its values in place. */
function copyValues(values: ArticleFormValues): ArticleFormValues {
  return { ...values, blocks: values.blocks.map((block) => ({ ...block })) };
}

/** Holds the form, and copies every change to a local draft until the server has it. */
export function useArticleEditor({ articleId, ...session }: EditorSession): ArticleEditor {
  const form = useForm({ resolver: zodResolver(articleFormSchema), defaultValues: session.values });
  const [ownerId] = useState(() => getCurrentUserId() ?? '');
  const [lastSave, setLastSave] = useState(session.lastSave);
  const article = getAvailableData(useArticle(articleId));
  const submitSave = useSaveArticle(articleId);
  const submitDeletion = useDeleteArticle(articleId);
  const { baseline } = lastSave;

  useEffect(() => {
    function updateLocalDraft(): void {
      const values = copyValues(form.getValues());
      const isUnchanged = JSON.stringify(values) === JSON.stringify(lastSave.values);
      const key = { ownerId, articleId };
      if (isUnchanged && !lastSave.isQueued) deleteLocalDraft(key);
      else storeLocalDraft({ ...key, values, baseline: lastSave.baseline, isQueued: isUnchanged });
    }
    updateLocalDraft();
    return form.subscribe({ formState: { values: true }, callback: updateLocalDraft });
  }, [form, ownerId, articleId, lastSave]);

  function validatePublishable(values: ArticleFormValues): boolean {
    const errors = listPublishErrors(values);
    errors.forEach(({ name, message }, index) =>
      form.setError(name, { message }, { shouldFocus: index === 0 }),
    );
    if (errors.length > 0) playHaptic('error');
    return errors.length === 0;
  }

  async function saveArticle(action: SaveAction): Promise<void> {
    const values = copyValues(form.getValues());
    const isPublic = action === 'publish' || (action === 'save' && article?.published);
    if (isPublic && !validatePublishable(values)) return;

    const content = toArticleContent(values, baseline?.content.body);
    const changes = baseline && article ? getChangedFields(baseline.content, content) : content;
    const outcome = await submitSave({ action, content, changes, isNew: !article });
    setLastSave(
      outcome.status === 'sent'
        ? { values, baseline: { content, updatedAt: outcome.data.updatedAt }, isQueued: false }
        : { values, baseline: null, isQueued: true },
    );
  }

  function discardChanges(): void {
    deleteLocalDraft({ ownerId, articleId });
  }

  async function deleteArticle(): Promise<void> {
    await submitDeletion(form.getValues('title'));
    discardChanges();
  }

  const hasNewerVersion = Boolean(article && baseline && article.updatedAt > baseline.updatedAt);
  return { form, article, hasNewerVersion, saveArticle, deleteArticle, discardChanges };
}
