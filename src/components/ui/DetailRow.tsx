import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, sizes, spacing } from '@/constants/theme';
import { Text } from './Text';

interface DetailRowProps {
  icon: LucideIcon;
  label: string;
  value: string | null | undefined;
  caption?: string;
  accessory?: ReactNode;
}

/** One labelled fact on a detail screen. Renders nothing without a value. */
export function DetailRow({
  icon: Icon,
  label,
  value,
  caption,
  accessory,
}: DetailRowProps): ReactNode {
  if (!value) return null;
  return (
    <View style={styles.row}>
      <Icon size={sizes.icon} color={colors.textMuted} />
      <View style={styles.text}>
        <View style={styles.heading}>
          <View style={styles.text}>
            <Text variant="overline" color="textMuted">
              {label}
            </Text>
            <Text selectable>{value}</Text>
          </View>
          {accessory}
        </View>
        {caption ? (
          <Text selectable variant="caption" color="textSecondary">
            {caption}
          </Text>
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
    paddingVertical: spacing.xs,
  },
  heading: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  text: { flex: 1 },
});
