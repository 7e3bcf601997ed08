import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { colors, spacing } from '@/constants/theme';
import { Button } from './Button';
import { LogoMark } from './LogoMark';
import { Text } from './Text';
import { useIsShortScreen } from './use-is-short-screen';

// A list does not stretch its empty component, so this height centres the content there.
const MIN_WINDOW_HEIGHT_SHARE = 0.45;

interface EmptyStateProps {
  title: string;
  message: string;
  /** Replaces the logo. */
  icon?: LucideIcon;
  action?: { label: string; onPress: () => void; isLoading?: boolean };
}

export function EmptyState({ title, message, icon: Icon, action }: EmptyStateProps): ReactNode {
  const minHeight = useWindowDimensions().height * MIN_WINDOW_HEIGHT_SHARE;
  const artworkScale = useIsShortScreen() ? 0.7 : 1;
  return (
    <View style={[styles.container, { minHeight }]}>
      <View style={styles.artwork}>
        {Icon ? (
          <Icon size={64 * artworkScale} strokeWidth={1.25} color={colors.ornament} />
        ) : (
          <LogoMark height={80 * artworkScale} color="ornament" />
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
    paddingVertical: spacing.lg,
  },
  artwork: { marginBottom: spacing.sm },
  message: { maxWidth: 290 },
  action: { minWidth: 128, marginTop: spacing.md },
});
