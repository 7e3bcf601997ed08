import { useEvent } from 'expo';
import type { VideoPlayer } from 'expo-video';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import { useEffect, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { colors, radii, sizes, spacing } from '@/constants/theme';
import { useServices } from '@/services/context';
import { formatDuration } from '@/utils/dates';
import { Scrubber } from './Scrubber';
import type { ActiveVideo } from './VideoSurface';

function seekPlayer(player: VideoPlayer, positionSec: number): void {
  player.currentTime = positionSec;
}

function setPlayerMuted(player: VideoPlayer, isMuted: boolean): void {
  player.muted = isMuted;
}

interface VideoControlsProps extends ActiveVideo {
  durationSec: number;
  isMuted: boolean;
  onMutedChange: (isMuted: boolean) => void;
}

export function VideoControls({
  url,
  player,
  durationSec,
  isMuted,
  onMutedChange,
}: VideoControlsProps): ReactNode {
  const { apiUrl } = useServices();
  const { isPlaying } = useEvent(player, 'playingChange', { isPlaying: player.playing });
  const { status } = useEvent(player, 'statusChange', { status: player.status });
  const positionSec = useEvent(player, 'timeUpdate')?.currentTime ?? 0;
  useEffect(() => setPlayerMuted(player, isMuted), [player, isMuted]);
  // Playback starts here, after the subscriptions above, so that no event is missed.
  useEffect(() => {
    player.play();
  }, [player]);

  async function reloadVideo(): Promise<void> {
    await player.replaceAsync(apiUrl + url);
    player.play();
  }

  if (status === 'error') {
    return (
      <Notice
        message="This video couldn’t be played. Check your connection."
        action={{ label: 'Retry', onPress: reloadVideo }}
        style={styles.notice}
      />
    );
  }
  return (
    <View style={styles.controls}>
      {status === 'loading' && !isPlaying ? (
        <ActivityIndicator color={colors.textPrimary} style={styles.spinner} />
      ) : (
        <IconButton
          icon={isPlaying ? Pause : Play}
          label={isPlaying ? 'Pause' : 'Play'}
          variant="plain"
          isFilled
          onPress={() => (isPlaying ? player.pause() : player.play())}
        />
      )}
      <Text variant="overline">{formatDuration(positionSec)}</Text>
      <Scrubber
        positionSec={positionSec}
        durationSec={durationSec}
        onSeek={(targetSec) => seekPlayer(player, targetSec)}
      />
      <Text variant="overline" color="textSecondary">
        {formatDuration(durationSec)}
      </Text>
      <IconButton
        icon={isMuted ? VolumeX : Volume2}
        label={isMuted ? 'Unmute' : 'Mute'}
        variant="plain"
        onPress={() => onMutedChange(!isMuted)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginHorizontal: spacing.lg,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.round,
    backgroundColor: colors.canvasOverlay,
  },
  spinner: { width: sizes.touchTarget },
  notice: { marginHorizontal: spacing.lg },
});
