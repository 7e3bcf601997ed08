import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { colors, MOTION_DURATION_MS, radii, sizes } from '@/constants/theme';
import { Touchable } from './Touchable';

const THUMB_TRAVEL = 20;

interface ToggleProps {
  /** Read by screen readers. */
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

export function Toggle({ label, value, onChange, isDisabled }: ToggleProps): ReactNode {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: MOTION_DURATION_MS }) },
    ],
  }));
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
      style={styles.touchTarget}
    >
      <View style={[styles.track, value && styles.activeTrack]}>
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchTarget: { height: sizes.touchTarget, justifyContent: 'center' },
  track: { width: 50, padding: 3, borderRadius: radii.round, backgroundColor: colors.ornament },
  activeTrack: { backgroundColor: colors.accent },
  thumb: { width: 24, height: 24, borderRadius: radii.round, backgroundColor: colors.textPrimary },
});
