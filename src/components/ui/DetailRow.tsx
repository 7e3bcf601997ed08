import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, sizes, spacing, typography } from '@/constants/theme';
import { Button } from './Button';
import { Text } from './Text';

interface DetailRowProps {
  icon: LucideIcon;
  label: string;
  value: string | null | undefined;
  caption?: string;
  /** A link on the label's line, which leaves the value the full width. */
  action?: { label: string; accessibilityLabel?: string; onPress: () => void };
}

/** One labelled fact on a detail screen. Renders nothing without a value. */
export function DetailRow({
  icon: Icon,
  label,
  value,
  caption,
  action,
}: DetailRowProps): ReactNode {
  if (!value) return null;
  return (
    <View style={styles.row}>
      <Icon size={sizes.icon} color={colors.textMuted} />
      <View style={styles.text}>
        <View style={styles.heading}>
          <Text variant="overline" color="textMuted" style={styles.text}>
            {label}
          </Text>
          {action && <Button {...action} variant="link" style={styles.action} />}
        </View>
        <Text selectable>{value}</Text>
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
  // The link's touch target overlaps the value, and must be above it.
  heading: { zIndex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  action: { marginVertical: (typography.overline.lineHeight - sizes.touchTarget) / 2 },
  text: { flex: 1 },
});
