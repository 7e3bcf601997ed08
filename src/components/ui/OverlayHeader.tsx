import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BackButton } from './Header';
import { Text } from './Text';
import { CANVAS_FADE, colors, MOTION_DURATION_MS, sizes, spacing } from '@/constants/theme';

export const OVERLAY_HEADER_HEIGHT = sizes.touchTarget + 2 * spacing.sm;

interface OverlayHeaderProps {
  title?: string;
  /** Hides the content that scrolls under the header, and shows `title`. */
  isSolid?: boolean;
  accessory?: ReactNode;
}

/** The header of a full-bleed screen that starts with a photo. It darkens the status bar. */
export function OverlayHeader({
  title,
  isSolid = false,
  accessory,
}: OverlayHeaderProps): ReactNode {
  const insets = useSafeAreaInsets();
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isSolid ? 1 : 0, { duration: MOTION_DURATION_MS }),
  }));
  return (
    <View style={[styles.header, { paddingTop: insets.top + spacing.sm }]}>
      <LinearGradient
        colors={CANVAS_FADE}
        start={{ x: 0, y: 1 }}
        end={{ x: 0, y: 0 }}
        style={[StyleSheet.absoluteFill, styles.passThrough]}
      />
      <Animated.View style={[styles.background, !isSolid && styles.passThrough, fadeStyle]} />
      <BackButton isOverPhoto={!isSolid} />
      <Animated.View aria-hidden={!isSolid} style={[styles.title, styles.passThrough, fadeStyle]}>
        <Text role="heading" variant="heading" numberOfLines={1}>
          {isSolid && title}
        </Text>
      </Animated.View>
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
    pointerEvents: 'box-none',
  },
  background: {
    position: 'absolute',
    inset: 0,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.canvas,
  },
  passThrough: { pointerEvents: 'none' },
  title: { flex: 1 },
});
