import { useVideoPlayer, VideoView, type VideoPlayer } from 'expo-video';
import { useEffect, type ReactNode } from 'react';
import { AppState, StyleSheet } from 'react-native';
import { useServices } from '@/services/context';

const TIME_UPDATE_INTERVAL_SEC = 0.2;

export interface ActiveVideo {
  url: string;
  player: VideoPlayer;
}

interface VideoSurfaceProps {
  url: string;
  /** Receives the player while this component is mounted, and `null` afterwards. */
  onActiveVideoChange: (activeVideo: ActiveVideo | null) => void;
}

/** Holds a player for as long as it is mounted; unmounting releases the player. */
export function VideoSurface({ url, onActiveVideoChange }: VideoSurfaceProps): ReactNode {
  const { apiUrl } = useServices();
  const player = useVideoPlayer(apiUrl + url, (newPlayer) => {
    newPlayer.loop = true;
    newPlayer.timeUpdateEventInterval = TIME_UPDATE_INTERVAL_SEC;
  });

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState !== 'active') player.pause();
    });
    return () => subscription.remove();
  }, [player]);

  useEffect(() => {
    onActiveVideoChange({ url, player });
    return () => onActiveVideoChange(null);
  }, [url, player, onActiveVideoChange]);

  // Android's default SurfaceView ignores the gallery's transforms and hides the poster.
  return (
    <VideoView
      player={player}
      nativeControls={false}
      contentFit="contain"
      surfaceType="textureView"
      useExoShutter={false}
      allowsVideoFrameAnalysis={false}
      playsInline
      style={styles.video}
    />
  );
}

const styles = StyleSheet.create({
  video: { position: 'absolute', width: '100%', height: '100%' },
});
