import { useVideoPlayer, VideoView } from 'expo-video';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Button } from '@/components/ui/Button';
import { RemoteImage } from '@/components/ui/RemoteImage';
import { colors, radii, spacing } from '@/constants/theme';
import { useServices } from '@/services/context';
import { formatDuration } from '@/utils/dates';
import { KIND_LABELS } from './media-labels';
import type { Media } from './queries';

const MIN_HEIGHT = 120;

function PreviewPlayer({ url }: { url: string }): ReactNode {
  const player = useVideoPlayer(useServices().apiUrl + url, (newPlayer) => newPlayer.play());
  return <VideoView player={player} nativeControls contentFit="contain" style={styles.player} />;
}

interface MediaPreviewProps {
  item: Media;
  /** The largest share of the window's height to take. */
  maxHeightRatio: number;
  isPlaying: boolean;
  onPlay: () => void;
}

/** An uncropped photo or playable video, as wide as the screen's content allows. */
export function MediaPreview({
  item,
  maxHeightRatio,
  isPlaying,
  onPlay,
}: MediaPreviewProps): ReactNode {
  const window = useWindowDimensions();
  const width = window.width - 2 * spacing.gutter;
  const fullHeight = Math.max(MIN_HEIGHT, (width * item.height) / item.width);
  const height = Math.min(fullHeight, window.height * maxHeightRatio);

  return (
    <RemoteImage
      image={item}
      width={width}
      height={height}
      fit="contain"
      accessibilityLabel={KIND_LABELS[item.kind]}
      style={styles.frame}
    >
      {isPlaying && <PreviewPlayer url={item.url} />}
      {item.durationSec !== null && !isPlaying && (
        <Button
          label={formatDuration(item.durationSec)}
          accessibilityLabel="Play video"
          icon={Play}
          variant="secondary"
          onPress={onPlay}
          style={styles.playButton}
        />
      )}
    </RemoteImage>
  );
}

const styles = StyleSheet.create({
  frame: { backgroundColor: colors.viewer },
  player: { position: 'absolute', width: '100%', height: '100%', backgroundColor: colors.viewer },
  playButton: {
    position: 'absolute',
    paddingHorizontal: spacing.gutter,
    borderRadius: radii.round,
    backgroundColor: colors.canvasVeil,
  },
});
