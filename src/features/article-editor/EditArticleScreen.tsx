import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { QueryFallbackScreen } from '@/components/ui/QueryFallbackScreen';
import { getAvailableData } from '@/components/ui/QueryView';
import { useArticle } from '@/features/insider/queries';
import type { Article } from '@/features/insider/types';
import { useHasHydrated } from '@/stores/persistence';
import { ArticleForm } from './ArticleForm';
import { getArticleContent, toFormValues } from './article-content';
import { useLocalDraft, useLocalDraftStore, type LocalDraft } from './local-drafts';
import type { EditorSession } from './use-article-editor';

const TITLE = 'Edit article';

function restoreSession({ articleId, values, baseline, isQueued }: LocalDraft): EditorSession {
  return { articleId, values, lastSave: { values: isQueued ? values : null, baseline, isQueued } };
}

function createSession(article: Article): EditorSession {
  const content = getArticleContent(article);
  const values = toFormValues(content);
  const baseline = { content, updatedAt: article.updatedAt };
  return { articleId: article.id, values, lastSave: { values, baseline, isQueued: false } };
}

/** Opens the local draft if there is one, and otherwise the server's latest version. */
export function EditArticleScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useArticle(id, { refetchOnMount: 'always' });
  const hasHydrated = useHasHydrated(useLocalDraftStore);
  const draft = useLocalDraft(id);
  const article = getAvailableData(query);
  const [session, setSession] = useState<EditorSession>();

  if (session) return <ArticleForm title={TITLE} session={session} />;
  if (hasHydrated && draft) setSession(restoreSession(draft));
  else if (hasHydrated && article && !query.isFetching) setSession(createSession(article));

  return <QueryFallbackScreen query={query} title={TITLE} />;
}
