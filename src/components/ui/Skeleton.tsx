import { useEffect, type ReactNode } from 'react';
import {
  StyleSheet,
  View,
  type DimensionValue,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { colors, radii, spacing } from '@/constants/theme';

const PULSE_DURATION_MS = 900;

interface SkeletonShapeProps {
  width?: DimensionValue;
  height: number;
  radius?: number;
}

export function SkeletonShape({
  width = '100%',
  height,
  radius = radii.small,
}: SkeletonShapeProps): ReactNode {
  return <View style={{ width, height, borderRadius: radius, backgroundColor: colors.border }} />;
}

/** Pulses the shapes inside it, and is announced once as loading. */
export function Skeleton({
  children,
  style,
}: {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}): ReactNode {
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View accessible role="progressbar" aria-label="Loading" style={[style, pulseStyle]}>
      {children}
    </Animated.View>
  );
}

/** The geometry of a list of `ListRow`s. */
export function ListSkeleton({
  hasThumbnails = false,
  thumbnailSize = { width: 45, height: 60 },
  rowCount = 6,
}: {
  hasThumbnails?: boolean;
  thumbnailSize?: { width: number; height: number };
  rowCount?: number;
}): ReactNode {
  return (
    <Skeleton>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          {hasThumbnails && <SkeletonShape {...thumbnailSize} radius={radii.control} />}
          <View style={styles.rowText}>
            <SkeletonShape width="55%" height={20} />
            <SkeletonShape width="80%" height={14} />
          </View>
        </View>
      ))}
    </Skeleton>
  );
}

/** The geometry of a detail screen: a title, a card and a few facts. */
export function DetailSkeleton(): ReactNode {
  return (
    <Skeleton style={styles.detail}>
      <SkeletonShape width="40%" height={12} />
      <SkeletonShape width="75%" height={32} />
      <SkeletonShape height={88} radius={radii.card} />
      <SkeletonShape width="60%" height={40} />
      <SkeletonShape width="80%" height={40} />
      <SkeletonShape width="50%" height={40} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 76,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingVertical: spacing.md,
  },
  rowText: { flex: 1, gap: spacing.sm },
  detail: { gap: spacing.lg },
});
