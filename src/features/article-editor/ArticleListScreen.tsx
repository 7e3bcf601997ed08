import { router } from 'expo-router';
import Newspaper from 'lucide-react-native/icons/newspaper';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { StackHeader } from '@/components/ui/Header';
import { QueryList, usePagedItems } from '@/components/ui/QueryList';
import { Screen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { spacing } from '@/constants/theme';
import { ArticleRow } from '@/features/insider/ArticleRow';
import { ArticleListSkeleton } from '@/features/insider/ArticleSkeletons';
import { useArticle, useArticles } from '@/features/insider/queries';
import { PendingChangesNotice } from '@/features/offline/PendingChangesNotice';
import { PendingMark } from '@/features/offline/PendingMark';
import { formatTimeAgo } from '@/utils/dates';
import { useLocalDrafts, type LocalDraft } from './local-drafts';

const STATUS_OPTIONS = [
  { value: false, label: 'Drafts' },
  { value: true, label: 'Published' },
];

const EMPTY_STATES = {
  drafts: {
    title: 'No drafts',
    message: 'Start an article and it stays here until you publish it.',
  },
  published: {
    title: 'Nothing published yet',
    message: 'Publish a draft and it appears in Insider.',
  },
};

function openEditor(articleId: string): void {
  router.push(`/staff/articles/${articleId}`);
}

function LocalDraftRow({ draft }: { draft: LocalDraft }): ReactNode {
  const { title, category, coverImageId } = draft.values;
  const article = useArticle(draft.articleId).data;
  const cover = article?.images.find(({ id }) => id === coverImageId) ?? null;
  return (
    <ArticleRow
      article={{ title, category, cover, publishedAt: article?.publishedAt ?? null }}
      onPress={() => openEditor(draft.articleId)}
    >
      <View style={styles.marks}>
        {draft.isQueued ? (
          <PendingMark recordId={draft.articleId} />
        ) : (
          <Badge label="Unsaved changes" tone="accent" />
        )}
      </View>
    </ArticleRow>
  );
}

export function ArticleListScreen(): ReactNode {
  const [published, setPublished] = useState(false);
  const query = useArticles({ published });
  const articles = usePagedItems(query);
  const localDrafts = useLocalDrafts((drafts) => drafts);
  // Local drafts come first. The Drafts tab lists them all, as some have no saved article yet.
  const listedDrafts = published
    ? localDrafts.filter((draft) => articles.some(({ id }) => id === draft.articleId))
    : localDrafts;
  const otherArticles = articles.filter(
    ({ id }) => !listedDrafts.some((draft) => draft.articleId === id),
  );

  return (
    <Screen
      header={<StackHeader title="Insider editor" />}
      footer={
        <Button
          label="New article"
          icon={Plus}
          onPress={() => router.push('/staff/articles/new')}
        />
      }
    >
      <View style={styles.filter}>
        <SegmentedControl options={STATUS_OPTIONS} value={published} onChange={setPublished} />
      </View>
      <QueryList
        key={String(published)}
        query={query}
        rows={otherArticles}
        keyExtractor={(article) => article.id}
        header={
          <>
            <PendingChangesNotice />
            {listedDrafts.map((draft) => (
              <LocalDraftRow key={draft.articleId} draft={draft} />
            ))}
          </>
        }
        skeleton={<ArticleListSkeleton />}
        emptyState={
          listedDrafts.length > 0 ? (
            <View />
          ) : (
            <EmptyState icon={Newspaper} {...EMPTY_STATES[published ? 'published' : 'drafts']} />
          )
        }
        renderItem={({ item: article }) => (
          <ArticleRow
            article={article}
            subtitle={published ? undefined : `Edited ${formatTimeAgo(article.updatedAt)}`}
            onPress={() => openEditor(article.id)}
          >
            <PendingMark recordId={article.id} />
          </ArticleRow>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  filter: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
  marks: { flexDirection: 'row', marginTop: spacing.xs },
});
