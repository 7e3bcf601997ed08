import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radii, sizes, spacing, type ColorName } from '@/constants/theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Variant = 'primary' | 'secondary' | 'danger' | 'link';

const LABEL_COLORS: Record<Variant, ColorName> = {
  primary: 'onAccent',
  secondary: 'textPrimary',
  danger: 'danger',
  link: 'accent',
};

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: Variant;
  icon?: LucideIcon;
  isCompact?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon: Icon,
  isCompact,
  isLoading,
  isDisabled,
  accessibilityLabel,
  style,
}: ButtonProps): ReactNode {
  const labelColor = isDisabled ? 'textMuted' : LABEL_COLORS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        isCompact && styles.compact,
        styles[variant],
        isDisabled && variant !== 'link' && styles.secondary,
        style,
      ]}
    >
      {isLoading && <ActivityIndicator color={colors[labelColor]} />}
      {Icon && !isLoading && <Icon size={isCompact ? 18 : sizes.icon} color={colors[labelColor]} />}
      <Text
        variant={isCompact || variant === 'link' ? 'label' : 'bodyStrong'}
        color={labelColor}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.photo,
  },
  compact: { minHeight: sizes.touchTarget, borderRadius: radii.control },
  primary: { backgroundColor: colors.accent },
  secondary: { backgroundColor: colors.input, borderWidth: 1, borderColor: colors.border },
  danger: { backgroundColor: colors.dangerTint },
  link: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, paddingHorizontal: 0 },
  label: { flexShrink: 1 },
});
