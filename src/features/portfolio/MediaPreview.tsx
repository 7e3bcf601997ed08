import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { fitContainer } from 'react-native-zoom-toolkit';
import { RemoteImage } from '@/components/ui/RemoteImage';
import { Touchable } from '@/components/ui/Touchable';
import { colors, radii, sizes, spacing } from '@/constants/theme';
import { DurationBadge } from '@/features/media-viewer/DurationBadge';
import { MediaViewer } from '@/features/media-viewer/MediaViewer';
import type { Media } from './queries';

interface MediaPreviewProps {
  item: Media;
  /** The maximum height, as a fraction of the window's. */
  maxHeightRatio: number;
}

/** An uncropped photo or poster in a full-width frame. It opens full screen to zoom or play. */
export function MediaPreview({ item, maxHeightRatio }: MediaPreviewProps): ReactNode {
  const window = useWindowDimensions();
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const size = fitContainer(item.width / item.height, {
    width: window.width - 2 * spacing.gutter,
    height: window.height * maxHeightRatio,
  });

  return (
    <>
      <Touchable
        aria-label={item.kind === 'video' ? 'Play video' : 'View photo full screen'}
        onPress={() => setIsViewerOpen(true)}
        style={styles.frame}
      >
        {item.thumbHash && (
          <Image
            placeholder={{ thumbhash: item.thumbHash }}
            placeholderContentFit="cover"
            style={[StyleSheet.absoluteFill, styles.backdrop]}
          />
        )}
        <RemoteImage image={item} {...size} radius={0} />
        {item.durationSec !== null && <DurationBadge durationSec={item.durationSec} />}
      </Touchable>
      {isViewerOpen && (
        <MediaViewer items={[item]} initialIndex={0} onClose={() => setIsViewerOpen(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  frame: {
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.photo,
    backgroundColor: colors.input,
  },
  backdrop: { opacity: 0.3 },
});
