import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { addMonths, formatMonth } from '@/utils/months';

interface CalendarHeaderProps {
  overline: string;
  month: string;
  onChangeMonth: (month: string) => void;
}

/** Unlike `TabHeader`, it gives the overline the full width, which the next call needs. */
export function CalendarHeader({ overline, month, onChangeMonth }: CalendarHeaderProps): ReactNode {
  return (
    <View style={styles.header}>
      <Text variant="overline" color="accent">
        {overline}
      </Text>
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
  header: { paddingHorizontal: spacing.gutter, paddingTop: spacing.md, paddingBottom: spacing.sm },
  monthRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  month: { flex: 1 },
});
