import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RemoteImage } from '@/components/ui/RemoteImage';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { spacing } from '@/constants/theme';
import { HeartButton } from '@/features/models/HeartButton';
import type { ModelSummary } from '@/features/models/queries';
import { useMeasurementUnit } from '@/stores/preferences';
import { formatHeight } from '@/utils/measurements';
import { joinDetails } from '@/utils/text';
import { COLUMN_GAP } from './grid-layout';

interface ModelCardProps {
  model: ModelSummary;
  width: number;
  coverHeight: number;
}

export const ModelCard = memo(function ModelCard({
  model,
  width,
  coverHeight,
}: ModelCardProps): ReactNode {
  const unit = useMeasurementUnit();
  const details = joinDetails(formatHeight(model.heightCm, unit), model.city);
  return (
    <View style={[styles.card, { width }]}>
      <Touchable
        role="link"
        aria-label={`${model.displayName}, ${details}`}
        onPress={() => router.push(`/models/${model.id}`)}
      >
        <RemoteImage image={model.cover} width={width} height={coverHeight} />
        <Text variant="heading" numberOfLines={2} style={styles.name}>
          {model.displayName}
        </Text>
        <Text variant="overline" color="textMuted" numberOfLines={1} style={styles.details}>
          {details}
        </Text>
      </Touchable>
      <HeartButton model={model} isOverPhoto />
    </View>
  );
});

const styles = StyleSheet.create({
  card: { marginHorizontal: COLUMN_GAP / 2, marginBottom: spacing.gutter },
  name: { marginTop: spacing.sm },
  details: { letterSpacing: 0.4 },
});
