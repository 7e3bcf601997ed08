import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radii, sizes, spacing } from '@/constants/theme';
import { TONE_COLORS, type Tone } from './Badge';
import { Button } from './Button';
import { Text } from './Text';

interface NoticeProps {
  message: string;
  tone?: Tone;
  icon?: LucideIcon;
  action?: { label: string; onPress: () => void };
  style?: StyleProp<ViewStyle>;
}

/** An inline banner for a refusal, a warning or a status. */
export function Notice({
  message,
  tone = 'neutral',
  icon: Icon = CircleAlert,
  action,
  style,
}: NoticeProps): ReactNode {
  const { text, background } = TONE_COLORS[tone];
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      aria-live="polite"
      style={[styles.notice, { backgroundColor: colors[background] }, style]}
    >
      <Icon size={16} color={colors[text]} />
      <Text
        variant="caption"
        color={tone === 'neutral' ? text : 'textPrimary'}
        style={styles.message}
      >
        {message}
      </Text>
      {action && <Button {...action} variant="link" />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
  },
  message: { flex: 1, paddingVertical: 10 },
});
