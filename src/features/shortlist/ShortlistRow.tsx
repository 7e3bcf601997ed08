import { router } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useIsShortScreen } from '@/components/ui/use-is-short-screen';
import { colors, spacing } from '@/constants/theme';
import { formatDivisionAndCity } from '@/features/models/divisions';
import { ModelThumbnail } from '@/features/models/ModelRow';
import type { ModelSummary } from '@/features/models/queries';
import { useMeasurementUnit } from '@/stores/preferences';
import { convertLength, formatHeight, type MeasurementUnit } from '@/utils/measurements';
import { joinDetails } from '@/utils/text';

/** "177 cm · 84–62–90". The triple is ambiguous with a value missing, so it is then left out. */
function formatMeasurements(model: ModelSummary, unit: MeasurementUnit): string {
  const lengths = [model.bustCm, model.waistCm, model.hipsCm].filter((length) => length !== null);
  return joinDetails(
    formatHeight(model.heightCm, unit),
    lengths.length === 3 && lengths.map((length) => convertLength(length, unit)).join('–'),
  );
}

interface ShortlistRowProps {
  model: ModelSummary;
  onRemove: () => void;
}

export function ShortlistRow({ model, onRemove }: ShortlistRowProps): ReactNode {
  const unit = useMeasurementUnit();
  const thumbnailWidth = useIsShortScreen() ? 66 : 90;
  return (
    <View style={styles.row}>
      <Touchable
        role="link"
        disabled={!model.published}
        onPress={() => router.push(`/models/${model.id}`)}
        style={styles.link}
      >
        <ModelThumbnail model={model} width={thumbnailWidth} />
        <View style={styles.text}>
          <Text
            variant="heading"
            color={model.published ? 'textPrimary' : 'textMuted'}
            numberOfLines={3}
          >
            {model.displayName}
          </Text>
          <Text variant="caption" color="textSecondary">
            {model.published
              ? `${formatDivisionAndCity(model)}\n${formatMeasurements(model, unit)}`
              : 'No longer on our roster'}
          </Text>
          {!model.published && <Badge label="Unavailable" />}
        </View>
      </Touchable>
      <IconButton icon={X} label={`Remove ${model.displayName}`} onPress={onRemove} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: 10,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  link: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 14 },
  text: { flex: 1, alignItems: 'flex-start', gap: spacing.xs },
});
