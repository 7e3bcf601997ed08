import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import type { Size } from '@/components/ui/image-source';
import { ListRow, type ListRowProps } from '@/components/ui/ListRow';
import { radii } from '@/constants/theme';
import { ArticleCover } from './ArticleCover';
import { formatDateline, formatHeadline } from './labels';
import type { ArticleSummary } from './types';

const NARROW_SCREEN_WIDTH = 360;

/** A narrow screen gets a smaller thumbnail, which leaves room for the dateline. */
export function useThumbnailSize(): Size {
  const isNarrow = useWindowDimensions().width < NARROW_SCREEN_WIDTH;
  return isNarrow ? { width: 72, height: 72 } : { width: 104, height: 84 };
}

interface ArticleRowProps extends Pick<ListRowProps, 'subtitle' | 'children' | 'onPress'> {
  article: Pick<ArticleSummary, 'title' | 'category' | 'cover' | 'publishedAt'>;
}

export function ArticleRow({ article, ...rowProps }: ArticleRowProps): ReactNode {
  const thumbnailSize = useThumbnailSize();
  return (
    <ListRow
      titleLineCount={4}
      overline={formatDateline(article)}
      title={formatHeadline(article.title)}
      accessory={<ArticleCover cover={article.cover} radius={radii.control} {...thumbnailSize} />}
      {...rowProps}
    />
  );
}
