import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type Animated from 'react-native-reanimated';
import type { AnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import { Skeleton, SkeletonShape } from '@/components/ui/Skeleton';
import { MOTION_DURATION_MS, radii, spacing } from '@/constants/theme';
import { describeItem } from '@/features/media-viewer/media-labels';
import type { Draft } from '@/features/uploads/drafts';
import { playHaptic } from '@/utils/haptics';
import { DraftTile } from './DraftTile';
import { MediaTile } from './MediaTile';
import type { Media } from './queries';
import { TILE_GAP, useTileLayout } from './tile-layout';

// Long enough that a slow tap or the start of a scroll does not start a drag.
const DRAG_DELAY_MS = 300;

interface PortfolioGridProps {
  items: Media[];
  /** They follow `items` and cannot be dragged. */
  drafts: Draft[];
  coverId: string | undefined;
  scrollRef: AnimatedRef<Animated.ScrollView>;
  onSelect: (tileId: string) => void;
  onMove: (fromIndex: number, toIndex: number) => void;
}

export function PortfolioGrid({
  items,
  drafts,
  coverId,
  scrollRef,
  onSelect,
  onMove,
}: PortfolioGridProps): ReactNode {
  const { columnCount, tileSize } = useTileLayout();

  function renderTile({ item, index }: { item: Media | Draft; index: number }): ReactNode {
    const selectTile = (): void => onSelect(item.id);
    if ('ownerId' in item)
      return <DraftTile draft={item} size={tileSize} onShowDetails={selectTile} />;
    return (
      <MediaTile
        item={item}
        positionLabel={describeItem(item.kind, index, items.length)}
        isCover={item.id === coverId}
        onMove={(offset) => onMove(index, index + offset)}
        size={tileSize}
        onPress={selectTile}
      />
    );
  }

  return (
    <Sortable.Grid
      data={[...items, ...drafts]}
      renderItem={renderTile}
      columns={columnCount}
      columnGap={TILE_GAP}
      rowGap={TILE_GAP}
      customHandle
      scrollableRef={scrollRef}
      dragActivationDelay={DRAG_DELAY_MS}
      activationAnimationDuration={MOTION_DURATION_MS}
      dropAnimationDuration={MOTION_DURATION_MS}
      itemEntering={null}
      itemExiting={null}
      onDragStart={() => playHaptic('tap')}
      onDragEnd={({ fromIndex, toIndex }) => onMove(fromIndex, toIndex)}
    />
  );
}

export function PortfolioSkeleton(): ReactNode {
  const { columnCount, tileSize } = useTileLayout();
  return (
    <Skeleton style={styles.skeleton}>
      <SkeletonShape width="80%" height={40} />
      <View style={styles.skeletonTiles}>
        {Array.from({ length: columnCount * 3 }, (_, index) => (
          <SkeletonShape
            key={index}
            width={Math.floor(tileSize.width)}
            height={tileSize.height}
            radius={radii.photo}
          />
        ))}
      </View>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.lg },
  skeletonTiles: { flexDirection: 'row', flexWrap: 'wrap', gap: TILE_GAP },
});
