import { router } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/constants/theme';
import { getHomePath, useSessionStore } from '@/stores/session';
import { FittedTitle } from './FittedTitle';
import { IconButton } from './IconButton';
import { Text } from './Text';

/** Goes back, or home when the screen was opened by a link. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace(getHomePath(useSessionStore.getState().user));
}

export const GO_BACK_ACTION = { label: 'Go back', onPress: navigateBack };

export function BackButton({ isOverPhoto }: { isOverPhoto?: boolean }): ReactNode {
  return (
    <IconButton
      icon={ChevronLeft}
      label="Back"
      variant={isOverPhoto ? 'overlay' : 'round'}
      onPress={navigateBack}
    />
  );
}

interface StackHeaderProps {
  title?: string;
  accessory?: ReactNode;
}

/** The header of a pushed screen. */
export function StackHeader({ title, accessory }: StackHeaderProps): ReactNode {
  return (
    <View style={styles.stackHeader}>
      <BackButton />
      <Text
        role={title ? 'heading' : undefined}
        variant="heading"
        numberOfLines={1}
        style={styles.text}
      >
        {title}
      </Text>
      {accessory}
    </View>
  );
}

interface TitleBlockProps {
  title: string;
  overline?: string;
  subtitle?: string;
}

/** The large title of a tab root or a detail screen. */
export function TitleBlock({ title, overline, subtitle }: TitleBlockProps): ReactNode {
  return (
    <View>
      {overline ? (
        <Text variant="overline" color="accent">
          {overline}
        </Text>
      ) : null}
      <FittedTitle role="heading" variant="title">
        {title}
      </FittedTitle>
      {subtitle ? (
        <Text variant="caption" color="textSecondary" style={styles.subtitle}>
          {subtitle}
        </Text>
      ) : null}
    </View>
  );
}

/** The header of a tab root. */
export function TabHeader({
  accessory,
  ...titleBlock
}: TitleBlockProps & { accessory?: ReactNode }): ReactNode {
  return (
    <View style={styles.tabHeader}>
      <View style={styles.text}>
        <TitleBlock {...titleBlock} />
      </View>
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  stackHeader: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
  tabHeader: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
  },
  text: { flex: 1 },
  subtitle: { marginTop: spacing.xs },
});
