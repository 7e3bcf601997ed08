import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BackButton } from '@/components/ui/Header';
import { Text } from '@/components/ui/Text';
import { colors, MOTION_DURATION_MS, spacing } from '@/constants/theme';

interface ArticleTopBarProps {
  title?: string;
  /** Hides the text that scrolls under the bar, and shows `title`. */
  isSolid?: boolean;
  accessory?: ReactNode;
}

/** The back button over an article's cover. */
export function ArticleTopBar({
  title,
  isSolid = false,
  accessory,
}: ArticleTopBarProps): ReactNode {
  const insets = useSafeAreaInsets();
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isSolid ? 1 : 0, { duration: MOTION_DURATION_MS }),
  }));
  return (
    <View style={[styles.bar, { paddingTop: insets.top + spacing.sm }]}>
      <LinearGradient colors={[colors.scrim, colors.canvasClear]} style={styles.layer} />
      <Animated.View style={[styles.layer, styles.background, fadeStyle]} />
      <BackButton isOverPhoto={!isSolid} />
      <Animated.View aria-hidden style={[styles.title, fadeStyle]}>
        <Text variant="heading" numberOfLines={1}>
          {isSolid && title}
        </Text>
      </Animated.View>
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
  },
  layer: { position: 'absolute', inset: 0 },
  background: {
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.canvas,
  },
  title: { flex: 1 },
});
