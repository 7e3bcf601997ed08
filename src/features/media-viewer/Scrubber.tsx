import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { colors, radii, sizes } from '@/constants/theme';
import { formatDuration } from '@/utils/dates';

const ACCESSIBILITY_STEP_SEC = 5;
const THUMB_SIZE = 14;

interface ScrubberProps {
  positionSec: number;
  durationSec: number;
  onSeek: (positionSec: number) => void;
}

export function Scrubber({ positionSec, durationSec, onSeek }: ScrubberProps): ReactNode {
  const [trackWidth, setTrackWidth] = useState(1);
  const [trackPageX, setTrackPageX] = useState(0);
  const [draggedPositionSec, setDraggedPositionSec] = useState<number | null>(null);
  const progress = Math.min(1, (draggedPositionSec ?? positionSec) / durationSec);

  function seekTo(targetSec: number): number {
    const clampedSec = Math.min(durationSec, Math.max(0, targetSec));
    onSeek(clampedSec);
    return clampedSec;
  }

  function dragTo(offsetX: number): void {
    setDraggedPositionSec(seekTo((offsetX / trackWidth) * durationSec));
  }

  // `locationX` is unreliable on Android once the finger leaves the view, so moves use `pageX`.
  function startDrag({ nativeEvent }: GestureResponderEvent): void {
    setTrackPageX(nativeEvent.pageX - nativeEvent.locationX);
    dragTo(nativeEvent.locationX);
  }

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label="Video position"
      aria-valuetext={`${formatDuration(positionSec)} of ${formatDuration(durationSec)}`}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={({ nativeEvent }) =>
        seekTo(
          positionSec + (nativeEvent.actionName === 'increment' ? 1 : -1) * ACCESSIBILITY_STEP_SEC,
        )
      }
      onLayout={({ nativeEvent }) => setTrackWidth(nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderGrant={startDrag}
      onResponderMove={({ nativeEvent }) => dragTo(nativeEvent.pageX - trackPageX)}
      onResponderRelease={() => setDraggedPositionSec(null)}
      onResponderTerminate={() => setDraggedPositionSec(null)}
      style={styles.touchTarget}
    >
      <View style={styles.track}>
        <View style={[styles.progress, { width: progress * trackWidth }]} />
        <View style={[styles.thumb, { left: progress * (trackWidth - THUMB_SIZE) }]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  touchTarget: { flex: 1, height: sizes.touchTarget, justifyContent: 'center' },
  track: {
    height: 3,
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.borderStrong,
    pointerEvents: 'none',
  },
  progress: { height: '100%', borderRadius: radii.round, backgroundColor: colors.accent },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.round,
    backgroundColor: colors.textPrimary,
  },
});
