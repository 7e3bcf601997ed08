import { createContext, use, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { fitContainer } from 'react-native-zoom-toolkit';
import { RemoteImage } from '@/components/ui/RemoteImage';
import type { Schemas } from '@/services/api/types';
import { describeItem } from './media-labels';
import { VideoSurface, type ActiveVideo } from './VideoSurface';
import { ZoomDetail } from './ZoomDetail';

interface SlideState {
  activeIndex: number;
  zoomedIndex: number | undefined;
  onActiveVideoChange: (activeVideo: ActiveVideo | null) => void;
}

/** Carries the viewer's state past `ZoomPager`, which must not re-render. */
export const SlideStateContext = createContext<SlideState | null>(null);

interface ViewerSlideProps {
  item: Schemas['Media'];
  index: number;
  itemCount: number;
}

export function ViewerSlide({ item, index, itemCount }: ViewerSlideProps): ReactNode {
  const { width, height } = useWindowDimensions();
  const state = use(SlideStateContext);
  const isActive = index === state?.activeIndex;
  const size = fitContainer(item.width / item.height, { width, height });
  return (
    <View aria-hidden={!isActive}>
      <RemoteImage
        image={item}
        // At a fractional size, the poster shows along the edge of its video.
        width={Math.round(size.width)}
        height={Math.round(size.height)}
        radius={0}
        accessibilityLabel={describeItem(item.kind, index, itemCount)}
      >
        {item.kind === 'photo' && index === state?.zoomedIndex && <ZoomDetail url={item.url} />}
        {item.kind === 'video' && isActive && (
          <VideoSurface url={item.url} onActiveVideoChange={state.onActiveVideoChange} />
        )}
      </RemoteImage>
    </View>
  );
}
