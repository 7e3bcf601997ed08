import { useImperativeHandle, useRef, useState, type ReactNode, type Ref } from 'react';
import { FlatList, Pressable, View } from 'react-native';
import { getDisplayedWidthPx, selectVariantUrl, type Size } from '@/components/ui/image-source';
import { RemoteImage } from '@/components/ui/RemoteImage';
import { describeItem } from '@/features/media-viewer/media-labels';
import type { ModelSummary } from '@/features/models/queries';
import { getGridLayout } from '@/features/roster/grid-layout';
import type { Schemas } from '@/services/api/types';
import { CAPTION_TEXT_HEIGHT, HeroCaption } from './HeroCaption';

type Slide = Schemas['Image'] & Partial<Schemas['Media']>;

export interface HeroGalleryHandle {
  showItem(index: number): void;
}

interface HeroGalleryProps extends Size {
  ref: Ref<HeroGalleryHandle>;
  model: ModelSummary;
  /** Empty until the profile has loaded; the cover stands in meanwhile. */
  items: Schemas['Media'][];
  onPressItem: (index: number) => void;
}

/** The variant that the model's roster card has already loaded. */
function getCardImageUrl(cover: Schemas['Image'], screenWidth: number): string | undefined {
  const { cardWidth, coverHeight } = getGridLayout(screenWidth);
  return selectVariantUrl(
    cover,
    getDisplayedWidthPx(cover, { width: cardWidth, height: coverHeight }, 'cover'),
  );
}

export function HeroGallery({
  ref,
  model,
  items,
  width,
  height,
  onPressItem,
}: HeroGalleryProps): ReactNode {
  const listRef = useRef<FlatList<Slide>>(null);
  const [scrolledIndex, setScrolledIndex] = useState(0);
  const slides: Slide[] = items.length > 0 || !model.cover ? items : [model.cover];
  const activeIndex = Math.max(0, Math.min(scrolledIndex, slides.length - 1));
  useImperativeHandle(ref, () => ({
    showItem: (index) =>
      listRef.current?.scrollToOffset({ offset: index * width, animated: false }),
  }));

  return (
    <View style={{ height }}>
      <FlatList
        ref={listRef}
        horizontal
        pagingEnabled
        data={slides}
        keyExtractor={(slide) => slide.url.replace(/\?.*/, '')}
        getItemLayout={(_data, index) => ({ index, length: width, offset: index * width })}
        // The visible slide and one neighbour on each side are mounted, which preloads them.
        windowSize={3}
        initialNumToRender={1}
        removeClippedSubviews={false}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) =>
          setScrolledIndex(Math.round(nativeEvent.contentOffset.x / width))
        }
        ListEmptyComponent={
          <RemoteImage
            image={null}
            width={width}
            height={height - CAPTION_TEXT_HEIGHT}
            radius={0}
          />
        }
        renderItem={({ item, index }) => (
          <Pressable
            role="button"
            aria-label={describeItem(item.kind ?? 'photo', index, slides.length)}
            disabled={items.length === 0}
            onPress={() => onPressItem(index)}
          >
            <RemoteImage
              image={item}
              previewUrl={item.url === model.cover?.url ? getCardImageUrl(item, width) : undefined}
              width={width}
              height={height}
              radius={0}
            />
          </Pressable>
        )}
      />
      <HeroCaption model={model} items={items} activeIndex={activeIndex} />
    </View>
  );
}
