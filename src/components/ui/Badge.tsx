import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing, type ColorName } from '@/constants/theme';
import { Text } from './Text';

export type Tone = 'neutral' | 'accent' | 'success' | 'info' | 'danger';

export const TONE_COLORS: Record<Tone, { text: ColorName; background: ColorName }> = {
  neutral: { text: 'textSecondary', background: 'input' },
  accent: { text: 'accent', background: 'accentTint' },
  success: { text: 'success', background: 'successTint' },
  info: { text: 'info', background: 'infoTint' },
  danger: { text: 'danger', background: 'dangerTint' },
};

export interface BadgeProps {
  label: string;
  tone?: Tone;
}

export function Badge({ label, tone = 'neutral' }: BadgeProps): ReactNode {
  const { text, background } = TONE_COLORS[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }]}>
      <Text variant="badge" color={text} numberOfLines={1}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: 10, paddingVertical: spacing.xs, borderRadius: radii.round },
});
