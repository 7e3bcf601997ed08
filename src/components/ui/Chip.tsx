import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { colors, radii, sizes, spacing } from '@/constants/theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Option<Value> {
  value: Value;
  label: string;
}

interface ChipProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  role?: 'radio' | 'checkbox' | 'button';
  /** Follows the label. */
  icon?: LucideIcon;
  accessibilityLabel?: string;
  onLayout?: (event: LayoutChangeEvent) => void;
}

/** The touch target is taller than the visible chip, which spaces wrapped rows. */
export function Chip({
  label,
  onPress,
  isSelected = false,
  role = 'radio',
  icon: Icon,
  accessibilityLabel,
  onLayout,
}: ChipProps): ReactNode {
  const color = isSelected ? 'canvas' : 'textSecondary';
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel ?? label}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => onPress()}
      onLayout={onLayout}
      style={styles.touchTarget}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        <Text variant="label" color={color} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
        {Icon && <Icon size={14} color={colors[color]} />}
      </View>
    </Touchable>
  );
}

/** Wraps chips onto as many lines as they need. */
export function ChipWrap({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.wrap}>{children}</View>;
}

const styles = StyleSheet.create({
  touchTarget: { minHeight: sizes.touchTarget, maxWidth: '100%', justifyContent: 'center' },
  chip: {
    minHeight: 36,
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.borderStrong,
  },
  selected: { backgroundColor: colors.textPrimary, borderColor: colors.textPrimary },
  label: { flexShrink: 1 },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
