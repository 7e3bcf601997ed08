import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { Badge } from '@/components/ui/Badge';
import { getAvailableData } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { ArticleView } from '@/features/insider/ArticleView';
import { useArticle } from '@/features/insider/queries';
import {
  EMPTY_CONTENT,
  getArticleContent,
  toArticleContent,
  type ArticleContent,
} from './article-content';
import { useLocalDraft } from './local-drafts';

export function ArticlePreviewScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const article = getAvailableData(useArticle(id));
  const draft = useLocalDraft(id);

  function getContent(): ArticleContent {
    if (draft) return toArticleContent(draft.values, draft.baseline?.content.body);
    return article ? getArticleContent(article) : EMPTY_CONTENT;
  }

  const content = getContent();
  const images = article?.images ?? [];
  const cover = images.find((image) => image.id === content.coverImageId) ?? null;
  return (
    <Screen isFullBleed>
      <ArticleView
        article={{ ...content, cover, images, publishedAt: article?.publishedAt ?? null }}
        accessory={<Badge label="Preview" />}
      />
    </Screen>
  );
}
