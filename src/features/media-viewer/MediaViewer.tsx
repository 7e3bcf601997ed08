import X from 'lucide-react-native/icons/x';
import { useCallback, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { Modal, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import {
  fitContainer,
  Gallery,
  type GalleryRefType,
  type VerticalPullOptions,
} from 'react-native-zoom-toolkit';
import { IconButton } from '@/components/ui/IconButton';
import { RemoteImage } from '@/components/ui/RemoteImage';
import { Text } from '@/components/ui/Text';
import { useBottomClearance } from '@/components/ui/use-bottom-clearance';
import { colors, radii, sizes, spacing } from '@/constants/theme';
import type { Schemas } from '@/services/api/types';
import { describeItem, formatPosition } from './media-labels';
import { ThumbnailStrip } from './ThumbnailStrip';
import { VideoControls } from './VideoControls';
import { VideoSurface, type ActiveVideo } from './VideoSurface';
import { ZoomDetail } from './ZoomDetail';

const MAX_ZOOM_SCALE = 3;
const CLOSE_DISTANCE = 110;
const CLOSE_VELOCITY = 900;
const BACKDROP_FADE_DISTANCE = 500;

type Media = Schemas['Media'];

interface MediaViewerProps {
  items: Media[];
  initialIndex: number;
  /** Receives the index of the item that was on screen. */
  onClose: (lastIndex: number) => void;
}

/** A full-screen pager with zoom and video playback. It is open for as long as it is mounted. */
export function MediaViewer({ items, initialIndex, onClose }: MediaViewerProps): ReactNode {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const bottomClearance = useBottomClearance();
  const galleryRef = useRef<GalleryRefType>(null);
  const [activeIndex, setActiveIndex] = useState(initialIndex);
  const [zoomedIndex, setZoomedIndex] = useState<number>();
  const [areControlsVisible, setAreControlsVisible] = useState(true);
  const [activeVideo, setActiveVideo] = useState<ActiveVideo | null>(null);
  const [isMuted, setIsMuted] = useState(false);
  const pullDistance = useSharedValue(0);
  // Gallery keeps the first `onVerticalPull`, so that worklet cannot read `activeIndex`.
  const sharedActiveIndex = useSharedValue(initialIndex);
  const activeItem = items[activeIndex];

  const closeViewer = (): void => onClose(activeIndex);

  function handleIndexChange(index: number): void {
    setActiveIndex(index);
    sharedActiveIndex.set(index);
  }

  function handleVerticalPull({ translateY, released, velocityY }: VerticalPullOptions): void {
    'worklet';
    pullDistance.set(Math.abs(translateY));
    if (released && (translateY > CLOSE_DISTANCE || velocityY > CLOSE_VELOCITY))
      scheduleOnRN(onClose, sharedActiveIndex.get());
  }

  const fadeStyle = useAnimatedStyle(() => ({
    opacity: Math.max(0, 1 - pullDistance.get() / BACKDROP_FADE_DISTANCE),
  }));

  const controlsStyle = [fadeStyle, !areControlsVisible && styles.hidden];

  const renderItem = useCallback(
    (item: Media, index: number): ReactElement => (
      <View aria-hidden={index !== activeIndex}>
        <RemoteImage
          image={item}
          {...fitContainer(item.width / item.height, { width, height })}
          fit="contain"
          radius={0}
          accessibilityLabel={describeItem(item.kind, index, items.length)}
        >
          {item.kind === 'photo' && index === zoomedIndex && <ZoomDetail url={item.url} />}
          {item.kind === 'video' && index === activeIndex && (
            <VideoSurface url={item.url} onActiveVideoChange={setActiveVideo} />
          )}
        </RemoteImage>
      </View>
    ),
    [activeIndex, zoomedIndex, items.length, width, height],
  );

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={closeViewer}
    >
      {/* On Android, a Modal is outside the app's gesture root. */}
      <GestureHandlerRootView onAccessibilityEscape={closeViewer}>
        <Animated.View style={[styles.backdrop, fadeStyle]} />
        <Gallery
          ref={galleryRef}
          data={items}
          keyExtractor={(item) => item.id}
          renderItem={renderItem}
          initialIndex={initialIndex}
          windowSize={3}
          gap={spacing.lg}
          maxScale={MAX_ZOOM_SCALE}
          tapOnEdgeToItem={false}
          onIndexChange={handleIndexChange}
          onZoomBegin={setZoomedIndex}
          onTap={() => setAreControlsVisible((areVisible) => !areVisible)}
          onVerticalPull={handleVerticalPull}
        />
        <Animated.View style={[styles.topBar, { top: insets.top + spacing.sm }, controlsStyle]}>
          <IconButton icon={X} label="Close" onPress={closeViewer} style={styles.closeButton} />
          {items.length > 1 && (
            <View style={styles.position}>
              <Text variant="overline">{formatPosition(activeIndex, items.length)}</Text>
            </View>
          )}
        </Animated.View>
        <Animated.View style={[styles.bottomBar, { bottom: bottomClearance }, controlsStyle]}>
          {activeVideo && activeVideo.url === activeItem?.url && (
            <VideoControls
              {...activeVideo}
              durationSec={activeItem.durationSec ?? 0}
              isMuted={isMuted}
              onMutedChange={setIsMuted}
            />
          )}
          {items.length > 1 && (
            <ThumbnailStrip
              items={items}
              activeIndex={activeIndex}
              onSelect={(index) => galleryRef.current?.setIndex(index)}
            />
          )}
        </Animated.View>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', inset: 0, backgroundColor: colors.viewer },
  hidden: { display: 'none' },
  topBar: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  closeButton: { position: 'absolute', left: spacing.lg },
  position: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.round,
    backgroundColor: colors.backdrop,
  },
  bottomBar: { position: 'absolute', left: 0, right: 0, gap: spacing.md },
});
