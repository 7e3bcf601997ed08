import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { FittedTitle } from '@/components/ui/FittedTitle';
import type { Size } from '@/components/ui/image-source';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors, radii, spacing } from '@/constants/theme';
import { TitledCover } from './ArticleCover';
import { formatDateline } from './labels';
import type { ArticleSummary } from './types';

export function useLeadStorySize(): Size {
  const screen = useWindowDimensions();
  const width = screen.width - 2 * spacing.gutter;
  return { width, height: Math.round(Math.min(width * 1.12, screen.height * 0.52)) };
}

interface LeadStoryProps {
  article: ArticleSummary;
  onPress: () => void;
}

export function LeadStory({ article, onPress }: LeadStoryProps): ReactNode {
  const size = useLeadStorySize();
  return (
    <Touchable onPress={onPress} style={styles.story}>
      <TitledCover cover={article.cover} radius={radii.card} {...size}>
        <View style={styles.text}>
          <Text variant="overline" color="accent">
            {formatDateline(article)}
          </Text>
          <FittedTitle variant="title" numberOfLines={4}>
            {article.title}
          </FittedTitle>
        </View>
      </TitledCover>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  story: { marginTop: spacing.xs, borderBottomWidth: 1, borderBottomColor: colors.border },
  text: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
