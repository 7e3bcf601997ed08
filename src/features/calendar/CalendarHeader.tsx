import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors, sizes, spacing } from '@/constants/theme';
import { addMonths, formatMonth } from '@/utils/months';

interface CalendarHeaderProps {
  overline: string;
  /** Makes the overline a link. */
  onPressOverline?: () => void;
  month: string;
  onChangeMonth: (month: string) => void;
}

/** Unlike `TabHeader`, it gives the overline the full width, which the next call needs. */
export function CalendarHeader({
  overline,
  onPressOverline,
  month,
  onChangeMonth,
}: CalendarHeaderProps): ReactNode {
  return (
    <View style={styles.header}>
      <Touchable
        role={onPressOverline ? 'link' : 'none'}
        disabled={!onPressOverline}
        onPress={onPressOverline}
        style={styles.overline}
      >
        <Text variant="overline" color="accent" style={styles.overlineText}>
          {overline}
        </Text>
        {onPressOverline && <ArrowRight size={14} color={colors.accent} />}
      </Touchable>
      <View style={styles.monthRow}>
        <Text role="heading" variant="title" style={styles.month}>
          {formatMonth(month)}
        </Text>
        <IconButton
          icon={ChevronLeft}
          label="Previous month"
          onPress={() => onChangeMonth(addMonths(month, -1))}
        />
        <IconButton
          icon={ChevronRight}
          label="Next month"
          onPress={() => onChangeMonth(addMonths(month, 1))}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
  // The bottom of the touch target overlaps the month's row, which keeps the two lines together.
  overline: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.md,
    marginBottom: -spacing.md,
  },
  overlineText: { flexShrink: 1 },
  monthRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  month: { flex: 1, pointerEvents: 'none' },
});
