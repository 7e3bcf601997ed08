import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { colors, radii, sizes } from '@/constants/theme';

const THUMB_SIZE = 26;
const TRACK_HEIGHT = 4;
/** A drag that travels this far vertically first scrolls the sheet instead. */
const DRAG_THRESHOLD = 6;
const THUMB_LABELS = { min: 'Minimum', max: 'Maximum' };
const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

export type Thumb = 'min' | 'max';
type Interval = Record<Thumb, number>;

interface RangeSliderProps {
  /** Read by screen readers after "Minimum" and "Maximum". */
  label: string;
  /** `min` is less than `max`. */
  bounds: Interval;
  values: Interval;
  step: number;
  formatValue: (value: number) => string;
  onChange: (thumb: Thumb, value: number) => void;
}

export function RangeSlider({
  label,
  bounds,
  values,
  step,
  formatValue,
  onChange,
}: RangeSliderProps): ReactNode {
  const [trackWidth, setTrackWidth] = useState(0);
  const draggedThumb = useSharedValue<Thumb>('min');
  const span = bounds.max - bounds.min;

  const toOffset = (value: number): number => ((value - bounds.min) / span) * trackWidth;
  const toValue = (x: number): number => bounds.min + ((x - THUMB_SIZE / 2) / trackWidth) * span;

  function findNearestThumb(x: number): Thumb {
    return toValue(x) < (values.min + values.max) / 2 ? 'min' : 'max';
  }

  function moveThumb(thumb: Thumb, target: number): void {
    const lowest = thumb === 'min' ? bounds.min : values.min;
    const highest = thumb === 'min' ? values.max : bounds.max;
    const value = Math.min(Math.max(Math.round(target / step) * step, lowest), highest);
    if (value !== values[thumb]) onChange(thumb, value);
  }

  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .failOffsetY([-2 * DRAG_THRESHOLD, 2 * DRAG_THRESHOLD])
    .onBegin(({ x }) => draggedThumb.set(findNearestThumb(x)))
    .onStart(({ x }) => {
      // Of two overlapping thumbs, the direction of the drag selects one.
      if (values.min === values.max) draggedThumb.set(findNearestThumb(x));
    })
    .onUpdate(({ x }) => moveThumb(draggedThumb.get(), toValue(x)));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(DRAG_THRESHOLD)
    .onStart(({ x }) => moveThumb(findNearestThumb(x), toValue(x)));

  return (
    <GestureDetector gesture={Gesture.Race(drag, tap)}>
      <View
        collapsable={false}
        style={styles.slider}
        onLayout={({ nativeEvent }) => setTrackWidth(nativeEvent.layout.width - THUMB_SIZE)}
      >
        <View style={styles.track} />
        <View
          style={[
            styles.selection,
            {
              left: toOffset(values.min) + THUMB_SIZE / 2,
              width: toOffset(values.max) - toOffset(values.min),
            },
            values.max - values.min < span && styles.narrowedSelection,
          ]}
        />
        {(['min', 'max'] as const).map((thumb) => (
          <View
            key={thumb}
            accessible
            // iOS maps `role="slider"` to no trait, so VoiceOver could not adjust it.
            accessibilityRole="adjustable"
            aria-label={`${THUMB_LABELS[thumb]} ${label}`}
            aria-valuetext={formatValue(values[thumb])}
            accessibilityActions={ADJUST_ACTIONS}
            onAccessibilityAction={({ nativeEvent }) =>
              moveThumb(
                thumb,
                values[thumb] + (nativeEvent.actionName === 'increment' ? step : -step),
              )
            }
            style={[styles.thumb, { left: toOffset(values[thumb]) }]}
          />
        ))}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  slider: { height: sizes.touchTarget, justifyContent: 'center' },
  track: {
    height: TRACK_HEIGHT,
    marginHorizontal: THUMB_SIZE / 2,
    borderRadius: radii.round,
    backgroundColor: colors.ornament,
  },
  selection: { position: 'absolute', height: TRACK_HEIGHT },
  narrowedSelection: { backgroundColor: colors.accent },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.round,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.textPrimary,
  },
});
