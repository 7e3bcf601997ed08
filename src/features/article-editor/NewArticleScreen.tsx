import { randomUUID } from 'expo-crypto';
import { useState, type ReactNode } from 'react';
import { useHasHydrated } from '@/stores/persistence';
import { ArticleForm } from './ArticleForm';
import { EMPTY_CONTENT, toFormValues } from './article-content';
import { useLocalDraftStore } from './local-drafts';
import type { EditorSession } from './use-article-editor';

function createSession(): EditorSession {
  const values = toFormValues(EMPTY_CONTENT);
  return { articleId: randomUUID(), values, lastSave: { values, baseline: null, isQueued: false } };
}

export function NewArticleScreen(): ReactNode {
  const [session] = useState(createSession);
  // A write before hydration would replace the stored drafts.
  const hasHydrated = useHasHydrated(useLocalDraftStore);
  return hasHydrated && <ArticleForm title="New article" session={session} />;
}
