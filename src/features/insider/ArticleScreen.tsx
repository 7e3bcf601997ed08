import { router, useLocalSearchParams } from 'expo-router';
import Newspaper from 'lucide-react-native/icons/newspaper';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';
import { GO_BACK_ACTION } from '@/components/ui/Header';
import { OverlayHeader } from '@/components/ui/OverlayHeader';
import { QueryFallbackScreen } from '@/components/ui/QueryFallbackScreen';
import { usePagedItems } from '@/components/ui/QueryList';
import { getAvailableData } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { spacing } from '@/constants/theme';
import { ArticleRow } from './ArticleRow';
import { ArticleSkeleton } from './ArticleSkeletons';
import { ArticleView } from './ArticleView';
import { useArticle, useArticles } from './queries';

const MORE_STORIES_COUNT = 3;

/** The articles that follow `articleId` in the list, wrapping to the newest. */
function MoreStories({ articleId }: { articleId: string }): ReactNode {
  const articles = usePagedItems(useArticles());
  const index = articles.findIndex((article) => article.id === articleId);
  const nextArticles = [...articles.slice(index + 1), ...articles.slice(0, Math.max(index, 0))];
  if (nextArticles.length === 0) return null;
  return (
    <View style={styles.moreStories}>
      <SectionLabel title="More from Insider" />
      {nextArticles.slice(0, MORE_STORIES_COUNT).map((article) => (
        <ArticleRow
          key={article.id}
          article={article}
          onPress={() => router.push(`/articles/${article.id}`)}
        />
      ))}
    </View>
  );
}

export function ArticleScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useArticle(id);
  const article = getAvailableData(query);

  if (article) {
    return (
      <Screen isFullBleed>
        <ArticleView article={article} query={query}>
          <MoreStories articleId={id} />
        </ArticleView>
      </Screen>
    );
  }
  if (!query.error) {
    return (
      <Screen isFullBleed>
        <ArticleSkeleton />
        <OverlayHeader />
      </Screen>
    );
  }
  return (
    <QueryFallbackScreen
      query={query}
      notFound={
        <EmptyState
          icon={Newspaper}
          title="This story isn’t available"
          message="It may have been taken down."
          action={GO_BACK_ACTION}
        />
      }
    />
  );
}

const styles = StyleSheet.create({ moreStories: { marginTop: spacing.xxl + spacing.lg } });
