import X from 'lucide-react-native/icons/x';
import { useCallback, useEffect, useRef, useState, type ReactNode } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { GalleryRefType } from 'react-native-zoom-toolkit';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useBottomClearance } from '@/components/ui/use-bottom-clearance';
import { colors, radii, sizes, spacing } from '@/constants/theme';
import type { Schemas } from '@/services/api/types';
import { formatPosition } from './media-labels';
import { ThumbnailStrip } from './ThumbnailStrip';
import { VideoControls } from './VideoControls';
import type { ActiveVideo } from './VideoSurface';
import { SlideStateContext } from './ViewerSlide';
import { ZoomPager } from './ZoomPager';

const BACKDROP_FADE_DISTANCE = 500;

type Media = Schemas['Media'];

interface MediaViewerProps {
  items: Media[];
  initialIndex: number;
  /** Receives the index of the item that was on screen. */
  onClose: (lastIndex: number) => void;
}

/** A full-screen pager with zoom and video playback. It is open for as long as it is mounted. */
export function MediaViewer({ initialIndex, onClose, ...props }: MediaViewerProps): ReactNode {
  // The list is fixed on opening, so that a refetch does not move or unzoom the picture.
  const [items] = useState(props.items);
  const insets = useSafeAreaInsets();
  const bottomClearance = useBottomClearance();
  const galleryRef = useRef<GalleryRefType>(null);
  const [activeIndex, setActiveIndex] = useState(initialIndex);
  const [zoomedIndex, setZoomedIndex] = useState<number>();
  const [areControlsVisible, setAreControlsVisible] = useState(true);
  const [activeVideo, setActiveVideo] = useState<ActiveVideo | null>(null);
  const [isMuted, setIsMuted] = useState(false);
  const pullDistance = useSharedValue(0);
  const activeItem = items[activeIndex];

  const closeViewer = (): void => onClose(activeIndex);
  const latestCloseViewer = useRef(closeViewer);
  useEffect(() => {
    latestCloseViewer.current = closeViewer;
  });
  const handlePullClose = useCallback(() => latestCloseViewer.current(), []);
  const toggleControls = useCallback(() => setAreControlsVisible((areVisible) => !areVisible), []);

  const fadeStyle = useAnimatedStyle(() => ({
    opacity: Math.max(0, 1 - pullDistance.get() / BACKDROP_FADE_DISTANCE),
  }));

  const controlsStyle = [fadeStyle, !areControlsVisible && styles.hidden];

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
        <SlideStateContext
          value={{ activeIndex, zoomedIndex, onActiveVideoChange: setActiveVideo }}
        >
          <ZoomPager
            ref={galleryRef}
            items={items}
            initialIndex={initialIndex}
            pullDistance={pullDistance}
            onIndexChange={setActiveIndex}
            onZoomBegin={setZoomedIndex}
            onTap={toggleControls}
            onPullClose={handlePullClose}
          />
        </SlideStateContext>
        <Animated.View style={[styles.topBar, { top: insets.top + spacing.sm }, controlsStyle]}>
          <IconButton icon={X} label="Close" onPress={closeViewer} style={styles.closeButton} />
          {items.length > 1 && (
            <View style={styles.position}>
              <Text variant="overline">{formatPosition(activeIndex, items.length)}</Text>
            </View>
          )}
        </Animated.View>
        <Animated.View
          style={[styles.bottomBar, { paddingBottom: bottomClearance }, controlsStyle]}
        >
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
  bottomBar: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    gap: spacing.sm,
    paddingTop: spacing.sm,
    backgroundColor: colors.backdrop,
  },
});
