import { FlashList } from '@shopify/flash-list';
import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Notice } from '@/components/ui/Notice';
import { OVERLAY_HEADER_HEIGHT, OverlayHeader } from '@/components/ui/OverlayHeader';
import { StaleDataNotice } from '@/components/ui/QueryStates';
import { useContentBottomPadding } from '@/components/ui/Screen';
import { useQueryRefresh } from '@/components/ui/use-query-refresh';
import { spacing } from '@/constants/theme';
import { MediaViewer } from '@/features/media-viewer/MediaViewer';
import type { Model, ModelSummary } from '@/features/models/queries';
import { ShareModelButton } from '@/features/sharing/ShareButtons';
import { getErrorMessage } from '@/services/api/errors';
import { AboutSection } from './AboutSection';
import { getGalleryItems } from './gallery-items';
import { CAPTION_TEXT_HEIGHT } from './HeroCaption';
import { HeroGallery, type HeroGalleryHandle } from './HeroGallery';
import { layOutMosaic } from './mosaic-layout';
import { MosaicRowView } from './MosaicRowView';
import { PortfolioHeading } from './PortfolioHeading';
import { StatsSection, StatsSkeleton } from './StatsSection';

const MAX_PLACEHOLDER_HEIGHT = 400;

export function useHeroHeight(): number {
  const { width, height } = useWindowDimensions();
  return Math.round(Math.min(width * 1.5, height * 0.645));
}

interface ProfileContentProps {
  /** Known before `query` has data when the profile was opened from a list. */
  summary: ModelSummary;
  query: UseQueryResult<Model>;
}

export function ProfileContent({ summary, query }: ProfileContentProps): ReactNode {
  const { width } = useWindowDimensions();
  const photoHeight = useHeroHeight();
  const heroHeight = summary.cover ? photoHeight : Math.min(photoHeight, MAX_PLACEHOLDER_HEIGHT);
  const solidHeaderOffset =
    heroHeight - CAPTION_TEXT_HEIGHT - OVERLAY_HEADER_HEIGHT - useSafeAreaInsets().top;
  const paddingBottom = useContentBottomPadding();
  const refreshControl = useQueryRefresh(query);
  const heroRef = useRef<HeroGalleryHandle>(null);
  const [isHeaderSolid, setIsHeaderSolid] = useState(false);
  const [viewerIndex, setViewerIndex] = useState<number | null>(null);

  const model = query.data;
  const items = useMemo(() => (model ? getGalleryItems(model) : []), [model]);
  const mosaicRows = useMemo(() => layOutMosaic(items, width - 2 * spacing.gutter), [items, width]);

  function closeViewer(lastIndex: number): void {
    heroRef.current?.showItem(lastIndex);
    setViewerIndex(null);
  }

  function renderStats(): ReactNode {
    if (model) return <StatsSection model={model} />;
    if (!query.error) return <StatsSkeleton />;
    const retryAction = { label: 'Retry', onPress: () => void query.refetch() };
    return (
      <Notice message={getErrorMessage(query.error)} action={retryAction} style={styles.notice} />
    );
  }

  return (
    <>
      <FlashList
        data={mosaicRows}
        getItemType={(row) => row.tiles.length}
        renderItem={({ item: row }) => (
          <MosaicRowView row={row} items={items} onPressItem={setViewerIndex} />
        )}
        refreshControl={refreshControl}
        maintainVisibleContentPosition={{ disabled: true }}
        onScroll={({ nativeEvent }) =>
          setIsHeaderSolid(nativeEvent.contentOffset.y > solidHeaderOffset)
        }
        contentContainerStyle={{ paddingBottom }}
        ListHeaderComponent={
          <>
            <HeroGallery
              ref={heroRef}
              model={summary}
              items={items}
              width={width}
              height={heroHeight}
              onPressItem={setViewerIndex}
            />
            <View style={styles.sections}>
              <StaleDataNotice query={query} />
              {renderStats()}
              {model && <PortfolioHeading model={model} itemCount={items.length} />}
            </View>
          </>
        }
        ListFooterComponent={
          <View style={styles.footer}>{model && <AboutSection model={model} />}</View>
        }
      />
      <OverlayHeader
        title={summary.displayName}
        isSolid={isHeaderSolid}
        accessory={<ShareModelButton model={summary} isOverPhoto={!isHeaderSolid} />}
      />
      {viewerIndex !== null && (
        <MediaViewer items={items} initialIndex={viewerIndex} onClose={closeViewer} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  sections: { paddingHorizontal: spacing.gutter },
  notice: { marginTop: spacing.md },
  footer: { paddingHorizontal: spacing.gutter, paddingTop: spacing.sm },
});
