import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '@/constants/theme';
import { Button } from './Button';
import { LogoMark } from './LogoMark';
import { Text } from './Text';

interface EmptyStateProps {
  title: string;
  message: string;
  /** Replaces the logo. */
  icon?: LucideIcon;
  action?: { label: string; onPress: () => void; isLoading?: boolean };
}

export function EmptyState({ title, message, icon: Icon, action }: EmptyStateProps): ReactNode {
  return (
    <View style={styles.container}>
      <View style={styles.artwork}>
        {Icon ? (
          <Icon size={64} strokeWidth={1.25} color={colors.ornament} />
        ) : (
          <LogoMark height={80} color="ornament" />
        )}
      </View>
      <Text role="heading" variant="heading" align="center">
        {title}
      </Text>
      <Text variant="caption" color="textSecondary" align="center" style={styles.message}>
        {message}
      </Text>
      {action && <Button {...action} variant="secondary" isCompact style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xxl,
    minHeight: 380,
  },
  artwork: { marginBottom: spacing.sm },
  message: { maxWidth: 290 },
  action: { minWidth: 128, marginTop: spacing.md },
});
