import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { colors, radii, spacing } from '@/constants/theme';
import { formatDuration } from '@/utils/dates';

/** Marks a video's poster, in its bottom-left corner. */
export function DurationBadge({ durationSec }: { durationSec: number }): ReactNode {
  return (
    <View style={styles.badge}>
      <Play size={10} color={colors.textPrimary} fill={colors.textPrimary} />
      <Text variant="overline">{formatDuration(durationSec)}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    left: 6,
    bottom: 6,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radii.round,
    backgroundColor: colors.scrim,
  },
});
