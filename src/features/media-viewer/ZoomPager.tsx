import { memo, type ReactNode, type Ref } from 'react';
import type { SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Gallery, type GalleryRefType, type VerticalPullOptions } from 'react-native-zoom-toolkit';
import { spacing } from '@/constants/theme';
import type { Schemas } from '@/services/api/types';
import { ViewerSlide } from './ViewerSlide';

const MAX_ZOOM_SCALE = 3;
const CLOSE_DISTANCE = 110;
const CLOSE_VELOCITY = 900;

interface ZoomPagerProps {
  ref: Ref<GalleryRefType>;
  items: Schemas['Media'][];
  initialIndex: number;
  /** Receives how far the picture has been pulled vertically. */
  pullDistance: SharedValue<number>;
  onIndexChange: (index: number) => void;
  onZoomBegin: (index: number) => void;
  onTap: () => void;
  onPullClose: () => void;
}

/** `Gallery` resets its zoom whenever its parent renders it again, so every prop must be stable. */
export const ZoomPager = memo(function ZoomPager({
  items,
  pullDistance,
  onPullClose,
  ...galleryProps
}: ZoomPagerProps): ReactNode {
  function handleVerticalPull({ translateY, released, velocityY }: VerticalPullOptions): void {
    'worklet';
    pullDistance.set(Math.abs(translateY));
    if (released && (translateY > CLOSE_DISTANCE || velocityY > CLOSE_VELOCITY)) {
      scheduleOnRN(onPullClose);
    }
  }

  return (
    <Gallery
      {...galleryProps}
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={(item, index) => (
        <ViewerSlide item={item} index={index} itemCount={items.length} />
      )}
      windowSize={3}
      gap={spacing.lg}
      maxScale={MAX_ZOOM_SCALE}
      tapOnEdgeToItem={false}
      onVerticalPull={handleVerticalPull}
    />
  );
});
