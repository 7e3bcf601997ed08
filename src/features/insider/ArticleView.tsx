import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { FittedTitle } from '@/components/ui/FittedTitle';
import type { Size } from '@/components/ui/image-source';
import { OverlayHeader } from '@/components/ui/OverlayHeader';
import { StaleDataNotice } from '@/components/ui/QueryStates';
import { useContentBottomPadding } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useQueryRefresh, type RefreshableQuery } from '@/components/ui/use-query-refresh';
import { spacing } from '@/constants/theme';
import { ArticleBody } from './ArticleBody';
import { TitledCover } from './ArticleCover';
import { formatDateline, formatHeadline, formatReadingTime } from './labels';
import type { Article } from './types';

// The display size suits a headline of at most one character for each 8 points of screen width.
const DISPLAY_WIDTH_PER_CHARACTER = 8;

export function useCoverSize(): Size {
  const { width, height } = useWindowDimensions();
  return { width, height: Math.round(Math.min(width * 1.36, height * 0.68)) };
}

interface ArticleViewProps {
  article: Pick<Article, 'title' | 'category' | 'publishedAt' | 'cover' | 'body' | 'images'>;
  /** Refetched by pull to refresh. */
  query?: RefreshableQuery;
  /** Shown in the top bar. */
  accessory?: ReactNode;
  /** Follows the body. */
  children?: ReactNode;
}

/** The reader, which the editor's preview also shows. It fills a full-bleed `Screen`. */
export function ArticleView({ article, query, accessory, children }: ArticleViewProps): ReactNode {
  const coverSize = useCoverSize();
  const refreshControl = useQueryRefresh(query);
  const paddingBottom = useContentBottomPadding();
  const [isCoverVisible, setIsCoverVisible] = useState(true);
  const headline = formatHeadline(article.title);
  const isHeadlineLong = headline.length * DISPLAY_WIDTH_PER_CHARACTER > coverSize.width;

  return (
    <>
      <ScrollView
        refreshControl={refreshControl}
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) =>
          setIsCoverVisible(nativeEvent.contentOffset.y < coverSize.height / 2)
        }
        contentContainerStyle={{ paddingBottom }}
      >
        <TitledCover cover={article.cover} radius={0} {...coverSize}>
          <View style={styles.titleBlock}>
            <Text variant="overline" color="accent">
              {formatDateline(article)}
            </Text>
            <FittedTitle role="heading" variant={isHeadlineLong ? 'title' : 'display'}>
              {headline}
            </FittedTitle>
            <Text variant="caption" color="textSecondary">
              {formatReadingTime(article.body)}
            </Text>
          </View>
        </TitledCover>
        <View style={styles.content}>
          {query && <StaleDataNotice query={query} />}
          <ArticleBody body={article.body} images={article.images} />
          {children}
        </View>
      </ScrollView>
      <OverlayHeader title={headline} isSolid={!isCoverVisible} accessory={accessory} />
    </>
  );
}

const styles = StyleSheet.create({
  titleBlock: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
  content: { paddingHorizontal: spacing.gutter, paddingTop: spacing.gutter },
});
