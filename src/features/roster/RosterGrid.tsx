import type { FlashListRef } from '@shopify/flash-list';
import { useScrollToTop } from 'expo-router';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { QueryList, type PagedQuery } from '@/components/ui/QueryList';
import { Skeleton, SkeletonShape } from '@/components/ui/Skeleton';
import { radii, spacing } from '@/constants/theme';
import type { ModelSummary } from '@/features/models/queries';
import { COLUMN_GAP, getGridLayout, type GridLayout } from './grid-layout';
import { ModelCard } from './ModelCard';

const SKELETON_ROW_COUNT = 3;

function GridSkeleton({ columnCount, cardWidth, coverHeight }: GridLayout): ReactNode {
  return (
    <Skeleton style={styles.skeleton}>
      {Array.from({ length: columnCount * SKELETON_ROW_COUNT }, (_, index) => (
        <View key={index} style={[styles.skeletonCard, { width: Math.floor(cardWidth) }]}>
          <SkeletonShape height={coverHeight} radius={radii.photo} />
          <SkeletonShape width="70%" height={20} />
          <SkeletonShape width="50%" height={12} />
        </View>
      ))}
    </Skeleton>
  );
}

interface RosterGridProps {
  query: PagedQuery<ModelSummary>;
  models: ModelSummary[];
  emptyState: ReactElement;
  header?: ReactNode;
}

export function RosterGrid({ query, models, emptyState, header }: RosterGridProps): ReactNode {
  const layout = getGridLayout(useWindowDimensions().width);
  const listRef = useRef<FlashListRef<ModelSummary>>(null);
  useScrollToTop(listRef);

  return (
    <QueryList
      ref={listRef}
      query={query}
      rows={models}
      keyExtractor={(model) => model.id}
      numColumns={layout.columnCount}
      horizontalPadding={spacing.gutter - COLUMN_GAP / 2}
      skeleton={<GridSkeleton {...layout} />}
      emptyState={emptyState}
      header={header}
      renderItem={({ item }) => (
        <ModelCard model={item} width={layout.cardWidth} coverHeight={layout.coverHeight} />
      )}
    />
  );
}

const styles = StyleSheet.create({
  skeleton: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: COLUMN_GAP,
    rowGap: spacing.gutter,
  },
  skeletonCard: { gap: 9 },
});
