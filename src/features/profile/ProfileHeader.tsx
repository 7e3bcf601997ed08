import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BackButton } from '@/components/ui/Header';
import { Text } from '@/components/ui/Text';
import { colors, MOTION_DURATION_MS, sizes, spacing } from '@/constants/theme';

export const PROFILE_HEADER_HEIGHT = sizes.touchTarget + 2 * spacing.sm;

interface ProfileHeaderProps {
  name: string;
  /** True once the name in the gallery has scrolled under the header. */
  isSolid: boolean;
  accessory?: ReactNode;
}

/** Floats over the gallery, then takes over the model's name. */
export function ProfileHeader({ name, isSolid, accessory }: ProfileHeaderProps): ReactNode {
  const insets = useSafeAreaInsets();
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isSolid ? 1 : 0, { duration: MOTION_DURATION_MS }),
  }));
  return (
    <View style={[styles.header, { paddingTop: insets.top + spacing.sm }]}>
      <Animated.View style={[styles.background, !isSolid && styles.passThrough, fadeStyle]} />
      <BackButton isOverPhoto={!isSolid} />
      <Animated.View aria-hidden={!isSolid} style={[styles.name, styles.passThrough, fadeStyle]}>
        <Text role="heading" variant="heading" numberOfLines={1}>
          {name}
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
  background: { position: 'absolute', inset: 0, backgroundColor: colors.canvas },
  passThrough: { pointerEvents: 'none' },
  name: { flex: 1 },
});
