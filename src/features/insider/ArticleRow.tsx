import type { ReactNode } from 'react';
import { ListRow, type ListRowProps } from '@/components/ui/ListRow';
import { radii } from '@/constants/theme';
import { ArticleCover } from './ArticleCover';
import { formatDateline, formatHeadline } from './labels';
import type { ArticleSummary } from './types';

export const THUMBNAIL_SIZE = { width: 104, height: 84 };

interface ArticleRowProps extends Pick<ListRowProps, 'subtitle' | 'children' | 'onPress'> {
  article: Pick<ArticleSummary, 'title' | 'category' | 'cover' | 'publishedAt'>;
}

export function ArticleRow({ article, ...rowProps }: ArticleRowProps): ReactNode {
  return (
    <ListRow
      overline={formatDateline(article)}
      title={formatHeadline(article.title)}
      accessory={<ArticleCover cover={article.cover} radius={radii.control} {...THUMBNAIL_SIZE} />}
      {...rowProps}
    />
  );
}
