import { useState, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { RemoteImage } from '@/components/ui/RemoteImage';
import { Touchable } from '@/components/ui/Touchable';
import { sizes, spacing } from '@/constants/theme';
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
  const width = window.width - 2 * spacing.gutter;
  const fittedHeight = Math.min((width * item.height) / item.width, window.height * maxHeightRatio);
  const height = Math.max(fittedHeight, sizes.touchTarget);

  return (
    <>
      <Touchable
        aria-label={item.kind === 'video' ? 'Play video' : 'View photo full screen'}
        onPress={() => setIsViewerOpen(true)}
      >
        <RemoteImage image={item} width={width} height={height} fit="contain">
          {item.durationSec !== null && <DurationBadge durationSec={item.durationSec} />}
        </RemoteImage>
      </Touchable>
      {isViewerOpen && (
        <MediaViewer items={[item]} initialIndex={0} onClose={() => setIsViewerOpen(false)} />
      )}
    </>
  );
}
