import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Skeleton, SkeletonShape } from '@/components/ui/Skeleton';
import { radii, spacing } from '@/constants/theme';
import { useThumbnailSize } from './ArticleRow';
import { useCoverSize } from './ArticleView';
import { useLeadStorySize } from './LeadStory';

export function ArticleListSkeleton({ hasLeadStory }: { hasLeadStory?: boolean }): ReactNode {
  const leadStorySize = useLeadStorySize();
  const thumbnailSize = useThumbnailSize();
  return (
    <Skeleton style={styles.list}>
      {hasLeadStory && <SkeletonShape {...leadStorySize} radius={radii.card} />}
      {Array.from({ length: 4 }, (_, index) => (
        <View key={index} style={styles.row}>
          <View style={styles.rowText}>
            <SkeletonShape width="60%" height={12} />
            <SkeletonShape height={20} />
            <SkeletonShape width="45%" height={20} />
          </View>
          <SkeletonShape {...thumbnailSize} radius={radii.control} />
        </View>
      ))}
    </Skeleton>
  );
}

export function ArticleSkeleton(): ReactNode {
  return (
    <Skeleton>
      <SkeletonShape {...useCoverSize()} radius={0} />
      <View style={styles.body}>
        {(['100%', '94%', '98%', '90%', '55%'] as const).map((width) => (
          <SkeletonShape key={width} width={width} height={18} />
        ))}
      </View>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.xl, paddingTop: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  rowText: { flex: 1, gap: spacing.sm },
  body: { gap: spacing.md, padding: spacing.gutter },
});
